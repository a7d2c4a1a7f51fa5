import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';
import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import PickerButton from './PickerButton';
import CurrencySheet, { getCurrencyLabel } from '../modals/CurrencySheet';

/** Holds a currency code. The form must give it a default value. */
const CurrencyField = ({ name, label, hint }) => {
  const {
    field: { value, onChange },
  } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame label={label} hint={hint}>
      <PickerButton
        label={label}
        text={getCurrencyLabel(value)}
        icon={faChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CurrencySheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </FieldFrame>
  );
};

export default CurrencyField;
