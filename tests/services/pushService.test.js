// Runs expo-notifications' own JavaScript on stand-ins for its native modules.
import * as Notifications from 'expo-notifications';
import { DeviceEventEmitter, Platform } from 'react-native';

import { createPushService } from '../../src/services/pushService';
import { getNativeMock } from '../support/nativeModules';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// Channels exist only in the library's Android build.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationChannelAsync: jest.fn(),
}));

const CHAT_DATA = { type: 'message', clubId: 'club-1', messageId: 'message-1' };

const getNativeToken = getNativeMock('ExpoPushTokenManager', 'getDevicePushTokenAsync');
const getLastResponse = getNativeMock('ExpoNotificationsEmitter', 'getLastNotificationResponse');

const buildNotification = (data) => ({ request: { content: { data } } });

const emitTap = (data) =>
  DeviceEventEmitter.emit('onDidReceiveNotificationResponse', {
    notification: buildNotification(data),
  });

const emitNewToken = () =>
  DeviceEventEmitter.emit('onDevicePushToken', { devicePushToken: 'token-2' });

let sendRequest;
let push;
let listener;

const listPostedTokens = () => sendRequest.mock.calls.map(([{ data }]) => data.token);

beforeEach(() => {
  getNativeToken.mockResolvedValue('token-1');
  getLastResponse.mockReturnValue(null);
  getNativeMock('ExpoPushTokenManager', 'addListener').mockImplementation((eventName, handler) =>
    DeviceEventEmitter.addListener(eventName, handler),
  );
  getNativeMock('ExpoNotificationsEmitter', 'clearLastNotificationResponse').mockImplementation(
    () => getLastResponse.mockReturnValue(null),
  );
  sendRequest = jest.fn().mockResolvedValue('');
  push = createPushService({ api: { sendRequest } });
  listener = jest.fn();
});

afterEach(() => {
  DeviceEventEmitter.removeAllListeners();
  jest.restoreAllMocks();
});

describe('register', () => {
  test("posts the platform's own token and returns it", async () => {
    const token = await push.register();

    expect(token).toBe('token-1');
    expect(sendRequest).toHaveBeenCalledWith({
      method: 'post',
      url: '/devices',
      data: { token: 'token-1', platform: 'ios' },
    });
  });

  test('creates the chat channel on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await push.register();

    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('chat', {
      name: 'Club chat',
      importance: Notifications.AndroidImportance.HIGH,
    });
  });

  test('rejects when the build has no push credentials', async () => {
    getNativeToken.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

    await expect(push.register()).rejects.toThrow('Default FirebaseApp is not initialized');
  });

  test('posts a replaced token once, also after registering twice', async () => {
    await push.register();
    await push.register();

    emitNewToken();

    expect(listPostedTokens()).toEqual(['token-1', 'token-1', 'token-2']);
  });
});

describe('unregister', () => {
  test("invalidates the platform's token", async () => {
    await push.unregister();

    expect(
      getNativeMock('ExpoPushTokenManager', 'unregisterForNotificationsAsync'),
    ).toHaveBeenCalled();
  });

  test('stops posting replaced tokens', async () => {
    await push.register();
    await push.unregister();

    emitNewToken();

    expect(listPostedTokens()).toEqual(['token-1']);
  });
});

describe('onMessage', () => {
  test('reports a push that arrives in the open app', () => {
    push.onMessage(listener);

    DeviceEventEmitter.emit('onDidReceiveNotification', buildNotification(CHAT_DATA));

    expect(listener.mock.calls).toEqual([
      [{ clubId: 'club-1', messageId: 'message-1', isTapped: false }],
    ]);
  });

  test('reports a tap', () => {
    push.onMessage(listener);

    emitTap(CHAT_DATA);

    expect(listener.mock.calls).toEqual([
      [{ clubId: 'club-1', messageId: 'message-1', isTapped: true }],
    ]);
  });

  test('reports the tap that started the app to the first subscriber only', () => {
    getLastResponse.mockReturnValue({ notification: buildNotification(CHAT_DATA) });

    push.onMessage(listener);
    push.onMessage(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each([{ carId: 'car-1' }, null])('ignores a tap with the data %j', (data) => {
    push.onMessage(listener);

    emitTap(data);

    expect(listener).not.toHaveBeenCalled();
  });

  test('leaves the tap on a reminder that started the app for its own subscriber', () => {
    getLastResponse.mockReturnValue({ notification: buildNotification({ carId: 'car-1' }) });

    push.onMessage(listener);

    expect(Notifications.getLastNotificationResponse()).not.toBeNull();
  });

  test('reports nothing after unsubscribing', () => {
    const unsubscribe = push.onMessage(listener);
    unsubscribe();

    emitTap(CHAT_DATA);

    expect(listener).not.toHaveBeenCalled();
  });
});
