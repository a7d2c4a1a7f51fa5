import { useController } from 'react-hook-form';

import SwitchRow from '../ui/SwitchRow';

/** Holds `gridStartChoice`, which stays null while the switch shows its default. */
const GridStartField = ({ isGridStart }) => {
  const {
    field: { onChange },
  } = useController({ name: 'gridStartChoice' });

  return (
    <SwitchRow
      label="Lap 1 started from the grid"
      hint="It then counts only in the result."
      value={isGridStart}
      onChange={onChange}
    />
  );
};

export default GridStartField;
