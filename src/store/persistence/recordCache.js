import { createPartitionedCollection } from './partitionedCollection';
import { createStoredValue } from './storedValue';
import { TABLES } from '../../constants/tables';
import { mapValues } from '../../utils/objects';
import { INITIAL_CHECKPOINT } from '../sync/syncSlice';

// Keeps a value under 1 MB when every record has notes of the maximum length.
export const DEFAULT_PARTITION_SIZE = 50;

/**
 * The stored copy of the server's records. The checkpoint is written last, so after an
 * interrupted write its cursor is too old, never too new, and the next pull repairs the records.
 */
export const createRecordCache = ({ storage, keyPrefix, createId }) => {
  const collections = mapValues(TABLES, ({ partitionSize = DEFAULT_PARTITION_SIZE }, table) =>
    createPartitionedCollection({
      storage,
      keyPrefix: `${keyPrefix}records:${table}:`,
      partitionSize,
      createId,
    }),
  );
  const storedCheckpoint = createStoredValue({
    storage,
    key: `${keyPrefix}checkpoint`,
    defaultValue: INITIAL_CHECKPOINT,
  });
  const unreadableKeys = new Set();
  let mustResetCursor = false;

  const resetStoredCursor = async () => {
    await storedCheckpoint.writeValue({ ...storedCheckpoint.getValue(), cursor: null });
    if (unreadableKeys.size > 0) await storage.multiRemove([...unreadableKeys]);
    unreadableKeys.clear();
    mustResetCursor = false;
  };

  return {
    readCheckpoint: storedCheckpoint.readValue,

    /** When `isComplete` is false, the caller must pull again from the start. */
    readTables: async (tableNames, storedKeys) => {
      const records = {};
      let isComplete = true;
      for (const table of tableNames) {
        const result = await collections[table].readItems(storedKeys);
        records[table] = result.items;
        result.unreadableKeys.forEach((key) => unreadableKeys.add(key));
        isComplete &&= result.unreadableKeys.length === 0;
      }
      mustResetCursor ||= !isComplete;
      return { records, isComplete };
    },

    /**
     * Set `hasLocalDeletions` when the page has deletions that a repeated pull would not return.
     * The stored cursor is then reset before they are written.
     */
    putPage: ({ records, deletions, hasLocalDeletions = false }) => {
      for (const [table, tableRecords] of Object.entries(records)) {
        tableRecords.forEach(collections[table].putItem);
      }
      deletions.forEach(({ table, id }) => collections[table].removeItem(id));
      mustResetCursor ||= hasLocalDeletions;
    },

    flush: async (checkpoint) => {
      if (mustResetCursor) await resetStoredCursor();
      for (const collection of Object.values(collections)) {
        // Local deletions arrived during this flush; the next flush resets the cursor first.
        if (mustResetCursor) return;
        await collection.flush();
      }
      await storedCheckpoint.writeValue(checkpoint);
    },
  };
};
