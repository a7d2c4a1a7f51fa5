import { AppState, DeviceEventEmitter, NativeModules } from 'react-native';

import connectivity from '../../src/services/connectivity';

const WIFI = {
  type: 'wifi',
  isConnected: true,
  isInternetReachable: true,
  details: { strength: 80 },
};

NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue(WIFI);

const emitNetworkState = (state) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

const subscribeOnWifi = () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitNetworkState(WIFI);
  listener.mockClear();
  return { listener, unsubscribe, emitAppState };
};

test.each([
  ['network type', { type: 'cellular' }, 1],
  ['reachability', { isInternetReachable: false }, 1],
  ['signal strength', { details: { strength: 20 } }, 0],
])('a change of %s to %j calls the listener %i times', (_, change, expectedCallCount) => {
  const { listener } = subscribeOnWifi();

  emitNetworkState({ ...WIFI, ...change });

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('sends no reachability request for a state from iOS, which lacks isInternetReachable', () => {
  const fetch = jest.spyOn(globalThis, 'fetch').mockResolvedValue({ status: 204 });
  subscribeOnWifi();

  emitNetworkState({ type: 'cellular', isConnected: true });

  expect(fetch).not.toHaveBeenCalled();
});

test.each([
  ['active', 1],
  ['background', 0],
])('the app state %s calls the listener %i times', (appState, expectedCallCount) => {
  const { listener, emitAppState } = subscribeOnWifi();

  emitAppState(appState);

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
});

test('removes both subscriptions', () => {
  const { listener, unsubscribe } = subscribeOnWifi();

  unsubscribe();
  emitNetworkState({ ...WIFI, type: 'cellular' });

  expect(listener).not.toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
