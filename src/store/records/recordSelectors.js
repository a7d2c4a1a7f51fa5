import { weakMapMemoize } from '@reduxjs/toolkit';
import { group } from 'd3-array';

import { getBucketKey } from './recordTables';

const NO_RECORDS = [];

const getBucket = (state, table, parentId) =>
  state.records.visible[table][getBucketKey(table, parentId)] ?? NO_RECORDS;

const indexById = weakMapMemoize(
  (records) => new Map(records.map((record) => [record.id, record])),
);

const groupByField = weakMapMemoize((records, field) => group(records, (record) => record[field]));

/** Selects a whole table, in no particular order. Laps are selected per session instead. */
export const selectRecords = (state, table) => getBucket(state, table);

/** Selects one record, or undefined. `parentId` is required for a table with a `bucketField`. */
export const selectRecord = (state, table, id, parentId) =>
  indexById(getBucket(state, table, parentId)).get(id);

/** Selects the records whose `field` equals `value`, in no particular order. */
export const selectRecordsByField = (state, table, field, value) =>
  groupByField(getBucket(state, table, value), field).get(value) ?? NO_RECORDS;

export const selectQueue = (state) => state.records.queue;
