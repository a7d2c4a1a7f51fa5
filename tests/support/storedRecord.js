import { buildRecord } from '../../dev/recordFactory';
import { getDefaultFields } from '../../src/store/records/recordThunks';

/** Returns a record as the store holds it, with null in every omitted field. */
export const buildStoredRecord = (table, fields) => ({
  ...getDefaultFields(table),
  createdAt: '2026-05-01T12:00:00.000Z',
  ...buildRecord(table, fields),
});

/** Converts a local time such as "2026-05-08T18:00" to an instant, in any time zone. */
export const toInstant = (localTime) => new Date(localTime).toISOString();
