import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import LogFields from './LogFields';
import { appendPart, findJobReminder } from '../../domain/garage/logValues';
import {
  buildDefaultTrigger,
  getTrigger,
  isRepeatingReminder,
} from '../../domain/reminders/reminderEdits';
import { formatRepeatInterval } from '../../domain/reminders/reminderState';
import { useRecordsByField } from '../../hooks/useRecords';
import { saveLog } from '../../store/garage/logThunks';
import { getDefaultFields } from '../../store/records/recordThunks';
import { selectLogReminder } from '../../store/reminders/reminderSelectors';
import { getToday } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import DeletedRecordNotice from '../forms/DeletedRecordNotice';
import SwitchField from '../forms/SwitchField';
import FormSheet from '../modals/FormSheet';
import TriggerFields from '../reminders/TriggerFields';

const CompletionField = ({ getJobReminder }) => {
  const jobReminder = getJobReminder(useWatch());
  if (!jobReminder) return null;

  const interval = formatRepeatInterval(jobReminder);
  return (
    <SwitchField
      name="shouldCompleteReminder"
      label="Mark reminder done"
      hint={joinDetails(jobReminder.title, interval && `Due again after ${interval}`)}
    />
  );
};

/** A new reminder would duplicate a repeating one that the job restarts. */
const canSetReminder = (completedReminder) =>
  !completedReminder || !isRepeatingReminder(completedReminder);

const LogTriggerFields = ({ getCompletedReminder }) => {
  const completedReminder = getCompletedReminder(useWatch());
  if (!canSetReminder(completedReminder)) return null;

  return (
    <TriggerFields
      types={['none', 'date', 'runTime']}
      runTimeHint="Counts the car's run time after this job."
    />
  );
};

/**
 * Edits `log` and the reminder set on it, or creates a log from `newLogValues`. A new log offers to
 * complete `jobReminder`, or else the car's open reminder with the same title.
 */
const LogFormSheet = ({ car, log, newLogValues, jobReminder, onClose }) => {
  const dispatch = useDispatch();
  const logs = useRecordsByField('maintenanceLogs', 'carId', car.id);
  const reminders = useRecordsByField('reminders', 'carId', car.id);
  const currentReminder = useSelector((state) => selectLogReminder(state, log?.id));
  const [reminder] = useState(currentReminder);
  const today = getToday();

  const defaultValues = {
    ...getDefaultFields('maintenanceLogs'),
    carId: car.id,
    date: today,
    ...(log ?? newLogValues),
    newPart: null,
    shouldCompleteReminder: !log,
    trigger: reminder ? getTrigger(reminder, today) : buildDefaultTrigger('none', today),
  };

  const getJobReminder = (values) => jobReminder ?? findJobReminder(values, { reminders, logs });
  const getCompletedReminder = (values) =>
    values.shouldCompleteReminder ? getJobReminder(values) : undefined;

  const handleSave = (values) => {
    const { newPart, shouldCompleteReminder, trigger: chosenTrigger, ...logValues } = values;
    const fields = { ...logValues, parts: appendPart(values.parts, newPart) };
    const completedReminder = getCompletedReminder(values);
    const trigger = canSetReminder(completedReminder) ? chosenTrigger : { type: 'none' };
    dispatch(saveLog({ log, fields, reminder, trigger, completedReminder }));
  };

  return (
    <FormSheet
      title={log ? 'Edit log entry' : 'New log entry'}
      subtitle={car.name}
      defaultValues={defaultValues}
      onSave={handleSave}
      onClose={onClose}
    >
      <DeletedRecordNotice table="maintenanceLogs" record={log} noun="entry" />
      <LogFields
        car={car}
        afterTitle={!log && <CompletionField getJobReminder={getJobReminder} />}
      />
      <LogTriggerFields getCompletedReminder={getCompletedReminder} />
    </FormSheet>
  );
};

export default LogFormSheet;
