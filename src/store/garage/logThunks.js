import { selectCarLogs, selectCarSessions } from './garageSelectors';
import { listRuns, sumRunMinutesThroughLog } from '../../domain/garage/runTime';
import {
  buildCompletionFields,
  buildCorrectionFields,
  buildTriggerFields,
} from '../../domain/reminders/reminderEdits';
import { selectRecord, selectRecordsByField } from '../records/recordSelectors';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  saveEdits,
  saveRecord,
} from '../records/recordThunks';

const selectLog = (state, logId) => selectRecord(state, 'maintenanceLogs', logId);

const selectOpenReminders = (state, carId) =>
  selectRecordsByField(state, 'reminders', 'carId', carId).filter(({ resolution }) => !resolution);

const selectRuns = (state, carId) =>
  listRuns(selectCarLogs(state, carId), selectCarSessions(state, carId));

const buildCorrection = (reminder, logChange) =>
  buildUpdate('reminders', reminder, buildCorrectionFields(reminder, logChange));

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

    const previousRuns = selectRuns(getState(), (log ?? fields).carId);
    const logId = dispatch(saveRecord('maintenanceLogs', log, fields));
    const state = getState();
    const nextLog = selectLog(state, logId);
    const { carId, date } = nextLog;
    const runMinutes = sumRunMinutesThroughLog(selectRuns(state, carId), nextLog);
    const otherEdits = selectOpenReminders(state, carId)
      .filter(({ id }) => id !== reminder?.id)
      .map((other) =>
        other.id === completedReminder?.id
          ? buildUpdate(
              'reminders',
              other,
              buildCompletionFields(other, { date, runMinutes, logId }),
            )
          : buildCorrection(other, { previousRuns, previousLog, nextLog }),
      );
    const ownEdits = buildLogReminderEdits({ reminder, trigger, previousLog, nextLog, runMinutes });
    dispatch(saveEdits([...otherEdits, ...ownEdits]));
  };

export const deleteLog = (log) => (dispatch, getState) => {
  const state = getState();
  const previousLog = selectLog(state, log.id);
  const previousRuns = selectRuns(state, log.carId);
  const corrections = selectOpenReminders(state, log.carId).map((reminder) =>
    buildCorrection(reminder, { previousRuns, previousLog }),
  );
  dispatch(saveEdits([...corrections, buildDelete('maintenanceLogs', log)]));
};
