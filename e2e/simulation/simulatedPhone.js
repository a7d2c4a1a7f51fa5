import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createHeadlessDevice } from '../support/headlessDevice';

/** Writes one key at a time, as iOS does, and stops once `appProcess` has no writes left. */
const createInterruptibleStorage = (disk, appProcess) => {
  const writeEach = (writeBatch) => async (items) => {
    for (const item of items) {
      if (appProcess.remainingWriteCount <= 0) throw new Error('app process was killed');
      appProcess.remainingWriteCount -= 1;
      await writeBatch([item]);
    }
  };
  const multiSet = writeEach(disk.multiSet);
  const multiRemove = writeEach(disk.multiRemove);

  return {
    ...disk,
    multiSet,
    multiRemove,
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => multiRemove([key]),
  };
};

/** A phone that has a connection only inside `syncOnline`, which keeps a run reproducible. */
export const createSimulatedPhone = async ({ account, network }) => {
  const userId = account.user.id;
  let isOnline = false;

  const phone = {
    userId,
    disk: createMemoryStorage(),
    clockErrorMs: 0,
    createdChanges: [],
    storedChangeIds: new Set(),
    appProcess: null,
    app: null,

    killApp: async () => {
      phone.appProcess.remainingWriteCount = 0;
      await phone.app.closeSession();
    },

    startApp: async () => {
      const appProcess = { remainingWriteCount: Infinity };
      phone.appProcess = appProcess;
      phone.app = createHeadlessDevice({
        storage: createInterruptibleStorage(phone.disk, appProcess),
        clock: { getWallTimeMs: () => Date.now() + phone.clockErrorMs },
        adapter: (config) =>
          isOnline && appProcess.remainingWriteCount > 0
            ? network.sendRequest({ userId, config })
            : Promise.reject(new Error('Network Error')),
      });
      await phone.app.openSession(account);
    },

    syncOnline: async () => {
      isOnline = true;
      await phone.app.syncNow();
      isOnline = false;
    },
  };
  await phone.startApp();
  return phone;
};
