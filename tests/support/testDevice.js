// A device without a user interface: the real store and sync loop on stand-in services.
import { createServerWithAccount, createTestServices } from './testServices';
import { restoreSignIn, signIn } from '../../src/store/auth/authThunks';
import { createAppStore } from '../../src/store/createAppStore';
import { selectRecords } from '../../src/store/records/recordSelectors';
import { syncNow } from '../../src/store/sync/syncThunks';

export const createDevice = (server, previousServices) => {
  const services = createTestServices(server, previousServices);
  const { dispatch, getState } = createAppStore(services);
  const device = {
    services,
    dispatch,
    getState,
    getRecords: (table) => selectRecords(getState(), table),
    syncNow: () => dispatch(syncNow()),

    /** Returns the same device after the app was closed and started again without a connection. */
    restartOffline: async () => {
      services.connectivity.setOnline(false);
      await device.syncNow();
      const restartedDevice = createDevice(server, services);
      restartedDevice.services.connectivity.setOnline(false);
      await restartedDevice.dispatch(restoreSignIn());
      await jest.advanceTimersByTimeAsync(0);
      return restartedDevice;
    },
  };
  return device;
};

export const createSignedInDevice = async (server, account) => {
  const device = createDevice(server);
  await device.dispatch(signIn(account));
  await device.syncNow();
  return device;
};

export const createAccountWithDevice = async (records = {}) => {
  const { server, account } = await createServerWithAccount();
  await account.insertRecords(records);
  return { server, account, device: await createSignedInDevice(server, account) };
};
