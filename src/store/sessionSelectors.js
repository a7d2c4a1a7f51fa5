import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { index, sort } from 'd3-array';

import { selectRecords, selectRecordsByField } from './records/recordSelectors';
import { analyzeLaps, findBestLapMs } from '../domain/lapAnalysis';
import { getSessionVenue, groupSessionsByVenue } from '../domain/sessionHistory';
import { sortSessionsNewestFirst } from '../domain/timingSessions';
import { toDateString } from '../utils/dates';

// Two devices can give laps the same index; the other keys make all devices agree on the order.
const sortLaps = weakMapMemoize((laps) =>
  sort(
    laps,
    (lap) => lap.index,
    (lap) => lap.createdAt,
    (lap) => lap.id,
  ),
);

const getAnalysis = weakMapMemoize(analyzeLaps);

const getBestLapMs = weakMapMemoize(findBestLapMs);

const listFinishedSessions = weakMapMemoize((sessions) =>
  sortSessionsNewestFirst(sessions.filter((session) => session.state === 'finished')),
);

const selectUnsortedLaps = (state, sessionId) =>
  selectRecordsByField(state, 'laps', 'sessionId', sessionId);

/** Selects a session's laps in lap order. */
export const selectSessionLaps = (state, sessionId) =>
  sortLaps(selectUnsortedLaps(state, sessionId));

export const selectSessionAnalysis = (state, sessionId) =>
  getAnalysis(selectSessionLaps(state, sessionId));

/** Much cheaper than `selectSessionAnalysis`, for a scan of many sessions. */
export const selectBestLapMs = (state, sessionId) =>
  getBestLapMs(selectUnsortedLaps(state, sessionId));

/** Selects all finished sessions, newest first. */
export const selectFinishedSessions = (state) =>
  listFinishedSessions(selectRecords(state, 'timingSessions'));

export const selectEventsById = createSelector(
  [(state) => selectRecords(state, 'raceEvents')],
  (events) => index(events, (event) => event.id),
);

/** A driver stays at one track for the day, so a session takes the venue of the one before it. */
export const selectVenueOfDay = (state, date) => {
  const [session] = selectFinishedSessions(state);
  return session && toDateString(session.startedAt) === date
    ? getSessionVenue(session, selectEventsById(state).get(session.eventId))
    : null;
};

/** Selects the finished sessions whose `field` equals `value`, by venue and newest first. */
export const selectSessionsByVenue = createSelector(
  [
    (state, field, value) => selectRecordsByField(state, 'timingSessions', field, value),
    selectEventsById,
  ],
  (sessions, eventsById) => groupSessionsByVenue(listFinishedSessions(sessions), eventsById),
);

/** Selects by how much `session` beat the earlier ones of its car and venue, or null. */
export const selectPersonalBestGainMs = (state, session) => {
  const venue = selectSessionsByVenue(state, 'carId', session.carId).find(({ sessions }) =>
    sessions.includes(session),
  );
  const bestMs = selectBestLapMs(state, session.id);
  if (!venue || bestMs === null) return null;

  let previousBestMs = Infinity;
  for (const { id } of venue.sessions.slice(venue.sessions.indexOf(session) + 1)) {
    previousBestMs = Math.min(previousBestMs, selectBestLapMs(state, id) ?? Infinity);
    if (previousBestMs <= bestMs) return null;
  }
  return previousBestMs === Infinity ? null : previousBestMs - bestMs;
};
