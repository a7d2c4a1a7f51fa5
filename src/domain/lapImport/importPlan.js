import { applyGridStart, isFirstLapPartial } from './gridStart';
import { formatLapTime } from '../../utils/lapTimes';
import { formatNumber } from '../../utils/numbers';
import { computeResult } from '../lapAnalysis';
import { MAX_SESSION_LAP_COUNT, MIN_LAP_MS } from '../lapLimits';
import { DURATION_MINUTES } from '../timingSessions';

const getPlanErrorMessage = ({ laps, newLaps, canStartFromGrid }) => {
  if (laps.length > MAX_SESSION_LAP_COUNT) {
    return `That makes ${formatNumber(laps.length)} laps, and a session holds ${formatNumber(MAX_SESSION_LAP_COUNT)}. Split them over several sessions.`;
  }
  if (newLaps[0].ms < MIN_LAP_MS) {
    const fix = canStartFromGrid
      ? 'Turn on the grid start, or correct it.'
      : 'Correct it or remove it.';
    return `The first time, ${formatLapTime(newLaps[0].ms)}, is too short for a full lap. ${fix}`;
  }
  return null;
};

/**
 * Computes what a session holds once `run` is added. The preview shows this, and Save writes it.
 *
 * @param {import('../parseLapTimes').ImportedRun} run
 * @param {object} target The session's `sessionType`, first crossing and `laps` so far.
 * @param {boolean|null} gridStartChoice Null until the driver sets the switch.
 */
export const planImport = (run, target, gridStartChoice) => {
  const hasTargetStarted = target.laps.length > 0 || target.firstCrossingMs !== null;
  const canStartFromGrid =
    !hasTargetStarted && run.firstCrossingMs === null && run.lapTimesMs.length > 1;
  const isGridStart =
    canStartFromGrid &&
    (gridStartChoice ??
      isFirstLapPartial({ lapTimesMs: run.lapTimesMs, sessionType: target.sessionType }));

  const addedRun = isGridStart ? applyGridStart(run) : run;
  const { firstCrossingMs, firstCrossingIsLap } = hasTargetStarted ? target : addedRun;
  const newLaps = addedRun.lapTimesMs.map((ms, index) => ({
    ms,
    excluded: addedRun.exclusions?.[index] ?? null,
  }));
  const plan = {
    firstCrossing: { firstCrossingMs, firstCrossingIsLap },
    omittedCrossingMs: hasTargetStarted ? run.firstCrossingMs : null,
    laps: target.laps.concat(newLaps),
    newLaps,
    canStartFromGrid,
    isGridStart,
  };
  return { ...plan, errorMessage: getPlanErrorMessage(plan) };
};

/** A heat ends with the first crossing after time is up, so its length falls within its last lap. */
export const inferDurationSeconds = ({ firstCrossing, laps }, sessionType) => {
  if (sessionType === 'practice') return null;
  const { totalMs } = computeResult(firstCrossing, laps);
  const lastLapStartMs = totalMs - laps.at(-1).ms;
  const minutes = DURATION_MINUTES.find(
    (candidate) => lastLapStartMs < candidate * 60_000 && candidate * 60_000 <= totalMs,
  );
  return minutes ? minutes * 60 : null;
};
