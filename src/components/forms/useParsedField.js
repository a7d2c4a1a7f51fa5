import { useImperativeHandle } from 'react';
import { useController } from 'react-hook-form';

import { useFocusOrder } from '../../contexts/FocusOrderContext';

/**
 * Connects a text input to the form's field `name`. The field holds a parsed value, null, or an
 * object with an `errorMessage`, which makes the form invalid.
 */
const useParsedField = ({ name, requiredMessage, validate }) => {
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

  // Lets the form focus the first invalid field.
  useImperativeHandle(formRef, () => ({ focus: () => inputRef.current?.focus() }));

  return { value, error, onChange, onBlur, inputRef, focusNextInput };
};

export default useParsedField;
