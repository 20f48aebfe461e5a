// These packages are published as ES modules or with Flow types.
const UNTRANSPILED_PACKAGES = [
  '@fortawesome/react-native',
  '@react-native',
  '@react-navigation',
  'decode-uri-component',
  'filter-obj',
  'jotai',
  'query-string',
  'react-native',
  'split-on-first',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/scripts', '<rootDir>/src'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  // The first test of a run includes transforming React Native's lazily loaded modules.
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};
