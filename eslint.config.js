const reactNativeConfig = require('@react-native/eslint-config/flat');

/** Layers of `src/`, outermost first. A layer imports only the layers after it. */
const LAYERS = ['navigation', 'view/screens', 'view/elements', 'hooks'];
const OUTSIDE_THE_APP = ['dev', 'server'];

function restrictImports(files, directories) {
  const names = directories.map(directory => directory.split('/').pop()).join('|');
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [{ name: 'lucide-react-native', message: 'Import each icon by its own path.' }],
          patterns: [
            {
              regex: `^\\.\\.?/(.*/)?(${names})(/|$)`,
              message: 'This import goes against the dependency direction in docs/architecture.md.',
            },
          ],
        },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android', 'ios', 'output', 'server', '**/*.generated.ts'] },
  ...reactNativeConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-empty': 'error',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['{src,domain,dev}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['src/**'], OUTSIDE_THE_APP),
  ...LAYERS.map((layer, index) =>
    restrictImports([`src/${layer}/**`], [...OUTSIDE_THE_APP, ...LAYERS.slice(0, index)]),
  ),
  restrictImports(['src/{services,shared,config}/**'], [...OUTSIDE_THE_APP, ...LAYERS]),
  restrictImports(
    ['src/design-system/**'],
    [...OUTSIDE_THE_APP, ...LAYERS, 'services', 'shared', 'config'],
  ),
  restrictImports(['domain/**'], [...OUTSIDE_THE_APP, 'src']),
];
