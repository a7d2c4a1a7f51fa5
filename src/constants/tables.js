/**
 * The synced tables, each after the tables that it refers to.
 *
 * - `parents` maps a field to a table whose deletion also deletes the record.
 * - `references` maps a field to a table whose deletion sets the field to null.
 * - `scopeKind` is set for club tables; all others belong to the user's own scope.
 * - `fileField` holds a file path or a list of file paths.
 * - `bucketField` splits the table in memory, so that a write copies only a small part of it.
 *   It holds the id of the parent, or of the record itself if the table has no parent.
 * - `isDeferred` tables are read from storage after the first screen is shown.
 * - `partitionSize` overrides the number of records per stored value.
 */
export const TABLES = {
  users: {},
  cars: { fileField: 'photoPaths' },
  maintenanceLogs: { parents: { carId: 'cars' }, fileField: 'photoPaths' },
  setups: { parents: { carId: 'cars' } },
  gearItems: { fileField: 'photoPath' },
  reminders: {
    parents: { carId: 'cars', gearId: 'gearItems' },
    references: { logId: 'maintenanceLogs' },
  },
  raceEvents: { references: { carId: 'cars', setupId: 'setups' } },
  checklistTemplates: {},
  checklistItems: { parents: { eventId: 'raceEvents', templateId: 'checklistTemplates' } },
  timingSessions: {
    parents: { eventId: 'raceEvents' },
    references: { carId: 'cars', setupId: 'setups' },
  },
  laps: {
    parents: { sessionId: 'timingSessions' },
    bucketField: 'sessionId',
    isDeferred: true,
    partitionSize: 500,
  },
  clubs: { scopeKind: 'club' },
  memberships: { scopeKind: 'club' },
  clubEvents: { scopeKind: 'club' },
  rsvps: { scopeKind: 'club', parents: { clubEventId: 'clubEvents' } },
  ledgerEntries: { scopeKind: 'ledger' },
  clubDocuments: { scopeKind: 'club', fileField: 'path' },
  clubTasks: { scopeKind: 'club' },
  messages: { scopeKind: 'club', fileField: 'photoPath', bucketField: 'id', isDeferred: true },
};

export const TABLE_NAMES = Object.keys(TABLES);
