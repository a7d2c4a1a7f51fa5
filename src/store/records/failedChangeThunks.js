import { listFilePaths, listUploadPaths, omitFilePaths, resetChangeStatus } from './queuedChanges';
import { selectQueue, selectRecord } from './recordSelectors';
import { queueReplaced } from './recordsReducer';
import { updateRecord } from './recordThunks';
import { TABLES } from '../../constants/tables';

/** A record syncs without a file whose upload failed, so a retry has to attach the file again. */
const reattachFile =
  ({ table, payload, filePath }) =>
  (dispatch, getState) => {
    const record = selectRecord(getState(), table, payload.id);
    if (!record || listFilePaths(table, record).includes(filePath)) return;
    const { fileField } = TABLES[table];
    const value = Array.isArray(record[fileField]) ? [...record[fileField], filePath] : filePath;
    dispatch(updateRecord(table, record, { [fileField]: value }));
  };

export const retryChanges = (changeIds) => (dispatch, getState) => {
  const retriedIds = new Set(changeIds);
  const queue = selectQueue(getState());
  dispatch(
    queueReplaced(
      queue.map((change) => (retriedIds.has(change.id) ? resetChangeStatus(change) : change)),
    ),
  );
  queue
    .filter(({ id, op }) => retriedIds.has(id) && op === 'upload')
    .forEach((upload) => dispatch(reattachFile(upload)));
};

export const discardChanges = (changeIds) => (dispatch, getState) => {
  const discardedIds = new Set(changeIds);
  const queue = selectQueue(getState());
  const discardedPaths = listUploadPaths(queue.filter(({ id }) => discardedIds.has(id)));
  const remainingChanges = queue
    .filter(({ id }) => !discardedIds.has(id))
    .map((change) => omitFilePaths(change, discardedPaths));
  dispatch(queueReplaced(remainingChanges));
};
