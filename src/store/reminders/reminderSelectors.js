import { weakMapMemoize } from '@reduxjs/toolkit';

import { hasTitle } from '../../domain/garage/logValues';
import { getStartDate } from '../../domain/reminders/reminderEdits';
import { selectCarRunMinutes, selectCarRuns } from '../garage/garageSelectors';
import { selectRecord, selectRecords, selectRecordsByField } from '../records/recordSelectors';

const buildItem = weakMapMemoize((reminder, subjectName, runMinutes) => ({
  id: reminder.id,
  reminder,
  subjectName,
  runMinutes,
}));

const selectItem = (state, reminder) => {
  const { carId, gearId } = reminder;
  return carId
    ? buildItem(
        reminder,
        selectRecord(state, 'cars', carId)?.name,
        selectCarRunMinutes(state, carId),
      )
    : buildItem(reminder, selectRecord(state, 'gearItems', gearId)?.name, 0);
};

/**
 * Selects `{id, reminder, subjectName, runMinutes}` per reminder: the name of its car or gear item,
 * and the car's total run time. The items are memoized, so compare results with `shallowEqual`.
 */
export const selectReminderItems = (state) =>
  selectRecords(state, 'reminders').map((reminder) => selectItem(state, reminder));

/** Selects the open reminder that was set on a log, or undefined. */
export const selectLogReminder = (state, logId) =>
  selectRecordsByField(state, 'reminders', 'logId', logId).find(({ resolution }) => !resolution);

/**
 * Selects the open reminder that a new log fulfills: the one set on `originalLogId`, or else one
 * with the log's title. A log dated before a reminder's start does not fulfill it.
 */
export const selectJobReminder = (state, { carId, title, date }, originalLogId) => {
  const sameTitleReminders = selectRecordsByField(state, 'reminders', 'carId', carId).filter(
    (reminder) => !reminder.resolution && hasTitle(reminder, title),
  );
  return [selectLogReminder(state, originalLogId), ...sameTitleReminders]
    .filter(Boolean)
    .find((reminder) => date >= getStartDate(reminder, selectCarRuns(state, carId)));
};
