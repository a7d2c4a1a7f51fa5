import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDispatch, useSelector, useStore } from 'react-redux';

import LogFields from './LogFields';
import { appendPart } from '../../domain/garage/logValues';
import {
  buildDefaultTrigger,
  getTrigger,
  isRepeatingReminder,
} from '../../domain/reminders/reminderEdits';
import { formatRepeatInterval } from '../../domain/reminders/reminderState';
import { saveLog } from '../../store/garage/logThunks';
import { getDefaultFields } from '../../store/records/recordThunks';
import { selectJobReminder, selectLogReminder } from '../../store/reminders/reminderSelectors';
import { getToday } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import DeletedRecordNotice from '../forms/DeletedRecordNotice';
import SwitchField from '../forms/SwitchField';
import FormSheet from '../modals/FormSheet';
import TriggerFields from '../reminders/TriggerFields';

const CompletionField = ({ selectOfferedReminder }) => {
  const values = useWatch();
  const offeredReminder = useSelector((state) => selectOfferedReminder(state, values));
  if (!offeredReminder) return null;

  const interval = formatRepeatInterval(offeredReminder);
  return (
    <SwitchField
      name="shouldCompleteReminder"
      label="Mark reminder done"
      hint={joinDetails(offeredReminder.title, interval && `Due again after ${interval}`)}
    />
  );
};

/** A new reminder would duplicate a repeating one that the job restarts. */
const canSetReminder = (completedReminder) =>
  !completedReminder || !isRepeatingReminder(completedReminder);

const LogTriggerFields = ({ selectCompletedReminder }) => {
  const values = useWatch();
  const completedReminder = useSelector((state) => selectCompletedReminder(state, values));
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
 * complete `jobReminder`, or else the result of `selectJobReminder`. `originalLogId` is the log that
 * `newLogValues` were copied from.
 */
const LogFormSheet = ({ car, log, newLogValues, jobReminder, originalLogId, onClose }) => {
  const dispatch = useDispatch();
  const store = useStore();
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

  const selectOfferedReminder = (state, values) =>
    jobReminder ?? selectJobReminder(state, values, originalLogId);
  const selectCompletedReminder = (state, values) =>
    values.shouldCompleteReminder ? selectOfferedReminder(state, values) : undefined;

  const handleSave = (values) => {
    const { newPart, shouldCompleteReminder, trigger: chosenTrigger, ...logValues } = values;
    const fields = { ...logValues, parts: appendPart(values.parts, newPart) };
    const completedReminder = selectCompletedReminder(store.getState(), values);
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
        afterTitle={!log && <CompletionField selectOfferedReminder={selectOfferedReminder} />}
      />
      <LogTriggerFields selectCompletedReminder={selectCompletedReminder} />
    </FormSheet>
  );
};

export default LogFormSheet;
