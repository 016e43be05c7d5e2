const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const EXCLUDED_DIRECTORIES = [
  '.output',
  'android',
  'dev',
  'e2e',
  'ios',
  'server',
  'tools',
];

function createDirectoryPattern(directory) {
  const prefix = path.join(__dirname, directory, path.sep);
  return new RegExp(`^${prefix.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, and Metro's cache key does not include the environment.
  cacheVersion: `${process.env.OULFA_API_URL}|${process.env.OULFA_SENTRY_DSN}`,
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern) },
});
