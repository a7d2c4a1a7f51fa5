import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';
import { getOptionLabel } from '../../utils/text';
import OptionSheet from '../modals/OptionSheet';

/**
 * Holds the `value` of one of `options`, chosen in a sheet. `noneLabel` adds an option for null,
 * and `onChange` is called after the user chooses.
 */
const SelectField = ({ name, label, hint, options, noneLabel, requiredMessage, onChange }) => {
  const {
    field: { value, onChange: setValue },
    fieldState: { error },
  } = useController({ name, defaultValue: null, rules: { required: requiredMessage } });
  const [isOpen, setIsOpen] = useState(false);

  const handleChange = (newValue) => {
    if (newValue === value) return;
    setValue(newValue);
    onChange?.(newValue);
  };

  return (
    <FieldFrame label={label} hint={hint} errorMessage={error?.message}>
      <PickerButton
        label={label}
        text={getOptionLabel(options, value)}
        placeholder={noneLabel ?? 'Choose'}
        icon={faChevronDown}
        hasError={Boolean(error)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={noneLabel ? [{ value: null, label: noneLabel }, ...options] : options}
          value={value}
          onChange={handleChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
};

export default SelectField;
