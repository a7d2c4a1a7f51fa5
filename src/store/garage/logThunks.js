import { selectCarRuns } from './garageSelectors';
import { getRunSortKey, sumRunMinutesThrough } from '../../domain/garage/runTime';
import { buildCompletionFields, buildTriggerFields } from '../../domain/reminders/reminderEdits';
import { selectRecord } from '../records/recordSelectors';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  deleteRecord,
  saveEdits,
  saveRecord,
} from '../records/recordThunks';
import { withReminderCorrections } from '../reminders/withReminderCorrections';

const selectLog = (state, logId) => selectRecord(state, 'maintenanceLogs', logId);

/** Returns the edits of the reminder that is set on the log itself. */
const buildLogReminderEdits = ({ reminder, trigger, previousLog, nextLog, runMinutes }) => {
  if (trigger.type === 'none') return reminder ? [buildDelete('reminders', reminder)] : [];

  const { id: logId, carId, title } = nextLog;
  const triggerFields = buildTriggerFields(trigger, runMinutes);
  if (!reminder) return [buildInsert('reminders', { carId, logId, title, ...triggerFields })];

  const titleFields = reminder.title === previousLog.title && { title };
  return [buildUpdate('reminders', reminder, { ...triggerFields, ...titleFields })];
};

/**
 * Updates `log`, or inserts one when it is undefined, and adjusts the car's reminders. `reminder`
 * is the one set on the log, which `trigger` edits. `completedReminder` is one that the job fulfills.
 */
export const saveLog =
  ({ log, fields, reminder, trigger, completedReminder }) =>
  (dispatch, getState) => {
    const previousLog = selectLog(getState(), log?.id);
    const wasDeleted = Boolean(log) && !previousLog;
    if (wasDeleted) return;

    const skippedIds = [reminder?.id, completedReminder?.id];
    const logId = dispatch(
      withReminderCorrections(saveRecord('maintenanceLogs', log, fields), skippedIds),
    );
    if (trigger.type === 'none' && !reminder && !completedReminder) return;

    const nextLog = selectLog(getState(), logId);
    const runs = selectCarRuns(getState(), nextLog.carId);
    const runMinutes = sumRunMinutesThrough(runs, getRunSortKey(nextLog));
    const edits = buildLogReminderEdits({ reminder, trigger, previousLog, nextLog, runMinutes });
    if (completedReminder) {
      const job = { date: nextLog.date, runMinutes, logId };
      const completionFields = buildCompletionFields(completedReminder, job);
      edits.push(buildUpdate('reminders', completedReminder, completionFields));
    }
    dispatch(saveEdits(edits));
  };

export const deleteLog = (log) => withReminderCorrections(deleteRecord('maintenanceLogs', log));
