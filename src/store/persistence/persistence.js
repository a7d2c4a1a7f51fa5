import { TABLE_NAMES, TABLES } from '../../constants/tables';
import { deviceValuesChanged } from '../deviceValuesSlice';
import { createPartitionedCollection } from './partitionedCollection';
import { createRecordCache, DEFAULT_PARTITION_SIZE } from './recordCache';
import { createStoredValue } from './storedValue';
import { indexLapsBySession, selectQueue } from '../records/recordSelectors';
import { pageReceived, queueReplaced } from '../records/recordsReducer';
import { selectSyncState, syncStateChanged } from '../sync/syncSlice';

const STORAGE_FORMAT_VERSION = 1;
const STARTUP_TABLES = TABLE_NAMES.filter((table) => !TABLES[table].isDeferred);
const DEFERRED_TABLES = TABLE_NAMES.filter((table) => TABLES[table].isDeferred);

/** Moves one user's queue, device values and cached records between the store and storage. */
export const createPersistence = ({ store, services, userId, signal }) => {
  const { storage } = services;
  const { createId } = services.system;
  const keyPrefix = `rostrum:v${STORAGE_FORMAT_VERSION}:${userId}:`;
  const cache = createRecordCache({ storage, keyPrefix, createId });
  const deviceValues = createStoredValue({ storage, key: `${keyPrefix}values`, defaultValue: {} });
  const queueCollection = createPartitionedCollection({
    storage,
    keyPrefix: `${keyPrefix}queue:`,
    partitionSize: DEFAULT_PARTITION_SIZE,
    createId,
  });
  let stagedQueue = [];
  let unreadableQueueKeys = [];
  let lastFlush = Promise.resolve();

  const listStoredKeys = async () =>
    (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));

  const loadTables = async (tableNames, storedKeys) => {
    const { records, isComplete } = await cache.readTables(tableNames, storedKeys);
    if (signal.aborted) return;
    if (!isComplete) {
      const { checkpoint } = selectSyncState(store.getState());
      store.dispatch(syncStateChanged({ checkpoint: { ...checkpoint, cursor: null } }));
    }
    store.dispatch(pageReceived({ records, deletions: [] }));
  };

  const loadQueue = async (storedKeys) => {
    const { items, unreadableKeys } = await queueCollection.readItems(storedKeys);
    stagedQueue = items.sort((first, second) => first.sequence - second.sequence);
    unreadableQueueKeys = unreadableKeys;
    store.dispatch(queueReplaced(stagedQueue));
    store.dispatch(syncStateChanged({ hasUnreadableChanges: unreadableKeys.length > 0 }));
  };

  const stageQueue = (queue) => {
    if (queue === stagedQueue) return;
    const queuedIds = new Set(queue.map(({ id }) => id));
    for (const { id } of stagedQueue) {
      if (!queuedIds.has(id)) queueCollection.removeItem(id);
    }
    queue.forEach(queueCollection.putItem);
    stagedQueue = queue;
  };

  // The queue goes first because it is the only copy of the user's edits.
  const writeState = async () => {
    if (signal.aborted) return;
    const state = store.getState();
    let hasStorageWriteFailed = false;
    try {
      stageQueue(selectQueue(state));
      await queueCollection.flush();
      await deviceValues.writeValue(state.deviceValues);
      await cache.flush(selectSyncState(state).checkpoint);
    } catch {
      hasStorageWriteFailed = true;
    }
    store.dispatch(syncStateChanged({ hasStorageWriteFailed }));
  };

  return {
    loadStartupState: async () => {
      const storedKeys = await listStoredKeys();
      await loadQueue(storedKeys);
      store.dispatch(deviceValuesChanged(await deviceValues.readValue()));
      store.dispatch(syncStateChanged({ checkpoint: await cache.readCheckpoint() }));
      await loadTables(STARTUP_TABLES, storedKeys);
    },

    loadDeferredTables: async () => {
      await loadTables(DEFERRED_TABLES, await listStoredKeys());
      indexLapsBySession(store.getState());
      if (!signal.aborted) store.dispatch(syncStateChanged({ areDeferredTablesLoaded: true }));
    },

    /** Adds server records to the store. The next flush stores them. */
    receivePage: (page) => {
      cache.putPage(page);
      store.dispatch(pageReceived(page));
    },

    /** Stores what changed. It never rejects: a failure sets `hasStorageWriteFailed`. */
    flush: () => {
      lastFlush = lastFlush.then(writeState);
      return lastFlush;
    },

    discardUnreadableChanges: async () => {
      await storage.multiRemove(unreadableQueueKeys);
      store.dispatch(syncStateChanged({ hasUnreadableChanges: false }));
    },

    eraseAll: async () => {
      // Without its checkpoint, whatever an interruption leaves behind is pulled again.
      await storage.removeItem(`${keyPrefix}checkpoint`);
      const storedKeys = await listStoredKeys();
      if (storedKeys.length > 0) await storage.multiRemove(storedKeys);
    },
  };
};
