import { insertLap } from '../../../domain/lapRepair';
import ChoiceField from '../../forms/ChoiceField';
import LapTimeField from '../../forms/LapTimeField';
import FormSheet from '../../modals/FormSheet';

const InsertLapSheet = ({ run, row, onSave, onClose }) => {
  const positionOptions = [
    { value: row.lapIndex, label: `Before lap ${row.lapNumber}` },
    { value: row.lapIndex + 1, label: `After lap ${row.lapNumber}` },
  ];

  return (
    <FormSheet
      title="Insert a lap"
      defaultValues={{ ms: null, lapIndex: row.lapIndex + 1 }}
      onSave={({ ms, lapIndex }) => onSave(insertLap(run, lapIndex, ms))}
      onClose={onClose}
    >
      <LapTimeField
        name="ms"
        label="Lap time"
        hint="It adds to the result's time. After a missed tap, split the long lap instead."
        requiredMessage="Enter the time."
      />
      {!row.isFirstCrossing && (
        <ChoiceField name="lapIndex" label="Position" options={positionOptions} />
      )}
    </FormSheet>
  );
};

export default InsertLapSheet;
