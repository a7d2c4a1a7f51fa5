import { range } from 'd3-array';
import { useWatch } from 'react-hook-form';

import { SESSION_TYPES } from '../../constants/racing';
import { formatClockTime } from '../../domain/timer/timerFigures';
import { needsFuel } from '../../domain/timer/timerOptions';
import { useRecord } from '../../hooks/useRecords';
import ChoiceField from '../forms/ChoiceField';
import FieldRow from '../forms/FieldRow';
import SelectField from '../forms/SelectField';
import CarSetupFields from '../racing/CarSetupFields';
import DurationField from '../racing/DurationField';

const START_TYPES = [
  { value: 'rolling', label: 'Rolling', subtitle: 'The clock starts as the car crosses the line' },
  { value: 'grid', label: 'Grid', subtitle: 'A countdown, then a standing start' },
];

const FUEL_INTERVALS = [...range(3, 12, 0.5), 12, 15, 20, 30].map((minutes) => ({
  value: minutes * 60,
  label: `Every ${formatClockTime(minutes * 60)}`,
}));

/** The choices before a run. */
const TimerOptionFields = () => {
  const car = useRecord('cars', useWatch({ name: 'carId' }));

  return (
    <>
      <ChoiceField name="sessionType" label="Type" options={SESSION_TYPES} isLabelHidden />
      <FieldRow>
        <DurationField />
        <SelectField name="startType" label="Start" options={START_TYPES} />
      </FieldRow>
      <CarSetupFields isInline />
      {needsFuel(car) && (
        <SelectField
          name="fuelIntervalSeconds"
          label="Fuel stop call"
          options={FUEL_INTERVALS}
          noneLabel="Off"
        />
      )}
    </>
  );
};

export default TimerOptionFields;
