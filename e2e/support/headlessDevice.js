// The app's real store, persistence and sync loop in Node, without a user interface.
import { randomUUID } from 'node:crypto';

import { getAdapter } from 'axios';

import { createMemoryFileStore } from '../../dev/standIns/memoryFileStore';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createNotificationsStandIn } from '../../dev/standIns/notifications';
import { createPushStandIn } from '../../dev/standIns/pushService';
import { createApiClient } from '../../src/services/apiClient';
import clock from '../../src/services/clock';
import { createAppStore } from '../../src/store/createAppStore';
import { selectQueue } from '../../src/store/records/recordSelectors';
import { syncNow } from '../../src/store/sync/syncThunks';

/** Sends an axios request over the network. A custom adapter calls it to let a request through. */
export const sendHttpRequest = getAdapter('http');

const subscribeToNothing = () => () => {};

/** `serviceOverrides` replace the default stand-ins. The device gets no live events. */
export const createHeadlessDevice = ({ baseUrl, adapter, ...serviceOverrides }) => {
  const services = {
    api: createApiClient({ baseUrl, adapter, secureStore: createMemoryStorage() }),
    clock,
    connectivity: { subscribe: subscribeToNothing },
    fileStore: createMemoryFileStore(),
    live: { openSocket: subscribeToNothing },
    notifications: createNotificationsStandIn(),
    push: createPushStandIn(),
    sharing: { clearCache: async () => {} },
    storage: createMemoryStorage(),
    system: { createId: randomUUID },
    ...serviceOverrides,
  };
  const { dispatch, getState } = createAppStore(services);
  const userSession = dispatch((_dispatch, _getState, extra) => extra.userSession);

  return {
    services,
    dispatch,
    getState,
    getQueue: () => selectQueue(getState()),
    syncNow: () => dispatch(syncNow()),
    /** Reuses the tokens of `account`, which is faster than a password check. */
    openSession: async (account) => {
      await services.api.saveCredentials(account.api.getCredentials());
      await userSession.open({ userId: account.user.id });
      await userSession.syncNow();
    },
    closeSession: () => userSession.close({ shouldEraseData: false }),
  };
};
