import { descending, greatest, group, least, min, mode, sort } from 'd3-array';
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

const RESULT_TYPE_PRIORITY = ['qualifier', 'final', 'practice'];

const filterByType = (runs) =>
  RESULT_TYPE_PRIORITY.map((type) => runs.filter(({ sessionType }) => sessionType === type)).find(
    (typeRuns) => typeRuns.length > 0,
  );

/** Keeps the runs of `eventCarId`, or else of the car with the most runs, the earlier in a tie. */
const filterByCar = (runs, eventCarId) => {
  const runsByCarId = group(
    sort(runs, ({ startedAt }) => startedAt),
    ({ carId }) => carId,
  );
  return eventCarId && runsByCarId.has(eventCarId)
    ? runsByCarId.get(eventCarId)
    : greatest(runsByCarId.values(), (carRuns) => carRuns.length);
};

/**
 * Keeps the runs of the most frequent length. The longer one wins a tie, because an import can
 * infer a short length from a retirement. A run without a length is kept unless it ran longer.
 */
const filterByDuration = (runs) => {
  const durations = runs.map(({ durationSeconds }) => durationSeconds).filter(Boolean);
  if (durations.length === 0) return runs;
  const durationSeconds = mode(sort(durations, descending));

  return runs.filter((run) =>
    run.durationSeconds
      ? run.durationSeconds === durationSeconds
      : computeResult(run, run.laps.slice(0, -1)).totalMs < durationSeconds * 1000,
  );
};

/**
 * Returns an event's best `{lapCount, totalMs, carId}`, or undefined without laps. Results compare
 * only within one type, car and length. `sessionLaps[index]` are the laps of `sessions[index]`.
 */
export const findBestResult = (event, sessions, sessionLaps) => {
  const runs = sessions
    .map((session, index) => ({ ...session, laps: sessionLaps[index] }))
    .filter((run) => run.state === 'finished' && computeResult(run, run.laps).lapCount > 0);
  if (runs.length === 0) return undefined;

  const comparableRuns = filterByDuration(filterByCar(filterByType(runs), event.carId));
  return least(
    comparableRuns.map((run) => ({ ...computeResult(run, run.laps), carId: run.carId })),
    compareResults,
  );
};

/** Returns the best position in a final, of the car `carId` if that is given. Undefined if none. */
export const findFinalPosition = (sessions, carId) =>
  min(
    sessions
      .filter((session) => session.sessionType === 'final')
      .filter((session) => carId === undefined || session.carId === carId),
    ({ finishPosition }) => finishPosition,
  );
