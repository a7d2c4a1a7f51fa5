import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { parseISO } from 'date-fns/parseISO';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import DatePickerButton from './DatePickerButton';
import FieldFrame from './FieldFrame';
import { formatLongDate, getToday, toDateString } from '../../utils/dates';
import IconButton from '../ui/IconButton';

const formatDate = (date) => `${date === getToday() ? 'Today, ' : ''}${formatLongDate(date)}`;

/** Holds a YYYY-MM-DD date; with `isOptional`, also null. `onChange` follows the user's choice. */
const DateField = ({ name, label, isOptional = false, validate, onChange }) => {
  const {
    field: { value, onChange: setValue },
    fieldState: { error },
  } = useController({ name, rules: { validate } });

  const handleChange = (date) => {
    setValue(date);
    onChange?.(date);
  };

  return (
    <FieldFrame label={label} errorMessage={error?.message}>
      <View style={styles.row}>
        <View style={styles.picker}>
          <DatePickerButton
            label={label}
            mode="date"
            value={parseISO(value ?? getToday())}
            text={value && formatDate(value)}
            placeholder="No date"
            hasError={Boolean(error)}
            onChange={(pickedDate) => handleChange(toDateString(pickedDate))}
          />
        </View>
        {isOptional && value && (
          <IconButton
            icon={faCircleXmark}
            label={`Clear ${label.toLowerCase()}`}
            color="secondaryText"
            onPress={() => handleChange(null)}
          />
        )}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  picker: { flex: 1 },
});

export default DateField;
