// Follows the restore procedure of docs/deployment.md on a database of its own.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdirSync } from 'node:fs';

import { expect, test } from '@playwright/test';

import { registerAccount } from '../dev/apiAccount';
import { startApiProcess } from './support/apiProcess';
import { createHeadlessDevice, sendHttpRequest } from './support/headlessDevice';
import { DEV_SERVER_ENV, PYTHON_PATH } from '../dev/scripts/devServer';
import { selectAuth } from '../src/store/auth/authSlice';
import { signIn } from '../src/store/auth/authThunks';

const DATABASE_SUFFIX = '_restore';

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///rostrum_dev');
databaseUrl.pathname += DATABASE_SUFFIX;

const runPythonModule = (command, env) =>
  execFileSync(PYTHON_PATH, ['-m', ...command.split(' ')], {
    env: { ...process.env, ...DEV_SERVER_ENV, ...env },
  });

const restoreBackup = (backupPath, fileDirectory) => {
  execFileSync('pg_restore', ['--clean', '--dbname', databaseUrl.href, backupPath]);
  mkdirSync(fileDirectory);
  runPythonModule('rostrum.restore', {
    DATABASE_URL: databaseUrl.href,
    FILE_DIRECTORY: fileDirectory,
    MAIL_FROM: 'rostrum@example.com',
    SECRET_KEY: randomBytes(32).toString('hex'),
    SMTP_URL: 'smtp://mail.invalid',
  });
};

let apiProcess;

test.beforeEach(async () => {
  runPythonModule(`dev_server --database-suffix ${DATABASE_SUFFIX} migrate --reset`);
  apiProcess = await startApiProcess(DATABASE_SUFFIX);
});

test.afterEach(() => apiProcess.kill());

test('records that are newer than the backup come back from the phone', async () => {
  const backupPath = test.info().outputPath('backup.dump');
  const adapter = (config) => sendHttpRequest({ ...config, baseURL: apiProcess.baseUrl });
  const account = await registerAccount({ adapter });
  const car = await account.insertRecord('cars', { name: 'Before the backup' });
  execFileSync('pg_dump', ['--format=custom', '--file', backupPath, databaseUrl.href]);
  await account.updateRecord('cars', car, { name: 'After the backup' });
  const log = await account.insertRecord('maintenanceLogs', { carId: car.id });
  const device = createHeadlessDevice({ adapter });
  await device.openSession(account);

  await apiProcess.kill();
  restoreBackup(backupPath, test.info().outputPath('files'));
  apiProcess = await startApiProcess(DATABASE_SUFFIX);
  await device.syncNow();
  await expect.poll(() => selectAuth(device.getState()).status).toBe('signedOut');
  await device.dispatch(signIn(account));
  await device.syncNow();
  await device.closeSession();

  await account.api.saveCredentials(device.services.api.getCredentials());
  expect(await account.pullRecords('cars')).toMatchObject([{ name: 'After the backup' }]);
  expect(await account.pullRecords('maintenanceLogs')).toMatchObject([log]);
});
