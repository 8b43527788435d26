function assertReleaseApiUrl(apiUrl) {
  if (!URL.canParse(apiUrl) || new URL(apiUrl).protocol !== 'https:') {
    throw new Error(`TILIM_API_URL must be an https URL in a release build, received ${apiUrl}`);
  }
}

module.exports = api => {
  // Metro sets this environment for every bundle built with `--dev false`.
  if (api.env('production')) {
    assertReleaseApiUrl(process.env.TILIM_API_URL);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-inline-environment-variables', { include: ['TILIM_API_URL'] }],
      // zod 4 uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      // This plugin must be last.
      'react-native-worklets/plugin',
    ],
    env: {
      // Loads a module on first use, as Metro's inline requires do on the phone. A test file then
      // transforms and evaluates only the screens and library modules that it reaches.
      test: {
        exclude: './__tests__',
        presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
      },
    },
  };
};
