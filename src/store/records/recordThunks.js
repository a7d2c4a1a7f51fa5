// Every edit goes through these thunks. They apply it to the visible records and queue it.
import { assignSequences, buildQueuedChanges, listFilePaths } from './queuedChanges';
import { selectQueue, selectRecord } from './recordSelectors';
import { changesQueued } from './recordsReducer';
import { getParentId } from './recordTables';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { mapValues, pickChangedFields } from '../../utils/objects';

/** Returns the fields of a new record of `table`, as the server would fill them. */
export const getDefaultFields = (table) =>
  mapValues(RECORD_FIELDS[table], ({ defaultValue }) => defaultValue);

/** `fields` may include the `id`, for later edits of the same batch to refer to. */
export const buildInsert = (table, fields) => ({ table, op: 'insert', record: {}, fields });

/**
 * `record` is the version that the user edited. Only the fields that differ from it are written,
 * so an open form does not revert what another device changed in the meantime.
 */
export const buildUpdate = (table, record, fields) => ({
  table,
  op: 'update',
  record,
  fields: pickChangedFields(record, fields),
});

export const buildDelete = (table, record) => ({ table, op: 'delete', record, fields: {} });

const isEmptyUpdate = ({ op, fields }) => op === 'update' && Object.keys(fields).length === 0;

/** An edit is always newer than the record that it edits, however wrong the device clock is. */
const getEditTime = (state, { table, record }, clock) => {
  const serverTimeMs = clock.getWallTimeMs() + state.sync.checkpoint.serverOffsetMs;
  const current = record.id && selectRecord(state, table, record.id, getParentId(table, record));
  const minimumTimeMs = current ? Date.parse(current.updatedAt) + 1 : 0;
  return new Date(Math.max(serverTimeMs, minimumTimeMs)).toISOString();
};

const convertEdit = (state, edit, { clock, system: { createId } }) => {
  const { table, op } = edit;
  const updatedAt = getEditTime(state, edit, clock);
  const previousFilePaths = listFilePaths(table, edit.record);
  const newFilePaths = listFilePaths(table, edit.fields).filter(
    (path) => !previousFilePaths.includes(path),
  );
  const initialFields =
    op === 'insert' ? { ...getDefaultFields(table), id: createId(), createdAt: updatedAt } : {};
  const fields = { ...initialFields, ...edit.fields, updatedAt };
  const record = { ...edit.record, ...fields };
  return buildQueuedChanges({ table, op, record, fields, newFilePaths, createId });
};

/** Saves the results of `buildInsert`, `buildUpdate` and `buildDelete` in one store update. */
export const saveEdits = (edits) => (dispatch, getState, services) => {
  const state = getState();
  const changes = edits
    .filter((edit) => !isEmptyUpdate(edit))
    .flatMap((edit) => convertEdit(state, edit, services));
  const lastSequence = selectQueue(state).at(-1)?.sequence ?? 0;
  if (changes.length > 0) dispatch(changesQueued(assignSequences(changes, lastSequence + 1)));
};

/** Returns the id of the new record. */
export const insertRecord =
  (table, fields) =>
  (dispatch, _, { system }) => {
    const id = fields.id ?? system.createId();
    dispatch(saveEdits([buildInsert(table, { ...fields, id })]));
    return id;
  };

export const updateRecord = (table, record, fields) =>
  saveEdits([buildUpdate(table, record, fields)]);

export const deleteRecord = (table, record) => saveEdits([buildDelete(table, record)]);

/** Updates `record`, or inserts a record when it is undefined. Returns the id. */
export const saveRecord = (table, record, fields) => (dispatch) => {
  if (!record) return dispatch(insertRecord(table, fields));
  dispatch(updateRecord(table, record, fields));
  return record.id;
};
