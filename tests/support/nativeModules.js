/** Mocks expo-modules-core, so that a library's JavaScript runs over `modulesByName`. */
export const mockNativeModules = (modulesByName) => {
  const modulesCore = jest.requireActual('expo-modules-core');
  const requireModule = (name) =>
    modulesByName[name] ?? modulesCore.requireOptionalNativeModule(name);
  return {
    ...modulesCore,
    requireNativeModule: requireModule,
    requireOptionalNativeModule: requireModule,
  };
};

/** Returns the mock function that jest-expo installs for a function of a native module. */
export const getNativeMock = (moduleName, functionName) =>
  jest.requireActual('expo-modules-core').requireNativeModule(moduleName)[functionName];
