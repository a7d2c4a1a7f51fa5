import { lightFormat } from 'date-fns/lightFormat';
import { parse } from 'date-fns/parse';

const PATTERNS_BY_MODE = { date: 'yyyy-MM-dd', time: 'HH:mm' };

const InlinePicker = ({ mode, value, isDark, onChange }) => (
  <input
    type={mode}
    aria-label="Picker"
    defaultValue={lightFormat(value, PATTERNS_BY_MODE[mode])}
    style={{ padding: 12, fontSize: 20, colorScheme: isDark ? 'dark' : 'light' }}
    onChange={({ target }) =>
      target.value && onChange(parse(target.value, PATTERNS_BY_MODE[mode], value))
    }
  />
);

const datePicker = { InlinePicker };

export default datePicker;
