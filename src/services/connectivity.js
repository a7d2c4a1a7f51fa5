import {
  addEventListener as addNetworkListener,
  configure as configureNetInfo,
} from '@react-native-community/netinfo';
import { AppState } from 'react-native';

// On iOS, NetInfo would otherwise request a Google URL every minute to test reachability.
configureNetInfo({ reachabilityShouldRun: () => false });

const connectivity = {
  /** Calls `listener` when the network changes or the app returns to the foreground. */
  subscribe: (listener) => {
    let previousNetwork = null;
    // NetInfo also reports changes of signal strength, which need no reconnection.
    const removeNetworkListener = addNetworkListener(({ type, isInternetReachable }) => {
      const network = `${type}:${isInternetReachable}`;
      if (network !== previousNetwork) listener();
      previousNetwork = network;
    });
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') listener();
    });

    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  },
};

export default connectivity;
