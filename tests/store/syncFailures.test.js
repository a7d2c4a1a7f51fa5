import { buildRecord } from '../../dev/recordFactory';
import { buildHttpError } from '../../dev/standIns/memoryServer';
import { importFile } from '../../src/store/localFiles';
import { discardChanges, retryChanges } from '../../src/store/records/failedChangeThunks';
import { selectQueue } from '../../src/store/records/recordSelectors';
import {
  buildInsert,
  deleteRecord,
  insertRecord,
  saveEdits,
  updateRecord,
} from '../../src/store/records/recordThunks';
import { selectFailedChanges } from '../../src/store/sync/syncSlice';
import { createAccountWithDevice } from '../support/testDevice';

const MINUTE_MS = 60_000;
const car = buildRecord('cars');

const failRoute = (server, route, error) =>
  jest.spyOn(server.routes, route).mockRejectedValue(error);

const rejectNextPush = (server, code) =>
  jest.spyOn(server.routes, 'post /sync/push').mockImplementationOnce(({ body }) => ({
    results: body.changes.map(({ id }) => ({ id, status: 'rejected', code })),
  }));

const refuseNextUpload = (server) =>
  jest
    .spyOn(server.routes, 'post /files')
    .mockRejectedValueOnce(buildHttpError(413, 'quota_exceeded'));

const getFailedIds = (device) => selectFailedChanges(device.getState()).map(({ id }) => id);

test.each([
  ['a 500', buildHttpError(500, 'server_error')],
  ['a timeout', Object.assign(new Error('timeout'), { code: 'ECONNABORTED' })],
])('flags a change after five pushes end in %s', async (_, error) => {
  const { server, device } = await createAccountWithDevice();
  const pushRoute = failRoute(server, 'post /sync/push', error);

  device.dispatch(insertRecord('cars', car));
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(pushRoute).toHaveBeenCalledTimes(5);
  expect(getFailedIds(device)).toHaveLength(1);
});

