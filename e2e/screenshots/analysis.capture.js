import { captureScreen } from './captureScreen';
import { buildRecord } from '../../dev/recordFactory';
import { buildSessionRecords } from '../../dev/sessionFactory';
import { chooseOption, fillField, pressButton } from '../support/actions';
import { test } from '../support/fixtures';

const QUALIFIER_1_MS = [
  21_020, 20_350, 20_010, 20_610, 19_930, 20_180, 22_390, 20_270, 19_870, 20_110, 20_520, 20_060,
  21_190, 20_140, 20_030,
];
const QUALIFIER_2_MS = [
  20_412, 19_688, 19_521, 19_904, 19_377, 21_860, 19_602, 19_214, 19_455, 41_730, 19_980, 19_530,
  19_349, 19_610, 19_420,
];
const PRACTICE_OFFSETS_MS = [1500, 1150, 1300, 700, 850, 900, 350, 500];

const buildSeason = () => {
  const car = buildRecord('cars');
  const values = { rearCamberDegrees: -2.5, centerDiffOil: '7000 cSt', frontRideHeightMm: 26 };
  const oldValues = { rearCamberDegrees: -2, centerDiffOil: '5000 cSt', frontRideHeightMm: 27 };
  const setup = buildRecord('setups', { carId: car.id, name: 'Dry, high grip', values });
  const event = buildRecord('raceEvents', { venue: 'Valley Raceway' });
  const heat = { carId: car.id, eventId: event.id, setupId: setup.id, durationSeconds: 300 };
  const sessions = [
    ...PRACTICE_OFFSETS_MS.map((offsetMs, week) => ({
      carId: car.id,
      setupId: setup.id,
      venue: event.venue,
      startedAt: new Date(Date.UTC(2026, 2, 7 + 7 * week, 12)).toISOString(),
      lapTimesMs: QUALIFIER_1_MS.slice(week).map((ms) => ms + offsetMs),
    })),
    { ...heat, label: 'Qualifier 1', setupValues: oldValues, lapTimesMs: QUALIFIER_1_MS },
    {
      ...heat,
      label: 'Qualifier 2',
      startedAt: '2026-05-08T11:00:00.000Z',
      setupValues: values,
      finishPosition: 3,
      notes: 'Flamed out on lap 10. Much more steering in the sweeper.',
      lapTimesMs: QUALIFIER_2_MS,
    },
  ];
  return { cars: [car], setups: [setup], raceEvents: [event], ...buildSessionRecords(sessions) };
};

const openCar = async ({ account, openDevice }, records) => {
  await account.insertRecords(records);
  const page = await openDevice(account);
  await pressButton(page, /^Buggy 8/);
  return page;
};

const openOnlySession = async (fixtures, fields) => {
  const car = buildRecord('cars');
  const records = buildSessionRecords([{ carId: car.id, ...fields }]);
  const page = await openCar(fixtures, { cars: [car], ...records });
  await pressButton(page, /^Practice/);
  return { page, session: records.timingSessions[0] };
};

const touchChart = (page) => page.getByRole('slider').tap({ position: { x: 140, y: 80 } });

test('session', async ({ account, openDevice }) => {
  const page = await openCar({ account, openDevice }, buildSeason());
  await pressButton(page, /Qualifier 2/);
  await captureScreen(page, 'session');
  await touchChart(page);
  await captureScreen(page, 'session-chart-touched');
  for (const [buttonName, imageName] of [
    [/^Consistency:/, 'session-figure'],
    ['Share', 'session-share'],
    ['More', 'session-menu'],
  ]) {
    await pressButton(page, buttonName);
    await captureScreen(page, imageName);
    await pressButton(page, 'Close');
  }
  await page.getByText('Flamed out').scrollIntoViewIfNeeded();
  await captureScreen(page, 'session-laps');
  await pressButton(page, 'More');
  await pressButton(page, 'Delete session');
  await captureScreen(page, 'session-delete');
});

