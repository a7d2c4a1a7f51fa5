import { act, screen } from '@testing-library/react-native';

import { CLUB_ID, openClubSection, renderClubApp } from '../../support/clubApp';
import { advanceTime, pressButton, renderSignedInApp } from '../../support/renderApp';

const emitPush = async ({ push }, isTapped) => {
  await act(async () => push.emitMessage({ clubId: CLUB_ID, isTapped }));
  await advanceTime(1000);
};

describe('registration', () => {
  test('registers the device of a club member', async () => {
    const { services } = await renderClubApp();

    expect(services.push.token).toBe('stand-in-device-token');
  });

  test('does not register the device of a driver without a club', async () => {
    const { services } = await renderSignedInApp();

    expect(services.push.token).toBeNull();
  });

  test('repeats a failed registration when the connection returns', async () => {
    const { services } = await renderClubApp({
      prepareServices: ({ push }) =>
        Object.assign(push, { registrationError: new Error('timeout') }),
    });
    services.connectivity.setOnline(false);
    await advanceTime(0);
    services.push.registrationError = null;

    services.connectivity.setOnline(true);
    await advanceTime(0);

    expect(services.push.token).toBe('stand-in-device-token');
  });
});

describe('notifications', () => {
  test('opens the chat on a tap', async () => {
    const { services } = await renderClubApp();

    await emitPush(services, true);

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
  });

  test('opens the chat when a tap started the app', async () => {
    await renderClubApp({
      prepareServices: ({ push }) => push.emitMessage({ clubId: CLUB_ID, isTapped: true }),
    });

    expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
  });

  test('stays on the current screen when a push arrives without a tap', async () => {
    const { services } = await renderClubApp();

    await emitPush(services, false);

    expect(screen.getByRole('heading', { name: 'Garage' })).toBeOnTheScreen();
  });
});

describe('permission', () => {
  test('is not requested by opening the chat', async () => {
    const { services } = await renderClubApp();

    await openClubSection('Chat');

    expect(services.notifications.permissionStatus).toBe('undetermined');
  });

  test('is requested by the button in the chat', async () => {
    const { services } = await renderClubApp();
    await openClubSection('Chat');

    await pressButton('Turn on');

    expect(services.notifications.permissionStatus).toBe('granted');
  });

  test('links to system settings after a denial', async () => {
    const { services } = await renderClubApp();
    services.notifications.permissionStatus = 'denied';
    await openClubSection('Chat');

    await pressButton('Open phone settings');

    expect(services.system.openSettings).toHaveBeenCalledTimes(1);
  });
});
