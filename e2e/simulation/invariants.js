import { expect } from '@playwright/test';

import { MODEL_TABLES, projectRecord } from './referenceModel';
import { listRecords } from '../../src/store/records/recordTables';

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

/** Every change that the app reported as stored was accepted by the server or is flagged. */
export const assertNoChangeIsLost = ({ phones, network, storedChangeIds }) => {
  const flaggedIds = phones
    .flatMap(({ app }) => app.getQueue())
    .filter(({ status }) => status === 'failed')
    .map(({ id }) => id);
  const lostIds = [...storedChangeIds].filter(
    (id) => !network.acceptedChangeIds.has(id) && !flaggedIds.includes(id),
  );
  expect(lostIds).toEqual([]);
};
