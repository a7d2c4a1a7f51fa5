import { requireNativeModule } from 'expo';

import keepAwake from '../../src/services/keepAwake';

jest.mock('expo-modules-core', () =>
  require('../support/nativeModules').mockNativeModules({
    ExpoKeepAwake: { activate: jest.fn(), deactivate: jest.fn() },
  }),
);

const nativeModule = requireNativeModule('ExpoKeepAwake');

test('acquires a lock by its tag', async () => {
  await keepAwake.acquireLock('timer');

  expect(nativeModule.activate).toHaveBeenCalledWith('timer');
});

test('releases a lock by its tag', async () => {
  await keepAwake.releaseLock('timer');

  expect(nativeModule.deactivate).toHaveBeenCalledWith('timer');
});

test('does not reject when the activity is destroyed', async () => {
  nativeModule.deactivate.mockRejectedValueOnce(new Error('Unable to deactivate keep awake'));

  await expect(keepAwake.releaseLock('timer')).resolves.toBeUndefined();
});
