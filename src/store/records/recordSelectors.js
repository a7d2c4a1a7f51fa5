import { weakMapMemoize } from '@reduxjs/toolkit';

import { getBucketKey, indexById } from './recordTables';

const NO_RECORDS = [];

const getBucket = (state, table, parentId) =>
  state.records.visible[table][getBucketKey(table, parentId)] ?? NO_RECORDS;

const mergeBuckets = weakMapMemoize((buckets) => [].concat(...Object.values(buckets)));

const getRecordsById = weakMapMemoize(indexById);

// d3's `group` hashes every key, which is too slow for 100,000 laps. Most share the previous one.
const groupByField = weakMapMemoize((records, field) => {
  const groups = new Map();
  let group = null;
  for (const record of records) {
    const key = record[field];
    if (!group || group[0][field] !== key) {
      group = groups.get(key) ?? [];
      groups.set(key, group);
    }
    group.push(record);
  }
  return groups;
});

/** Selects a whole table as `{[bucketKey]: record[]}`. A write replaces only its own bucket. */
export const selectBuckets = (state, table) => state.records.visible[table];

/** Selects a whole table, in no particular order. */
export const selectRecords = (state, table) => mergeBuckets(selectBuckets(state, table));

/** Selects one record, or undefined. `parentId` is required for a lap. */
export const selectRecord = (state, table, id, parentId) =>
  getRecordsById(getBucket(state, table, parentId ?? id)).get(id);

/** Selects the records whose `field` equals `value`, in no particular order. */
export const selectRecordsByField = (state, table, field, value) =>
  groupByField(getBucket(state, table, value), field).get(value) ?? NO_RECORDS;

/** Fills the cache of `selectRecordsByField`, so that no screen has to group all laps. */
export const indexLapsBySession = (state) =>
  Object.values(state.records.visible.laps).forEach((laps) => groupByField(laps, 'sessionId'));

export const selectQueue = (state) => state.records.queue;
