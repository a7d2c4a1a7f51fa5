// Applies the timer's rules to a run in memory, as the store does to records.
import { buildStartFields, evaluateTap, evaluateUndo } from '../../src/domain/timer/timerRules';

export const START_TIME_MS = Date.parse('2026-05-08T09:00:00.000Z');

export const buildRun = (options) => ({
  session: {
    firstCrossingMs: null,
    skippedMs: 0,
    ...buildStartFields({ startType: 'rolling', durationSeconds: null, ...options }, START_TIME_MS),
  },
  laps: [],
  restarts: [],
});

const applyChange = (run, { sessionFields, addedLap, removedLap, restarts = run.restarts }) => ({
  session: { ...run.session, ...sessionFields },
  laps: [...run.laps, addedLap].filter((lap) => lap && lap !== removedLap),
  restarts,
});

export const applyTap = (run, timeMs) => applyChange(run, evaluateTap(run, timeMs));

/** `offsetsMs` are times since Start was touched. */
export const applyTaps = (run, offsetsMs) =>
  offsetsMs.reduce((currentRun, offsetMs) => applyTap(currentRun, START_TIME_MS + offsetMs), run);

export const applyUndo = (run) => applyChange(run, evaluateUndo(run) ?? {});

export const getLapTimes = ({ laps }) => laps.map(({ ms }) => ms);
