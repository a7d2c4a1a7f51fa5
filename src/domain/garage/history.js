// A history entry is `{id, type, record, title, date, instant}`. `type` is log, session, event or
// setup, and `instant` orders the entries of one date.
import { rollup, sort } from 'd3-array';

import { getLogCategory } from './logValues';
import { formatMonth, toDateString } from '../../utils/dates';
import { joinDetails, normalizeText } from '../../utils/text';
import { getMonth } from '../monthSections';
import { getSessionVenue } from '../sessionHistory';

const LABELS_BY_TYPE = { session: 'Session', event: 'Race event', setup: 'Setup' };

const buildLogEntry = (log) => ({
  id: log.id,
  type: 'log',
  record: log,
  title: log.title,
  date: log.date,
  instant: log.createdAt,
});

const buildSessionEntry = (session, event) => ({
  id: session.id,
  type: 'session',
  record: session,
  title: joinDetails(event?.name, session.label),
  date: toDateString(session.startedAt),
  instant: session.startedAt,
  venue: getSessionVenue(session, event),
});

const buildEventEntry = (event) => ({
  id: event.id,
  type: 'event',
  record: event,
  title: event.name,
  date: event.startDate,
  // Sorts before every instant: an event precedes the sessions of its first day.
  instant: '',
  venue: event.venue,
});

const buildSetupEntry = (setup, previousSetup) => ({
  id: setup.id,
  type: 'setup',
  record: setup,
  title: setup.name,
  date: toDateString(setup.createdAt),
  instant: setup.createdAt,
  previousSetup,
});

const compareNewestFirst = (first, second) => {
  if (first.date !== second.date) return first.date < second.date ? 1 : -1;
  if (first.instant !== second.instant) return first.instant < second.instant ? 1 : -1;
  return first.id < second.id ? 1 : -1;
};

/** Merges the car's `sessions` and `setups` with its events among `allEvents`. */
export const buildRacingHistory = ({ carId, sessions, setups, allEvents }) => {
  const eventsById = new Map(allEvents.map((event) => [event.id, event]));
  const orderedSetups = sort(setups, ({ createdAt }) => createdAt);
  return [
    ...sessions.map((session) => buildSessionEntry(session, eventsById.get(session.eventId))),
    ...allEvents.filter((event) => event.carId === carId).map(buildEventEntry),
    ...orderedSetups.map((setup, index) => buildSetupEntry(setup, orderedSetups[index - 1])),
  ].sort(compareNewestFirst);
};

export const addLogsToHistory = (entries, logs) =>
  entries.concat(logs.map(buildLogEntry)).sort(compareNewestFirst);

/** Returns a log's category, or else the entry's type, in the user's words. */
export const getEntryLabel = ({ type, record }) =>
  LABELS_BY_TYPE[type] ?? getLogCategory(record.category).label;

/** Returns, per entry, the normalized text that a search matches. */
export const buildSearchTexts = (entries) => {
  const monthNames = rollup(entries, ([{ date }]) => formatMonth(date), getMonth);
  return entries.map((entry) => {
    const { notes, parts = [] } = entry.record;
    const monthName = monthNames.get(getMonth(entry));
    return normalizeText(
      joinDetails(entry.title, getEntryLabel(entry), entry.venue, notes, ...parts, monthName),
    );
  });
};
