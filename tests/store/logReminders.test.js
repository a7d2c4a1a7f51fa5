import { buildRecord } from '../../dev/recordFactory';
import { selectCarRunMinutes } from '../../src/store/garage/garageSelectors';
import { deleteLog, saveLog } from '../../src/store/garage/logThunks';
import { insertImportedSession } from '../../src/store/lapThunks';
import { completeReminder, saveReminder } from '../../src/store/reminders/reminderThunks';
import { toInstant } from '../support/storedRecord';
import { createAccountWithDevice, createSignedInDevice } from '../support/testDevice';

const CAR = buildRecord('cars');
const NO_TRIGGER = { type: 'none' };
const RUN_TIME_TRIGGER = { type: 'runTime', intervalMinutes: 120, isRepeating: true };

const createGarage = async (records) => {
  jest.setSystemTime(Date.parse('2026-05-20T12:00'));
  const { server, account, device } = await createAccountWithDevice({ cars: [CAR], ...records });
  const getReminder = () => device.getRecords('reminders')[0];
  // Gives each edit its own timestamp.
  const dispatchEdit = (thunk) => {
    jest.setSystemTime(Date.now() + 1000);
    device.dispatch(thunk);
  };

  return {
    server,
    account,
    device,
    getReminder,
    getRemainingMinutes: () =>
      getReminder().dueRunMinutes - selectCarRunMinutes(device.getState(), CAR.id),
    addReminder: (trigger) =>
      dispatchEdit(saveReminder(undefined, { carId: CAR.id, title: 'Diff oil', trigger })),
    addLog: (logFields, options) => {
      const fields = buildRecord('maintenanceLogs', {
        carId: CAR.id,
        date: '2026-05-20',
        ...logFields,
      });
      dispatchEdit(saveLog({ fields, trigger: NO_TRIGGER, ...options }));
      return device.getRecords('maintenanceLogs').find(({ id }) => id === fields.id);
    },
    editLog: (log, fields, options) =>
      dispatchEdit(saveLog({ log, fields, trigger: NO_TRIGGER, ...options })),
  };
};

describe('a run-time reminder', () => {
  test('counts from the car’s total when it is created', async () => {
    const garage = await createGarage();
    garage.addLog({ runMinutes: 500 });

    garage.addReminder(RUN_TIME_TRIGGER);

    expect(garage.getReminder()).toMatchObject({ startRunMinutes: 500, dueRunMinutes: 620 });
  });

  test('follows the correction of a log in its interval', async () => {
    const garage = await createGarage();
    garage.addReminder(RUN_TIME_TRIGGER);
    const log = garage.addLog({ runMinutes: 500 });

    garage.editLog(log, { runMinutes: 50 });

    expect(garage.getRemainingMinutes()).toBe(70);
  });

  test('keeps its interval when a log from before its start is corrected', async () => {
    const garage = await createGarage();
    const log = garage.addLog({ runMinutes: 500 });
    garage.addReminder(RUN_TIME_TRIGGER);

    garage.editLog(log, { runMinutes: 50 });

    expect(garage.getRemainingMinutes()).toBe(120);
  });

  test('does not count an earlier run that is entered later', async () => {
    const garage = await createGarage();
    garage.addReminder(RUN_TIME_TRIGGER);

    garage.addLog({ date: '2026-03-01', runMinutes: 150 });

    expect(garage.getRemainingMinutes()).toBe(120);
  });

  test.each([
    ['2026-03-01T10:00', 120],
    ['2026-05-20T13:00', 115],
  ])(
    'with an imported session that started at %s has %i minutes left',
    async (localTime, expectedMinutes) => {
      const garage = await createGarage();
      garage.addReminder(RUN_TIME_TRIGGER);
      const session = {
        carId: CAR.id,
        label: 'Final',
        startedAt: toInstant(localTime),
        runMinutes: 5,
      };

      garage.device.dispatch(insertImportedSession(session, { newLaps: [] }));

      expect(garage.getRemainingMinutes()).toBe(expectedMinutes);
    },
  );

  test('counts a new run although an earlier entry has a future date', async () => {
    const garage = await createGarage();
    garage.addLog({ date: '2027-05-20', runMinutes: 10 });
    garage.addReminder(RUN_TIME_TRIGGER);

    garage.addLog({ runMinutes: 30 });

    expect(garage.getRemainingMinutes()).toBe(90);
  });

  test('no longer counts a deleted log', async () => {
    const garage = await createGarage();
    garage.addReminder(RUN_TIME_TRIGGER);
    const log = garage.addLog({ runMinutes: 500 });

    garage.device.dispatch(deleteLog(log));

    expect(garage.getRemainingMinutes()).toBe(120);
  });
});

