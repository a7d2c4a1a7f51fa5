import { captureScreen } from './captureScreen';
import { buildLapRecords, buildRecord } from '../../dev/recordFactory';
import { assignSequences, buildQueuedChanges } from '../../src/store/records/queuedChanges';
import { failNextRequest, openDeletionScreen, submitDeletion } from '../support/accountActions';
import {
  chooseOption,
  fillField,
  getButton,
  getField,
  openTab,
  pressButton,
  setOffline,
} from '../support/actions';
import { createTestClub } from '../support/clubFixtures';
import { test } from '../support/fixtures';

const captureWithText = async (page, text, name) => {
  await page
    .getByText(text)
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await captureScreen(page, name);
};

const buildChanges = (table, op, records, outcome) =>
  records
    .flatMap((record) =>
      buildQueuedChanges({
        table,
        op,
        record,
        fields: record,
        newFilePaths: [],
        createId: () => crypto.randomUUID(),
      }),
    )
    .map((change) => ({ ...change, ...outcome }));

const restartWithQueueValue = async (page, account, json) => {
  const key = `rostrum:v1:${account.user.id}:queue:sample`;
  await page.evaluate((entry) => localStorage.setItem(...entry), [key, json]);
  await page.reload();
};

test('sign-in', async ({ account, openDevice }) => {
  const page = await openDevice();
  await captureWithText(page, 'Your cars', 'sign-in');
  await fillField(page, 'E-mail', 'sam@example');
  await pressButton(page, 'Sign in');
  await captureScreen(page, 'sign-in-invalid');
  await fillField(page, 'E-mail', 'sam@example.com');
  await fillField(page, 'Password', account.password);
  await setOffline(page, true);
  await pressButton(page, 'Sign in');
  await captureWithText(page, "Can't reach", 'sign-in-error');
});

test('account creation and password reset', async ({ openDevice }) => {
  const page = await openDevice();
  await pressButton(page, 'Create an account');
  await captureScreen(page, 'create-account');
  await pressButton(page, 'What Rostrum stores');
  await captureScreen(page, 'privacy');
  await page.reload();
  await pressButton(page, 'Forgot your password?');
  await fillField(page, 'E-mail', 'sam@example.com');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Send code');
  await getField(page, 'Code').waitFor();
  await captureScreen(page, 'reset-password');
});

test('settings', async ({ createAccount, openDevice }) => {
  const page = await openDevice(await createAccount({ email: 'sam.carter@example.com' }));
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressButton(page, /^Currency/);
  await captureScreen(page, 'settings-currency');
  await pressButton(page, 'Done');
  await pressButton(page, 'Change password');
  await captureScreen(page, 'settings-password');
  await pressButton(page, 'Cancel');
  await page.evaluate(() =>
    Object.assign(window.services.notifications, { promptResult: 'denied' }),
  );
  await pressButton(page, 'Allow');
  await failNextRequest(page, '/account/export');
  await pressButton(page, /^Export my data/);
  await getButton(page, 'Retry').waitFor();
  await captureWithText(page, 'Rostrum 1.', 'settings-errors');
});

test('settings with a long name', async ({ createAccount, openDevice }) => {
  const displayName = 'Maximiliane Wolfeschlegelsteinhausen-Bergerdorff the Third';
  const page = await openDevice(await createAccount({ displayName }));
  await openTab(page, 'Settings');
  await setOffline(page, true);
  await chooseOption(page, 'in');
  await captureScreen(page, 'settings-long-name');
  await pressButton(page, 'Change name');
  await captureScreen(page, 'settings-name');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Sign out');
  await captureScreen(page, 'settings-sign-out');
});

test('sync status with a server error', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await page.route('**/sync/pull*', (route) => route.fulfill({ status: 503 }));
  await page.reload();
  await pressButton(page, 'Sync unavailable');
  await captureScreen(page, 'sync-status-server-error');
});

test('sync status', async ({ account, openDevice }) => {
  const session = await account.insertRecord('timingSessions', { label: 'Endurance final' });
  const page = await openDevice(account);
  await openTab(page, 'Settings');
  await pressButton(page, /^Sync status.*Everything is synced/);
  await captureScreen(page, 'sync-status');

  const laps = buildLapRecords(session.id, Array(1240).fill(20_000));
  const queue = [
    ...buildChanges('clubTasks', 'update', [buildRecord('clubTasks')], {
      status: 'failed',
      errorCode: 'forbidden',
    }),
    ...buildChanges('laps', 'insert', laps, { status: 'failed', errorCode: 'server_error' }),
    ...buildChanges('maintenanceLogs', 'update', [buildRecord('maintenanceLogs')]),
    ...buildChanges('gearItems', 'delete', [buildRecord('gearItems')]),
  ];
  await setOffline(page, true);
  await restartWithQueueValue(page, account, JSON.stringify(assignSequences(queue, 1)));
  await pressButton(page, /didn't sync/);
  await captureScreen(page, 'sync-status-failed');
  await pressButton(page, 'Discard all');
  await captureScreen(page, 'sync-status-discard');
  await pressButton(page, 'Discard');
  await captureScreen(page, 'sync-status-offline');

  await restartWithQueueValue(page, account, '[{"id":');
  await pressButton(page, /can't be read/);
  await captureScreen(page, 'sync-status-unreadable');
});

test('storage failures', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await page.evaluate(() => {
    window.services.storage.multiSet = () => Promise.reject(new Error('disk is full'));
  });
  await openTab(page, 'Settings');
  await chooseOption(page, 'in');
  await pressButton(page, /^Sync status/);
  await captureWithText(page, 'will be lost', 'sync-status-storage-full');

  await page.evaluate(() => localStorage.setItem('rostrum.v1.credentials', '{'));
  await page.reload();
  await captureWithText(page, "Can't open your records", 'startup-error');
});

test('deletion', async ({ account, createAccount, openDevice }) => {
  const members = await Promise.all(
    ['Mia Berg', 'Tom Okafor'].map((displayName) => createAccount({ displayName })),
  );
  const club = await createTestClub(account);
  await Promise.all(members.map(club.addMember));
  await createTestClub(account, 'Garden Track');
  const page = await openDevice(account);
  await openDeletionScreen(page);
  await captureWithText(page, 'Garden Track', 'delete-account');
  await pressButton(page, /^Next admin/);
  await captureScreen(page, 'delete-account-next-admin');
  await chooseOption(page, 'Mia Berg');
  await failNextRequest(page, '/account/deletion');
  await submitDeletion(page, account.password);
  await getButton(page, 'Retry').waitFor();
  await captureWithText(page, 'Delete everything', 'delete-account-error');
  await pressButton(page, 'Retry');
  await captureWithText(page, 'This account was deleted', 'sign-in-after-deletion');
});
