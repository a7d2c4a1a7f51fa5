import { buildDelete, buildInsert, buildUpdate, saveEdits } from './records/recordThunks';
import { computeRunMinutes } from '../domain/timingSessions';

/** Saves what differs between `session` with its `laps` and the run that a repair returned. */
export const saveRepairedRun = (session, laps, { laps: repairedLaps, ...firstCrossingFields }) => {
  const lapsById = new Map(laps.map((lap) => [lap.id, lap]));
  const keptLapIds = new Set(repairedLaps.map(({ id }) => id));
  const runMinutes =
    session.runMinutes === null ? null : computeRunMinutes(firstCrossingFields, repairedLaps);

  return saveEdits([
    ...laps.filter(({ id }) => !keptLapIds.has(id)).map((lap) => buildDelete('laps', lap)),
    ...repairedLaps.map(({ id, index, ms, excluded }) =>
      id
        ? buildUpdate('laps', lapsById.get(id), { index, ms, excluded })
        : buildInsert('laps', { sessionId: session.id, index, ms }),
    ),
    buildUpdate('timingSessions', session, { ...firstCrossingFields, runMinutes }),
  ]);
};
