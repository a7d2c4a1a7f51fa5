import { useMemo } from 'react';
import { useFormContext } from 'react-hook-form';

import { computeResult } from '../../domain/lapAnalysis';
import { formatResult } from '../../utils/lapTimes';
import { formatCount } from '../../utils/text';
import SelectField from '../forms/SelectField';

const buildOption = (run, index) => {
  const laps = run.lapTimesMs.map((ms) => ({ ms }));
  return {
    value: index,
    label: run.label ?? `Run ${index + 1}`,
    subtitle: formatResult(computeResult(run, laps)),
  };
};

/** Holds `runIndex`, the position in `runs` of the run to import. */
const RunField = ({ runs }) => {
  const { setValue } = useFormContext();
  const options = useMemo(() => runs.map(buildOption), [runs]);

  return (
    <SelectField
      name="runIndex"
      label="Driver or run"
      hint={`Found ${formatCount(runs.length, 'run')}. Choose yours.`}
      options={options}
      onChange={() => setValue('gridStartChoice', null)}
    />
  );
};

export default RunField;
