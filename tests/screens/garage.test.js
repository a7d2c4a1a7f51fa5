import { act, screen } from '@testing-library/react-native';

import { buildRecord } from '../../dev/recordFactory';
import {
  advanceTime,
  fillField,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';
import { toInstant } from '../support/storedRecord';

const CAR = buildRecord('cars');

const buildLog = (fields) => buildRecord('maintenanceLogs', { carId: CAR.id, ...fields });

const buildSession = (localTime) =>
  buildRecord('timingSessions', { carId: CAR.id, startedAt: toInstant(localTime), runMinutes: 5 });

const openCar = async (records) => {
  const app = await renderSignedInApp({ cars: [CAR], ...records });
  await pressButton(/^Buggy 8/);
  return app;
};

const openLogForm = async (records) => {
  const app = await openCar(records);
  await pressButton(/^Add (a log|your first) entry$/);
  await fillField('Title', 'Rear shocks');
  return app;
};

beforeEach(() => jest.setSystemTime(Date.parse('2026-05-20T12:00')));

describe('the car screen', () => {
  test('sums run time over logs and sessions', async () => {
    await openCar({
      maintenanceLogs: [buildLog({ runMinutes: 60 })],
      timingSessions: [buildSession('2026-05-08T10:00')],
    });

    expect(screen.getByLabelText('Run time: 1 h 05')).toBeOnTheScreen();
  });

  test('lists only a section’s own entries', async () => {
    await openCar({
      maintenanceLogs: [buildLog(), buildLog({ title: 'Glow plug', category: 'engine' })],
    });

    await pressControl('radio', 'Engine');

    expect(screen.getByText('Glow plug')).toBeOnTheScreen();
    expect(screen.queryByText('Shock rebuild')).toBeNull();
  });

  test('shows an earlier year only in the month heading', async () => {
    await openCar({ maintenanceLogs: [buildLog({ date: '2025-10-30' })] });

    expect(screen.getByText('October 2025')).toBeOnTheScreen();
    expect(screen.getByText('Oct 30 · Servicing')).toBeOnTheScreen();
  });

  test('finds an entry by one of its parts', async () => {
    await openCar({
      maintenanceLogs: [buildLog(), buildLog({ title: 'Clutch', parts: ['5×10 bearing'] })],
    });
    await pressButton('Search history');

    await fillField('Job, part, track or month', 'BEARING');

    expect(screen.getByText('Clutch')).toBeOnTheScreen();
    expect(screen.queryByText('Shock rebuild')).toBeNull();
  });

  test.each(['Setup lab', 'Progress'])('links to the car’s %s', async (name) => {
    await openCar();

    await pressButton(name);

    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  });

  test('lists the records that deleting the car also deletes', async () => {
    await openCar({
      maintenanceLogs: [buildLog(), buildLog()],
      setups: [buildRecord('setups', { carId: CAR.id })],
    });
    await pressButton('More');

    await pressButton('Delete car');

    expect(screen.getByText(/also deletes its 2 log entries and 1 setup/)).toBeOnTheScreen();
  });

  test('reports a history that could not be shared', async () => {
    const { services } = await openCar();
    services.sharing.shareFile.mockRejectedValue(new Error('disk is full'));
    await pressButton('More');

    await pressButton('Share history as CSV');

    expect(screen.getByText("The history couldn't be shared.")).toBeOnTheScreen();
  });
});

describe('the car’s photos', () => {
  const openCarForm = async (photoPaths) => {
    const app = await openCar({ cars: [{ ...CAR, photoPaths }] });
    await pressButton('Edit car');
    return app;
  };

  test('start with the chosen cover', async () => {
    const { account } = await openCarForm(['files/1', 'files/2']);
    await pressButton('Photo 2');
    await pressButton('Use as cover');

    await pressButton('Save');

    expect(await account.pullRecords('cars')).toMatchObject([
      { photoPaths: ['files/2', 'files/1'] },
    ]);
  });

  test('are limited to five', async () => {
    await openCarForm(['files/1', 'files/2', 'files/3', 'files/4', 'files/5']);

    expect(screen.queryByRole('button', { name: 'Add photo' })).toBeNull();
  });
});

describe('the log form', () => {
  test('reads a cost typed as 12,50', async () => {
    const { account } = await openLogForm();
    await fillField('Cost', '12,50');

    await pressButton('Save');

    expect(await account.pullRecords('maintenanceLogs')).toMatchObject([{ cost: '12.50' }]);
  });

  test('logs a suggested job of the open section without typing', async () => {
    const { account } = await openCar();
    await pressControl('radio', 'Engine');
    await pressButton('Add your first entry');
    await pressButton('Glow plug');

    await pressButton('Save');

    expect(await account.pullRecords('maintenanceLogs')).toMatchObject([
      { category: 'engine', title: 'Glow plug', date: '2026-05-20' },
    ]);
  });

  test('saves a part that was typed but not yet added', async () => {
    const { account } = await openLogForm();
    await fillField('Parts used', 'O-ring');
    await pressButton('Add part');
    await fillField('Parts used', 'Shock shaft');

    await pressButton('Save');

    expect(await account.pullRecords('maintenanceLogs')).toMatchObject([
      { parts: ['O-ring', 'Shock shaft'] },
    ]);
  });

  test('shows how many minutes that day’s sessions already added', async () => {
    const localTimes = ['2026-05-19T23:50', '2026-05-20T00:10', '2026-05-20T11:00'];

    await openLogForm({ timingSessions: localTimes.map(buildSession) });

    expect(screen.getByText(/sessions already added 10 min/)).toBeOnTheScreen();
  });

  test('sets a reminder after the entry’s own run time', async () => {
    const { account } = await openLogForm();
    await fillField('Run time', '30');
    await pressControl('radio', 'After run time');
    await fillField('Due after', '120');

    await pressButton('Save');

    expect(await account.pullRecords('reminders')).toMatchObject([
      { title: 'Rear shocks', dueRunMinutes: 150 },
    ]);
  });

  test('ignores an invalid interval once the reminder is set to Never', async () => {
    const { account } = await openLogForm();
    await pressControl('radio', 'After run time');
    await fillField('Due after', 'soon');
    await pressButton('Save');
    await pressControl('radio', 'Never');

    await pressButton('Save');

    expect(await account.pullRecords('maintenanceLogs')).toHaveLength(1);
  });

  test('repeats an entry with today’s date', async () => {
    const { account } = await openCar({ maintenanceLogs: [buildLog({ cost: '18.50' })] });
    await pressButton(/^Shock rebuild/);
    await pressButton('Log again');

    await pressButton('Save');

    expect(await account.pullRecords('maintenanceLogs')).toMatchObject([
      { title: 'Shock rebuild', cost: '18.50', date: '2026-05-08' },
      { title: 'Shock rebuild', cost: '18.50', date: '2026-05-20' },
    ]);
  });

  test('shows an alert when its entry is deleted on another device', async () => {
    const log = buildLog();
    const { account } = await openCar({ maintenanceLogs: [log] });
    await pressButton(/^Shock rebuild/);
    await pressButton('Edit entry');

    await act(() => account.deleteRecord('maintenanceLogs', log));
    await advanceTime(0);

    expect(screen.getByRole('alert')).toHaveTextContent(/deleted on another device/);
  });
});
