import { act, fireEvent, screen } from '@testing-library/react-native';

import CodedError from '../../src/utils/CodedError';
import {
  advanceTime,
  fillField,
  openTab,
  pressButton,
  pressControl,
  renderSignedInApp,
} from '../support/renderApp';

const renderSettings = async (notificationState) => {
  const app = await renderSignedInApp();
  Object.assign(app.services.notifications, notificationState);
  await openTab('Settings');
  return app;
};

const changeValue = async (label, value) => {
  await act(async () => fireEvent(screen.getAllByLabelText(label).at(-1), 'valueChange', value));
  await advanceTime(0);
};

test('syncs the unit of length', async () => {
  const { account } = await renderSettings();

  await pressControl('radio', 'in');

  expect(await account.pullRecords('users')).toMatchObject([{ units: 'imperial' }]);
});

test('syncs the currency', async () => {
  const { account } = await renderSettings();

  await pressButton(/^Currency/);
  await changeValue('Currency', 'EUR');
  await pressButton('Done');

  expect(await account.pullRecords('users')).toMatchObject([{ currency: 'EUR' }]);
});

test('syncs a new name', async () => {
  const { account } = await renderSettings();

  await pressButton('Change name');
  await fillField('Your name', ' Sam Okafor ');
  await pressButton('Save');

  expect(await account.pullRecords('users')).toMatchObject([{ displayName: 'Sam Okafor' }]);
});

test('applies the chosen theme to native pickers and dialogs', async () => {
  const { services } = await renderSettings();

  await pressControl('radio', 'Night');

  expect(services.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('shows the app version', async () => {
  await renderSettings();

  expect(screen.getByText('Rostrum 1.0.0')).toBeOnTheScreen();
});

describe('notifications', () => {
  test.each([
    ['Reminders', 'reminderNotifications'],
    ['Club chat', 'chatNotifications'],
  ])('syncs the %s toggle', async (label, field) => {
    const { account } = await renderSettings();

    await changeValue(label, false);

    expect(await account.pullRecords('users')).toMatchObject([{ [field]: false }]);
  });

  test('asks for permission when a toggle is turned on', async () => {
    const { services } = await renderSettings();
    await changeValue('Club chat', false);

    await changeValue('Club chat', true);

    expect(services.notifications.permissionStatus).toBe('granted');
  });

  test('leads to the system settings after permission is denied', async () => {
    const { services } = await renderSettings({ promptResult: 'denied' });
    await pressButton('Allow');

    await pressButton('Open settings');

    expect(services.system.openSettings).toHaveBeenCalled();
  });
});

describe('export', () => {
  test('repeats the download with a refreshed token after a 401', async () => {
    const { services } = await renderSettings();
    const { shareDownload } = services.sharing;
    shareDownload.mockRejectedValueOnce(new CodedError('server_error', '', { status: 401 }));

    await pressButton(/^Export my data/);

    expect(shareDownload.mock.calls[1][0]).toMatchObject({
      url: 'https://api.example.com/account/export',
      headers: { Authorization: `Bearer ${services.api.getCredentials().accessToken}` },
    });
  });

  test('shows a failed download with Retry', async () => {
    const { services } = await renderSettings();
    services.sharing.shareDownload.mockRejectedValueOnce(new CodedError('download_failed'));

    await pressButton(/^Export my data/);

    expect(screen.getByRole('alert')).toHaveTextContent(/^The download didn't finish/);
    expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  });
});
