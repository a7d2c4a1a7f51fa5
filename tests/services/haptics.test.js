import { requireNativeModule } from 'expo';

import haptics from '../../src/services/haptics';

jest.mock('expo-modules-core', () =>
  require('../support/nativeModules').mockNativeModules({
    ExpoHaptics: {
      impactAsync: jest.fn(),
      selectionAsync: jest.fn(),
      notificationAsync: jest.fn(),
    },
  }),
);

const nativeModule = requireNativeModule('ExpoHaptics');

test.each([
  ['playImpact', 'impactAsync', ['heavy']],
  ['playSelection', 'selectionAsync', []],
  ['playSuccess', 'notificationAsync', ['success']],
  ['playError', 'notificationAsync', ['error']],
])('%s calls %s with %j', async (method, nativeMethod, expectedArguments) => {
  await haptics[method]();

  expect(nativeModule[nativeMethod]).toHaveBeenLastCalledWith(...expectedArguments);
});
