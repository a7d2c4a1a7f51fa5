// Pure operations on record tables, which have the shape `{[table]: {[bucketKey]: record[]}}`.
import { TABLE_NAMES, TABLES } from '../../constants/tables';

export const EMPTY_TABLES = Object.fromEntries(TABLE_NAMES.map((table) => [table, {}]));

/** A table with a `bucketField` has up to 256 buckets, keyed by the end of that field's id. */
export const getBucketKey = (table, parentId) =>
  TABLES[table].bucketField && parentId ? parentId.slice(-2) : 'all';

export const getParentId = (table, record) => record[TABLES[table].bucketField];

export const listRecords = (tables, table) => Object.values(tables[table]).flat();

/** Collects edits to `tables`. Only the buckets that are opened get copied. */
const createDraft = (tables) => {
  const openBuckets = {};

  const openBucketByKey = (table, bucketKey) => {
    openBuckets[table] ??= {};
    openBuckets[table][bucketKey] ??= new Map(
      tables[table][bucketKey]?.map((record) => [record.id, record]),
    );
    return openBuckets[table][bucketKey];
  };

  const readTable = (table) => {
    const buckets = { ...tables[table] };
    for (const [bucketKey, recordsById] of Object.entries(openBuckets[table] ?? {})) {
      buckets[bucketKey] = [...recordsById.values()];
    }
    return buckets;
  };

  const openBucket = (table, parentId) => openBucketByKey(table, getBucketKey(table, parentId));

  return {
    /** Returns a mutable Map of the bucket's records by id. */
    openBucket,

    findRecords: (table, field, id) => {
      const candidates =
        field === TABLES[table].bucketField
          ? [...openBucket(table, id).values()]
          : Object.values(readTable(table)).flat();
      return candidates.filter((record) => record[field] === id);
    },

    buildTables: () => ({
      ...tables,
      ...Object.fromEntries(Object.keys(openBuckets).map((table) => [table, readTable(table)])),
    }),
  };
};

const putRecord = (draft, table, record) =>
  draft.openBucket(table, getParentId(table, record)).set(record.id, record);

/** Returns the `{table, field}` pairs of `kind` (parents or references) that point to a table. */
const listIncomingFields = (targetTable, kind) =>
  TABLE_NAMES.flatMap((table) =>
    Object.entries(TABLES[table][kind] ?? {})
      .filter(([, target]) => target === targetTable)
      .map(([field]) => ({ table, field })),
  );

const deleteWithCascade = (draft, deletedTable, id, parentId) => {
  draft.openBucket(deletedTable, parentId).delete(id);
  for (const { table, field } of listIncomingFields(deletedTable, 'parents')) {
    for (const child of draft.findRecords(table, field, id)) {
      deleteWithCascade(draft, table, child.id, getParentId(table, child));
    }
  }
  for (const { table, field } of listIncomingFields(deletedTable, 'references')) {
    for (const record of draft.findRecords(table, field, id)) {
      putRecord(draft, table, { ...record, [field]: null });
    }
  }
};

/** Returns `tables` as they will be once the server has applied the queued `changes`. */
export const applyChanges = (tables, changes) => {
  const draft = createDraft(tables);
  for (const { table, op, payload, parentId } of changes) {
    const bucket = draft.openBucket(table, parentId);
    const record = bucket.get(payload.id);
    if (op === 'insert' && !record) bucket.set(payload.id, payload);
    if (op === 'update' && record) bucket.set(payload.id, { ...record, ...payload });
    if (op === 'delete') deleteWithCascade(draft, table, payload.id, parentId);
  }
  return draft.buildTables();
};

/** Applies a page from the server, which lists the effects of a cascade explicitly. */
export const applyPage = (tables, { records, deletions }) => {
  const draft = createDraft(tables);
  for (const [table, tableRecords] of Object.entries(records)) {
    tableRecords.forEach((record) => putRecord(draft, table, record));
  }
  deletions.forEach(({ table, id, parentId }) => draft.openBucket(table, parentId).delete(id));
  return draft.buildTables();
};
