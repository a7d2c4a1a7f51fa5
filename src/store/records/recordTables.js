// Pure operations on record tables, which have the shape `{[table]: {[bucketKey]: record[]}}`.
import { TABLE_NAMES, TABLES } from '../../constants/tables';
import { mapValues } from '../../utils/objects';

export const EMPTY_TABLES = Object.fromEntries(TABLE_NAMES.map((table) => [table, {}]));

/** A table with a `bucketField` has up to 256 buckets, keyed by the end of that field's id. */
export const getBucketKey = (table, parentId) =>
  TABLES[table].bucketField && parentId ? parentId.slice(-2) : 'all';

export const getParentId = (table, record) => record[TABLES[table].bucketField];

export const listRecords = (tables, table) => Object.values(tables[table]).flat();

export const indexById = (records) => {
  const recordsById = new Map();
  for (const record of records) recordsById.set(record.id, record);
  return recordsById;
};

/** Collects edits to `tables`. Only the buckets that are opened get copied. */
const createDraft = (tables) => {
  const openBuckets = {};

  const openBucketByKey = (table, bucketKey) => {
    openBuckets[table] ??= {};
    openBuckets[table][bucketKey] ??= indexById(tables[table][bucketKey] ?? []);
    return openBuckets[table][bucketKey];
  };

  const readBucket = (table, bucketKey) => {
    const recordsById = openBuckets[table]?.[bucketKey];
    return recordsById ? [...recordsById.values()] : (tables[table][bucketKey] ?? []);
  };

  const readTable = (table) => ({
    ...tables[table],
    ...mapValues(openBuckets[table], (_, bucketKey) => readBucket(table, bucketKey)),
  });

  const openBucket = (table, parentId) => openBucketByKey(table, getBucketKey(table, parentId));

  return {
    /** Returns a mutable Map of the bucket's records by id. */
    openBucket,

    /** Returns the records whose `field` is in the Set `ids`. A `bucketField` must be `field`. */
    findRecords: (table, field, ids) => {
      const bucketKeys = new Set([...ids].map((id) => getBucketKey(table, id)));
      return [...bucketKeys]
        .flatMap((bucketKey) => readBucket(table, bucketKey))
        .filter((record) => ids.has(record[field]));
    },

    buildTables: () => ({ ...tables, ...mapValues(openBuckets, (_, table) => readTable(table)) }),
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

/** Deletes the descendants of `deletedIds`, and sets other references to them to null. */
const cascadeDeletion = (draft, deletedTable, deletedIds) => {
  for (const { table, field } of listIncomingFields(deletedTable, 'parents')) {
    const children = draft.findRecords(table, field, deletedIds);
    children.forEach((child) =>
      draft.openBucket(table, getParentId(table, child)).delete(child.id),
    );
    cascadeDeletion(draft, table, new Set(children.map(({ id }) => id)));
  }
  for (const { table, field } of listIncomingFields(deletedTable, 'references')) {
    for (const record of draft.findRecords(table, field, deletedIds)) {
      putRecord(draft, table, { ...record, [field]: null });
    }
  }
};

/** Returns `tables` as they will be once the server has applied the queued `changes`. */
export const applyChanges = (tables, changes) => {
  const draft = createDraft(tables);
  for (const { table, op, payload, parentId } of changes) {
    const bucket = draft.openBucket(table, parentId ?? payload.id);
    const record = bucket.get(payload.id);
    if (op === 'insert' && !record) bucket.set(payload.id, payload);
    if (op === 'update' && record) bucket.set(payload.id, { ...record, ...payload });
    if (op === 'delete') {
      bucket.delete(payload.id);
      cascadeDeletion(draft, table, new Set([payload.id]));
    }
  }
  return draft.buildTables();
};

/** Applies a page from the server, which lists the effects of a cascade explicitly. */
export const applyPage = (tables, { records, deletions }) => {
  const draft = createDraft(tables);
  for (const [table, tableRecords] of Object.entries(records)) {
    tableRecords.forEach((record) => putRecord(draft, table, record));
  }
  deletions.forEach(({ table, id, parentId }) =>
    draft.openBucket(table, parentId ?? id).delete(id),
  );
  return draft.buildTables();
};
