import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import LogFields from './LogFields';
import { appendPart } from '../../domain/garage/logValues';
import {
  buildDefaultTrigger,
  getTrigger,
  isRepeatingReminder,
} from '../../domain/reminders/reminderEdits';
import { saveLog } from '../../store/garage/logThunks';
import { getDefaultFields } from '../../store/records/recordThunks';
import { selectLogReminder } from '../../store/reminders/reminderSelectors';
import { getToday } from '../../utils/dates';
import DeletedRecordNotice from '../forms/DeletedRecordNotice';
import FormSheet from '../modals/FormSheet';
import TriggerFields from '../reminders/TriggerFields';
import Notice from '../ui/Notice';

/**
 * Edits `log` and the reminder set on it, or creates a log from `newLogValues`. Saving marks
 * `completedReminder` done.
 */
const LogFormSheet = ({ car, log, newLogValues, completedReminder, onClose }) => {
  const dispatch = useDispatch();
  const currentReminder = useSelector((state) => selectLogReminder(state, log?.id));
  const [reminder] = useState(currentReminder);
  const today = getToday();
  const willRepeat = Boolean(completedReminder) && isRepeatingReminder(completedReminder);

  const defaultValues = {
    ...getDefaultFields('maintenanceLogs'),
    carId: car.id,
    date: today,
    ...(log ?? newLogValues),
    newPart: null,
    trigger: reminder ? getTrigger(reminder, today) : buildDefaultTrigger('none', today),
  };

  const handleSave = ({ newPart, trigger, ...values }) => {
    const fields = { ...values, parts: appendPart(values.parts, newPart) };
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
      {completedReminder && (
        <Notice tone="info" icon={faBell}>
          {willRepeat
            ? 'Saving starts the next interval of this job’s reminder.'
            : 'Saving marks this job’s reminder done.'}
        </Notice>
      )}
      <LogFields car={car} />
      {!willRepeat && (
        <TriggerFields
          types={['none', 'date', 'runTime']}
          runTimeHint="Counts the car’s run time after this job."
        />
      )}
    </FormSheet>
  );
};

export default LogFormSheet;
