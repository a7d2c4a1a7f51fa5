import { addEventListener as addNetworkListener } from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import connectivity from '../../src/services/connectivity';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const WIFI = { type: 'wifi', isInternetReachable: true, details: { strength: 80 } };

const subscribeOnWifi = () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  const [emitNetworkState] = addNetworkListener.mock.lastCall;
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;
  emitNetworkState(WIFI);
  listener.mockClear();
  return { listener, unsubscribe, emitNetworkState, emitAppState };
};

test.each([
  ['network type', { type: 'cellular' }, 1],
  ['reachability', { isInternetReachable: false }, 1],
  ['signal strength', { details: { strength: 20 } }, 0],
])('a change of %s to %j calls the listener %i times', (_, change, expectedCallCount) => {
  const { listener, emitNetworkState } = subscribeOnWifi();

  emitNetworkState({ ...WIFI, ...change });

  expect(listener).toHaveBeenCalledTimes(expectedCallCount);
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
  const { unsubscribe } = subscribeOnWifi();

  unsubscribe();

  expect(addNetworkListener.mock.results.at(-1).value).toHaveBeenCalled();
  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