test('counts no attempt for a 429', async () => {
  const { server, device } = await createAccountWithDevice();
  failRoute(server, 'post /sync/push', buildHttpError(429, 'rate_limited'));

  device.dispatch(insertRecord('cars', car));
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(selectQueue(device.getState())).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test('counts no attempt while the pull fails too', async () => {
  const { server, device } = await createAccountWithDevice();
  failRoute(server, 'post /sync/push', buildHttpError(503, 'database_unavailable'));
  failRoute(server, 'get /sync/pull', buildHttpError(503, 'database_unavailable'));

  device.dispatch(insertRecord('cars', car));
  await jest.advanceTimersByTimeAsync(60 * MINUTE_MS);

  expect(selectQueue(device.getState())).toMatchObject([{ status: 'pending', attempts: 0 }]);
});

test('repeats a failed push while edits arrive faster than the backoff', async () => {
  const { server, account, device } = await createAccountWithDevice();
  jest.spyOn(server.routes, 'post /sync/push').mockRejectedValueOnce(new Error('Network Error'));

  for (let index = 0; index < 10; index += 1) {
    device.dispatch(insertRecord('cars', buildRecord('cars')));
    await jest.advanceTimersByTimeAsync(500);
  }

  expect(await account.pullRecords('cars')).toHaveLength(10);
});

test('flags only the change that makes the server fail', async () => {
  const { server, device } = await createAccountWithDevice();
  const pushChanges = server.routes['post /sync/push'];
  server.routes['post /sync/push'] = (request) => {
    const hasFailingChange = request.body.changes.some(({ payload }) => payload.name === 'Failing');
    return hasFailingChange
      ? Promise.reject(buildHttpError(500, 'server_error'))
      : pushChanges(request);
  };

  device.dispatch(saveEdits([buildInsert('cars', { name: 'Failing' }), buildInsert('cars', car)]));
  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(selectQueue(device.getState())).toMatchObject([
    { status: 'failed', recordName: 'Failing' },
  ]);
});

describe('a rejected change', () => {
  const createRejectedInsert = async () => {
    const { server, account, device } = await createAccountWithDevice();
    rejectNextPush(server, 'forbidden');
    device.dispatch(insertRecord('cars', car));
    await device.syncNow();
    return { server, account, device };
  };

  test('is kept with its reason', async () => {
    const { device } = await createRejectedInsert();

    expect(selectFailedChanges(device.getState())).toMatchObject([{ errorCode: 'forbidden' }]);
  });

  test('is sent again on retry', async () => {
    const { account, device } = await createRejectedInsert();

    device.dispatch(retryChanges(getFailedIds(device)));
    await device.syncNow();

    expect(await account.pullRecords('cars')).toHaveLength(1);
  });

  test('is retried with the corrections that the user has made since', async () => {
    const { server, account, device } = await createRejectedInsert();
    const insertIds = getFailedIds(device);
    rejectNextPush(server, 'record_not_found');
    device.dispatch(updateRecord('cars', car, { name: 'Corrected' }));
    await device.syncNow();

    device.dispatch(retryChanges(insertIds));
    await device.syncNow();

    expect(await account.pullRecords('cars')).toMatchObject([{ name: 'Corrected' }]);
  });

  test('is undone on discard', async () => {
    const { device } = await createRejectedInsert();

    device.dispatch(discardChanges(getFailedIds(device)));

    expect(device.getRecords('cars')).toEqual([]);
  });

  test('leaves no reference to its record on discard', async () => {
    const { device } = await createRejectedInsert();
    device.dispatch(
      insertRecord('timingSessions', buildRecord('timingSessions', { carId: car.id })),
    );

    device.dispatch(discardChanges(getFailedIds(device)));
    await device.syncNow();

    expect(device.getRecords('timingSessions')).toMatchObject([{ carId: null }]);
  });

  test('does not bring back its record after the user deletes it', async () => {
    const { device } = await createRejectedInsert();

    device.dispatch(deleteRecord('cars', car));
    await device.syncNow();

    expect(device.getRecords('cars')).toEqual([]);
  });
});

describe('a rejected update', () => {
  const createRejectedUpdate = async (fields) => {
    const { server, device } = await createAccountWithDevice({ cars: [car] });
    rejectNextPush(server, 'invalid_value');
    device.dispatch(updateRecord('cars', car, fields));
    await device.syncNow();
    return device;
  };

  test('keeps only the fields that no later update has replaced', async () => {
    const device = await createRejectedUpdate({ name: 'Rejected', scale: '1/5' });

    device.dispatch(updateRecord('cars', car, { name: 'Corrected' }));
    await device.syncNow();

    expect(device.getRecords('cars')).toMatchObject([{ name: 'Corrected', scale: '1/5' }]);
  });

  test('leaves the queue when a later update has replaced all its fields', async () => {
    const device = await createRejectedUpdate({ name: 'Rejected' });

    device.dispatch(updateRecord('cars', car, { name: 'Corrected' }));
    await device.syncNow();

    expect(selectQueue(device.getState())).toEqual([]);
  });
});

describe('a refused upload', () => {
  const createRefusedUpload = async () => {
    const { server, account, device } = await createAccountWithDevice();
    refuseNextUpload(server);
    const filePath = await device.dispatch(importFile('file:///photo.jpg'));
    device.dispatch(insertRecord('cars', { ...car, photoPaths: [filePath] }));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
    return { server, account, device, filePath };
  };

  test('lets the rest of its record sync', async () => {
    const { account } = await createRefusedUpload();

    expect(await account.pullRecords('cars')).toMatchObject([{ name: 'Buggy 8', photoPaths: [] }]);
  });

  test('is attached to its record again on retry', async () => {
    const { account, device, filePath } = await createRefusedUpload();

    device.dispatch(retryChanges(getFailedIds(device)));
    await device.syncNow();

    expect(await account.pullRecords('cars')).toMatchObject([{ photoPaths: [filePath] }]);
  });

  test('is flagged once when its retry is refused too', async () => {
    const { server, device } = await createRefusedUpload();
    failRoute(server, 'post /files', buildHttpError(413, 'quota_exceeded'));

    device.dispatch(retryChanges(getFailedIds(device)));
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(getFailedIds(device)).toHaveLength(1);
  });

  test('is attached on a retry between the push and the pull of its record', async () => {
    const { server, account, device } = await createAccountWithDevice();
    refuseNextUpload(server);
    const filePath = await device.dispatch(importFile('file:///photo.jpg'));
    device.dispatch(insertRecord('cars', { ...car, photoPaths: [filePath] }));
    await jest.advanceTimersByTimeAsync(0);
    const pullRoute = failRoute(server, 'get /sync/pull', new Error('Network Error'));
    await device.syncNow();
    pullRoute.mockRestore();

    device.dispatch(retryChanges(getFailedIds(device)));
    await device.syncNow();

    expect(await account.pullRecords('cars')).toMatchObject([{ photoPaths: [filePath] }]);
  });
});
