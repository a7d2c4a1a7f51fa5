import { editLap, getTimeLimits } from '../../../domain/lapRepair';
import LapTimeField from '../../forms/LapTimeField';
import SwitchField from '../../forms/SwitchField';
import FormSheet from '../../modals/FormSheet';

const EditLapSheet = ({ run, row, onSave, onClose }) => (
  <FormSheet
    title={`Edit ${row.label.toLowerCase()}`}
    defaultValues={{ ms: row.ms, firstCrossingIsLap: run.firstCrossingIsLap }}
    onSave={({ ms, firstCrossingIsLap }) =>
      onSave({ ...editLap(run, row.lapIndex, ms), firstCrossingIsLap })
    }
    onClose={onClose}
  >
    <LapTimeField
      name="ms"
      label={row.isFirstCrossing ? 'Time to the line' : 'Lap time'}
      hint={row.isFirstCrossing && 'From the start signal to the first crossing of the line.'}
      limits={getTimeLimits(row.lapIndex)}
      requiredMessage="Enter the time."
    />
    {row.isFirstCrossing && (
      <SwitchField
        name="firstCrossingIsLap"
        label="Counts as lap 1"
        hint="As it does on LiveRC and MyRCM sheets"
      />
    )}
  </FormSheet>
);

export default EditLapSheet;
