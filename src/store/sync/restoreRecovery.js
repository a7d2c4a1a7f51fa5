// After the server is restored from a backup, the phone may hold records that the server lost.
import { TABLE_NAMES, TABLES } from '../../constants/tables';
import { pickChangedFields } from '../../utils/objects';
import {
  assignSequences,
  buildQueuedChanges,
  listFilePaths,
  resetChangeStatus,
} from '../records/queuedChanges';
import { getParentId, indexById, listRecords } from '../records/recordTables';

const buildRecoveryChanges = ({ table, record, serverRecord, createId }) => {
  const serverFilePaths = listFilePaths(table, serverRecord ?? {});
  return buildQueuedChanges({
    table,
    op: serverRecord ? 'update' : 'insert',
    record,
    fields: { ...pickChangedFields(serverRecord ?? {}, record), updatedAt: record.updatedAt },
    newFilePaths: listFilePaths(table, record).filter((path) => !serverFilePaths.includes(path)),
    createId,
  });
};

/**
 * Compares the cached tables with those of the restored server. Returns the `deletions` that
 * align the cache, and a `queue` that first sends the user's own lost records and edits again.
 */
export const planRecovery = ({ cachedTables, serverTables, queue, createId }) => {
  const deletions = [];
  const recoveryChanges = [];
  // The queue is pushed before the pull, so its records look newer on the server than they are.
  const queuedRecordIds = new Set(queue.map(({ payload }) => payload.id));
  for (const table of TABLE_NAMES) {
    const serverRecords = indexById(listRecords(serverTables, table));
    for (const record of listRecords(cachedTables, table)) {
      const serverRecord = serverRecords.get(record.id);
      if (!serverRecord) {
        deletions.push({ table, id: record.id, parentId: getParentId(table, record) });
      }
      const mayHaveLostEdits =
        !serverRecord ||
        serverRecord.updatedAt < record.updatedAt ||
        queuedRecordIds.has(record.id);
      if (mayHaveLostEdits && !TABLES[table].scopeKind) {
        recoveryChanges.push(...buildRecoveryChanges({ table, record, serverRecord, createId }));
      }
    }
  }

  const firstSequence = (queue[0]?.sequence ?? 0) - recoveryChanges.length;
  return {
    deletions,
    queue: assignSequences(recoveryChanges, firstSequence).concat(queue.map(resetChangeStatus)),
  };
};
