const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Blocking dev/ also makes the import of a fake or a test login fail the bundle. */
const BLOCKED_DIRECTORIES = ['dev', 'output', 'server'];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  // Metro's cache ignores the environment, so it would keep the address of an earlier build.
  cacheVersion: process.env.TILIM_API_URL ?? '',
  resolver: {
    blockList: BLOCKED_DIRECTORIES.map(createDirectoryPattern).concat(
      defaultConfig.resolver.blockList,
    ),
  },
});
