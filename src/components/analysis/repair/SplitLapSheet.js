import { useWatch } from 'react-hook-form';

import { getFirstLapNumber } from '../../../domain/lapAnalysis';
import { MIN_LAP_MS } from '../../../domain/lapLimits';
import { getTimeLimits, splitLap } from '../../../domain/lapRepair';
import { formatLapTime } from '../../../utils/lapTimes';
import RowGroup from '../../cards/RowGroup';
import LapTimeField from '../../forms/LapTimeField';
import FormSheet from '../../modals/FormSheet';
import ListRow from '../../ui/ListRow';

const SplitPreview = ({ run, row, maxFirstPartMs }) => {
  const firstPartMs = useWatch({ name: 'firstPartMs' });
  const isValid = typeof firstPartMs === 'number' && firstPartMs <= maxFirstPartMs;

  return (
    <RowGroup>
      <ListRow title={row.label} value={formatLapTime(isValid ? firstPartMs : null)} />
      <ListRow
        title={`Lap ${getFirstLapNumber(run) + row.lapIndex + 1}`}
        value={formatLapTime(isValid ? row.ms - firstPartMs : null)}
      />
    </RowGroup>
  );
};

const SplitLapSheet = ({ run, row, onSave, onClose }) => {
  const maxFirstPartMs = row.ms - MIN_LAP_MS;

  const validateFirstPart = (firstPartMs) =>
    firstPartMs <= maxFirstPartMs ||
    `Enter ${formatLapTime(maxFirstPartMs)} or less, to leave 2 seconds for the second lap.`;

  return (
    <FormSheet
      title={`Split ${row.label.toLowerCase()}`}
      subtitle={formatLapTime(row.ms)}
      saveLabel="Split"
      defaultValues={{ firstPartMs: Math.min(Math.round(row.ms / 2), maxFirstPartMs) }}
      onSave={({ firstPartMs }) => onSave(splitLap(run, row.lapIndex, firstPartMs))}
      onClose={onClose}
    >
      <LapTimeField
        name="firstPartMs"
        label="First part"
        hint="The rest becomes the next lap, so the total time stays the same."
        limits={getTimeLimits(row.lapIndex)}
        requiredMessage="Enter the time."
        validate={validateFirstPart}
      />
      <SplitPreview run={run} row={row} maxFirstPartMs={maxFirstPartMs} />
    </FormSheet>
  );
};

export default SplitLapSheet;
