import { act, fireEvent, screen } from '@testing-library/react-native';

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
const RUN = buildRecord('maintenanceLogs', { carId: CAR.id, runMinutes: 132 });
const FIRED_FIELDS = { startRunMinutes: 0, dueRunMinutes: 120 };
const PAST_INSTANT = toInstant('2026-05-18T18:00');

const renderGarage = (fields) =>
  renderSignedInApp({
    cars: [CAR],
    maintenanceLogs: [RUN],
    reminders: [buildRecord('reminders', { carId: CAR.id, ...fields })],
  });

const chooseReminderAction = async (name) => {
  await pressButton('Reminders');
  await pressButton(/^Change diff oil/);
  await pressButton(name);
};

const pickDate = async ({ datePicker }, buttonName, localTime) => {
  await pressButton(buttonName);
  await act(async () => datePicker.openDialog.mock.lastCall[0].onChange(new Date(localTime)));
};

beforeEach(() => jest.setSystemTime(Date.parse('2026-05-20T12:00')));

test('the garage shows a fired reminder above its car', async () => {
  await renderGarage(FIRED_FIELDS);

  expect(screen.getByText('Buggy 8 · 12 min overdue')).toBeOnTheScreen();
  expect(screen.getByText('1 due')).toBeOnTheScreen();
});

test('a date reminder fires while the garage is open', async () => {
  await renderGarage({ dueAt: toInstant('2026-05-20T12:01') });
  expect(screen.queryByText('1 due')).toBeNull();

  await advanceTime(90_000);

  expect(screen.getByText('1 due')).toBeOnTheScreen();
});

describe('Log the job', () => {
  const openJobForm = async () => {
    const app = await renderGarage(FIRED_FIELDS);
    await pressButton('Done: Change diff oil');
    await pressButton(/^Log the job/);
    return app;
  };

  test('saves a log with the title of the reminder', async () => {
    const { account } = await openJobForm();

    await pressButton('Save');

    expect((await account.pullRecords('maintenanceLogs'))[1].title).toBe('Change diff oil');
  });

  test('marks the reminder done', async () => {
    const { account } = await openJobForm();

    await pressButton('Save');

    expect(await account.pullRecords('reminders')).toMatchObject([{ resolution: 'done' }]);
  });
});

describe('a new log with the title of an open reminder', () => {
  const fillLogForm = async (reminderFields) => {
    const app = await renderGarage({ ...FIRED_FIELDS, ...reminderFields });
    await pressButton(/^Buggy 8 · Nitro/);
    await pressButton('Add a log entry');
    await fillField('Title', 'change diff oil');
    return app;
  };

  test('marks the reminder done', async () => {
    const { account } = await fillLogForm();

    await pressButton('Save');

    expect(await account.pullRecords('reminders')).toMatchObject([{ resolution: 'done' }]);
  });

  test('restarts a repeating reminder instead of adding a second one', async () => {
    const { account } = await fillLogForm({ repeatRunMinutes: 120 });
    await fillField('Title', 'Diffs');
    await pressControl('radio', 'On a date');
    await fillField('Title', 'Change diff oil');

    await pressButton('Save');

    expect(await account.pullRecords('reminders')).toMatchObject([{ dueRunMinutes: 252 }]);
  });

  test('restarts a reminder whose first date is more than one interval away', async () => {
    await fillLogForm({ dueRunMinutes: null, dueAt: toInstant('2026-08-01T18:00'), repeatDays: 7 });

    await pressButton('Save');

    expect(screen.getByText('May 27, in 7 days')).toBeOnTheScreen();
  });

  test('leaves the reminder open when its switch is off', async () => {
    const { account } = await fillLogForm();
    await act(async () => fireEvent(screen.getByRole('switch'), 'valueChange', false));

    await pressButton('Save');

    expect(await account.pullRecords('reminders')).toMatchObject([{ resolution: null }]);
  });

  test('leaves the reminder open when the job is older than it', async () => {
    const { account, services } = await fillLogForm();
    await pickDate(services, /^Date/, '2026-03-01T12:00');

    await pressButton('Save');

    expect(await account.pullRecords('reminders')).toMatchObject([{ resolution: null }]);
  });
});

