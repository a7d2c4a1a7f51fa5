/** Returns a mock of expo-modules-core, so that a library's JavaScript runs over `modulesByName`. */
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
