import { captureScreen } from './captureScreen';
import { buildLapRecords } from '../../dev/recordFactory';
import { chooseOption, fillField, getField, openTab, pressButton } from '../support/actions';
import { test } from '../support/fixtures';
import { openAddLaps, openLapFile, pasteLapText } from '../support/lapImport';

const LAP_TIMES =
  '6.412 19.688 19.521 19.904 19.377 21.866 19.602 19.214 19.455 41.730 19.980 19.530 19.342 19.610 19.421'.split(
    ' ',
  );
const MYLAPS_CSV = [
  'Transponder,Date,Start time,Lap,Laptime',
  ...['09:54:13', '10:32:11', '11:35:42'].flatMap((startTime, sessionIndex) =>
    [...LAP_TIMES.slice(1), ...LAP_TIMES.slice(1 + 4 * sessionIndex)].map(
      (time, index) => `4410023,08-05-2026,${startTime},${index + 1},0:00:${time}`,
    ),
  ),
].join('\r\n');
const FILE_NAME = 'Valley Raceway Saturday morning practice, transponder 4410023 (1).csv';

test('typing and pasting', async ({ account, openDevice }) => {
  const car = await account.insertRecord('cars');
  const setup = await account.insertRecord('setups', { carId: car.id, name: 'Dry, high grip' });
  await account.insertRecord('raceEvents', { carId: car.id, setupId: setup.id });
  const page = await openDevice(account);
  await openTab(page, 'Racing');
  await pressButton(page, /^Spring Cup/);
  await pressButton(page, 'Add laps');
  await captureScreen(page, 'add-laps-empty');

  await pasteLapText(page, ' ');
  await page.getByText('There is nothing to paste').waitFor();
  await captureScreen(page, 'add-laps-empty-clipboard');

  await fillField(page, 'Lap times', '20.15\n39.95\n1:01.25');
  await page.getByText('running total').waitFor();
  await captureScreen(page, 'add-laps-error');

  await fillField(page, 'Lap times', LAP_TIMES.join('\n'));
  await captureScreen(page, 'add-laps-preview');

  await page.getByText('Session details').scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-laps-lap-list');

  await page.getByText('Count as run time').scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-laps-session-fields');
});

test('opening a file', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const buffer = Buffer.from(MYLAPS_CSV, 'utf16le');
  await openAddLaps(page);
  await pressButton(page, 'Open file');
  await captureScreen(page, 'add-laps-file-source');
  await pressButton(page, 'Close');

  await openLapFile(
    page,
    'Spreadsheet or text',
    'Heat 2.csv',
    Buffer.from('Lap,Time\n1,20.15\n2,DNF'),
  );
  await page.getByText('Line 3').waitFor();
  await captureScreen(page, 'add-laps-file-error');

  await openLapFile(page, 'LapMonitor', FILE_NAME, buffer);
  await page.getByText(FILE_NAME).waitFor();
  await captureScreen(page, 'add-laps-file-wrong-source');

  await openLapFile(page, 'MYLAPS', FILE_NAME, buffer);
  await pressButton(page, /^Driver or run/);
  await captureScreen(page, 'add-laps-run-choice');

  await chooseOption(page, /^Session 1/);
  await captureScreen(page, 'add-laps-file');

  await page.getByText('Show 4 more').scrollIntoViewIfNeeded();
  await captureScreen(page, 'add-laps-long-run');
});

test('appending to a session', async ({ account, openDevice }) => {
  const session = await account.insertRecord('timingSessions', { label: 'Qualifier 2' });
  await account.insertRecords({ laps: buildLapRecords(session.id, [20412, 19688, 19521]) });
  const page = await openDevice(account);
  await openTab(page, 'Racing');
  await pressButton(page, /^Qualifier 2/);
  await pressButton(page, 'More');
  await pressButton(page, 'Add laps');

  await getField(page, 'Lap times').click();
  await fillField(page, 'Lap times', 'Lap 0: 3.2\nLap 1: 19.904\nLap 2: 19.377');
  await captureScreen(page, 'add-laps-append');
});
