import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useState } from 'react';

import { getOptionLabel } from '../../utils/text';
import PickerButton from '../forms/PickerButton';
import OptionSheet from '../modals/OptionSheet';

const ProgressFilter = ({ label, options, value, onChange }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <PickerButton
        label={label}
        text={getOptionLabel(options, value)}
        placeholder={label}
        icon={faChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={label}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default ProgressFilter;
