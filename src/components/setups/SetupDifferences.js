import SetupComparisonRow from './SetupComparisonRow';
import { compareSetupValues } from '../../domain/setups';
import useUnits from '../../hooks/useUnits';
import RowGroup from '../cards/RowGroup';

/** A card of the values that differ between two setups. It renders nothing when none does. */
const SetupDifferences = ({ firstValues, secondValues }) => {
  const units = useUnits();
  const rows = compareSetupValues(firstValues, secondValues, units).filter(
    (row) => row.isDifferent,
  );
  if (rows.length === 0) return null;

  return (
    <RowGroup>
      {rows.map((row) => (
        <SetupComparisonRow key={row.key} label={row.label} row={row} />
      ))}
    </RowGroup>
  );
};

export default SetupDifferences;
