// A reminder stores only its resolution. Whether it has fired is derived from a `context`:
// `{nowMs, runMinutes}`, the current time and the total run time of the reminder's car.
import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { subDays } from 'date-fns/subDays';

import { formatShortDate, formatTime } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';
import { formatCount } from '../../utils/text';
import { formatMinutes } from '../garage/runTime';

const URGENCY_PERIOD_MS = 30 * millisecondsInDay;

const isDateReached = ({ dueAt }, nowMs) => dueAt !== null && Date.parse(dueAt) <= nowMs;

export const isRunTimeReached = ({ dueRunMinutes }, runMinutes) =>
  dueRunMinutes !== null && runMinutes >= dueRunMinutes;

export const isTriggerReached = (reminder, { nowMs, runMinutes }) =>
  isDateReached(reminder, nowMs) || isRunTimeReached(reminder, runMinutes);

/** Returns pending, fired, done or dismissed. */
export const getReminderState = (reminder, context) =>
  reminder.resolution ?? (isTriggerReached(reminder, context) ? 'fired' : 'pending');

const getRunTimeProgress = ({ dueRunMinutes, startRunMinutes }, runMinutes) => {
  const remainingMinutes = dueRunMinutes - runMinutes;
  if (remainingMinutes === 0) return { fraction: 1, text: 'Due now' };
  if (remainingMinutes < 0) {
    return { fraction: 1, text: `${formatMinutes(-remainingMinutes)} overdue` };
  }
  // The total is below the start when two offline devices each deleted an earlier run.
  const intervalMinutes = dueRunMinutes - Math.min(startRunMinutes ?? 0, runMinutes);
  return {
    fraction: 1 - remainingMinutes / intervalMinutes,
    text: `${formatNumber(remainingMinutes)} of ${formatMinutes(intervalMinutes)} left`,
  };
};

const getDateProgress = (reminder, nowMs) => {
  const { dueAt, repeatDays, createdAt } = reminder;
  const dueMs = Date.parse(dueAt);
  const dayCount = differenceInCalendarDays(dueMs, nowMs);
  if (isDateReached(reminder, nowMs)) {
    const text = dayCount === 0 ? 'Due today' : `${formatCount(-dayCount, 'day')} overdue`;
    return { fraction: 1, text };
  }
  const startMs = repeatDays ? subDays(dueMs, repeatDays).getTime() : Date.parse(createdAt);
  return {
    fraction: nowMs > startMs ? (nowMs - startMs) / (dueMs - startMs) : 0,
    text:
      dayCount === 0
        ? `Today, ${formatTime(dueAt)}`
        : `${formatShortDate(dueAt)}, in ${formatCount(dayCount, 'day')}`,
  };
};

/** Returns `{fraction, text}`: the elapsed part of the interval, and what is left or overdue. */
export const getReminderProgress = (reminder, { nowMs, runMinutes }) =>
  reminder.dueRunMinutes === null || isDateReached(reminder, nowMs)
    ? getDateProgress(reminder, nowMs)
    : getRunTimeProgress(reminder, runMinutes);

/** Returns a sort key that reaches 1 when due. A date counts as the end of a 30-day interval. */
export const getReminderUrgency = ({ dueAt, ...reminder }, { nowMs, runMinutes }) =>
  Math.max(
    dueAt === null ? -Infinity : 1 - (Date.parse(dueAt) - nowMs) / URGENCY_PERIOD_MS,
    reminder.dueRunMinutes === null ? -Infinity : getRunTimeProgress(reminder, runMinutes).fraction,
  );

/** Returns the repeat interval as "180 min" or "7 days", or null for a one-time reminder. */
export const formatRepeatInterval = ({ repeatDays, repeatRunMinutes }) => {
  if (repeatRunMinutes) return formatMinutes(repeatRunMinutes);
  return repeatDays ? formatCount(repeatDays, 'day') : null;
};
