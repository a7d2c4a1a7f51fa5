import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import SuggestionChips from './SuggestionChips';
import TextField from './TextField';

/** A TextField above chips that fill it with one of `suggestions`. */
const SuggestionField = ({ name, suggestions, ...fieldProps }) => {
  const { setValue } = useFormContext();
  const value = useWatch({ name });

  return (
    <View>
      <TextField name={name} {...fieldProps} />
      <SuggestionChips
        suggestions={suggestions}
        query={value?.text ?? value ?? ''}
        onPick={(text) => setValue(name, text, { shouldDirty: true, shouldValidate: true })}
      />
    </View>
  );
};

export default SuggestionField;
