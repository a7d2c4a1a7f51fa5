// Both thunks take a result of `planImport`, save it in one store update and return the session's id.
import { buildInsert, buildUpdate, saveEdits } from './records/recordThunks';
import { selectSessionLaps } from './sessionSelectors';
import { computeRunMinutes } from '../domain/timingSessions';

const buildLapInserts = (sessionId, laps, firstIndex) =>
  laps.map((lap, offset) => buildInsert('laps', { ...lap, sessionId, index: firstIndex + offset }));

export const insertImportedSession =
  (sessionFields, { firstCrossing, newLaps }) =>
  (dispatch, _, { system }) => {
    const id = system.createId();
    const fields = { ...sessionFields, ...firstCrossing, id, state: 'finished' };
    dispatch(
      saveEdits([buildInsert('timingSessions', fields), ...buildLapInserts(id, newLaps, 0)]),
    );
    return id;
  };

export const appendImportedLaps =
  (session, { firstCrossing, newLaps }) =>
  (dispatch, getState) => {
    const laps = selectSessionLaps(getState(), session.id);
    // Deleted laps leave gaps, so the next index can be greater than the lap count.
    const firstIndex = (laps.at(-1)?.index ?? -1) + 1;
    const runMinutes =
      session.runMinutes === null ? null : computeRunMinutes(firstCrossing, [...laps, ...newLaps]);
    dispatch(
      saveEdits([
        ...buildLapInserts(session.id, newLaps, firstIndex),
        buildUpdate('timingSessions', session, { ...firstCrossing, runMinutes }),
      ]),
    );
    return session.id;
  };