describe.each([
  ['date', { dueAt: PAST_INSTANT, repeatDays: 7 }, 'May 27, in 7 days'],
  ['run-time', { ...FIRED_FIELDS, repeatRunMinutes: 120 }, '120 of 120 min left'],
])('after Mark done restarted a %s reminder', (_, fields, expectedProgress) => {
  const fillLogForm = async () => {
    const app = await renderGarage({ ...fields, createdAt: toInstant('2026-03-01T12:00') });
    await pressButton('Done: Change diff oil');
    await pressButton('Mark done');
    await pressButton(/^Buggy 8 · Nitro/);
    await pressButton('Add a log entry');
    await fillField('Title', 'Change diff oil');
    return app;
  };

  test('a job from an earlier interval leaves it unchanged', async () => {
    const { services } = await fillLogForm();
    await pickDate(services, /^Date/, '2026-04-01T12:00');

    await pressButton('Save');

    expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
  });

  test('a job of today offers to complete it', async () => {
    await fillLogForm();

    expect(screen.getByText('Mark reminder done')).toBeOnTheScreen();
  });
});

test.each([
  ['2026-05-19T12:00', 'done'],
  ['2026-03-01T12:00', null],
])(
  'a job of May 8 that is logged again for %s sets the resolution of its reminder to %s',
  async (localTime, expectedResolution) => {
    const { account, services } = await renderGarage({ logId: RUN.id, dueAt: PAST_INSTANT });
    await pressButton(/^Buggy 8 · Nitro/);
    await pressButton(/^Shock rebuild/);
    await pressButton('Log again');
    await pickDate(services, /^Date/, localTime);

    await pressButton('Save');

    expect(await account.pullRecords('reminders')).toMatchObject([
      { resolution: expectedResolution },
    ]);
  },
);

test('Undo restores the interval of a repeating reminder', async () => {
  await renderGarage({ ...FIRED_FIELDS, repeatRunMinutes: 120 });
  await pressButton('Done: Change diff oil');
  await pressButton('Mark done');

  await pressButton('Undo');

  expect(screen.getByText('Buggy 8 · 12 min overdue')).toBeOnTheScreen();
});

test('a fired reminder can be dismissed', async () => {
  await renderGarage(FIRED_FIELDS);

  await chooseReminderAction('Dismiss');

  expect(screen.getByText('Buggy 8 · Dismissed')).toBeOnTheScreen();
});

test('a reminder is deleted after confirmation', async () => {
  const { account } = await renderGarage(FIRED_FIELDS);
  await chooseReminderAction('Delete reminder');

  await pressButton('Delete');

  expect(await account.pullRecords('reminders')).toEqual([]);
});

test('a fired reminder returns to pending when its interval is extended', async () => {
  await renderGarage(FIRED_FIELDS);
  await chooseReminderAction('Edit reminder');
  await fillField('Due after', '180');

  await pressButton('Save');

  expect(screen.getByText('48 of 180 min left')).toBeOnTheScreen();
});

test('a done reminder returns to pending when it gets a future date', async () => {
  const { services } = await renderGarage({ dueAt: PAST_INSTANT, resolution: 'done' });
  await chooseReminderAction('Edit reminder');
  await pickDate(services, /^Due date/, '2026-05-25T18:00');

  await pressButton('Save');

  expect(screen.getByText('May 25, in 5 days')).toBeOnTheScreen();
});

test.each([
  ['date', { dueAt: PAST_INSTANT }],
  ['run-time', FIRED_FIELDS],
])('a done %s reminder stays done when it is renamed', async (_, fields) => {
  await renderGarage({ ...fields, resolution: 'done' });
  await chooseReminderAction('Edit reminder');
  await fillField('Title', 'Center diff oil');

  await pressButton('Save');

  expect(screen.getByText('Buggy 8 · Done')).toBeOnTheScreen();
});

test('a new date in the past is refused', async () => {
  const { services } = await renderGarage({ dueAt: PAST_INSTANT });
  await chooseReminderAction('Edit reminder');
  await pickDate(services, /^Due date/, '2026-05-19T18:00');

  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Choose a time in the future.');
});