test('lap repair', async ({ account, openDevice }) => {
  const { page } = await openOnlySession(
    { account, openDevice },
    { firstCrossingMs: 4210, firstCrossingIsLap: true, lapTimesMs: [19_688, 41_730, 19_521] },
  );
  await captureScreen(page, 'session-grid-start');
  for (const [lapName, actionName, imageName] of [
    [/^Lap 1:/, 'Edit time', 'lap-edit-first-crossing'],
    [/^Lap 3:/, /^Split/, 'lap-split'],
    [/^Lap 3:/, /^Merge/, 'lap-merge'],
    [/^Lap 3:/, 'Insert a lap', 'lap-insert'],
    [/^Lap 3:/, 'Delete', 'lap-delete'],
  ]) {
    await pressButton(page, lapName);
    await pressButton(page, actionName);
    await captureScreen(page, imageName);
    await pressButton(page, 'Cancel');
  }
  await pressButton(page, /^Lap 3:/);
  await captureScreen(page, 'lap-menu');
  await pressButton(page, 'Edit time');
  await fillField(page, 'Lap time', '1,5');
  await pressButton(page, 'Save');
  await captureScreen(page, 'lap-edit-error');
});

test('session comparison', async ({ account, openDevice }) => {
  const page = await openCar({ account, openDevice }, buildSeason());
  await pressButton(page, /Qualifier 2/);
  await pressButton(page, 'Compare');
  await captureScreen(page, 'session-picker');
  await page.getByRole('searchbox').fill('nationals');
  await captureScreen(page, 'session-picker-no-results');
  await pressButton(page, 'Clear filter');
  await pressButton(page, /^Qualifier 1/);
  await captureScreen(page, 'session-comparison');
  await touchChart(page);
  await captureScreen(page, 'session-comparison-touched');
  await page.getByRole('group', { name: /^Consistency of all laps/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'session-comparison-figures');
});

test('progress', async ({ account, openDevice }) => {
  const page = await openCar({ account, openDevice }, buildSeason());
  await pressButton(page, 'Progress');
  await captureScreen(page, 'progress');
  await chooseOption(page, 'Consistency');
  await touchChart(page);
  await captureScreen(page, 'progress-consistency');
  await pressButton(page, /^Venue:/);
  await captureScreen(page, 'progress-venues');
});

test('sessions of a setup', async ({ account, openDevice }) => {
  const page = await openCar({ account, openDevice }, buildSeason());
  await pressButton(page, /^Setup: Dry/);
  await chooseOption(page, 'Sessions');
  await captureScreen(page, 'setup-sessions');
});

test('empty analysis', async ({ account, openDevice }) => {
  const { page, session } = await openOnlySession(
    { account, openDevice },
    { lapTimesMs: [20_412] },
  );
  await captureScreen(page, 'session-one-lap');
  await pressButton(page, 'Compare');
  await captureScreen(page, 'session-picker-empty');
  await pressButton(page, 'Go back');
  await account.deleteRecord('timingSessions', session);
  await page.getByRole('heading', { name: 'This session was deleted' }).waitFor();
  await captureScreen(page, 'session-deleted');
  await pressButton(page, 'Go back');
  await pressButton(page, 'Progress');
  await captureScreen(page, 'progress-empty');
});

for (const [imageName, fields] of Object.entries({
  'session-no-laps': { lapTimesMs: [] },
  'session-two-laps': { lapTimesMs: [20_412, 19_688] },
  'session-5000-laps': {
    label: 'Practice for the 24 hours of Valley Raceway, with all four drivers',
    venue: 'Valley Raceway and Off-Road Park, outdoor clay track',
    lapTimesMs: Array.from({ length: 5000 }, (_, index) =>
      index % 400 === 399
        ? 95_000
        : Math.round(20_000 + 600 * Math.sin(index / 500) + 300 * Math.sin(index ** 2)),
    ),
  },
})) {
  test(imageName, async ({ account, openDevice }) => {
    const { page } = await openOnlySession({ account, openDevice }, fields);
    await captureScreen(page, imageName);
  });
}
