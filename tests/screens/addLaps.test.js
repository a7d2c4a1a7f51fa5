import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildRecord } from '../../dev/recordFactory';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';

const GRID_SWITCH = 'Lap 1 started from the grid';

const openAddLaps = async (records) => {
  const app = await renderSignedInApp(records);
  await openTab('Racing');
  await pressButton('Add laps');
  return app;
};

const openAddLapsForSession = async (sessionFields, lapFields) => {
  const session = buildRecord('timingSessions', { label: 'Morning run', ...sessionFields });
  const laps = [buildRecord('laps', { sessionId: session.id, ...lapFields })];
  const app = await renderSignedInApp({ timingSessions: [session], laps });
  await openTab('Racing');
  await pressButton(/Morning run/);
  await pressButton('More');
  await pressButton('Add laps');
  return app;
};

const setSwitch = (name, value) =>
  act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', value));

const openFile = async ({ documentPicker }, sourceName, { text, sizeBytes = text.length }) => {
  documentPicker.pickDocument.mockResolvedValue({
    uri: 'file:///laps.csv',
    name: 'laps.csv',
    sizeBytes,
  });
  documentPicker.readText.mockResolvedValue(text);
  await pressButton('Open file');
  await pressButton(new RegExp(`^${sourceName}`));
};

test('previews typed laps before anything is saved', async () => {
  const { account } = await openAddLaps();

  await fillField('Lap times', '20.15 19,8');

  expect(screen.getByLabelText('Laps / time: 2/0:39.950')).toBeOnTheScreen();
  expect(await account.pullRecords('timingSessions')).toEqual([]);
});

test('saves the laps with indexes from 0', async () => {
  const { account } = await openAddLaps();
  await fillField('Lap times', '20.15 19.8');

  await pressButton('Save');

  expect(await account.pullRecords('laps')).toMatchObject([
    { index: 0, ms: 20150, excluded: null },
    { index: 1, ms: 19800, excluded: null },
  ]);
});

test("saves a final with its grid start, the event's car and setup, and its run time", async () => {
  const car = buildRecord('cars');
  const setup = buildRecord('setups', { carId: car.id, values: { frontRideHeightMm: 26 } });
  const event = buildRecord('raceEvents', { carId: car.id, setupId: setup.id });
  const { account } = await renderSignedInApp({
    cars: [car],
    setups: [setup],
    raceEvents: [event],
  });
  await openTab('Racing');
  await pressButton(/^Spring Cup/);
  await pressButton('Add laps');
  await fillField('Lap times', '22.4 20.15 19.8');
  await pressControl('radio', 'Final');

  await pressButton('Save');

  expect(await account.pullRecords('timingSessions')).toMatchObject([
    {
      label: 'Final',
      state: 'finished',
      eventId: event.id,
      carId: car.id,
      setupValues: { frontRideHeightMm: 26 },
      firstCrossingMs: 22400,
      firstCrossingIsLap: true,
      runMinutes: 1,
    },
  ]);
});

test("defaults to the garage's only car", async () => {
  await openAddLaps({ cars: [buildRecord('cars')] });

  await fillField('Lap times', '20.15');

  expect(screen.getByRole('button', { name: 'Car: Buggy 8' })).toBeOnTheScreen();
});

test("defaults to the venue of the day's previous session", async () => {
  const event = buildRecord('raceEvents', { venue: 'Hilltop' });
  const startedAt = new Date().toISOString();
  await openAddLaps({
    raceEvents: [event],
    timingSessions: [buildRecord('timingSessions', { eventId: event.id, startedAt })],
  });

  await fillField('Lap times', '20.15');

  expect(screen.getByLabelText('Venue')).toHaveDisplayValue('Hilltop');
});

test("saves a qualifier's length, inferred from its laps", async () => {
  const { account } = await openAddLaps();
  await fillField('Lap times', '42.4 40.15 41.8');
  await pressControl('radio', 'Qualifier');

  await pressButton('Save');

  expect(await account.pullRecords('timingSessions')).toMatchObject([{ durationSeconds: 120 }]);
});

test('keeps a chosen length when another one is inferred', async () => {
  await openAddLaps();
  await fillField('Lap times', '42.4 40.15 41.8');
  await pressButton('Length: No limit');
  await pressControl('radio', '5 minutes');

  await pressControl('radio', 'Qualifier');

  expect(screen.getByRole('button', { name: 'Length: 5 minutes' })).toBeOnTheScreen();
});

