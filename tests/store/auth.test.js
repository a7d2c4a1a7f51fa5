import { registerAccount } from '../../dev/apiAccount';
import { buildRecord } from '../../dev/recordFactory';
import { buildHttpError } from '../../dev/standIns/memoryServer';
import { selectAuth } from '../../src/store/auth/authSlice';
import {
  discardCredentials,
  restoreSignIn,
  signIn,
  signOut,
} from '../../src/store/auth/authThunks';
import { importFile } from '../../src/store/localFiles';
import { insertRecord } from '../../src/store/records/recordThunks';
import { createAccountWithDevice, createDevice } from '../support/testDevice';

const HOUR_MS = 3_600_000;
const NO_USER_DATA = { storageKeys: ['rostrum:v1:deviceId'], secureStoreKeys: [], fileNames: [] };

const getAuth = (device) => selectAuth(device.getState());

const listStoredData = ({ services: { storage, secureStore, fileStore } }) => ({
  storageKeys: [...storage.values.keys()],
  secureStoreKeys: [...secureStore.values.keys()],
  fileNames: [...fileStore.blobsByName.keys()],
});

/** Returns an offline device with an unsent car and its photo. */
const createDeviceWithPendingCar = async () => {
  const { server, account, device } = await createAccountWithDevice();
  device.services.connectivity.setOnline(false);
  const photoPath = await device.dispatch(importFile('file:///photo.jpg'));
  device.dispatch(insertRecord('cars', buildRecord('cars', { photoPaths: [photoPath] })));
  await device.syncNow();
  return { server, account, device };
};

const refuseNextRefresh = (server, errorCode) =>
  jest
    .spyOn(server.routes, 'post /auth/refresh')
    .mockRejectedValueOnce(buildHttpError(401, errorCode));

const createRefusedDevice = async (errorCode) => {
  const { server, account, device } = await createDeviceWithPendingCar();
  server.routes['post /auth/logout']({ body: device.services.api.getCredentials() });
  refuseNextRefresh(server, errorCode);
  device.services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);
  return { server, account, device };
};

const restartDevice = async (server, previousServices) => {
  const device = createDevice(server, previousServices);
  await device.dispatch(restoreSignIn());
  return device;
};

test('a restart without a signal keeps the user signed in', async () => {
  const { device } = await createAccountWithDevice();

  const restartedDevice = await device.restartOffline();
  await jest.advanceTimersByTimeAsync(HOUR_MS);

  expect(getAuth(restartedDevice).status).toBe('signedIn');
});

test('a reinstall drops the tokens that iOS kept', async () => {
  const { server, device } = await createAccountWithDevice();
  const { secureStore } = device.services;

  const reinstalledDevice = await restartDevice(server, { secureStore });

  expect(getAuth(reinstalledDevice).status).toBe('signedOut');
  expect(secureStore.values.size).toBe(0);
});

test('a sign-in with unreadable storage ends in the startup error', async () => {
  const { server, account } = await createAccountWithDevice();
  const device = createDevice(server);
  jest.spyOn(device.services.storage, 'getAllKeys').mockRejectedValue(new Error('I/O error'));

  await device.dispatch(signIn(account));

  expect(getAuth(device).status).toBe('startupFailed');
});

test('the queue survives unreadable tokens and a new sign-in', async () => {
  const { server, account, device } = await createDeviceWithPendingCar();
  await device.services.secureStore.setItem('rostrum.v1.credentials', '{');
  const restartedDevice = await restartDevice(server, device.services);

  await restartedDevice.dispatch(discardCredentials());
  await restartedDevice.dispatch(signIn(account));
  await restartedDevice.syncNow();

  expect(await account.pullRecords('cars')).toHaveLength(1);
});

test('unreadable refused tokens do not block a sign-in', async () => {
  const { server, account } = await createAccountWithDevice();
  const device = createDevice(server);
  await device.services.secureStore.setItem('rostrum.v1.refusedTokens', '{');

  await device.dispatch(signIn(account));

  expect(getAuth(device).status).toBe('signedIn');
});

