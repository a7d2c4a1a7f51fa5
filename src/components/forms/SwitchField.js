import { useController } from 'react-hook-form';

import RowGroup from '../cards/RowGroup';
import SwitchRow from '../ui/SwitchRow';

const SwitchField = ({ name, label, hint }) => {
  const {
    field: { value, onChange },
  } = useController({ name });

  return (
    <RowGroup>
      <SwitchRow label={label} hint={hint} value={value} onChange={onChange} />
    </RowGroup>
  );
};

export default SwitchField;
