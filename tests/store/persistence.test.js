import { buildLapRecords, buildRecord } from '../../dev/recordFactory';
import { sendMessage } from '../../src/store/club/chatThunks';
import { importFile } from '../../src/store/localFiles';
import { selectQueue } from '../../src/store/records/recordSelectors';
import { insertRecord } from '../../src/store/records/recordThunks';
import { selectSessionLaps } from '../../src/store/sessionSelectors';
import { selectSyncState } from '../../src/store/sync/syncSlice';
import { createAccountWithDevice } from '../support/testDevice';

const car = buildRecord('cars');
const session = buildRecord('timingSessions');

const corruptStoredValue = ({ services: { storage } }, keyPart) => {
  const key = [...storage.values.keys()].find((item) => item.includes(keyPart));
  storage.values.set(key, '[{"id":');
};

const createOfflineDevice = async (records) => {
  const { device } = await createAccountWithDevice(records);
  device.services.connectivity.setOnline(false);
  return device;
};

test('shows cached records after a restart without a connection', async () => {
  const laps = buildLapRecords(session.id, [20_000, 21_000]);
  const device = await createOfflineDevice({ timingSessions: [session], laps });

  const { getState } = await device.restartOffline();

  expect(selectSessionLaps(getState(), session.id).map(({ ms }) => ms)).toEqual([20_000, 21_000]);
});

test('keeps the order of a queue that spans several stored values', async () => {
  const device = await createOfflineDevice();
  const names = Array.from({ length: 120 }, (_, index) => `Car ${index}`);
  names.forEach((name) => device.dispatch(insertRecord('cars', { name })));

  const { getState } = await device.restartOffline();

  expect(selectQueue(getState()).map(({ recordName }) => recordName)).toEqual(names);
});

test('rewrites one stored value when one of many laps changes', async () => {
  const laps = buildLapRecords(session.id, Array(1200).fill(20_000));
  const { account, device } = await createAccountWithDevice({ timingSessions: [session], laps });
  const multiSet = jest.spyOn(device.services.storage, 'multiSet');

  await account.updateRecord('laps', laps[0], { ms: 19_000 });
  await device.syncNow();

  const writtenKeys = multiSet.mock.calls.flatMap(([entries]) => entries.map(([key]) => key));
  expect(writtenKeys.filter((key) => key.includes(':records:'))).toHaveLength(1);
});

test('reports a failed write', async () => {
  const device = await createOfflineDevice();
  device.services.storage.isFull = true;

  device.dispatch(insertRecord('cars', car));
  await device.syncNow();

  expect(selectSyncState(device.getState()).hasStorageWriteFailed).toBe(true);
});

test('stores an edit once the disk has space again', async () => {
  const device = await createOfflineDevice();
  device.services.storage.isFull = true;
  device.dispatch(insertRecord('cars', car));
  await device.syncNow();

  device.services.storage.isFull = false;

  expect((await device.restartOffline()).getRecords('cars')).toHaveLength(1);
});

test('reports an unreadable queue', async () => {
  const device = await createOfflineDevice();
  device.dispatch(insertRecord('cars', car));
  await device.syncNow();
  corruptStoredValue(device, ':queue:');

  const { getState } = await device.restartOffline();

  expect(selectSyncState(getState()).hasUnreadableChanges).toBe(true);
});

test('pulls an unreadable cache again', async () => {
  const device = await createOfflineDevice({ cars: [car] });
  corruptStoredValue(device, ':records:cars:');
  const restartedDevice = await device.restartOffline();

  restartedDevice.services.connectivity.setOnline(true);
  await restartedDevice.syncNow();

  expect(restartedDevice.getRecords('cars')).toHaveLength(1);
});

test('deletes at startup only the files that no record refers to', async () => {
  const device = await createOfflineDevice();
  await device.dispatch(importFile('file:///abandoned.jpg'));
  const savedPath = await device.dispatch(importFile('file:///saved.jpg'));
  device.dispatch(insertRecord('cars', { ...car, photoPaths: [savedPath] }));

  const { services } = await device.restartOffline();

  expect([...services.fileStore.blobsByName.keys()]).toEqual([expect.stringContaining(savedPath)]);
});

test('keeps the photo of a synced message at startup', async () => {
  const club = buildRecord('clubs', { name: 'Valley RC Club' });
  const { device } = await createAccountWithDevice({ clubs: [club] });
  const photoPath = await device.dispatch(importFile('file:///track.jpg'));
  device.dispatch(sendMessage({ clubId: club.id, photoPath }));
  await device.syncNow();

  const { services } = await device.restartOffline();

  expect([...services.fileStore.blobsByName.keys()]).toEqual([expect.stringContaining(photoPath)]);
});
