// The events of a simulation run. Each takes the run's state and one phone.
import { assertPhoneMatchesModel } from './invariants';
import { MODEL_TABLES } from './referenceModel';
import { buildRecord } from '../../dev/recordFactory';
import { discardChanges, retryChanges } from '../../src/store/records/failedChangeThunks';
import { listRecords } from '../../src/store/records/recordTables';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  saveEdits,
} from '../../src/store/records/recordThunks';
import { selectFailedChanges, selectSyncState } from '../../src/store/sync/syncSlice';

const HOUR_MS = 3_600_000;
const YEAR_MS = 365 * 24 * HOUR_MS;
const CLOCK_ERRORS_MS = [0, HOUR_MS, -HOUR_MS, YEAR_MS, -YEAR_MS];
// More than one stored value of the queue holds.
const BULK_INSERT_COUNT = 60;

/** Record ids are random, so the choice goes by creation order to depend on the seed alone. */
const pickRecord = ({ random, createdIds }, { app }, table) =>
  random.pickItem(
    listRecords(app.getState().records.visible, table).sort(
      (first, second) => createdIds.indexOf(first.id) - createdIds.indexOf(second.id),
    ),
  );

const buildRandomInsert = (run, phone, table) => {
  const { foreignKey, writers } = MODEL_TABLES[table];
  const target = foreignKey && pickRecord(run, phone, foreignKey.table);
  if (foreignKey?.isParent && !target) return buildRandomInsert(run, phone, foreignKey.table);
  const record = buildRecord(table, {
    ...(target && { [foreignKey.field]: target.id }),
    ...(writers && { clubId: run.clubId }),
  });
  run.createdIds.push(record.id);
  return buildInsert(table, record);
};

const buildRandomEdits = (run, phone) => {
  const { random } = run;
  const table = random.pickItem(Object.keys(MODEL_TABLES));
  const record = pickRecord(run, phone, table);
  if (!record || random.getBoolean(0.25)) {
    const length = random.getBoolean(0.05) ? BULK_INSERT_COUNT : 1;
    return Array.from({ length }, () => buildRandomInsert(run, phone, table));
  }
  if (random.getBoolean(0.2)) return [buildDelete(table, record)];
  const field = random.pickItem(MODEL_TABLES[table].editableFields);
  const number = 2000 + random.getInteger(1_000_000);
  return [buildUpdate(table, record, { [field]: field === 'ms' ? number : `Value ${number}` })];
};

const editRecords = async (run, phone) => {
  const { app } = phone;
  const queueLength = app.getQueue().length;
  app.dispatch(saveEdits(buildRandomEdits(run, phone)));
  phone.createdChanges.push(...app.getQueue().slice(queueLength));
  await app.syncNow();
  if (!selectSyncState(app.getState()).hasStorageWriteFailed) {
    app.getQueue().forEach(({ id }) => phone.storedChangeIds.add(id));
  }
};

export const syncPhone = async ({ model, network }, phone) => {
  await phone.syncOnline();
  network.assertServerMatchesModel();
  if (!selectSyncState(phone.app.getState()).isOffline) assertPhoneMatchesModel(phone, model);
};

const restartBetweenWrites = async (run, phone) => {
  phone.appProcess.remainingWriteCount = run.random.getInteger(6);
  await run.random.pickItem([editRecords, syncPhone])(run, phone);
  await phone.killApp();
  await phone.startApp();
};

const changeDiskSpace = ({ random }, phone) => {
  phone.disk.isFull = !phone.disk.isFull && random.getBoolean(0.5);
};

const changeClock = ({ random }, phone) => {
  phone.clockErrorMs = random.pickItem(CLOCK_ERRORS_MS);
};

const deliverDelayedRequests = ({ network }) => network.deliverDelayedRequests(2);

const resolveFailedChanges = async ({ random }, { app, storedChangeIds }) => {
  const failedIds = selectFailedChanges(app.getState()).map(({ id }) => id);
  const shouldDiscard = random.getBoolean(0.5);
  app.dispatch(shouldDiscard ? discardChanges(failedIds) : retryChanges(failedIds));
  if (shouldDiscard) failedIds.forEach((id) => storedChangeIds.delete(id));
  await app.syncNow();
};

export const changeMembership = async ({ accounts: [admin, ...others], clubId, model, random }) => {
  const { api, user } = random.pickItem(others);
  if (!model.rolesByUserId.has(user.id)) {
    const data = await admin.api.sendRequest({ url: `/clubs/${clubId}/invite-code` });
    await api.sendRequest({ method: 'post', url: '/clubs/join', data });
  }
  const url = `/clubs/${clubId}/members/${user.id}`;
  const role = random.pickItem(['admin', 'treasurer', 'member', null]);
  await admin.api.sendRequest(
    role ? { method: 'patch', url, data: { role } } : { method: 'delete', url },
  );
  if (role) model.rolesByUserId.set(user.id, role);
  else model.rolesByUserId.delete(user.id);
};

const STEP_WEIGHTS = [
  [editRecords, 12],
  [syncPhone, 8],
  [restartBetweenWrites, 2],
  [deliverDelayedRequests, 2],
  [changeMembership, 1],
  [changeDiskSpace, 1],
  [changeClock, 1],
  [resolveFailedChanges, 1],
];

export const WEIGHTED_STEPS = STEP_WEIGHTS.flatMap(([step, weight]) => Array(weight).fill(step));
