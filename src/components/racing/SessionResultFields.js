import { useWatch } from 'react-hook-form';

import RECORD_FIELDS from '../../constants/recordFields.json';
import { useRecord } from '../../hooks/useRecords';
import { formatCount } from '../../utils/text';
import NumberField from '../forms/NumberField';
import SwitchField from '../forms/SwitchField';
import TextField from '../forms/TextField';

const LIMITS = RECORD_FIELDS.timingSessions;

/**
 * Holds `finishPosition`, `notes` and, when the form has a `carId`, `isRunTimeCounted`. That is no
 * record field: save `runMinutes` when it is true, and null otherwise.
 */
const SessionResultFields = ({ runMinutes }) => {
  const car = useRecord('cars', useWatch({ name: 'carId' }));

  return (
    <>
      <NumberField
        name="finishPosition"
        label="Finishing position"
        limits={LIMITS.finishPosition}
      />
      <TextField
        name="notes"
        label="Notes"
        placeholder="Track, grip, how the car felt"
        limits={LIMITS.notes}
        multiline
      />
      {car && (
        <SwitchField
          name="isRunTimeCounted"
          label="Count as run time"
          hint={`Adds ${formatCount(runMinutes, 'minute')} to ${car.name} and its reminders`}
        />
      )}
    </>
  );
};

export default SessionResultFields;
