/** Packages that publish ES modules or JSX, which Babel must transform for Jest. */
const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@dr.pogodin',
  '@notifee',
  'immer',
  'lucide-react-native',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

/** Paths inside those packages that are CommonJS already, and slow to transform. */
const COMMONJS_PATHS = [
  '/lib/commonjs/.*\\.js$',
  '/react-native-gifted-charts/dist/',
  '/react-native/Libraries/Renderer/implementations/',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
  // The clock stands at 14:30 in São Paulo, and `findBy` queries advance it instead of waiting.
  fakeTimers: {
    enableGlobally: true,
    now: Date.parse('2027-01-08T17:30:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    ...COMMONJS_PATHS,
  ],
  // With an empty cache, the first render of a file waits for Babel to transform React Native.
  testTimeout: 120_000,
};
