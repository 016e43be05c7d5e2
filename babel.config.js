module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'transform-inline-environment-variables',
      { include: ['OULFA_API_URL', 'OULFA_SENTRY_DSN'] },
    ],
  ],
};
