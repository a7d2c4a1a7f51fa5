import { useState } from 'react';

import FieldFrame from './FieldFrame';
import useParsedField from './useParsedField';
import TextInput from '../ui/TextInput';

const getDisplayedText = (value, typedInput, formatValue) => {
  if (value?.errorMessage) return value.text;
  if (typedInput?.value === value) return typedInput.text;
  return value === null ? '' : formatValue(value);
};

/**
 * The base of typed fields. The input keeps the text as typed, and the form holds its parsed value.
 *
 * `parseText(text)` returns `{value}` or `{errorMessage}`, and `formatValue(value)` returns text.
 * Blank text is null. `requiredMessage` makes the field required, and `validate` is a further
 * react-hook-form rule.
 */
const ParsedField = ({
  name,
  label,
  hint,
  parseText,
  formatValue = String,
  requiredMessage,
  validate,
  ...inputProps
}) => {
  const { value, error, onChange, onBlur, inputRef, focusNextInput } = useParsedField({
    name,
    requiredMessage,
    validate,
  });
  const [typedInput, setTypedInput] = useState(null);

  // iOS scrolls the form to a multiline input behind the keyboard only if the input cannot scroll.
  const keyboardProps = inputProps.multiline
    ? { scrollEnabled: false }
    : { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextInput };

  const handleChangeText = (newText) => {
    const result = newText.trim() === '' ? { value: null } : parseText(newText);
    const newValue = result.errorMessage ? { ...result, text: newText } : result.value;
    setTypedInput({ text: newText, value: newValue });
    onChange(newValue);
  };

  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message}>
      <TextInput
        ref={inputRef}
        aria-label={label}
        value={getDisplayedText(value, typedInput, formatValue)}
        hasError={Boolean(error)}
        {...keyboardProps}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default ParsedField;
