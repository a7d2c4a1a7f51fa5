// The running lap's start is derived from the records, so any device can compute it at any time.
// A lap is the difference of two whole-millisecond times, so rounding does not accumulate.
import { computeResult } from '../lapAnalysis';
import { MAX_LAP_MS, MAX_SESSION_LAP_COUNT, MIN_LAP_MS } from '../lapLimits';
import { computeRunMinutes } from '../timingSessions';

/**
 * @typedef {object} LapRestart A tap that started a lap without recording one.
 * @property {'longPause'|'clockChange'} reason
 * @property {number} lapCount The result's lap count at that tap.
 * @property {object} previousFields The session fields that undo the tap.
 *
 * @typedef {object} Run
 * @property {object} session
 * @property {object[]} laps In lap order.
 * @property {LapRestart[]} restarts Oldest first.
 *
 * @typedef {object} RunChange
 * @property {object} [sessionFields]
 * @property {{index: number, ms: number}} [addedLap]
 * @property {object} [removedLap]
 * @property {LapRestart[]} [restarts]
 */

export const GRID_COUNTDOWN_SECONDS = 10;

const toInstant = (timeMs) => new Date(timeMs).toISOString();

/** Returns the timing fields of a session whose Start button is touched at `timeMs`. */
export const buildStartFields = ({ startType, durationSeconds }, timeMs) => {
  const isGridStart = startType === 'grid';
  return {
    state: 'running',
    startedAt: toInstant(timeMs + (isGridStart ? GRID_COUNTDOWN_SECONDS * 1000 : 0)),
    durationSeconds,
    firstCrossingIsLap: isGridStart,
  };
};

export const buildFinishFields = ({ session, laps }) => ({
  state: 'finished',
  runMinutes: computeRunMinutes(session, laps),
});

/** Returns the fields that move a session's start, and with it the running lap's, by `offsetMs`. */
export const buildShiftedStart = ({ startedAt }, offsetMs) => ({
  startedAt: toInstant(Date.parse(startedAt) + offsetMs),
});

/** Returns the time from which the session's clock counts, which leaves out skipped time. */
export const getRunStartMs = ({ startedAt, skippedMs }) => Date.parse(startedAt) + skippedMs;

export const getLapStartMs = ({ session, laps }) =>
  getRunStartMs(session) + computeResult(session, laps).totalMs;

export const isAwaitingFirstCrossing = ({ session, laps }) =>
  session.firstCrossingIsLap && session.firstCrossingMs === null && laps.length === 0;

/** Returns the restart that began the running lap, or undefined. */
export const findCurrentRestart = ({ session, laps, restarts }) => {
  const restart = restarts.at(-1);
  return restart?.lapCount === computeResult(session, laps).lapCount ? restart : undefined;
};

const restartLap = ({ session, laps, restarts }, reason, sessionFields) => {
  const { startedAt, skippedMs, firstCrossingIsLap, firstCrossingMs } = session;
  const restart = {
    reason,
    lapCount: computeResult(session, laps).lapCount,
    previousFields: { startedAt, skippedMs, firstCrossingIsLap },
  };
  return {
    outcome: 'restarted',
    // The car is at the line, so a grid start without a first crossing becomes a rolling start.
    sessionFields: {
      ...sessionFields,
      firstCrossingIsLap: firstCrossingIsLap && firstCrossingMs !== null,
    },
    restarts: [...restarts, restart],
  };
};

const addLap = ({ session, laps }, ms) => {
  const addedLap = { index: (laps.at(-1)?.index ?? -1) + 1, ms };
  const newLaps = [...laps, addedLap];
  const durationMs = (session.durationSeconds ?? Infinity) * 1000;
  const isLastLap =
    computeResult(session, newLaps).totalMs >= durationMs ||
    newLaps.length >= MAX_SESSION_LAP_COUNT;
  if (!isLastLap) return { outcome: 'lap', addedLap };

  const sessionFields = buildFinishFields({ session, laps: newLaps });
  return { outcome: 'finished', addedLap, sessionFields };
};

/**
 * Returns the change that a tap at `timeMs` makes.
 *
 * @param {Run} run
 * @returns {RunChange & {outcome: 'lap'|'firstCrossing'|'finished'|'restarted'|'rejected'}}
 */
export const evaluateTap = (run, timeMs) => {
  const { session } = run;
  const lapMs = timeMs - getLapStartMs(run);
  const isFirstCrossing = isAwaitingFirstCrossing(run);
  // A tap precedes its lap's start during the countdown, or after the wall clock was set back.
  const earliestExpectedMs = isFirstCrossing ? -GRID_COUNTDOWN_SECONDS * 1000 : -MIN_LAP_MS;

  if (lapMs < earliestExpectedMs) {
    return restartLap(run, 'clockChange', buildShiftedStart(session, lapMs));
  }
  if (lapMs > MAX_LAP_MS) {
    return restartLap(run, 'longPause', { skippedMs: session.skippedMs + lapMs });
  }
  if (isFirstCrossing && lapMs >= 0) {
    return { outcome: 'firstCrossing', sessionFields: { firstCrossingMs: lapMs } };
  }
  return lapMs < MIN_LAP_MS ? { outcome: 'rejected' } : addLap(run, lapMs);
};

/**
 * Returns the change that removes the last tap, or null when there is none.
 *
 * @param {Run} run
 * @returns {RunChange|null}
 */
export const evaluateUndo = (run) => {
  const { session, laps, restarts } = run;
  const restart = findCurrentRestart(run);
  if (restart) return { sessionFields: restart.previousFields, restarts: restarts.slice(0, -1) };
  if (laps.length > 0) return { removedLap: laps.at(-1) };
  return session.firstCrossingMs === null ? null : { sessionFields: { firstCrossingMs: null } };
};
