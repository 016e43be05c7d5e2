const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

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

const config = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines these variables, and Metro's cache key does not include the environment.
  cacheVersion: `${process.env.OULFA_API_URL}|${process.env.OULFA_SENTRY_DSN}`,
  resolver: { blockList: EXCLUDED_DIRECTORIES.map(createDirectoryPattern) },
});

// Adds the debug id that matches a report to its source map, and omits Sentry's browser-only packages.
module.exports = withSentryConfig(config);
