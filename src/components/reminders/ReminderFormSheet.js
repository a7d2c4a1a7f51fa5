import { sort } from 'd3-array';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import TriggerFields from './TriggerFields';
import RECORD_FIELDS from '../../constants/recordFields.json';
import { formatMinutes } from '../../domain/garage/runTime';
import {
  buildDefaultTrigger,
  getStartRunMinutes,
  getTrigger,
} from '../../domain/reminders/reminderEdits';
import { useRecords } from '../../hooks/useRecords';
import { selectCarRunMinutes } from '../../store/garage/garageSelectors';
import { saveReminder } from '../../store/reminders/reminderThunks';
import { getToday } from '../../utils/dates';
import DeletedRecordNotice from '../forms/DeletedRecordNotice';
import SelectField from '../forms/SelectField';
import TextField from '../forms/TextField';
import FormSheet from '../modals/FormSheet';

const CarField = () => {
  const { setValue } = useFormContext();
  const cars = sort(useRecords('cars'), (car) => car.createdAt);
  if (cars.length === 0) return null;

  const handleChange = (carId) => {
    if (carId === null) setValue('trigger.type', 'date');
  };

  return (
    <SelectField
      name="carId"
      label="Car"
      options={cars.map(({ id, name }) => ({ value: id, label: name }))}
      noneLabel="No car"
      hint="A reminder for a car can also count its run time."
      onChange={handleChange}
    />
  );
};

/** Only a car has a run time. */
const ReminderTriggerFields = ({ reminder }) => {
  const carId = useWatch({ name: 'carId' });
  const runMinutes = useSelector((state) => selectCarRunMinutes(state, carId));
  const elapsedMinutes = runMinutes - getStartRunMinutes(reminder, runMinutes);

  return (
    <TriggerFields
      types={carId ? ['date', 'runTime'] : ['date']}
      runTimeHint={
        elapsedMinutes > 0
          ? `The car has already run ${formatMinutes(elapsedMinutes)} toward this.`
          : "Counts the car's run time from now on."
      }
    />
  );
};

/** Edits `reminder`, or creates one for `carId` or `gearId`. With neither, the user picks a car. */
const ReminderFormSheet = ({ reminder, carId = null, gearId = null, onClose }) => {
  const dispatch = useDispatch();
  const [initialReminder] = useState(reminder);
  const today = getToday();
  const defaultValues = initialReminder
    ? { ...initialReminder, trigger: getTrigger(initialReminder, today) }
    : {
        title: null,
        carId,
        gearId,
        trigger: buildDefaultTrigger(carId ? 'runTime' : 'date', today),
      };

  return (
    <FormSheet
      title={initialReminder ? 'Edit reminder' : 'New reminder'}
      defaultValues={defaultValues}
      onSave={(values) => dispatch(saveReminder(initialReminder, values))}
      onClose={onClose}
    >
      <DeletedRecordNotice table="reminders" record={initialReminder} noun="reminder" />
      <TextField
        name="title"
        label="Title"
        placeholder={gearId ? 'Storage charge' : 'Change diff oil'}
        limits={RECORD_FIELDS.reminders.title}
        requiredMessage="Say what needs doing."
      />
      {!initialReminder && !carId && !gearId && <CarField />}
      <ReminderTriggerFields reminder={initialReminder} />
    </FormSheet>
  );
};

export default ReminderFormSheet;
