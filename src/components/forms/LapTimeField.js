import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import FieldFrame from './FieldFrame';
import useParsedField from './useParsedField';
import { SPACING } from '../../constants/layout';
import { formatLapTimeInput, parseLapTimeInput } from '../../domain/lapImport/lapTimeInput';
import TextInput from '../ui/TextInput';

/**
 * Holds a lap time in milliseconds, or null. Minutes have their own input, because the decimal
 * keypad has no colon. `limits.minimum` replaces the shortest lap; `inputProps` go to the seconds.
 */
const LapTimeField = ({ name, label, hint, limits, requiredMessage, validate, ...inputProps }) => {
  const { value, error, onChange, onBlur, inputRef, focusNextInput } = useParsedField({
    name,
    requiredMessage,
    validate,
  });
  const [texts, setTexts] = useState(() => formatLapTimeInput(value));

  const updateTexts = (changedTexts) => {
    const newTexts = { ...texts, ...changedTexts };
    const result = parseLapTimeInput(newTexts, limits?.minimum);
    setTexts(newTexts);
    onChange(result.errorMessage ? result : result.value);
  };

  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message}>
      <View style={styles.row}>
        <TextInput
          aria-label={`${label} minutes`}
          inputMode="numeric"
          placeholder="0"
          unit="min"
          enterKeyHint="next"
          submitBehavior="submit"
          value={texts.minutes}
          hasError={Boolean(error)}
          style={styles.minutes}
          onChangeText={(minutes) => updateTexts({ minutes })}
          onSubmitEditing={() => inputRef.current.focus()}
        />
        <TextInput
          ref={inputRef}
          aria-label={label}
          inputMode="decimal"
          unit="sec"
          enterKeyHint="next"
          submitBehavior="submit"
          value={texts.seconds}
          hasError={Boolean(error)}
          style={styles.seconds}
          onChangeText={(seconds) => updateTexts({ seconds })}
          onSubmitEditing={focusNextInput}
          onBlur={onBlur}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  minutes: { flex: 2 },
  seconds: { flex: 3 },
});

export default LapTimeField;
