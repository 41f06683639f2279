const iosConfig = require('./jest.config');

/** Runs the `*.platform.test.tsx` files again with Android's modules and `Platform.OS`. */
module.exports = {
  ...iosConfig,
  displayName: 'android',
  haste: {defaultPlatform: 'android', platforms: ['android', 'native']},
  testMatch: ['**/*.platform.test.tsx'],
};
