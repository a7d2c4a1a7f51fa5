import { useController } from 'react-hook-form';

import DatePickerButton from './DatePickerButton';
import FieldFrame from './FieldFrame';
import FieldRow from './FieldRow';
import { formatShortDate, formatTime } from '../../utils/dates';

const FORMATTERS_BY_MODE = { date: formatShortDate, time: formatTime };

/** Holds an ISO instant, which must have a default value. `onChange` follows the user's choice. */
const DateTimeField = ({ name, label, validate, onChange }) => {
  const {
    field: { value, onChange: setValue },
    fieldState: { error },
  } = useController({ name, rules: { validate } });

  const handleChange = (pickedDate) => {
    setValue(pickedDate.toISOString());
    onChange?.(pickedDate.toISOString());
  };

  return (
    <FieldFrame label={label} errorMessage={error?.message}>
      <FieldRow>
        {Object.entries(FORMATTERS_BY_MODE).map(([mode, formatInstant]) => (
          <DatePickerButton
            key={mode}
            label={`${label} ${mode}`}
            mode={mode}
            value={new Date(value)}
            text={formatInstant(value)}
            hasError={Boolean(error)}
            onChange={handleChange}
          />
        ))}
      </FieldRow>
    </FieldFrame>
  );
};

export default DateTimeField;
