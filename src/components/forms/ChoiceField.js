import { useController } from 'react-hook-form';

import FieldFrame from './FieldFrame';
import ChipGroup from '../ui/ChipGroup';

/** Holds the `value` of one of a few `options`, shown as chips. */
const ChoiceField = ({ name, label, options, isLabelHidden = false }) => {
  const {
    field: { value, onChange },
  } = useController({ name });

  return (
    <FieldFrame label={isLabelHidden ? null : label}>
      <ChipGroup label={label} options={options} value={value} onChange={onChange} />
    </FieldFrame>
  );
};

export default ChoiceField;
