import { addDays } from 'date-fns/addDays';

import { captureScreen } from './captureScreen';
import { buildLapRecords, buildRecord } from '../../dev/recordFactory';
import { toDateString } from '../../src/utils/dates';
import { chooseOption, fillField, getButton, pressButton, setOffline } from '../support/actions';
import { test } from '../support/fixtures';
import { addPhotos, CORRUPT_PHOTO, PHOTO_PATH } from '../support/garageActions';

const getInstant = (dayOffset) => addDays(Date.now(), dayOffset).toISOString();
const getDate = (dayOffset) => toDateString(getInstant(dayOffset));

const insertGarage = async (account) => {
  const buggy = await account.insertRecord('cars', { scale: '1/8', chassis: '4WD buggy' });
  const carpetCar = buildRecord('cars', {
    name: 'Carpet 2WD',
    scale: '1/10',
    powerType: 'electric',
  });
  const carId = buggy.id;
  const event = buildRecord('raceEvents', {
    carId,
    venue: 'Riverside Raceway',
    startDate: getDate(-1),
    endDate: getDate(0),
  });
  const session = buildRecord('timingSessions', {
    carId,
    eventId: event.id,
    label: 'Qualifier 2',
    startedAt: getInstant(0),
    runMinutes: 5,
  });
  const logs = [
    {
      date: getDate(-3),
      cost: '18.50',
      runMinutes: 25,
      parts: ['Shock O-rings ×8', '550 cSt oil'],
      notes: 'Left rear was leaking. Rebound is even now.',
    },
    { date: getDate(-4), category: 'engine', title: 'New glow plug', cost: '9.00' },
    { date: getDate(-35), category: 'tires', title: 'Soft pins, 2 sets', cost: '78.00' },
    { date: getDate(-40), category: 'transmission', title: 'Diff rebuild', runMinutes: 702 },
    { date: getDate(-70), category: 'engine', title: 'Break-in', cost: '380.50', runMinutes: 120 },
  ];
  const reminders = [
    { title: 'Clutch bearings', startRunMinutes: 720, dueRunMinutes: 840 },
    { startRunMinutes: 720, dueRunMinutes: 900, repeatRunMinutes: 180 },
    { title: 'Motor clean', carId: carpetCar.id, dueAt: getInstant(12), repeatDays: 30 },
    { title: 'Air filter', dueAt: getInstant(-9), resolution: 'done' },
  ];
  await account.insertRecords({
    cars: [carpetCar],
    maintenanceLogs: logs.map((log) => buildRecord('maintenanceLogs', { carId, ...log })),
    setups: [
      buildRecord('setups', {
        carId,
        createdAt: getInstant(-70),
        values: { frontRideHeightMm: 27 },
      }),
      buildRecord('setups', { carId, name: 'Dry, high grip', values: { frontRideHeightMm: 26 } }),
    ],
    reminders: reminders.map((reminder) => buildRecord('reminders', { carId, ...reminder })),
    raceEvents: [event],
    timingSessions: [session],
    laps: buildLapRecords(session.id, [19_214, ...Array(14).fill(21_388)]),
  });
  return buggy;
};

test('an empty garage, and its first car', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await getButton(page, 'Add your first car').waitFor();
  await captureScreen(page, 'garage-empty');
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'reminders-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Add your first car');
  await pressButton(page, 'Save');
  await captureScreen(page, 'car-form-error');
  await fillField(page, 'Name', 'Buggy 8');
  await pressButton(page, 'Save');
  await pressButton(page, /^Buggy 8/);
  await captureScreen(page, 'car-empty');
  await chooseOption(page, 'Tires');
  await captureScreen(page, 'car-section-empty');
});

test('a car and its history', async ({ account, openDevice }) => {
  const car = await insertGarage(account);
  const page = await openDevice(account);
  await getButton(page, /^Buggy 8/).waitFor();
  await captureScreen(page, 'garage');
  await pressButton(page, /^Buggy 8/);
  await captureScreen(page, 'car');
  await getButton(page, /^Break-in/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'car-scrolled');
  await pressButton(page, 'Search history');
  await page.getByRole('searchbox').fill('engine');
  await captureScreen(page, 'history-search');
  await page.getByRole('searchbox').fill('wing');
  await captureScreen(page, 'history-no-results');
  await pressButton(page, 'Back');
  await pressButton(page, 'More');
  await captureScreen(page, 'car-menu');
  await pressButton(page, 'Delete car');
  await captureScreen(page, 'car-delete');
  await account.deleteRecord('cars', car);
  await getButton(page, 'Go back').waitFor();
  await captureScreen(page, 'car-deleted-elsewhere');
});

