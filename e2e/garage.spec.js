import {
  chooseOption,
  fillField,
  getButton,
  pickDate,
  pressButton,
  readSharedFile,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { logRunTime, openLogForm } from './support/garageActions';

const listPresentedTitles = (page) =>
  page.evaluate(() =>
    window.services.notifications.presentedNotifications.map(({ title }) => title),
  );

const editLogTitle = async (page, oldTitle, newTitle) => {
  await pressButton(page, new RegExp(`^${oldTitle}`));
  await pressButton(page, 'Edit entry');
  await fillField(page, 'Title', newTitle);
  await pressButton(page, 'Save');
};

test('acceptance check 2: a new car appears on a second device within 5 s', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  const secondPage = await openDevice(account);
  await pressButton(page, 'Add your first car');
  await fillField(page, 'Name', 'Buggy 8');
  await chooseOption(page, 'Nitro');

  await pressButton(page, 'Save');

  await expect(getButton(secondPage, /^Buggy 8 · Nitro/)).toBeVisible({ timeout: 5000 });
  await expect(getButton(page, /^Buggy 8 · Nitro/)).toBeVisible();
});

test('acceptance check 3: two logs of 60 min fire a reminder at 120 min', async ({
  account,
  openDevice,
}) => {
  await account.insertRecord('cars');
  const page = await openDevice(account);
  await pressButton(page, /^Buggy 8/);
  await pressButton(page, 'More');
  await pressButton(page, 'Add a reminder');
  await fillField(page, 'Title', 'Clutch bearings');
  await fillField(page, 'Due after', '120');
  await pressButton(page, 'Save');

  await logRunTime(page, 'Morning practice', 60);
  await expect(page.getByText('60 of 120 min left')).toBeVisible();
  expect(await listPresentedTitles(page)).toEqual([]);
  await logRunTime(page, 'Afternoon practice', 60);

  await expect(getButton(page, 'Clutch bearings Due now')).toBeVisible();
  await expect.poll(() => listPresentedTitles(page)).toEqual(['Clutch bearings']);
});

test('acceptance check 9: a log edited offline reaches the server on reconnect', async ({
  account,
  openDevice,
}) => {
  const car = await account.insertRecord('cars');
  await account.insertRecord('maintenanceLogs', { carId: car.id });
  const page = await openDevice(account);
  await pressButton(page, /^Buggy 8/);
  await setOffline(page, true);

  await editLogTitle(page, 'Shock rebuild', 'Rear shocks');
  await expect(getButton(page, /1 change pending/)).toBeVisible();
  await setOffline(page, false);

  await expect(getButton(page, /pending|Offline|Sending/)).toBeHidden();
  await expect
    .poll(() => account.pullRecords('maintenanceLogs'))
    .toMatchObject([{ title: 'Rear shocks' }]);
});

test('two offline devices that each log 60 min end at 120 min', async ({ account, openDevice }) => {
  await account.insertRecord('cars');
  const pages = [await openDevice(account), await openDevice(account)];
  for (const page of pages) {
    await pressButton(page, /^Buggy 8/);
    await setOffline(page, true);
    await logRunTime(page, 'Practice', 60);
  }

  for (const page of pages) await setOffline(page, false);

  for (const page of pages) await expect(page.getByLabel('Run time: 2 h 00')).toBeVisible();
});

for (const [offset, timezoneId] of [
  ['UTC−11', 'Pacific/Pago_Pago'],
  ['UTC+14', 'Pacific/Kiritimati'],
]) {
  test(`a log keeps its date through repeated saves at ${offset}`, async ({
    account,
    openDevice,
  }) => {
    await account.insertRecord('cars');
    const page = await openDevice(account, { timezoneId });
    await pressButton(page, /^Buggy 8/);
    await openLogForm(page);
    await fillField(page, 'Title', 'First save');
    await pickDate(page, 'Date', '2024-03-01');
    await pressButton(page, 'Save');

    await editLogTitle(page, 'First save', 'Second save');
    await editLogTitle(page, 'Second save', 'Third save');

    await expect(getButton(page, /^Third save Mar 1 ·/)).toBeVisible();
    await expect(page.getByRole('heading', { name: 'March 2024' })).toBeVisible();
    await expect
      .poll(() => account.pullRecords('maintenanceLogs'))
      .toMatchObject([{ title: 'Third save', date: '2024-03-01' }]);
  });
}

test('the shared history keeps a title that looks like a formula as text', async ({
  account,
  openDevice,
}) => {
  const car = await account.insertRecord('cars');
  await account.insertRecord('maintenanceLogs', { carId: car.id, title: '=1+1', cost: '12.50' });
  const page = await openDevice(account);
  await pressButton(page, /^Buggy 8/);
  await pressButton(page, 'More');

  const content = await readSharedFile(page, 'Share history as CSV');

  expect(content.toString().split('\r\n')[1]).toBe(`2026-05-08,Servicing,"'=1+1",12.5,,,,,,,`);
});

test('deleting a car deletes its logs on the server and keeps its sessions', async ({
  account,
  openDevice,
}) => {
  const car = await account.insertRecord('cars');
  await account.insertRecord('maintenanceLogs', { carId: car.id });
  await account.insertRecord('timingSessions', { carId: car.id });
  const page = await openDevice(account);
  await pressButton(page, /^Buggy 8/);
  await pressButton(page, 'More');
  await pressButton(page, 'Delete car');

  await pressButton(page.getByRole('dialog', { name: 'Delete Buggy 8?' }), 'Delete car');

  await expect(getButton(page, 'Add your first car')).toBeVisible();
  await expect.poll(() => account.pullRecords('maintenanceLogs')).toEqual([]);
  expect(await account.pullRecords('timingSessions')).toMatchObject([{ carId: null }]);
});
