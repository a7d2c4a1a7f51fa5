// A car's run time is never stored. It is the sum over its logs and timing sessions.
import { bisectRight, cumsum, min, sort, sum } from 'd3-array';

import { toDateString } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

const MINUTES_PER_HOUR = 60;

export const sumRunMinutes = (records) => sum(records, ({ runMinutes }) => runMinutes);

/**
 * Returns a string that orders runs by date, and those of one date by `createdAt`. A missing or
 * future `date` is replaced by the date of `createdAt`.
 */
export const getRunSortKey = ({ date, createdAt }) =>
  `${min([date, toDateString(createdAt)])} ${createdAt}`;

export const getSortKeyDate = (sortKey) => sortKey.split(' ')[0];

export const convertLogToRun = (log) => ({
  id: log.id,
  sortKey: getRunSortKey(log),
  runMinutes: log.runMinutes,
});

export const convertSessionToRun = ({ id, startedAt, runMinutes }) =>
  convertLogToRun({ id, createdAt: startedAt, runMinutes });

/** Returns the car's run time as it stood at `sortKey`, including the run with that key. */
export const sumRunMinutesThrough = (runs, sortKey) =>
  sumRunMinutes(runs.filter((run) => run.sortKey <= sortKey));

/** Returns the last run that contributed to the first `totalMinutes`, or undefined. */
export const findLastRunInTotal = (runs, totalMinutes) => {
  const timedRuns = sort(
    runs.filter((run) => run.runMinutes > 0),
    (run) => run.sortKey,
  );
  const runningTotals = cumsum(timedRuns, ({ runMinutes }) => runMinutes);
  return timedRuns[bisectRight(runningTotals, totalMinutes) - 1];
};

export const sumSessionMinutesOnDate = (sessions, date) =>
  sumRunMinutes(sessions.filter(({ startedAt }) => toDateString(startedAt) === date));

export const formatMinutes = (minutes) => `${formatNumber(minutes)} min`;

/** Formats a total as "45 min" or "14 h 05". */
export const formatRunTime = (minutes) => {
  if (minutes < MINUTES_PER_HOUR) return formatMinutes(minutes);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  return `${formatNumber(hours)} h ${String(minutes % MINUTES_PER_HOUR).padStart(2, '0')}`;
};