test('counts a short lap 1 as a full lap once the grid switch is off', async () => {
  await openAddLaps();
  await fillField('Lap times', '12.4 20.15 19.8');

  await setSwitch(GRID_SWITCH, false);

  expect(screen.getByLabelText('Best lap: 12.400')).toBeOnTheScreen();
});

test("appends after the index of the session's last lap", async () => {
  const { account } = await openAddLapsForSession({}, { index: 7 });
  await fillField('Lap times', '19.8');

  await pressButton('Save');

  expect(await account.pullRecords('laps')).toMatchObject([{ index: 7 }, { index: 8, ms: 19800 }]);
});

test.each([
  [1, 2],
  [null, null],
])('changes a run time of %s to %s when a minute is appended', async (runMinutes, expected) => {
  const { account } = await openAddLapsForSession({ runMinutes }, { ms: 60_000 });
  await fillField('Lap times', '1:00.0');

  await pressButton('Save');

  expect(await account.pullRecords('timingSessions')).toMatchObject([{ runMinutes: expected }]);
});

test('names the line and the value that prevent saving', async () => {
  await openAddLaps();
  await fillField('Lap times', '20.15\n1.5');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Line 2: “1.5” is too short. A lap takes at least 2 seconds, so correct it or remove it.',
  );
});

test('keeps the text when an error prevents saving', async () => {
  await openAddLaps();
  await fillField('Lap times', '20.15\n1.5');

  await pressButton('Save');

  expect(screen.getByLabelText('Lap times')).toHaveDisplayValue('20.15\n1.5');
});

test.each([
  [300, 0],
  [1000, 1],
])('%i ms after a half-typed time, shows %i errors', async (pauseMs, expectedCount) => {
  await openAddLaps();
  await fillField('Lap times', '20.15\n1');

  await advanceTime(pauseMs);

  expect(screen.queryAllByRole('alert')).toHaveLength(expectedCount);
});

test.each([
  ['Next lap', '1\n'],
  ['Min:sec', '1:'],
])('types the key %s, which the decimal keypad lacks', async (keyName, expectedText) => {
  await openAddLaps();
  await fillField('Lap times', '1');

  await pressButton(keyName);

  expect(screen.getByLabelText('Lap times')).toHaveProp('value', expectedText);
});

test('offers the letter keyboard to fix an error', async () => {
  await openAddLaps();
  await fillField('Lap times', '20.1 40.3 60.2');
  await pressButton('Save');

  await pressButton('Type with letters');

  expect(screen.getByLabelText('Lap times')).toHaveProp('inputMode', 'text');
});

test('pastes into the empty input', async () => {
  const { services } = await openAddLaps();
  services.clipboard.readText.mockResolvedValue('19.8');

  await pressButton('Paste');

  expect(screen.getByLabelText('Lap times')).toHaveDisplayValue('19.8');
});

test('restores the typed text when a pasted text is removed', async () => {
  const { services } = await openAddLaps();
  services.clipboard.readText.mockResolvedValue('19.8');
  await fillField('Lap times', '20.15');
  await pressButton('Paste');

  await pressButton('Remove Pasted text');

  expect(screen.getByLabelText('Lap times')).toHaveDisplayValue('20.15');
});

test('says so when the clipboard is empty', async () => {
  const { services } = await openAddLaps();
  services.clipboard.readText.mockResolvedValue('');

  await pressButton('Paste');

  expect(screen.getByRole('alert')).toHaveTextContent(/^There is nothing to paste/);
});

test.each([
  ['LapMonitor', 'utf-8'],
  ['MYLAPS', 'utf-16le'],
  ['Spreadsheet or text', 'utf-8'],
])('reads a file from %s as %s', async (sourceName, encoding) => {
  const { services } = await openAddLaps();

  await openFile(services, sourceName, { text: '20.15' });

  expect(services.documentPicker.readText.mock.calls).toEqual([['file:///laps.csv', encoding]]);
});

test('refuses a file over 2 MB without reading it', async () => {
  const { services } = await openAddLaps();

  await openFile(services, 'MYLAPS', { sizeBytes: 2_000_001 });

  expect(screen.getByRole('alert')).toHaveTextContent(/more than 2 MB/);
  expect(services.documentPicker.readText).not.toHaveBeenCalled();
});

test('lets the driver edit a file that has an error', async () => {
  const { services } = await openAddLaps();
  await openFile(services, 'Spreadsheet or text', { text: '20.15 crash' });

  await pressButton('Edit as text');

  expect(screen.getByLabelText('Lap times')).toHaveDisplayValue('20.15 crash');
});
