import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import system from '../../src/services/system';

jest.mock('expo-localization');
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

test('returns the version of the app configuration', () => {
  expect(system.getAppVersion()).toBe('1.2.3');
});

test.each([
  ['EUR', 'EUR'],
  [null, 'USD'],
])('converts the locale currency %s to %s', (currencyCode, expectedCode) => {
  getLocales.mockReturnValue([{ currencyCode }]);

  expect(system.getCurrencyCode()).toBe(expectedCode);
});

test.each([
  [1, 0],
  [2, 1],
  [null, 0],
])('converts the first weekday %s to index %s', (firstWeekday, expectedIndex) => {
  getCalendars.mockReturnValue([{ firstWeekday }]);

  expect(system.getFirstWeekday()).toBe(expectedIndex);
});

test('opens the system settings', () => {
  system.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('sets the color scheme of native views', () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  system.setColorScheme('dark');

  expect(setColorScheme).toHaveBeenCalledWith('dark');
});
