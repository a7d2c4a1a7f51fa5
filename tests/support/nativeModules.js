/** Returns the mock function that jest-expo installs for a function of a native module. */
export const getNativeMock = (moduleName, functionName) =>
  jest.requireActual('expo-modules-core').requireNativeModule(moduleName)[functionName];
