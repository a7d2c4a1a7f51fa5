import { expect } from '@playwright/test';

import { MODEL_TABLES, projectRecord } from './referenceModel';
import { listRecords } from '../../src/store/records/recordTables';
import { selectFailedChanges } from '../../src/store/sync/syncSlice';

const indexRecords = (tables, transformRecord) =>
  Object.fromEntries(
    Object.keys(MODEL_TABLES).flatMap((table) =>
      listRecords(tables, table).map((record) => [record.id, transformRecord(table, record)]),
    ),
  );

/** The phone holds every record that its user may read, and no deleted or unreadable one. */
export const assertPhoneMatchesModel = ({ app, userId }, model) =>
  expect(indexRecords(app.getState().records.confirmed, projectRecord)).toEqual(
    model.getReadableRecords(userId),
  );

export const assertPhonesShowSameRecords = (...phones) => {
  const [firstRecords, secondRecords] = phones.map(({ app }) =>
    indexRecords(app.getState().records.visible, (_, record) => record),
  );
  expect(firstRecords).toEqual(secondRecords);
};

const isReplacedBy = ({ table, op, payload }, laterChange) => {
  if (op !== 'update' || laterChange.payload.id !== payload.id) return false;
  const fields = MODEL_TABLES[table].editableFields.filter((field) => field in payload);
  return fields.every((field) => field in laterChange.payload);
};

/** Returns the ids of the records that `changes` delete, and of their inserted children. */
const listDeletedIds = (changes) => {
  const ids = changes.filter(({ op }) => op === 'delete').map(({ payload }) => payload.id);
  const childChanges = changes.filter(({ table, payload }) => {
    const { foreignKey } = MODEL_TABLES[table];
    return foreignKey?.isParent && ids.includes(payload[foreignKey.field]);
  });
  return ids.concat(childChanges.map(({ payload }) => payload.id));
};

/** Every stored change was accepted by the server, is flagged, or was undone on the same phone. */
export const assertNoChangeIsLost = (
  { app, createdChanges, storedChangeIds },
  { acceptedChangeIds },
) => {
  const flaggedIds = selectFailedChanges(app.getState()).map(({ id }) => id);
  const deletedIds = listDeletedIds(createdChanges);
  const isUndone = (change, index) =>
    deletedIds.includes(change.payload.id) ||
    createdChanges
      .slice(index + 1)
      .some((later) => acceptedChangeIds.has(later.id) && isReplacedBy(change, later));
  const lostChanges = createdChanges.filter(
    (change, index) =>
      storedChangeIds.has(change.id) &&
      !acceptedChangeIds.has(change.id) &&
      !flaggedIds.includes(change.id) &&
      !isUndone(change, index),
  );
  expect(lostChanges).toEqual([]);
};