describe('a reminder set on a log', () => {
  test('counts the sessions since a back-dated job', async () => {
    const timingSessions = ['2026-05-01T10:00', '2026-05-10T10:00'].map((localTime) =>
      buildRecord('timingSessions', {
        carId: CAR.id,
        startedAt: toInstant(localTime),
        runMinutes: 5,
      }),
    );
    const garage = await createGarage({ timingSessions });

    garage.addLog({ date: '2026-05-05' }, { trigger: RUN_TIME_TRIGGER });

    expect(garage.getRemainingMinutes()).toBe(115);
  });

  test('no longer counts a run that is back-dated to before the job', async () => {
    const garage = await createGarage();
    garage.addLog({ date: '2026-05-05' }, { trigger: RUN_TIME_TRIGGER });
    const run = garage.addLog({ date: '2026-05-10', runMinutes: 30 });

    garage.editLog(run, { date: '2026-05-01' });

    expect(garage.getRemainingMinutes()).toBe(120);
  });

  test('counts a run once the job is back-dated to before it', async () => {
    const garage = await createGarage();
    garage.addLog({ date: '2026-05-05', runMinutes: 30 });
    const job = garage.addLog({ date: '2026-05-10' }, { trigger: RUN_TIME_TRIGGER });

    garage.editLog(
      job,
      { date: '2026-05-01' },
      { reminder: garage.getReminder(), trigger: RUN_TIME_TRIGGER },
    );

    expect(garage.getRemainingMinutes()).toBe(90);
  });

  test('keeps its interval when the log is deleted', async () => {
    const garage = await createGarage();
    const job = garage.addLog({ runMinutes: 30 }, { trigger: RUN_TIME_TRIGGER });

    garage.device.dispatch(deleteLog(job));

    expect(garage.getRemainingMinutes()).toBe(120);
  });

  test('no longer starts at the log once it is reopened', async () => {
    const garage = await createGarage();
    garage.addLog({}, { trigger: { ...RUN_TIME_TRIGGER, isRepeating: false } });
    const run = garage.addLog({ runMinutes: 130 });
    garage.device.dispatch(completeReminder(garage.getReminder()));
    garage.device.dispatch(
      saveReminder(garage.getReminder(), { carId: CAR.id, trigger: RUN_TIME_TRIGGER }),
    );

    garage.editLog(run, { runMinutes: 300 });

    expect(garage.getRemainingMinutes()).toBe(120);
  });

  test('is deleted when the log is saved without a trigger', async () => {
    const garage = await createGarage();
    const job = garage.addLog({}, { trigger: RUN_TIME_TRIGGER });

    garage.editLog(job, {}, { reminder: garage.getReminder() });

    expect(garage.getReminder()).toBeUndefined();
  });
});

describe('completing a repeating reminder', () => {
  test('starts the next run-time interval at the current total', async () => {
    const garage = await createGarage();
    garage.addReminder(RUN_TIME_TRIGGER);
    garage.addLog({ runMinutes: 135 });

    garage.device.dispatch(completeReminder(garage.getReminder()));

    expect(garage.getReminder()).toMatchObject({ dueRunMinutes: 255, resolution: null });
  });

  test('keeps the new interval when a run of the previous one is corrected', async () => {
    const garage = await createGarage();
    garage.addReminder(RUN_TIME_TRIGGER);
    const run = garage.addLog({ runMinutes: 135 });
    garage.device.dispatch(completeReminder(garage.getReminder()));
    garage.addLog({ runMinutes: 20 });

    garage.editLog(run, { runMinutes: 315 });

    expect(garage.getRemainingMinutes()).toBe(100);
  });

  test('sets the next date from the day of the job, at the same time of day', async () => {
    const garage = await createGarage();
    garage.addReminder({ type: 'date', dueAt: toInstant('2026-05-01T18:30'), repeatDays: 7 });

    garage.addLog({ date: '2026-05-19' }, { completedReminder: garage.getReminder() });

    expect(garage.getReminder().dueAt).toBe(toInstant('2026-05-26T18:30'));
  });

  test('on two devices leaves one reminder', async () => {
    const { server, account, device, addLog, addReminder, getReminder } = await createGarage();
    addReminder(RUN_TIME_TRIGGER);
    addLog({ runMinutes: 135 });
    await device.syncNow();
    const devices = [device, await createSignedInDevice(server, account)];
    const reminder = getReminder();

    devices.forEach(({ dispatch }) => dispatch(completeReminder(reminder)));
    await Promise.all(devices.map(({ syncNow }) => syncNow()));

    expect(await account.pullRecords('reminders')).toMatchObject([{ dueRunMinutes: 255 }]);
  });
});
