import { act, screen } from '@testing-library/react-native';

import { buildRecord } from '../../dev/recordFactory';
import {
  advanceTime,
  fillField,
  pressButton,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { createTestServices } from '../support/testServices';

const CAR = buildRecord('cars');
const RUN = buildRecord('maintenanceLogs', { carId: CAR.id, runMinutes: 120 });
const DATE_REMINDER = buildRecord('reminders', {
  carId: CAR.id,
  dueAt: '2026-06-01T09:00:00.000Z',
});
const RUN_TIME_REMINDER = buildRecord('reminders', { carId: CAR.id, dueRunMinutes: 120 });

const renderWithDateReminder = () => renderSignedInApp({ cars: [CAR], reminders: [DATE_REMINDER] });

const renderWithFiredReminder = () =>
  renderSignedInApp({ cars: [CAR], maintenanceLogs: [RUN], reminders: [RUN_TIME_REMINDER] });

const applyRemoteEdit = async (sendEdit) => {
  await act(sendEdit);
  await advanceTime(0);
};

/** Closes the app, and returns the services for its next start on the same device. */
const closeApp = ({ server, services }) => {
  screen.unmount();
  services.connectivity.setOnline(false);
  const nextServices = createTestServices(server, services);
  nextServices.notifications.permissionStatus = services.notifications.permissionStatus;
  return nextServices;
};

beforeEach(() => jest.setSystemTime(Date.parse('2026-05-20T12:00')));

describe('a date reminder', () => {
  test('is scheduled with its title and car', async () => {
    const { services } = await renderWithDateReminder();

    expect(await services.notifications.listScheduled()).toMatchObject([
      {
        title: 'Change diff oil',
        body: 'Due now for Buggy 8',
        data: { dueAt: '2026-06-01T09:00:00.000Z' },
      },
    ]);
  });

  test('is rescheduled when it is edited on another device', async () => {
    const { account, services } = await renderWithDateReminder();
    const dueAt = '2026-07-01T09:00:00.000Z';

    await applyRemoteEdit(() => account.updateRecord('reminders', DATE_REMINDER, { dueAt }));

    expect(await services.notifications.listScheduled()).toMatchObject([{ data: { dueAt } }]);
  });

  test.each([
    ['it is deleted', (account) => account.deleteRecord('reminders', DATE_REMINDER)],
    [
      'it is marked done',
      (account) => account.updateRecord('reminders', DATE_REMINDER, { resolution: 'done' }),
    ],
    ['its car is deleted', (account) => account.deleteRecord('cars', CAR)],
    [
      'the setting is turned off',
      (account) => account.updateRecord('users', account.user, { reminderNotifications: false }),
    ],
  ])('is canceled when %s on another device', async (_, sendEdit) => {
    const { account, services } = await renderWithDateReminder();

    await applyRemoteEdit(() => sendEdit(account));

    expect(await services.notifications.listScheduled()).toEqual([]);
  });
});

describe('a fired run-time reminder', () => {
  test('notifies once, however much more the car runs', async () => {
    const { account, services } = await renderWithFiredReminder();

    await applyRemoteEdit(() => account.updateRecord('maintenanceLogs', RUN, { runMinutes: 200 }));

    expect(services.notifications.presentedNotifications).toHaveLength(1);
  });

  test('does not notify again after a restart', async () => {
    const services = closeApp(await renderWithFiredReminder());

    await renderApp(services);

    expect(services.notifications.presentedNotifications).toEqual([]);
  });

  test('notifies again in its next interval', async () => {
    const { account, services } = await renderWithFiredReminder();
    await applyRemoteEdit(() =>
      account.updateRecord('reminders', RUN_TIME_REMINDER, { dueRunMinutes: 240 }),
    );

    await applyRemoteEdit(() => account.updateRecord('maintenanceLogs', RUN, { runMinutes: 240 }));

    expect(services.notifications.presentedNotifications).toHaveLength(2);
  });
});

describe('permission', () => {
  const renderWithDeniedPermission = async () => {
    const app = await renderSignedInApp({ cars: [CAR], maintenanceLogs: [RUN] });
    app.services.notifications.promptResult = 'denied';
    await applyRemoteEdit(() => app.account.insertRecords({ reminders: [RUN_TIME_REMINDER] }));
    return app;
  };

  const fillReminderForm = async () => {
    const app = await renderSignedInApp({ cars: [CAR] });
    await pressButton('Reminders');
    await pressButton('Add your first reminder');
    await fillField('Title', 'Renew license');
    return app;
  };

  test('is not requested before the first reminder is saved', async () => {
    const { services } = await fillReminderForm();

    expect(services.notifications.permissionStatus).toBe('undetermined');
  });

  test('is requested when the first reminder is saved', async () => {
    const { services } = await fillReminderForm();

    await pressButton('Save');

    expect(services.notifications.permissionStatus).toBe('granted');
  });

  test('is not needed for due items to show in the garage', async () => {
    await renderWithDeniedPermission();

    expect(screen.getByText('Buggy 8 · Due now')).toBeOnTheScreen();
  });

  test('is needed for a notification', async () => {
    const { services } = await renderWithDeniedPermission();

    expect(services.notifications.presentedNotifications).toEqual([]);
  });

  test('can be granted in system settings after a denial', async () => {
    const { services } = await renderWithDeniedPermission();
    await pressButton('Reminders');

    await pressButton('Settings');

    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe('a tap on a notification', () => {
  test('opens the car', async () => {
    const { notifications } = (await renderWithFiredReminder()).services;

    await act(async () => notifications.tapNotification(notifications.presentedNotifications[0]));

    expect(screen.getByRole('heading', { name: 'Buggy 8' })).toBeOnTheScreen();
  });

  test('opens the car from a cold start', async () => {
    const app = await renderWithDateReminder();
    const [notification] = await app.services.notifications.listScheduled();
    const services = closeApp(app);

    services.notifications.tapNotification(notification);
    await renderApp(services);

    expect(screen.getByRole('heading', { name: 'Buggy 8' })).toBeOnTheScreen();
  });

  test('opens the gear item', async () => {
    const item = buildRecord('gearItems');
    const { services } = await renderSignedInApp({
      gearItems: [item],
      reminders: [{ ...DATE_REMINDER, carId: null, gearId: item.id }],
    });
    const [notification] = await services.notifications.listScheduled();

    await act(async () => services.notifications.tapNotification(notification));

    expect(screen.getByRole('heading', { name: 'Glow igniter' })).toBeOnTheScreen();
  });
});
