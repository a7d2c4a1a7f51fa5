jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// react-native-modal uses this deprecated module, and React Native would warn in every test file.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).startsWith('InteractionManager has been deprecated'))
    warn(message, ...details);
};
