import {
  buildCompletionFields,
  buildTriggerFields,
  getStartRunMinutes,
  isCountingRunTime,
  isTriggerChanged,
} from '../../domain/reminders/reminderEdits';
import { isTriggerReached } from '../../domain/reminders/reminderState';
import { toDateString } from '../../utils/dates';
import { selectCarRunMinutes } from '../garage/garageSelectors';
import { selectRecord } from '../records/recordSelectors';
import { saveRecord, updateRecord } from '../records/recordThunks';

/**
 * Updates `reminder`, or inserts one when it is undefined. A done or dismissed reminder returns to
 * pending when its trigger is changed to a future one.
 */
export const saveReminder =
  (reminder, { trigger, ...fields }) =>
  (dispatch, getState, { clock }) => {
    if (reminder && !isTriggerChanged(reminder, trigger)) {
      dispatch(updateRecord('reminders', reminder, fields));
      return;
    }
    const runMinutes = selectCarRunMinutes(getState(), fields.carId);
    const triggerFields = buildTriggerFields(trigger, getStartRunMinutes(reminder, runMinutes));
    const context = { nowMs: clock.getWallTimeMs(), runMinutes };
    const stateFields = isTriggerReached(triggerFields, context) ? {} : { resolution: null };
    // An interval that starts now no longer starts at the reminder's log.
    const logFields = trigger.type === 'runTime' && !isCountingRunTime(reminder) && { logId: null };
    const newFields = { ...fields, ...triggerFields, ...stateFields, ...logFields };
    dispatch(saveRecord('reminders', reminder, newFields));
  };

/** Completes a reminder now, without a log. */
export const completeReminder =
  (reminder) =>
  (dispatch, getState, { clock }) => {
    const fields = buildCompletionFields(reminder, {
      date: toDateString(clock.getWallTimeMs()),
      runMinutes: selectCarRunMinutes(getState(), reminder.carId),
    });
    dispatch(updateRecord('reminders', reminder, fields));
  };

/** Undoes a completion or a dismissal. */
export const restoreReminder = (previousReminder) => (dispatch, getState) => {
  const reminder = selectRecord(getState(), 'reminders', previousReminder.id);
  const { createdAt, updatedAt, ownerId, ...fields } = previousReminder;
  if (reminder) dispatch(updateRecord('reminders', reminder, fields));
};
