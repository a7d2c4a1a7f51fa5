// A car's run time is never stored. It is the sum over its logs and timing sessions.
import { sum } from 'd3-array';

import { toDateString } from '../../utils/dates';
import { formatNumber } from '../../utils/numbers';

const MINUTES_PER_HOUR = 60;

export const sumRunMinutes = (records) => sum(records, ({ runMinutes }) => runMinutes);

/** Orders logs by date, and those of one date by the time they were entered. */
export const isLogAtOrBefore = (log, otherLog) =>
  log.date === otherLog.date ? log.createdAt <= otherLog.createdAt : log.date < otherLog.date;

/** Returns the car's run time as it stood at `log`, including that log's own minutes. */
export const sumRunMinutesThroughLog = (log, { logs, sessions }) => {
  const sessionRuns = sessions.map(({ startedAt, runMinutes }) => ({
    date: toDateString(startedAt),
    createdAt: startedAt,
    runMinutes,
  }));
  return sumRunMinutes([...logs, ...sessionRuns].filter((run) => isLogAtOrBefore(run, log)));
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
