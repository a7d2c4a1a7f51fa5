import { exec } from 'node:child_process';
import { promisify } from 'node:util';

import { buildLapRecords, buildRecord } from '../dev/recordFactory';
import { startApiProcess } from './support/apiProcess';
import { expect, test } from './support/fixtures';
import { createHeadlessDevice, sendHttpRequest } from './support/headlessDevice';
import { buildInsert, insertRecord, saveEdits } from '../src/store/records/recordThunks';

const LAP_COUNT = 5000;
const HOURS_PER_WEEK = 7 * 24;
const HOUR_MS = 3_600_000;

/** Pushes laps, and calls `startOutage` while the third request is under way. */
const pushThroughOutage = async ({ account, getBaseUrl, startOutage }) => {
  let pushCount = 0;
  let failedRequestCount = 0;
  let outage = null;
  const adapter = async (config) => {
    if (config.url === '/sync/push') pushCount += 1;
    const onUploadProgress = ({ progress }) => {
      if (pushCount === 3 && progress === 1) outage ??= startOutage();
    };
    try {
      return await sendHttpRequest({ ...config, baseURL: getBaseUrl(), onUploadProgress });
    } catch (error) {
      failedRequestCount += 1;
      throw error;
    }
  };
  const session = await account.insertRecord('timingSessions');
  const device = createHeadlessDevice({ adapter });
  await device.openSession(account);
  const laps = buildLapRecords(session.id, Array(LAP_COUNT).fill(20_000));

  device.dispatch(saveEdits(laps.map((lap) => buildInsert('laps', lap))));
  await device.syncNow();
  await outage;
  await device.syncNow();
  await device.closeSession();

  return {
    hadFailedRequest: failedRequestCount > 0,
    queuedChangeCount: device.getQueue().length,
    storedLapCount: (await account.pullRecords('laps')).length,
  };
};

const EXPECTED_OUTCOME = {
  hadFailedRequest: true,
  queuedChangeCount: 0,
  storedLapCount: LAP_COUNT,
};

test('nothing is lost or flagged when an API process is killed during a push', async ({
  account,
  baseURL,
}) => {
  const apiProcess = await startApiProcess();
  let { baseUrl } = apiProcess;
  const startOutage = async () => {
    await apiProcess.kill();
    baseUrl = baseURL;
  };

  const outcome = await pushThroughOutage({ account, getBaseUrl: () => baseUrl, startOutage });

  expect(outcome).toEqual(EXPECTED_OUTCOME);
});

test('nothing is lost or flagged when PostgreSQL restarts during a push', async ({
  account,
  baseURL,
}) => {
  const command = process.env.POSTGRES_RESTART_COMMAND;
  test.skip(!command, 'Set POSTGRES_RESTART_COMMAND, and run this test alone.');
  const startOutage = () => promisify(exec)(command);

  const outcome = await pushThroughOutage({ account, getBaseUrl: () => baseURL, startOutage });

  expect(outcome).toEqual(EXPECTED_OUTCOME);
});

test('nothing is lost or flagged after a week offline', async ({ account, baseURL }) => {
  let offlineHours = 0;
  const device = createHeadlessDevice({
    baseUrl: baseURL,
    clock: { getWallTimeMs: () => Date.now() - (HOURS_PER_WEEK - offlineHours) * HOUR_MS },
    adapter: (config) =>
      offlineHours < HOURS_PER_WEEK
        ? Promise.reject(new Error('Network Error'))
        : sendHttpRequest(config),
  });
  await device.openSession(account);
  await device.services.api.saveCredentials({
    ...account.api.getCredentials(),
    accessToken: 'expired',
  });

  for (; offlineHours < HOURS_PER_WEEK; offlineHours += 1) {
    device.dispatch(insertRecord('gearItems', buildRecord('gearItems')));
    await device.syncNow();
  }
  await device.syncNow();
  await device.closeSession();

  expect(device.getQueue()).toEqual([]);
  expect(await account.pullRecords('gearItems')).toHaveLength(HOURS_PER_WEEK);
});
