import { faKeyboard } from '@fortawesome/free-solid-svg-icons/faKeyboard';
import { useState } from 'react';

import AddLapsSheet from '../lapImport/AddLapsSheet';
import Button from '../ui/Button';

/** Opens AddLapsSheet with `sheetProps`. */
const TypeLapsButton = ({ label, ...sheetProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button
        label={label}
        icon={faKeyboard}
        variant="plain"
        isPill
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <AddLapsSheet {...sheetProps} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default TypeLapsButton;
