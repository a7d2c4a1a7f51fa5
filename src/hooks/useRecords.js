import { useSelector } from 'react-redux';

import {
  selectRecord,
  selectRecords,
  selectRecordsByField,
} from '../store/records/recordSelectors';
import { selectIsTableLoaded } from '../store/sync/syncSlice';

export const useRecords = (table) => useSelector((state) => selectRecords(state, table));

export const useRecord = (table, id) => useSelector((state) => selectRecord(state, table, id));

export const useRecordsByField = (table, field, value) =>
  useSelector((state) => selectRecordsByField(state, table, field, value));

export const useIsTableLoaded = (table) =>
  useSelector((state) => selectIsTableLoaded(state, table));
