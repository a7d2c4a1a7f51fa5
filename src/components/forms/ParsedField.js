import { useImperativeHandle, useState } from 'react';
import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import { useFocusOrder } from '../../contexts/FocusOrderContext';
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
  const { inputRef, focusNextInput } = useFocusOrder();
  const {
    field: { ref: formRef, value = null, onChange, onBlur },
    fieldState: { error },
  } = useController({
    name,
    defaultValue: null,
    rules: {
      required: requiredMessage,
      validate: (fieldValue, values) => fieldValue?.errorMessage ?? validate?.(fieldValue, values),
    },
  });
  const [typedInput, setTypedInput] = useState(null);

  // Lets the form focus the first invalid field.
  useImperativeHandle(formRef, () => ({ focus: () => inputRef.current?.focus() }));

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
        {...(!inputProps.multiline && {
          enterKeyHint: 'next',
          submitBehavior: 'submit',
          onSubmitEditing: focusNextInput,
        })}
        onChangeText={handleChangeText}
        onBlur={onBlur}
        {...inputProps}
      />
    </FieldFrame>
  );
};

export default ParsedField;
