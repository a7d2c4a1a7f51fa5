import { useController } from 'react-hook-form';

import RowGroup from '../cards/RowGroup';
import SwitchRow from '../ui/SwitchRow';

/** Holds `gridStartChoice`, which stays null while the switch shows its default. */
const GridStartField = ({ isGridStart }) => {
  const {
    field: { onChange },
  } = useController({ name: 'gridStartChoice' });

  return (
    <RowGroup>
      <SwitchRow
        label="Lap 1 started from the grid"
        hint="It counts in the result, but not for best lap or averages."
        value={isGridStart}
        onChange={onChange}
      />
    </RowGroup>
  );
};

export default GridStartField;
