import CodedError from '../../utils/CodedError';
import { FILE_TRANSFER_TIMEOUT_MS, getFileId, getLocalFileName } from '../localFiles';
import { selectFailedChanges, selectPendingChanges, syncStateChanged } from './syncSlice';
import { listUploadPaths, omitFilePaths } from '../records/queuedChanges';
import { changeStatusesUpdated } from '../records/recordsReducer';

const MAX_BATCH_CHANGES = 500;
// A UTF-16 code unit takes at most 3 bytes in UTF-8, which keeps a batch under the 2 MB limit.
const MAX_BATCH_CHARACTERS = 600_000;
const MAX_ATTEMPTS = 5;

/** A change that failed before is sent alone, so that it cannot use up the attempts of others. */
const canShareBatch = ({ op, attempts }) => op !== 'upload' && attempts === 0;

const takeBatch = (pendingChanges) => {
  const batch = [];
  let characterCount = 0;
  for (const change of pendingChanges.slice(0, MAX_BATCH_CHANGES)) {
    characterCount += JSON.stringify(change).length;
    if (!canShareBatch(change) || characterCount > MAX_BATCH_CHARACTERS) break;
    batch.push(change);
  }
  return batch.length > 0 ? batch : pendingChanges.slice(0, 1);
};

const uploadFile = async ({ store, services, userId, signal }, { id, payload, filePath }) => {
  const localName = getLocalFileName(userId, filePath);
  if (!(await services.fileStore.getUri(localName))) {
    return [{ id, status: 'rejected', code: 'file_not_found' }];
  }
  const data = new FormData();
  data.append('id', getFileId(filePath));
  if (payload.clubId) data.append('clubId', payload.clubId);
  data.append('file', await services.fileStore.getUploadPart(localName));
  const setProgress = (uploadProgress) => store.dispatch(syncStateChanged({ uploadProgress }));
  try {
    await services.api.sendRequest({
      method: 'post',
      url: '/files',
      data,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: FILE_TRANSFER_TIMEOUT_MS,
      onUploadProgress: ({ progress = 0 }) => setProgress({ filePath, fraction: progress }),
      signal,
    });
  } finally {
    setProgress(null);
  }
  return [{ id, status: 'applied' }];
};

const pushBatch = async ({ store, services, signal }, batch) => {
  const failedFilePaths = listUploadPaths(selectFailedChanges(store.getState()));
  const changes = batch
    .map((change) => omitFilePaths(change, failedFilePaths))
    .map(({ id, table, op, payload }) => ({ id, table, op, payload }));
  /** @type {import('../../services/apiTypes').components['schemas']['PushResponse']} */
  const { results } = await services.api.sendRequest({
    method: 'post',
    url: '/sync/push',
    data: { changes },
    signal,
  });
  if (results?.length !== changes.length) {
    throw new CodedError('unreachable', `push response lacks ${changes.length} results`);
  }
  return results;
};

const convertResult = ({ id, status, code }) => [
  id,
  status === 'rejected' ? { status: 'failed', errorCode: code } : { status: 'acknowledged' },
];

/** Sends the pending changes in order. Returns `{batch, error}` if a request fails, or null. */
export const pushQueue = async (context) => {
  const { store } = context;
  while (selectPendingChanges(store.getState()).length > 0) {
    const batch = takeBatch(selectPendingChanges(store.getState()));
    try {
      const isUpload = batch[0].op === 'upload';
      const results = await (isUpload ? uploadFile(context, batch[0]) : pushBatch(context, batch));
      store.dispatch(changeStatusesUpdated(Object.fromEntries(results.map(convertResult))));
    } catch (error) {
      return { batch, error };
    }
  }
  return null;
};

/**
 * Counts an attempt for each change of a failed request. Call it only after a pull has shown that
 * the server is reachable: otherwise a weekend without signal would fail the whole queue.
 */
export const countFailedAttempt = ({ store }, { batch, error }) => {
  const isCounted = error.code === 'timeout' || ![undefined, 401, 429].includes(error.status);
  if (!isCounted) return;

  const isRefusal = batch.length === 1 && error.status < 500 && error.status !== 408;
  const updates = batch.map((change) => {
    const attempts = change.attempts + 1;
    const status = isRefusal || attempts >= MAX_ATTEMPTS ? 'failed' : 'pending';
    return [change.id, { attempts, status, errorCode: error.code }];
  });
  store.dispatch(changeStatusesUpdated(Object.fromEntries(updates)));
};
