// Builds and edits the entries of the pending-change queue.
import { getParentId } from './recordTables';
import { TABLES } from '../../constants/tables';

const MAX_RECORD_NAME_LENGTH = 120;

export const listFilePaths = (table, fields) =>
  [fields[TABLES[table].fileField]].flat().filter(Boolean);

/** Returns the entries for one write: an upload per file in `newFilePaths`, then the write. */
export const buildQueuedChanges = ({ table, op, record, fields, newFilePaths, createId }) => {
  const recordKey = { id: record.id, clubId: record.clubId };
  const recordName = record.name ?? record.title ?? record.label ?? record.text;
  const buildChange = (details) => ({
    id: createId(),
    table,
    parentId: getParentId(table, record),
    recordName: recordName?.slice(0, MAX_RECORD_NAME_LENGTH),
    status: 'pending',
    attempts: 0,
    ...details,
  });

  return [
    ...newFilePaths.map((filePath) => buildChange({ op: 'upload', payload: recordKey, filePath })),
    buildChange({ op, payload: { ...fields, ...recordKey } }),
  ];
};

export const assignSequences = (changes, firstSequence) =>
  changes.map((change, index) => ({ ...change, sequence: firstSequence + index }));

export const resetChangeStatus = (change) => ({
  ...change,
  status: 'pending',
  attempts: 0,
  errorCode: undefined,
});

/** Returns `change` without its references to `filePaths`. */
export const omitFilePaths = (change, filePaths) => {
  const { table, payload } = change;
  if (!listFilePaths(table, payload).some((path) => filePaths.includes(path))) return change;

  const { fileField } = TABLES[table];
  const value = payload[fileField];
  const remaining = Array.isArray(value) ? value.filter((path) => !filePaths.includes(path)) : null;
  return { ...change, payload: { ...payload, [fileField]: remaining } };
};

/** Returns `change` with null in those of its `references` fields that hold one of `recordIds`. */
export const clearReferences = (change, recordIds) => {
  const { table, payload } = change;
  const nullEntries = Object.keys(TABLES[table].references ?? {})
    .filter((field) => recordIds.has(payload[field]))
    .map((field) => [field, null]);
  if (nullEntries.length === 0) return change;
  return { ...change, payload: { ...payload, ...Object.fromEntries(nullEntries) } };
};

export const listUploadPaths = (changes) =>
  changes.filter(({ op }) => op === 'upload').map(({ filePath }) => filePath);
