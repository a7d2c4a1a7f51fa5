import { groups, mean, min } from 'd3-array';

import { createSearchMatcher, joinDetails, normalizeText } from '../utils/text';

// Normalizing is slow, and thousands of sessions share a few venues.
const keysByVenue = new Map();

/** A session of an event is at that event's venue. Null when no venue is known. */
export const getSessionVenue = (session, event) => event?.venue ?? session.venue ?? null;

/** Venue names that differ only in case, accents or spacing have the same key. */
export const getVenueKey = (venue) => {
  if (!keysByVenue.has(venue)) {
    keysByVenue.set(venue, normalizeText(venue ?? '').replace(/\s+/g, ''));
  }
  return keysByVenue.get(venue);
};

/** Returns `[{key, name, sessions}]` in the order of `sessions`. */
export const groupSessionsByVenue = (sessions, eventsById) => {
  const getVenue = (session) => getSessionVenue(session, eventsById.get(session.eventId));
  return groups(sessions, (session) => getVenueKey(getVenue(session))).map(
    ([key, venueSessions]) => ({
      key,
      name: getVenue(venueSessions[0]) ?? 'No venue',
      sessions: venueSessions,
    }),
  );
};

/** Keeps the sessions whose name, event, venue and car together contain every word of `query`. */
export const searchSessions = (sessions, query, { eventsById, cars }) => {
  if (query === '') return sessions;
  const matchesQuery = createSearchMatcher(query);
  const carNamesById = new Map(cars.map(({ id, name }) => [id, name]));
  return sessions.filter((session) => {
    const event = eventsById.get(session.eventId);
    const venue = getSessionVenue(session, event);
    const carName = carNamesById.get(session.carId);
    return matchesQuery(normalizeText(joinDetails(session.label, event?.name, venue, carName)));
  });
};

/**
 * Takes each session's best lap (or null), newest first. Returns, per session, the milliseconds
 * by which it beat every earlier session, or null if it set no new personal best.
 */
export const computePersonalBestGains = (bestLapTimesMs) => {
  const gainsMs = bestLapTimesMs.map(() => null);
  let recordMs = Infinity;
  for (let index = bestLapTimesMs.length - 1; index >= 0; index -= 1) {
    const bestMs = bestLapTimesMs[index] ?? Infinity;
    if (bestMs < recordMs && recordMs !== Infinity) gainsMs[index] = recordMs - bestMs;
    recordMs = Math.min(recordMs, bestMs);
  }
  return gainsMs;
};

/** Combines results of `analyzeLaps`. Each session has the same weight, whatever its length. */
export const summarizePace = (analyses) => ({
  bestMs: min(analyses, (analysis) => analysis.bestMs) ?? null,
  averageMs: mean(analyses, (analysis) => analysis.averageMs) ?? null,
  consistencyPercent: mean(analyses, (analysis) => analysis.consistencyPercent) ?? null,
});
