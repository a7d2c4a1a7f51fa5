import {
  clearReferences,
  listFilePaths,
  listUploadPaths,
  omitFilePaths,
  resetChangeStatus,
} from './queuedChanges';
import { selectQueue, selectRecord } from './recordSelectors';
import { queueReplaced } from './recordsReducer';
import { saveEdits } from './recordThunks';
import { TABLES } from '../../constants/tables';
import { selectFailedChanges } from '../sync/syncSlice';

/** A record syncs without a file whose upload failed, so a retry has to attach the file again. */
const reattachFile =
  ({ table, payload, filePath }) =>
  (dispatch, getState) => {
    const record = selectRecord(getState(), table, payload.id);
    if (!record) return;
    const { fileField } = TABLES[table];
    const paths = [...new Set([...listFilePaths(table, record), filePath])];
    const fields = { [fileField]: Array.isArray(record[fileField]) ? paths : filePath };
    // With the file already in the edit's `record`, no second upload is queued.
    dispatch(saveEdits([{ table, op: 'update', record: { ...record, ...fields }, fields }]));
  };

/** An insert takes the record's present fields, so that an edit can correct a rejected value. */
const buildRetriedChange = (state, change) => {
  const { table, op, payload, parentId } = change;
  const record = op === 'insert' ? selectRecord(state, table, payload.id, parentId) : null;
  return resetChangeStatus({ ...change, payload: record ?? payload });
};

export const retryChanges = (changeIds) => (dispatch, getState) => {
  const retriedIds = new Set(changeIds);
  const state = getState();
  const queue = selectQueue(state);
  // A failed write attaches its own files when it is retried.
  const failedWritePaths = selectFailedChanges(state).flatMap(({ table, payload }) =>
    listFilePaths(table, payload),
  );
  dispatch(
    queueReplaced(
      queue.map((change) =>
        retriedIds.has(change.id) ? buildRetriedChange(state, change) : change,
      ),
    ),
  );
  queue
    .filter(({ id, op }) => retriedIds.has(id) && op === 'upload')
    .filter(({ filePath }) => !failedWritePaths.includes(filePath))
    .forEach((upload) => dispatch(reattachFile(upload)));
};

export const discardChanges = (changeIds) => (dispatch, getState) => {
  const discardedIds = new Set(changeIds);
  const queue = selectQueue(getState());
  const discardedChanges = queue.filter(({ id }) => discardedIds.has(id));
  const discardedPaths = listUploadPaths(discardedChanges);
  const discardedRecordIds = new Set(
    discardedChanges.filter(({ op }) => op === 'insert').map(({ payload }) => payload.id),
  );
  const remainingChanges = queue
    .filter(({ id }) => !discardedIds.has(id))
    .map((change) => omitFilePaths(change, discardedPaths))
    .map((change) => clearReferences(change, discardedRecordIds));
  dispatch(queueReplaced(remainingChanges));
};
