import { faEllipsis } from '@fortawesome/free-solid-svg-icons/faEllipsis';
import { useState } from 'react';

import MenuSheet from './MenuSheet';
import IconButton from '../ui/IconButton';

/** The "More" button of a header, which opens a MenuSheet. */
const MenuButton = ({ title, items, ...buttonProps }) => {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton icon={faEllipsis} label="More" onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && <MenuSheet title={title} items={items} onClose={() => setIsOpen(false)} />}
    </>
  );
};

export default MenuButton;
