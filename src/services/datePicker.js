import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

const InlinePicker = ({ mode, value, isDark, accentColor, onChange }) => (
  <DateTimePicker
    mode={mode}
    value={value}
    display={mode === 'date' ? 'inline' : 'spinner'}
    themeVariant={isDark ? 'dark' : 'light'}
    accentColor={accentColor}
    onValueChange={(_, date) => onChange(date)}
  />
);

const openDialog = ({ mode, value, onChange }) =>
  DateTimePickerAndroid.open({ mode, value, onValueChange: (_, date) => onChange(date) });

/** Android has a system dialog; iOS has a view for the app to present. `mode` is date or time. */
const datePicker = Platform.select({ android: { openDialog }, ios: { InlinePicker } });

export default datePicker;
