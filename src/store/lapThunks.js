import { buildDelete, buildInsert, buildUpdate, saveEdits } from './records/recordThunks';
import { withReminderCorrections } from './reminders/withReminderCorrections';
import { selectSessionLaps } from './sessionSelectors';
import { appendLaps } from '../domain/lapRepair';
import { computeRunMinutes } from '../domain/timingSessions';

/** Saves what differs between `session` with its `laps` and the run that a repair returned. */
export const saveRepairedRun = (session, laps, { laps: repairedLaps, ...firstCrossingFields }) => {
  const lapsById = new Map(laps.map((lap) => [lap.id, lap]));
  const keptLapIds = new Set(repairedLaps.map(({ id }) => id));
  const runMinutes =
    session.runMinutes === null ? null : computeRunMinutes(firstCrossingFields, repairedLaps);

  const edits = [
    ...laps.filter(({ id }) => !keptLapIds.has(id)).map((lap) => buildDelete('laps', lap)),
    ...repairedLaps.map(({ id, index, ms, excluded }) =>
      id
        ? buildUpdate('laps', lapsById.get(id), { index, ms, excluded })
        : buildInsert('laps', { sessionId: session.id, index, ms, excluded }),
    ),
    buildUpdate('timingSessions', session, { ...firstCrossingFields, runMinutes }),
  ];
  return withReminderCorrections(saveEdits(edits));
};

/** Saves a result of `planImport` as a new session, and returns the session's id. */
export const insertImportedSession =
  (sessionFields, { firstCrossing, newLaps }) =>
  (dispatch, _, { system }) => {
    const id = system.createId();
    const edits = [
      buildInsert('timingSessions', { ...sessionFields, ...firstCrossing, id, state: 'finished' }),
      ...newLaps.map((lap, index) => buildInsert('laps', { ...lap, sessionId: id, index })),
    ];
    dispatch(withReminderCorrections(saveEdits(edits)));
    return id;
  };

/** Appends a result of `planImport` to `session`, and returns the session's id. */
export const appendImportedLaps =
  (session, { firstCrossing, newLaps }) =>
  (dispatch, getState) => {
    const laps = selectSessionLaps(getState(), session.id);
    dispatch(saveRepairedRun(session, laps, appendLaps({ ...firstCrossing, laps }, newLaps)));
    return session.id;
  };
