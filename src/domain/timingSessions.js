import { computeResult } from './lapAnalysis';
import { SESSION_TYPES } from '../constants/racing';
import RECORD_FIELDS from '../constants/recordFields.json';
import { toDateString } from '../utils/dates';
import { getOptionLabel } from '../utils/text';

const MS_PER_MINUTE = 60_000;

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
