import { createSelector, createSlice } from '@reduxjs/toolkit';

import { TABLES } from '../../constants/tables';
import { selectQueue } from '../records/recordSelectors';

export const INITIAL_CHECKPOINT = {
  cursor: null,
  epoch: null,
  // Server time minus device time.
  serverOffsetMs: 0,
  hasCompletedPull: false,
};

const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    checkpoint: INITIAL_CHECKPOINT,
    // The readable scope ids. Null until the first pull since the app started.
    scopes: null,
    // Whether the last pull failed, and whether it did so with a 5xx response.
    isOffline: false,
    hasServerError: false,
    lastSyncedAt: null,
    areDeferredTablesLoaded: false,
    // Fraction from 0 to 1 during a pull of several pages, otherwise null.
    pullProgress: null,
    // `{filePath, fraction}` during an upload, otherwise null.
    uploadProgress: null,
    hasStorageWriteFailed: false,
    hasUnreadableChanges: false,
  },
  reducers: {
    syncStateChanged: (state, { payload }) => {
      Object.assign(state, payload);
    },
  },
});

export const { syncStateChanged } = syncSlice.actions;

export const selectSyncState = (state) => state.sync;

/** False while a table may still be incomplete: show a loading view, not an empty state. */
export const selectIsTableLoaded = ({ sync }, table) =>
  sync.checkpoint.hasCompletedPull && (sync.areDeferredTablesLoaded || !TABLES[table].isDeferred);

export const selectPendingChanges = createSelector([selectQueue], (queue) =>
  queue.filter(({ status }) => status === 'pending'),
);

export const selectFailedChanges = createSelector([selectQueue], (queue) =>
  queue.filter(({ status }) => status === 'failed'),
);

export default syncSlice.reducer;
