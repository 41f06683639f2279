const {availableParallelism} = require('node:os');

/** Libraries that are published as ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@noble',
  '@react-native[^/]*',
  '@react-navigation',
  '@rneui',
  '@shopify',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  // The default uses a single worker on two cores.
  maxWorkers: Math.min(4, availableParallelism()),
  // With a cold cache, a file's first test also transforms the modules that React Native loads lazily.
  testTimeout: 60_000,
};
