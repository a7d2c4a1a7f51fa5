import { weakMapMemoize } from '@reduxjs/toolkit';

import { selectCarRunMinutes } from '../garage/garageSelectors';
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
