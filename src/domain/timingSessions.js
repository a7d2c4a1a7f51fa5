import { descending, range } from 'd3-array';

import { computeResult } from './lapAnalysis';
import { SESSION_TYPES } from '../constants/racing';
import RECORD_FIELDS from '../constants/recordFields.json';
import { toDateString } from '../utils/dates';
import { getOptionLabel } from '../utils/text';

const MS_PER_MINUTE = 60_000;

export const DURATION_MINUTES = [...range(1, 11), 12, 15, 20, 25, 30, 40, 45, 60];

/** Sessions that were added to a past event can share a start, so creation breaks the tie. */
export const sortSessionsNewestFirst = (sessions) =>
  [...sessions].sort(
    (first, second) =>
      descending(first.startedAt, second.startedAt) ||
      descending(first.createdAt, second.createdAt),
  );

/** Formats a finishing position as "P3". Null without one. */
export const formatPosition = (finishPosition) => (finishPosition ? `P${finishPosition}` : null);

/**
 * Returns a new session's `{carId, setupId}`: the event's when it has a car, or else those of
 * `previousChoice`. Deleted records are left out, and the only car of a garage is the fallback.
 */
export const getDefaultCarAndSetup = ({ event, previousChoice = {}, cars, setups }) => {
  const { carId, setupId } = event?.carId ? event : previousChoice;
  const onlyCarId = cars.length === 1 ? cars[0].id : null;
  return {
    carId: cars.some(({ id }) => id === carId) ? carId : onlyCarId,
    setupId: setups.some(({ id }) => id === setupId) ? setupId : null,
  };
};

/** Rounds are counted per type and car: within an event, or else within a day. */
const isSameSeries = (first, second) =>
  first.eventId === second.eventId &&
  first.sessionType === second.sessionType &&
  first.carId === second.carId &&
  (first.eventId !== null || toDateString(first.startedAt) === toDateString(second.startedAt));

const formatLabel = (sessionType, roundNumber) => {
  const typeLabel = getOptionLabel(SESSION_TYPES, sessionType);
  return roundNumber === 1 && sessionType !== 'qualifier'
    ? typeLabel
    : `${typeLabel} ${roundNumber}`;
};

const buildLabel = (newSession, sessions) => {
  const usedLabels = sessions
    .filter((session) => isSameSeries(session, newSession))
    .map(({ label }) => label);
  let roundNumber = usedLabels.length + 1;
  while (usedLabels.includes(formatLabel(newSession.sessionType, roundNumber))) roundNumber += 1;
  return formatLabel(newSession.sessionType, roundNumber);
};

/**
 * Returns the fields that identify a new session. `event` and `setup` are records or undefined.
 * `sessions` are the existing sessions, from which a label such as "Qualifier 2" is numbered.
 */
export const buildSessionFields = (
  { event, sessionType, startedAt, carId = null, setup, venue = null },
  sessions,
) => {
  const fields = {
    eventId: event?.id ?? null,
    sessionType,
    startedAt,
    carId,
    setupId: setup?.id ?? null,
    setupValues: setup?.values ?? null,
    venue: event ? null : venue,
  };
  return { ...fields, label: buildLabel(fields, sessions) };
};

/** Returns the whole minutes that a session adds to its car's run time. */
export const computeRunMinutes = (session, laps) =>
  Math.min(
    Math.round(computeResult(session, laps).totalMs / MS_PER_MINUTE),
    RECORD_FIELDS.timingSessions.runMinutes.maximum,
  );
