import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

const system = {
  createId: randomUUID,
  getAppVersion: () => Constants.expoConfig.version,
  getCurrencyCode: () => getLocales()[0].currencyCode ?? 'USD',
  /** 0 is Sunday. */
  getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? 1) - 1,
  openSettings: () => Linking.openSettings(),
  /** Applies `light` or `dark` to native pickers and dialogs. `unspecified` follows the phone. */
  setColorScheme: (colorScheme) => Appearance.setColorScheme(colorScheme),
};

export default system;
