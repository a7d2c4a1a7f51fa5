// Runs expo-notifications' own JavaScript on stand-ins for its native modules.
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifications } from '../../src/services/notifications';
import { getNativeMock } from '../support/nativeModules';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// These register listeners for native events, or exist only in the library's Android build.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  addNotificationResponseReceivedListener: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const CONTENT = { title: 'Change diff oil', body: 'Due now', data: { carId: 'car' } };
const REMINDER = { request: { identifier: 'reminder:1', content: CONTENT } };
const PUSH = { request: { identifier: 'push', content: { data: { type: 'message' } } } };

const stubNativeFunction = (moduleName, functionName, result) =>
  getNativeMock(moduleName, functionName).mockReset().mockReturnValue(result);

const stubLaunchNotification = (notification) => {
  const moduleName = 'ExpoNotificationsEmitter';
  const getResponse = stubNativeFunction(
    moduleName,
    'getLastNotificationResponse',
    notification && { notification },
  );
  stubNativeFunction(moduleName, 'clearLastNotificationResponse').mockImplementation(() =>
    getResponse.mockReturnValue(null),
  );
};

const stubScheduler = () =>
  stubNativeFunction('ExpoNotificationScheduler', 'scheduleNotificationAsync');

afterEach(() => jest.restoreAllMocks());

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('the permission %j is %s', async (permission, expectedStatus) => {
  stubNativeFunction('ExpoNotificationPermissionsModule', 'getPermissionsAsync', permission);

  expect(await createNotifications().getPermissionStatus()).toBe(expectedStatus);
});

test('a declined prompt resolves to denied', async () => {
  stubNativeFunction('ExpoNotificationPermissionsModule', 'requestPermissionsAsync', {
    granted: false,
    canAskAgain: true,
  });

  expect(await createNotifications().requestPermission()).toBe('denied');
});

test('schedules a date trigger on the reminders channel', async () => {
  const schedule = stubScheduler();
  const content = { ...CONTENT, data: { dueAt: '2030-01-01T00:00:00.000Z' } };

  await createNotifications().scheduleNotification({ id: '1', ...content });

  expect(schedule).toHaveBeenCalledWith('reminder:1', expect.objectContaining(content), {
    type: 'date',
    timestamp: 1_893_456_000_000,
    channelId: 'reminders',
  });
});

test('shows a notification without a date immediately', async () => {
  const schedule = stubScheduler();

  await createNotifications().scheduleNotification({ id: '1', ...CONTENT });

  expect(schedule).toHaveBeenCalledWith('reminder:1', expect.objectContaining(CONTENT), null);
});

test('creates the channel on Android', async () => {
  stubScheduler();
  jest.replaceProperty(Platform, 'OS', 'android');

  await createNotifications().scheduleNotification({ id: '1', ...CONTENT });

  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('reminders', {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
});

test('lists only scheduled reminders', async () => {
  stubNativeFunction('ExpoNotificationScheduler', 'getAllScheduledNotificationsAsync', [
    REMINDER.request,
    PUSH.request,
  ]);

  expect(await createNotifications().listScheduled()).toEqual([{ id: '1', ...CONTENT }]);
});

test('cancels a notification by its reminder’s id', async () => {
  const cancel = stubNativeFunction(
    'ExpoNotificationScheduler',
    'cancelScheduledNotificationAsync',
  );

  await createNotifications().cancelNotification('1');

  expect(cancel).toHaveBeenCalledWith('reminder:1');
});

test.each([
  ['shows a reminder', REMINDER, true],
  ['hides a remote push', PUSH, false],
])('%s in the foreground', async (_, notification, isShown) => {
  createNotifications();
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification(notification)).toMatchObject({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
  });
});

test('reports taps on reminders only', () => {
  const listener = jest.fn();
  stubLaunchNotification(null);
  createNotifications().subscribeToTaps(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse({ notification: PUSH });
  emitResponse({ notification: REMINDER });

  expect(listener.mock.calls).toEqual([[{ carId: 'car' }]]);
});

test('reports the tap that launched the app once', () => {
  const listener = jest.fn();
  stubLaunchNotification(REMINDER);

  createNotifications().subscribeToTaps(listener);
  createNotifications().subscribeToTaps(listener);

  expect(listener.mock.calls).toEqual([[{ carId: 'car' }]]);
});

test('leaves a launching tap on a remote push to the push service', () => {
  stubLaunchNotification(PUSH);

  createNotifications().subscribeToTaps(jest.fn());

  expect(Notifications.getLastNotificationResponse()).toEqual({ notification: PUSH });
});
