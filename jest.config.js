const { transform } = require('jest-expo/jest-preset');

// Name prefixes of the packages that ship ES modules or JSX.
const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@exodus',
  '@fortawesome',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'immer',
  'internmap',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  roots: ['<rootDir>/tests'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
  testTimeout: 60_000,
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};