test('a car during a running session', async ({ account, openDevice }) => {
  const car = await insertGarage(account);
  await account.insertRecord('timingSessions', {
    carId: car.id,
    state: 'running',
    startedAt: getInstant(0),
  });
  const page = await openDevice(account);
  await pressButton(page, /^Buggy 8/);
  await captureScreen(page, 'car-running-session');
});

test('a log entry', async ({ account, openDevice }) => {
  await insertGarage(account);
  const page = await openDevice(account);
  await pressButton(page, /^Buggy 8/);
  await pressButton(page, /^Shock rebuild/);
  await pressButton(page, 'Edit entry');
  await captureScreen(page, 'log-form-edit');
  await addPhotos(page, [PHOTO_PATH]);
  await chooseOption(page, 'After run time');
  await fillField(page, 'Due after', '120');
  await page.getByRole('switch').click();
  await captureScreen(page, 'log-form-reminder');
  await pressButton(page, 'Save');
  await pressButton(page, /^Shock rebuild.*Servicing/);
  await captureScreen(page, 'log-details');
  await pressButton(page, 'Delete entry');
  await captureScreen(page, 'log-delete');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Add a log entry');
  await captureScreen(page, 'log-form');
});

test('reminders', async ({ account, openDevice }) => {
  await insertGarage(account);
  const page = await openDevice(account);
  await pressButton(page, 'Done: Clutch bearings');
  await captureScreen(page, 'reminder-done');
  await pressButton(page, /^Log the job/);
  await captureScreen(page, 'reminder-log-form');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Reminders');
  await captureScreen(page, 'reminders');
  await pressButton(page, /^Clutch bearings/);
  await captureScreen(page, 'reminder-menu');
  await pressButton(page, 'Edit reminder');
  await captureScreen(page, 'reminder-form-run-time');
  await pressButton(page, 'Cancel');
  await page.evaluate(() => (window.services.notifications.permissionStatus = 'denied'));
  await pressButton(page, 'Add a reminder');
  await captureScreen(page, 'reminder-form-date');
  await pressButton(page, 'Cancel');
  await page.getByText(/^Allow notifications/).waitFor();
  await captureScreen(page, 'reminders-permission-denied');
});

test('photos', async ({ account, openDevice }) => {
  await insertGarage(account);
  const page = await openDevice(account);
  await pressButton(page, /^Buggy 8/);
  await pressButton(page, 'Edit car');
  await addPhotos(page, [CORRUPT_PHOTO]);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'photo-refused');
  await pressButton(page, 'Close');
  await addPhotos(page, [PHOTO_PATH, 'assets/icon.png']);
  await getButton(page, 'Photo 2').waitFor();
  await captureScreen(page, 'car-form');
  await pressButton(page, 'Save');
  await getButton(page, 'View photos').waitFor();
  await captureScreen(page, 'car-photo');
  await pressButton(page, 'View photos');
  await captureScreen(page, 'photo-viewer');

  const secondPage = await openDevice(account);
  await secondPage.getByRole('img', { name: 'Photo' }).waitFor();
  await setOffline(secondPage, true);
  await captureScreen(secondPage, 'garage-photo-offline');
  await pressButton(secondPage, /^Buggy 8/);
  await pressButton(secondPage, 'View photos');
  await pressButton(secondPage, 'Next photo');
  await secondPage.getByText('2 of 2').waitFor();
  await captureScreen(secondPage, 'photo-viewer-error');
});

test('long text and large numbers', async ({ account, openDevice }) => {
  const title = 'Replaced both front lower suspension arms, hinge pins and the steering rack';
  const { id: carId } = await account.insertRecord('cars', {
    name: 'Worlds edition truggy with the long chassis and spare engine',
    make: 'Team Associated RC8T4 Factory Team kit',
    scale: '1/8 extended wheelbase conversion',
    chassis: '4WD truggy',
  });
  await account.insertRecord('maintenanceLogs', {
    carId,
    title,
    cost: '123456.78',
    runMinutes: 99_999,
  });
  await account.insertRecords({
    reminders: [10, 199_999].map((dueRunMinutes) =>
      buildRecord('reminders', { carId, title, dueRunMinutes }),
    ),
  });
  const page = await openDevice(account);
  await getButton(page, /^Worlds/).waitFor();
  await captureScreen(page, 'garage-long-text');
  await pressButton(page, /^Worlds/);
  await captureScreen(page, 'car-long-text');
});
