import { buildLapRecords, buildRecord } from './recordFactory';

/** Returns the `timingSessions` and `laps` records for a list of session fields with `lapTimesMs`. */
export const buildSessionRecords = (sessions) => {
  const timingSessions = sessions.map(({ lapTimesMs, ...fields }) =>
    buildRecord('timingSessions', fields),
  );
  const laps = timingSessions.flatMap(({ id }, index) =>
    buildLapRecords(id, sessions[index].lapTimesMs),
  );
  return { timingSessions, laps };
};
