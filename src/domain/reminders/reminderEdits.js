// The fields that each edit writes to a reminder. A `trigger` is the value that forms edit:
// `{type: 'none' | 'date' | 'runTime', dueAt, repeatDays, intervalMinutes, isRepeating}`.
import { max, min } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { toDateString } from '../../utils/dates';
import { pickChangedFields } from '../../utils/objects';
import {
  findLastRunInTotal,
  getRunSortKey,
  getSortKeyDate,
  sumRunMinutesThrough,
} from '../garage/runTime';

const DEFAULT_DELAY_DAYS = 7;
const DEFAULT_TIME_OF_DAY = { hours: 18 };

const EMPTY_TRIGGER_FIELDS = {
  dueAt: null,
  repeatDays: null,
  startRunMinutes: null,
  dueRunMinutes: null,
  repeatRunMinutes: null,
};

const computeDueAt = (date, dayCount, timeOfDay) =>
  set(addDays(parseISO(date), dayCount), timeOfDay).toISOString();

export const isRepeatingReminder = ({ repeatDays, repeatRunMinutes }) =>
  repeatDays !== null || repeatRunMinutes !== null;

export const buildDefaultTrigger = (type, today) => ({
  type,
  dueAt: computeDueAt(today, DEFAULT_DELAY_DAYS, DEFAULT_TIME_OF_DAY),
  repeatDays: null,
  intervalMinutes: null,
  isRepeating: false,
});

export const getTrigger = (reminder, today) => {
  const { dueAt, repeatDays, startRunMinutes, dueRunMinutes, repeatRunMinutes } = reminder;
  if (dueRunMinutes === null) return { ...buildDefaultTrigger('date', today), dueAt, repeatDays };
  return {
    ...buildDefaultTrigger('runTime', today),
    intervalMinutes: dueRunMinutes - (startRunMinutes ?? 0),
    isRepeating: repeatRunMinutes !== null,
  };
};

export const isCountingRunTime = (reminder) =>
  reminder?.resolution === null && reminder.dueRunMinutes !== null;

/** An open run-time reminder keeps its start. Any other counts from the total, `runMinutes`. */
export const getStartRunMinutes = (reminder, runMinutes) =>
  isCountingRunTime(reminder) ? (reminder.startRunMinutes ?? 0) : runMinutes;

export const buildTriggerFields = (trigger, startRunMinutes) =>
  trigger.type === 'date'
    ? { ...EMPTY_TRIGGER_FIELDS, dueAt: trigger.dueAt, repeatDays: trigger.repeatDays }
    : {
        ...EMPTY_TRIGGER_FIELDS,
        startRunMinutes,
        dueRunMinutes: startRunMinutes + trigger.intervalMinutes,
        repeatRunMinutes: trigger.isRepeating ? trigger.intervalMinutes : null,
      };

export const isTriggerChanged = (reminder, trigger) => {
  const { startRunMinutes, ...fields } = buildTriggerFields(trigger, reminder.startRunMinutes ?? 0);
  return Object.keys(pickChangedFields(reminder, fields)).length > 0;
};

/**
 * Marks a reminder done, or starts the next interval of a repeating one from the job's `date` and
 * `runMinutes`. The record is reused, so two devices that both complete it create no duplicate.
 */
export const buildCompletionFields = (reminder, { date, runMinutes, logId = null }) => {
  if (!isRepeatingReminder(reminder)) return { resolution: 'done' };
  if (reminder.repeatRunMinutes !== null) {
    const dueRunMinutes = runMinutes + reminder.repeatRunMinutes;
    return { logId, dueAt: null, startRunMinutes: runMinutes, dueRunMinutes };
  }
  const dueDate = new Date(reminder.dueAt);
  const timeOfDay = { hours: dueDate.getHours(), minutes: dueDate.getMinutes() };
  return { logId, dueAt: computeDueAt(date, reminder.repeatDays, timeOfDay) };
};

/**
 * An interval starts at the reminder's log. Without one, it starts at the reminder's creation or,
 * once it was restarted, at the last run before the restart.
 */
const getStartSortKey = ({ logId, createdAt, startRunMinutes }, runs) => {
  const logRun = runs.find(({ id }) => id === logId);
  if (logRun) return logRun.sortKey;
  const creationSortKey = getRunSortKey({ createdAt });
  const laterRuns = runs.filter(({ sortKey }) => sortKey > creationSortKey);
  const minutesUntilRestart = (startRunMinutes ?? 0) - sumRunMinutesThrough(runs, creationSortKey);
  return findLastRunInTotal(laterRuns, minutesUntilRestart)?.sortKey ?? creationSortKey;
};

/** Returns the date on which the current interval started. `runs` are those of the car. */
export const getStartDate = (reminder, runs) => {
  const { logId, dueAt, repeatDays, updatedAt } = reminder;
  const startDate = getSortKeyDate(getStartSortKey(reminder, runs));
  if (logId !== null || repeatDays === null) return startDate;
  // A restart is not stored. It is one interval before `dueAt`, and no later than the last edit.
  const restartDate = toDateString(min([subDays(dueAt, repeatDays), new Date(updatedAt)]));
  return max([startDate, restartDate]);
};

/**
 * Moves a run-time interval by the change in the minutes that precede it, so that only runs after
 * its start count toward it. `previousRuns` and `runs` are the car's, before and after an edit.
 */
export const buildCorrectionFields = (reminder, previousRuns, runs) => {
  const { startRunMinutes, dueRunMinutes } = reminder;
  if (startRunMinutes === null || dueRunMinutes === null) return {};

  const startSortKey = getStartSortKey(reminder, previousRuns);
  const offsetMinutes = Math.max(
    sumRunMinutesThrough(runs, startSortKey) - sumRunMinutesThrough(previousRuns, startSortKey),
    -startRunMinutes,
  );
  return {
    startRunMinutes: startRunMinutes + offsetMinutes,
    dueRunMinutes: dueRunMinutes + offsetMinutes,
  };
};
