import * as SecureStore from 'expo-secure-store';

import secureStore from '../../src/services/secureStore';

// The library's JavaScript, which validates keys and values, runs over this native module.
const mockValues = new Map();
const mockWriteValue = jest.fn(async (value, key) => mockValues.set(key, value));

jest.mock('expo-modules-core', () =>
  require('../support/nativeModules').mockNativeModules({
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
      getValueWithKeyAsync: async (key) => mockValues.get(key) ?? null,
      setValueWithKeyAsync: (...args) => mockWriteValue(...args),
      deleteValueWithKeyAsync: async (key) => mockValues.delete(key),
    },
  }),
);

beforeEach(() => mockValues.clear());

test('returns a stored value', async () => {
  await secureStore.setItem('rostrum.v1.credentials', 'value');

  expect(await secureStore.getItem('rostrum.v1.credentials')).toBe('value');
});

test('returns null for a removed value', async () => {
  await secureStore.setItem('token', 'value');

  await secureStore.removeItem('token');

  expect(await secureStore.getItem('token')).toBeNull();
});

test('excludes values from backups to another device', async () => {
  await secureStore.setItem('token', 'value');

  expect(mockWriteValue).toHaveBeenLastCalledWith('value', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
