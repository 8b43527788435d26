import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const SOURCE_EXTENSIONS = ['.mjs', '.js', '.ts', '.tsx', '.json'];
// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = [...SOURCE_EXTENSIONS.map(suffix => `.web${suffix}`), ...SOURCE_EXTENSIONS];
// React Native libraries publish JSX in `.js` files.
const MODULE_TYPES = { '.js': 'jsx' } as const;
// gifted-charts requires these in a branch that reactNativeVersion.ts keeps from running.
const NATIVE_GRADIENTS = ['react-native-linear-gradient', 'expo-linear-gradient'];

const listenOptions = {
  host: '127.0.0.1',
  port: Number(process.env.PREVIEW_PORT ?? 5173),
  strictPort: true,
};

function resolvePath(relativePath: string): string {
  return fileURLToPath(new URL(relativePath, import.meta.url));
}

/** Runs the worklets Babel plugin as Metro does. Without it, animated styles never update. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.tsx?$/, exclude: /node_modules/ }, code: 'native-reanimated' },
      async handler(source, filename) {
        const result = await transformAsync(source, {
          filename,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['typescript', 'jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result.code, map: result.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };

  return {
    root: resolvePath('.'),
    cacheDir: resolvePath('../node_modules/.vite'),
    clearScreen: false,
    plugins: [createWorkletsPlugin()],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        external: NATIVE_GRADIENTS,
        transform: { define },
      },
    },
    build: {
      outDir: resolvePath('../output/preview'),
      emptyOutDir: true,
      // The app is one bundle, as on the phone.
      chunkSizeWarningLimit: 5000,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        external: NATIVE_GRADIENTS,
        // The libraries' "use client" directives have no meaning without server rendering.
        checks: { moduleLevelDirective: false },
      },
    },
    server: listenOptions,
    preview: listenOptions,
  };
});
