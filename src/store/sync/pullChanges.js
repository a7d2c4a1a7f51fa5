import { pruneQueue } from './queuePruning';
import { planRecovery } from './restoreRecovery';
import { TABLE_NAMES, TABLES } from '../../constants/tables';
import CodedError from '../../utils/CodedError';
import { mapValues } from '../../utils/objects';
import { deleteUnreferencedFiles, getLocalFileName } from '../localFiles';
import { selectSyncState, syncStateChanged } from './syncSlice';
import { listFilePaths } from '../records/queuedChanges';
import { selectQueue } from '../records/recordSelectors';
import { queueReplaced } from '../records/recordsReducer';
import { applyPage, EMPTY_TABLES, getParentId, listRecords } from '../records/recordTables';

const CLUB_TABLES = TABLE_NAMES.filter((table) => TABLES[table].scopeKind);

const getCheckpoint = ({ store }) => selectSyncState(store.getState()).checkpoint;

/** Fetches one page, without the tables of a newer server that this release does not know. */
const fetchPage = async ({ services, signal }, cursor) => {
  /** @type {import('../../services/apiTypes').components['schemas']['PullResponse']} */
  const page = await services.api.sendRequest({
    url: '/sync/pull',
    params: { since: cursor },
    signal,
  });
  return {
    ...page,
    records: mapValues(TABLES, (_, table) => page.records[table]),
    deletions: page.deletions.filter(({ table }) => table in TABLES),
    serverOffsetMs: Date.parse(page.serverTime) - services.clock.getWallTimeMs(),
  };
};

const advanceCheckpoint = (context, { cursor, epoch, serverOffsetMs, hasMore }) => {
  const hasCompletedPull = getCheckpoint(context).hasCompletedPull || !hasMore;
  const checkpoint = { cursor, epoch, serverOffsetMs, hasCompletedPull };
  context.store.dispatch(syncStateChanged({ checkpoint }));
};

/** Removes the records and files of the clubs and ledgers that are not in `scopes`. */
const removeUnreadableRecords = (context, scopes) => {
  const { store, persistence, userId } = context;
  const { records, sync } = store.getState();
  if (String(scopes) === String(sync.scopes)) return;
  store.dispatch(syncStateChanged({ scopes }));

  const deletions = [];
  const filePaths = [];
  for (const table of CLUB_TABLES) {
    for (const record of listRecords(records.confirmed, table)) {
      if (scopes.includes(`${TABLES[table].scopeKind}:${record.clubId ?? record.id}`)) continue;
      deletions.push({ table, id: record.id, parentId: getParentId(table, record) });
      filePaths.push(...listFilePaths(table, record));
    }
  }
  if (deletions.length === 0) return;
  persistence.receivePage({ records: {}, deletions, hasLocalDeletions: true });
  deleteUnreferencedFiles(
    context,
    filePaths.map((filePath) => getLocalFileName(userId, filePath)),
  );
};

/** Downloads everything from a restored server, and queues what it lost. Returns the last page. */
const recoverFromRestore = async (context, firstPage) => {
  const { store, services, persistence, signal } = context;
  let page = firstPage;
  let serverTables = applyPage(EMPTY_TABLES, page);
  while (page.hasMore) {
    page = await fetchPage(context, page.cursor);
    serverTables = applyPage(serverTables, page);
  }

  const { deletions, queue } = planRecovery({
    cachedTables: store.getState().records.confirmed,
    serverTables,
    queue: selectQueue(store.getState()),
    createId: services.system.createId,
  });
  store.dispatch(queueReplaced(queue));
  // The cache is the only copy of the lost records until the queue is stored.
  await persistence.flush();
  if (signal.aborted) throw new CodedError('session_revoked', 'user signed out during recovery');
  const records = mapValues(TABLES, (_, table) => listRecords(serverTables, table));
  return { ...page, records, deletions, hasLocalDeletions: true };
};

const pullPage = async (context) => {
  const { cursor, epoch } = getCheckpoint(context);
  const fetchedPage = await fetchPage(context, cursor);
  const isServerRestored = epoch !== null && fetchedPage.epoch !== epoch;
  const page = isServerRestored ? await recoverFromRestore(context, fetchedPage) : fetchedPage;

  if (page.cursor !== cursor) context.persistence.receivePage(page);
  removeUnreadableRecords(context, page.scopes);
  advanceCheckpoint(context, page);
  return page;
};

/** Pulls until the store has the server's current records. */
export const pullChanges = async (context) => {
  const setProgress = (pullProgress) => context.store.dispatch(syncStateChanged({ pullProgress }));
  try {
    let page = await pullPage(context);
    const totalCount = page.remainingCount;
    while (page.hasMore) {
      setProgress(Math.max(0, 1 - page.remainingCount / totalCount));
      page = await pullPage(context);
    }
  } finally {
    setProgress(null);
  }
  // Until their records are stored, acknowledged changes keep them visible across a restart.
  await context.persistence.flush();
  if (!context.signal.aborted) pruneQueue(context);
};
