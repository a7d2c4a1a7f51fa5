import { group, least, min, sort } from 'd3-array';
import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { compareResults, computeResult } from './lapAnalysis';
import { formatShortDate, toDateString } from '../utils/dates';
import { formatCount, joinDetails } from '../utils/text';

/** Returns planned, active or finished. `today` is the device's date. */
export const getEventState = (event, { today, hasSessions }) => {
  if (event.finishedAt || today > event.endDate) return 'finished';
  return hasSessions || today >= event.startDate ? 'active' : 'planned';
};

/** Returns the events per state: finished ones latest first, the others earliest first. */
export const groupEventsByState = (events, sessions, today) => {
  const startedEventIds = new Set(sessions.map(({ eventId }) => eventId));
  const eventsByState = group(
    sort(events, ({ startDate }) => startDate),
    (event) => getEventState(event, { today, hasSessions: startedEventIds.has(event.id) }),
  );
  return {
    active: eventsByState.get('active') ?? [],
    planned: eventsByState.get('planned') ?? [],
    finished: eventsByState.get('finished')?.reverse() ?? [],
  };
};

const countDays = (fromDate, toDate) =>
  differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));

/** Returns the end date that keeps an event's length when it starts on `newStartDate`. */
export const shiftEndDate = ({ startDate, endDate }, newStartDate) =>
  toDateString(addDays(parseISO(newStartDate), Math.max(countDays(startDate, endDate), 0)));

export const formatDaysToGo = ({ startDate }, today) => {
  const dayCount = countDays(today, startDate);
  return dayCount === 1 ? 'Tomorrow' : `In ${formatCount(dayCount, 'day')}`;
};

/** Formats the dates and venue as "May 8 – May 9 · Valley Raceway". */
export const formatDatesAndVenue = ({ venue, startDate, endDate }) => {
  const dates = startDate === endDate ? [startDate] : [startDate, endDate];
  return joinDetails(dates.map(formatShortDate).join(' – '), venue);
};

// Results compare only between runs of one length, and an event's qualifiers share theirs.
const RESULT_TYPE_PRIORITY = ['qualifier', 'final', 'practice'];

/**
 * Returns an event's best result, the most laps in the least time, or undefined without laps.
 * `sessionLaps[index]` are the laps of `sessions[index]`.
 */
export const findBestResult = (sessions, sessionLaps) => {
  const results = sessions
    .map((session, index) => ({
      ...computeResult(session, sessionLaps[index]),
      priority: RESULT_TYPE_PRIORITY.indexOf(session.sessionType),
    }))
    .filter(({ lapCount }, index) => lapCount > 0 && sessions[index].state === 'finished');
  return least(
    results,
    (first, second) => first.priority - second.priority || compareResults(first, second),
  );
};

/** Returns the best finishing position in a final, or undefined. */
export const findFinalPosition = (sessions) =>
  min(
    sessions.filter(({ sessionType }) => sessionType === 'final'),
    ({ finishPosition }) => finishPosition,
  );
