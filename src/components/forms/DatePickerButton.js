import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import PickerButton from './PickerButton';
import { useServices } from '../../contexts/ServicesContext';
import { useTheme } from '../../contexts/ThemeContext';
import Sheet from '../modals/Sheet';
import Button from '../ui/Button';

/** Opens the platform's picker for the Date `value`. `mode` is date or time. */
const DatePickerButton = ({ label, mode, value, onChange, ...buttonProps }) => {
  const { openDialog, InlinePicker } = useServices().datePicker;
  const { colors, isDark } = useTheme();
  // The Date shown in the inline picker; null while it is closed.
  const [draftValue, setDraftValue] = useState(null);
  const closeSheet = () => setDraftValue(null);

  const handleDone = () => {
    onChange(draftValue);
    closeSheet();
  };

  return (
    <>
      <PickerButton
        label={label}
        icon={mode === 'date' ? faCalendarDays : faClock}
        onPress={() => (openDialog ? openDialog({ mode, value, onChange }) : setDraftValue(value))}
        {...buttonProps}
      />
      {draftValue && (
        <Sheet title={label} onClose={closeSheet}>
          <View style={styles.picker}>
            <InlinePicker
              mode={mode}
              value={draftValue}
              isDark={isDark}
              accentColor={colors.primary}
              onChange={setDraftValue}
            />
          </View>
          <Button label="Done" onPress={handleDone} />
        </Sheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  picker: { alignItems: 'center' },
});

export default DatePickerButton;
