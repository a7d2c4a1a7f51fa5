import { buildLapRecords, buildRecord } from '../../dev/recordFactory';
import { buildHttpError } from '../../dev/standIns/memoryServer';
import { selectQueue } from '../../src/store/records/recordSelectors';
import {
  buildInsert,
  deleteRecord,
  insertRecord,
  saveEdits,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { selectSessionLaps } from '../../src/store/sessionSelectors';
import { selectSyncSummary } from '../../src/store/sync/syncSummary';
import { createAccountWithDevice, createSignedInDevice } from '../support/testDevice';

const YEAR_MS = 365 * 24 * 60 * 60 * 1000;
const car = buildRecord('cars');

test('shows an offline edit at once and counts it as pending', async () => {
  const { device } = await createAccountWithDevice();
  device.services.connectivity.setOnline(false);

  device.dispatch(insertRecord('cars', car));
  await device.syncNow();

  expect(device.getRecords('cars')).toMatchObject([{ name: 'Buggy 8', photoPaths: [] }]);
  expect(selectSyncSummary(device.getState()).message).toBe('Offline · 1 change pending');
});

test('does not call a server error offline', async () => {
  const { server, device } = await createAccountWithDevice();
  jest
    .spyOn(server.routes, 'get /sync/pull')
    .mockRejectedValue(buildHttpError(503, 'database_unavailable'));

  await device.syncNow();

  expect(selectSyncSummary(device.getState()).message).toBe('Sync unavailable');
});

test('sends the queue when the connection returns', async () => {
  const { account, device } = await createAccountWithDevice();
  device.services.connectivity.setOnline(false);
  device.dispatch(insertRecord('cars', car));
  await device.syncNow();

  device.services.connectivity.setOnline(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(await account.pullRecords('cars')).toHaveLength(1);
  expect(selectQueue(device.getState())).toEqual([]);
});

test('pulls when a live event arrives', async () => {
  const { server, account, device } = await createAccountWithDevice();
  const secondDevice = await createSignedInDevice(server, account);

  device.dispatch(insertRecord('cars', car));
  await jest.advanceTimersByTimeAsync(0);

  expect(secondDevice.getRecords('cars')).toHaveLength(1);
});

test('does not revert a field that another device changed while a form was open', async () => {
  const { account, device } = await createAccountWithDevice({ cars: [car] });
  const [carInForm] = device.getRecords('cars');
  await account.updateRecord('cars', car, { scale: '1/8' });
  await device.syncNow();

  device.dispatch(updateRecord('cars', carInForm, { ...carInForm, name: 'Truggy' }));
  await device.syncNow();

  expect(device.getRecords('cars')).toMatchObject([{ name: 'Truggy', scale: '1/8' }]);
});

test('stamps an edit later than its record when the clock is a year behind', async () => {
  const { device } = await createAccountWithDevice({ cars: [car] });
  const [storedCar] = device.getRecords('cars');
  device.services.clock.getWallTimeMs = () => Date.now() - YEAR_MS;

  device.dispatch(updateRecord('cars', storedCar, { name: 'Truggy' }));

  const [{ payload }] = selectQueue(device.getState());
  expect(Date.parse(payload.updatedAt)).toBe(Date.parse(storedCar.updatedAt) + 1);
});

test('splits a long queue into pushes of at most 500 changes', async () => {
  const session = buildRecord('timingSessions');
  const { server, device } = await createAccountWithDevice({ timingSessions: [session] });
  const pushRoute = jest.spyOn(server.routes, 'post /sync/push');
  const laps = buildLapRecords(session.id, Array(501).fill(20_000));

  device.dispatch(saveEdits(laps.map((lap) => buildInsert('laps', lap))));
  await device.syncNow();

  expect(pushRoute.mock.calls.map(([{ body }]) => body.changes.length)).toEqual([500, 1]);
});

test('removes the records of a club that is no longer readable', async () => {
  const club = buildRecord('clubs', { name: 'Valley RC Club' });
  const messages = [buildRecord('messages', { clubId: club.id })];
  const { server, device } = await createAccountWithDevice({ clubs: [club], messages });
  const pullPage = server.routes['get /sync/pull'];
  server.routes['get /sync/pull'] = (request) => ({ ...pullPage(request), scopes: ['user:1'] });

  await device.syncNow();

  expect((await device.restartOffline()).getRecords('messages')).toEqual([]);
});

describe('a pending delete', () => {
  test('hides the children of the record', async () => {
    const event = buildRecord('raceEvents');
    const session = buildRecord('timingSessions', { eventId: event.id });
    const { device } = await createAccountWithDevice({
      raceEvents: [event],
      timingSessions: [session],
      laps: buildLapRecords(session.id, [20_000]),
    });

    device.dispatch(deleteRecord('raceEvents', event));

    expect(selectSessionLaps(device.getState(), session.id)).toEqual([]);
  });

  test('sets other references to the record to null', async () => {
    const timingSessions = [buildRecord('timingSessions', { carId: car.id })];
    const { device } = await createAccountWithDevice({ cars: [car], timingSessions });

    device.dispatch(deleteRecord('cars', car));

    expect(device.getRecords('timingSessions')).toMatchObject([{ carId: null }]);
  });
});

describe('after the server is restored from a backup', () => {
  test('sends a lost record again', async () => {
    const { server, account, device } = await createAccountWithDevice();
    const restoreBackup = server.createBackup();
    device.dispatch(insertRecord('cars', car));
    await device.syncNow();

    restoreBackup();
    await device.syncNow();

    expect(await account.pullRecords('cars')).toMatchObject([{ id: car.id }]);
  });

  test('sends a lost edit again', async () => {
    const { server, account, device } = await createAccountWithDevice({ cars: [car] });
    const restoreBackup = server.createBackup();
    device.dispatch(updateRecord('cars', car, { name: 'Truggy' }));
    await device.syncNow();

    restoreBackup();
    await device.syncNow();

    expect(await account.pullRecords('cars')).toMatchObject([{ name: 'Truggy' }]);
  });

  test('sends a lost edit again when its record also has a pending edit', async () => {
    const { server, account, device } = await createAccountWithDevice({ cars: [car] });
    const restoreBackup = server.createBackup();
    device.dispatch(updateRecord('cars', car, { name: 'Truggy' }));
    await device.syncNow();

    restoreBackup();
    device.dispatch(updateRecord('cars', car, { scale: '1/5' }));
    await device.syncNow();

    expect(await account.pullRecords('cars')).toMatchObject([{ name: 'Truggy', scale: '1/5' }]);
  });
});
