import { fillField, getButton, openTab, pressButton, setOffline } from './support/actions';
import { expect, test } from './support/fixtures';
import { openPractice } from './support/racing';
import { buildSessionRecords } from '../dev/sessionFactory';

const insertPractice = (account, lapTimesMs) =>
  account.insertRecords(buildSessionRecords([{ lapTimesMs }]));

test('acceptance check 5: a 60 s lap is excluded from the best lap and the average', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await openTab(page, 'Racing');
  await pressButton(page, 'Add laps');
  await fillField(page, 'Lap times', '20.0\n21.0\n22.0\n60.0');

  await pressButton(page, 'Save');

  await expect(getButton(page, 'Lap 4: 1:00.000, Excluded')).toBeVisible();
  await expect(getButton(page, 'Best lap: 20.000')).toBeVisible();
  await expect(getButton(page, 'Average: 21.000')).toBeVisible();
});

test('touching the chart shows the time of the nearest lap', async ({ account, openDevice }) => {
  await insertPractice(account, [20_000, 21_345, 22_000]);
  const page = await openPractice(await openDevice(account));
  const chart = page.getByRole('slider', { name: 'Lap time chart' });

  await chart.tap();

  await expect(chart.getByText('21.345')).toBeVisible();
});

test('a lap split offline survives a restart and reaches a second device', async ({
  account,
  openDevice,
}) => {
  await insertPractice(account, [20_000, 43_000, 21_000]);
  const secondPage = await openPractice(await openDevice(account));
  const page = await openPractice(await openDevice(account));
  await pressButton(page, /^Lap 2:/);
  await setOffline(page, true);

  await pressButton(page, /^Split in two/);
  await fillField(page, 'First part', '21.2');
  await pressButton(page, 'Split');
  await getButton(page, /^Lap 4:/).waitFor();
  await page.reload();
  await setOffline(page, false);

  await expect(getButton(secondPage, /^Lap \d:/)).toHaveText([
    /20\.000/,
    /21\.200/,
    /21\.800/,
    /21\.000/,
  ]);
});

test('deleting a session deletes its laps on the server', async ({ account, openDevice }) => {
  await insertPractice(account, [20_000, 21_000]);
  const page = await openPractice(await openDevice(account));
  await pressButton(page, 'More');
  await pressButton(page, 'Delete session');

  await pressButton(page, 'Delete session');

  await expect.poll(() => account.pullRecords('laps')).toEqual([]);
});
