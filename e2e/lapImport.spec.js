import {
  chooseOption,
  fillField,
  getButton,
  getField,
  pressButton,
  readSharedFile,
  setOffline,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { openAddLaps, openLapFile, pasteLapText, saveLaps } from './support/lapImport';
import { openPractice } from './support/racing';

const LAP_TIMES = '20.412\n19.688\n19.214\n21.904\n19.377';
const FIGURES = ['Best lap: 19.214', 'Average: 20.119', 'Consistency: 95.12%'];

const expectFigures = async (page) => {
  for (const figure of FIGURES) await expect(getButton(page, figure)).toBeVisible();
};

const enterRunOffline = async (page) => {
  await setOffline(page, true);
  await openAddLaps(page);
  await fillField(page, 'Lap times', LAP_TIMES);
  await saveLaps(page);
};

test('a run entered offline keeps its figures after a restart and on a second device', async ({
  account,
  openDevice,
}) => {
  const phone = await openDevice(account);
  const secondPhone = await openDevice(account);

  await enterRunOffline(phone);
  await expectFigures(phone);

  await phone.reload();
  await openPractice(phone);
  await expectFigures(phone);

  await setOffline(phone, false);
  await openPractice(secondPhone);
  await expectFigures(secondPhone);
});

test('laps can be typed with the digits and the two extra keys', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await openAddLaps(page);

  await getField(page, 'Lap times').pressSequentially('58.15');
  await pressButton(page, 'Next lap');
  await page.keyboard.type('1');
  await pressButton(page, 'Min:sec');
  await page.keyboard.type('02.48');

  await expect(page.getByLabel('Laps / time: 2/2:00.630')).toBeVisible();
});

test('a pasted report saves the chosen driver, with lap 1 from the grid', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await openAddLaps(page);
  await pasteLapText(page, '#Nr.\tSam\tKim\n1\t(1) 01.200\t(2) 01.500\n2\t(1) 19.800\t(2) 20.150');
  await pressButton(page, 'Driver or run: Sam');
  await chooseOption(page, /^Kim/);

  await saveLaps(page);

  await expect(getButton(page, 'Laps / time: 2/0:21.650')).toBeVisible();
  await expect(getButton(page, 'Best lap: 20.150')).toBeVisible();
});

test('a session shared as CSV imports with the same figures', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await enterRunOffline(page);
  await pressButton(page, 'Share');
  const csv = await readSharedFile(page, /^Share as CSV/);
  await pressButton(page, 'Back');

  await openAddLaps(page);
  await openLapFile(page, 'Spreadsheet or text', 'Practice.csv', csv);
  await saveLaps(page);

  await expectFigures(page);
});
