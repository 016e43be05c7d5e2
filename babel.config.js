module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['OULFA_API_URL', 'OULFA_SENTRY_DSN'] },
    ],
  ],
  env: {
    // Metro has no tree shaking: this bundles only the Paper components that are imported.
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS and has no import(), which loads the location tables.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
