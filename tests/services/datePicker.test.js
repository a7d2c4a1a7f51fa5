import { fireEvent, render, screen } from '@testing-library/react-native';

import datePicker from '../../src/services/datePicker';

const INITIAL_DATE = new Date('2026-05-08T09:00:00.000Z');
const PICKED_DATE = new Date('2026-06-01T10:30:00.000Z');

/** Loads the service and the library's Android build, whose native dialog resolves to `result`. */
const loadAndroidPicker = (result) => {
  jest.resetModules();
  const { Platform } = require('react-native');
  Object.assign(Platform, {
    OS: 'android',
    select: (options) => options.android ?? options.default,
  });
  const libraryPath = '@react-native-community/datetimepicker/src';
  jest.doMock(`${libraryPath}/DateTimePickerAndroid`, () =>
    jest.requireActual(`${libraryPath}/DateTimePickerAndroid.android`),
  );
  jest.doMock(`${libraryPath}/picker`, () => {
    const dialog = { open: async () => result };
    return { date: dialog, time: dialog };
  });
  return require('../../src/services/datePicker').default;
};

test.each([
  ['date', 'inline'],
  ['time', 'spinner'],
])('the iOS %s picker reports the picked Date', (mode, displayIOS) => {
  const onChange = jest.fn();
  render(<datePicker.InlinePicker mode={mode} value={INITIAL_DATE} onChange={onChange} />);

  fireEvent(screen.UNSAFE_getByProps({ displayIOS }), 'change', {
    nativeEvent: { timestamp: PICKED_DATE.getTime() },
  });

  expect(onChange).toHaveBeenCalledWith(PICKED_DATE);
});

test.each([
  ['date', 'dateSetAction', [[PICKED_DATE]]],
  ['time', 'timeSetAction', [[PICKED_DATE]]],
  ['date', 'dismissedAction', []],
])('the Android %s dialog handles %s', async (mode, action, expectedCalls) => {
  const onChange = jest.fn();
  const { openDialog } = loadAndroidPicker({ action, timestamp: PICKED_DATE.getTime() });

  openDialog({ mode, value: INITIAL_DATE, onChange });
  await jest.advanceTimersByTimeAsync(0);

  expect(onChange.mock.calls).toEqual(expectedCalls);
});