test('ignores a sign-in response that arrives after another user has signed in', async () => {
  const { server, account } = await createAccountWithDevice({ cars: [buildRecord('cars')] });
  const otherAccount = await registerAccount({ adapter: server.handleRequest });
  const device = createDevice(server);
  const lateResponse = server.routes['post /auth/login']({ body: otherAccount });
  jest
    .spyOn(server.routes, 'post /auth/login')
    .mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 20_000, lateResponse)));
  device.dispatch(signIn(otherAccount));
  await device.dispatch(signIn(account));

  await jest.advanceTimersByTimeAsync(20_000);

  expect(device.getRecords('users')).toMatchObject([{ id: account.user.id }]);
});

describe('an expired sign-in', () => {
  test('returns to Sign-in with the reason and the address', async () => {
    const { account, device } = await createRefusedDevice('token_expired');

    expect(getAuth(device)).toMatchObject({
      status: 'signedOut',
      errorCode: 'token_expired',
      email: account.email,
    });
  });

  test('keeps pending changes for the next sign-in, across a restart', async () => {
    const { server, account, device } = await createRefusedDevice('token_expired');
    const restartedDevice = await restartDevice(server, device.services);

    await restartedDevice.dispatch(signIn(account));
    await restartedDevice.syncNow();

    expect(await account.pullRecords('cars')).toMatchObject([{ name: 'Buggy 8' }]);
  });

  test('neither shows nor sends its pending changes for another user', async () => {
    const { server, device } = await createRefusedDevice('token_expired');
    const otherAccount = await registerAccount({ adapter: server.handleRequest });

    await device.dispatch(signIn(otherAccount));
    await device.syncNow();

    expect(device.getRecords('cars')).toEqual([]);
    expect(await otherAccount.pullRecords('cars')).toEqual([]);
  });

  test('is erased at the first start after the account is deleted', async () => {
    const { server, device } = await createRefusedDevice('token_expired');
    refuseNextRefresh(server, 'account_deleted');

    const restartedDevice = await restartDevice(server, device.services);

    expect(listStoredData(restartedDevice)).toEqual(NO_USER_DATA);
  });
});

test('account_deleted erases the records, the queue, the files and the tokens', async () => {
  const { device } = await createRefusedDevice('account_deleted');

  expect(listStoredData(device)).toEqual(NO_USER_DATA);
});

describe('signing out', () => {
  test('erases the records, the queue, the files and the tokens while offline', async () => {
    const { device } = await createDeviceWithPendingCar();

    await device.dispatch(signOut());

    expect(listStoredData(device)).toEqual(NO_USER_DATA);
  });

  test.each([
    ['notifications', 'cancelAll'],
    ['push', 'unregister'],
    ['sharing', 'clearCache'],
  ])('calls %s.%s while offline', async (serviceName, functionName) => {
    const { device } = await createDeviceWithPendingCar();
    const serviceFunction = jest.spyOn(device.services[serviceName], functionName);

    await device.dispatch(signOut());

    expect(serviceFunction).toHaveBeenCalledTimes(1);
  });

  test('unregisters from push again at the next start', async () => {
    const { server, device } = await createDeviceWithPendingCar();
    await device.dispatch(signOut());
    const restartedDevice = createDevice(server, device.services);
    const unregister = jest.spyOn(restartedDevice.services.push, 'unregister');

    await restartedDevice.dispatch(restoreSignIn());

    expect(unregister).toHaveBeenCalledTimes(1);
  });

  test('ends the session on the server', async () => {
    const { server, device } = await createAccountWithDevice();
    const body = device.services.api.getCredentials();

    await device.dispatch(signOut());

    expect(() => server.routes['post /auth/refresh']({ body })).toThrow('session_revoked');
  });

  test('completes with a warning when the records cannot be erased', async () => {
    const { device } = await createAccountWithDevice();
    jest.spyOn(device.services.storage, 'multiRemove').mockRejectedValue(new Error('I/O error'));

    await device.dispatch(signOut());

    expect(getAuth(device)).toMatchObject({ status: 'signedOut', errorCode: 'erase_failed' });
    expect(listStoredData(device).secureStoreKeys).toEqual([]);
  });
});
