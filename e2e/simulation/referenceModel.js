// The sync rules of docs/sync.md, written without any code of the app or the server.

export const MODEL_TABLES = {
  cars: { editableFields: ['name', 'make'] },
  maintenanceLogs: {
    editableFields: ['title', 'notes'],
    foreignKey: { field: 'carId', table: 'cars', isParent: true },
  },
  timingSessions: {
    editableFields: ['label', 'notes'],
    foreignKey: { field: 'carId', table: 'cars' },
  },
  laps: {
    editableFields: ['ms'],
    foreignKey: { field: 'sessionId', table: 'timingSessions', isParent: true },
  },
  clubTasks: {
    editableFields: ['title'],
    readers: ['admin', 'treasurer', 'member'],
    writers: ['admin'],
  },
  ledgerEntries: {
    editableFields: ['category', 'note'],
    readers: ['admin', 'treasurer'],
    writers: ['admin', 'treasurer'],
  },
};

/** Reduces a record to the fields that the model tracks. */
export const projectRecord = (table, record) => {
  const { editableFields, foreignKey } = MODEL_TABLES[table];
  const fields = foreignKey ? [...editableFields, foreignKey.field] : editableFields;
  return Object.fromEntries(fields.map((field) => [field, record[field] ?? null]));
};

export const createReferenceModel = () => {
  const rowsById = new Map();
  const deletedIds = new Set();
  const appliedUpdateIds = new Set();
  const rolesByUserId = new Map();

  const insertRow = ({ table, payload }, userId, nowMs) => {
    if (rowsById.has(payload.id)) return 'applied';
    const { foreignKey } = MODEL_TABLES[table];
    const values = projectRecord(table, payload);
    const targetId = foreignKey && values[foreignKey.field];
    if (targetId && !rowsById.has(targetId)) {
      if (foreignKey.isParent || !deletedIds.has(targetId)) return 'rejected';
      values[foreignKey.field] = null;
    }
    const timeMs = Math.min(Date.parse(payload.updatedAt), nowMs);
    const fieldTimes = Object.fromEntries(Object.keys(values).map((field) => [field, timeMs]));
    rowsById.set(payload.id, { table, userId, values, fieldTimes });
    return 'applied';
  };

  const updateRow = ({ id, table, payload }, nowMs) => {
    const row = rowsById.get(payload.id);
    if (!row) return 'rejected';
    const maxTimeMs = Math.max(nowMs, ...Object.values(row.fieldTimes));
    const timeMs = Math.min(Date.parse(payload.updatedAt), maxTimeMs);
    const winningFields = MODEL_TABLES[table].editableFields.filter(
      (field) => field in payload && timeMs >= row.fieldTimes[field],
    );
    if (winningFields.length === 0) return 'superseded';
    for (const field of winningFields) {
      row.values[field] = payload[field];
      row.fieldTimes[field] = timeMs;
    }
    appliedUpdateIds.add(id);
    return 'applied';
  };

  const deleteRow = (deletedId) => {
    rowsById.delete(deletedId);
    deletedIds.add(deletedId);
    for (const [id, { table, values }] of rowsById) {
      const { foreignKey } = MODEL_TABLES[table];
      if (values[foreignKey?.field] !== deletedId) continue;
      if (foreignKey.isParent) deleteRow(id);
      else values[foreignKey.field] = null;
    }
    return 'applied';
  };

  return {
    rolesByUserId,

    /** Applies a change that reached the server at `nowMs`, and returns its expected status. */
    applyChange: (change, userId, nowMs) => {
      const { readers, writers } = MODEL_TABLES[change.table];
      const role = rolesByUserId.get(userId);
      if (readers && !readers.includes(role)) return 'rejected';
      if (deletedIds.has(change.payload.id))
        return change.op === 'delete' ? 'applied' : 'superseded';
      if (appliedUpdateIds.has(change.id)) return 'applied';
      if (writers && !writers.includes(role)) return 'rejected';
      if (change.op === 'delete') return deleteRow(change.payload.id);
      return change.op === 'insert' ? insertRow(change, userId, nowMs) : updateRow(change, nowMs);
    },

    /** Returns the projected records that the user may read, by id. */
    getReadableRecords: (userId) => {
      const isReadable = ([, row]) =>
        MODEL_TABLES[row.table].readers?.includes(rolesByUserId.get(userId)) ??
        row.userId === userId;
      return Object.fromEntries(
        [...rowsById].filter(isReadable).map(([id, row]) => [id, row.values]),
      );
    },
  };
};
