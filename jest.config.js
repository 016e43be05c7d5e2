module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
  // Jest's default leaves one of two cores idle.
  maxWorkers: 2,
  testTimeout: 60_000,
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|@shopify/flash-list|color|p-limit|yocto-queue))',
  ],
};
