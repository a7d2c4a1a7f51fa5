import { startupFailed } from './auth/authSlice';
import { deleteUnreferencedFiles, listLocalFileNames } from './localFiles';
import { createPersistence } from './persistence/persistence';
import { selectQueue } from './records/recordSelectors';
import { createSyncLoop } from './sync/syncLoop';
import { selectPendingChanges, selectSyncState, syncStateChanged } from './sync/syncSlice';

/** Calls `listener` whenever `selector` returns a new value, until the session closes. */
const watchState = ({ store, signal }, selector, listener) => {
  let previousValue = selector(store.getState());
  const unsubscribe = store.subscribe(() => {
    const value = selector(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
  signal.addEventListener('abort', unsubscribe);
};

/** Shows the record from the sign-in response until the first pull delivers it. */
const seedUserRecord = ({ store, persistence }, user, isNewAccount) => {
  const { checkpoint } = selectSyncState(store.getState());
  if (checkpoint.epoch !== null) return;
  persistence.receivePage({ records: { users: [user] }, deletions: [] });
  // A new account has no other records, so there is no first sync to wait for.
  store.dispatch(
    syncStateChanged({ checkpoint: { ...checkpoint, hasCompletedPull: isNewAccount } }),
  );
};

/** Sync waits for the deferred tables: a pulled record must replace its stored version. */
const startSyncLoop = async (context, localFileNames) => {
  await context.persistence.loadDeferredTables();
  if (context.signal.aborted) return null;
  // An unreadable part of the queue may refer to files.
  if (!selectSyncState(context.store.getState()).hasUnreadableChanges) {
    deleteUnreferencedFiles(context, localFileNames);
  }
  const syncLoop = createSyncLoop(context);
  watchState(context, selectPendingChanges, (pendingChanges) => {
    if (pendingChanges.length > 0) syncLoop.requestSync();
  });
  syncLoop.requestSync();
  return syncLoop;
};

/** Runs persistence and the sync loop for the signed-in user. */
export const createUserSession = ({ getStore, services }) => {
  let activeSession = null;

  const close = async ({ shouldEraseData }) => {
    const { context, abortController } = activeSession;
    await context.persistence.flush();
    abortController.abort();
    // Waits for a write that started before the abort.
    await context.persistence.flush();
    if (shouldEraseData) {
      await context.persistence.eraseAll();
      await services.fileStore.deleteDirectory(context.userId);
    }
  };

  /** Resolves when the first screen can be shown. `user` is given only at sign-in. */
  const open = async ({ userId, user, isNewAccount }) => {
    const abortController = new AbortController();
    const context = { store: getStore(), services, userId, signal: abortController.signal };
    context.persistence = createPersistence(context);
    // Listed before a form can add a photo that no record refers to yet.
    const localFileNames = await listLocalFileNames(context);
    await context.persistence.loadStartupState();

    const { flush } = context.persistence;
    watchState(context, selectQueue, flush);
    watchState(context, (state) => state.deviceValues, flush);
    watchState(context, (state) => selectSyncState(state).checkpoint, flush);
    if (user) seedUserRecord(context, user, isNewAccount);

    const pendingSyncLoop = startSyncLoop(context, localFileNames).catch(async () => {
      if (context.signal.aborted) return;
      await close({ shouldEraseData: false });
      context.store.dispatch(startupFailed());
    });
    activeSession = { context, abortController, pendingSyncLoop };
  };

  return {
    open,
    close,
    /** Aborts when the user signs out. */
    getSignal: () => activeSession.context.signal,
    syncNow: async () => (await activeSession.pendingSyncLoop)?.syncNow(),
    discardUnreadableChanges: () => activeSession.context.persistence.discardUnreadableChanges(),
  };
};
