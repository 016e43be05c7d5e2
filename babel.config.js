module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['OULFA_API_URL', 'OULFA_SENTRY_DSN'] },
    ],
  ],
  // Jest runs CommonJS and has no import(), which loads the location tables.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
