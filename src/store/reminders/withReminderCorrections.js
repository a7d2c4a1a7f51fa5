import { buildCorrectionFields, isCountingRunTime } from '../../domain/reminders/reminderEdits';
import { selectCarRuns } from '../garage/garageSelectors';
import { selectRecords } from '../records/recordSelectors';
import { buildUpdate, saveEdits } from '../records/recordThunks';

/**
 * Wraps a thunk that edits logs or sessions, so that runs from before a reminder's start never
 * count toward it. Returns the thunk's result. The reminders of `skippedIds` are left as they are.
 */
export const withReminderCorrections =
  (thunk, skippedIds = []) =>
  (dispatch, getState) => {
    const previousState = getState();
    const result = dispatch(thunk);
    const corrections = selectRecords(previousState, 'reminders')
      .filter((reminder) => isCountingRunTime(reminder) && !skippedIds.includes(reminder.id))
      .map((reminder) => {
        const previousRuns = selectCarRuns(previousState, reminder.carId);
        const runs = selectCarRuns(getState(), reminder.carId);
        return buildUpdate(
          'reminders',
          reminder,
          buildCorrectionFields(reminder, previousRuns, runs),
        );
      });
    dispatch(saveEdits(corrections));
    return result;
  };
