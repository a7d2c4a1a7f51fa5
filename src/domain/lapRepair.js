// Each repair takes a run, `{firstCrossingMs, firstCrossingIsLap, laps}`, and returns a new one.
// `lapIndex` is a position in `laps`, or FIRST_CROSSING_INDEX. An added lap has no `id`.
import { MAX_LAP_MS, MAX_SESSION_LAP_COUNT, MIN_LAP_MS } from './lapLimits';
import { FIRST_CROSSING_INDEX } from './lapRows';
import RECORD_FIELDS from '../constants/recordFields.json';

const getTimeMs = (run, lapIndex) =>
  lapIndex === FIRST_CROSSING_INDEX ? run.firstCrossingMs : run.laps[lapIndex].ms;

const getMergedTimeMs = (run, lapIndex) => getTimeMs(run, lapIndex) + getTimeMs(run, lapIndex + 1);

/** Returns the `{minimum, maximum}` of the time at `lapIndex`. */
export const getTimeLimits = (lapIndex) =>
  lapIndex === FIRST_CROSSING_INDEX
    ? RECORD_FIELDS.timingSessions.firstCrossingMs
    : RECORD_FIELDS.laps.ms;

/** Makes the stored `index` strictly ascending. Gaps are kept, so that few laps are rewritten. */
const assignSortIndexes = (laps) => {
  let previousIndex = -1;
  return laps.map((lap) => {
    previousIndex = Math.max(lap.index ?? 0, previousIndex + 1);
    return { ...lap, index: previousIndex };
  });
};

/** Reuses the replaced records in order. A lap with a new time follows the outlier rule again. */
const replaceTimes = (run, lapIndex, replacedCount, timesMs) => {
  if (lapIndex === FIRST_CROSSING_INDEX) {
    const [firstCrossingMs = null, ...lapTimesMs] = timesMs;
    return replaceTimes({ ...run, firstCrossingMs }, 0, replacedCount - 1, lapTimesMs);
  }
  const endIndex = lapIndex + replacedCount;
  const replacedLaps = run.laps.slice(lapIndex, endIndex);
  const newLaps = timesMs.map((ms, offset) => ({ ...replacedLaps[offset], ms, excluded: null }));
  const laps = [...run.laps.slice(0, lapIndex), ...newLaps, ...run.laps.slice(endIndex)];
  return { ...run, laps: assignSortIndexes(laps) };
};

export const setLapExcluded = (run, lapIndex, excluded) => ({
  ...run,
  laps: run.laps.map((lap, index) => (index === lapIndex ? { ...lap, excluded } : lap)),
});

export const editLap = (run, lapIndex, ms) =>
  ms === getTimeMs(run, lapIndex) ? run : replaceTimes(run, lapIndex, 1, [ms]);

/** The new lap gets the position `lapIndex`, from 0 to the number of laps. */
export const insertLap = (run, lapIndex, ms) => replaceTimes(run, lapIndex, 0, [ms]);

export const appendLaps = (run, newLaps) => ({
  ...run,
  laps: assignSortIndexes([...run.laps, ...newLaps]),
});

export const deleteLap = (run, lapIndex) => replaceTimes(run, lapIndex, 1, []);

export const splitLap = (run, lapIndex, firstPartMs) =>
  replaceTimes(run, lapIndex, 1, [firstPartMs, getTimeMs(run, lapIndex) - firstPartMs]);

export const mergeWithNextLap = (run, lapIndex) =>
  replaceTimes(run, lapIndex, 2, [getMergedTimeMs(run, lapIndex)]);

export const convertFirstLapToCrossing = (run) => ({
  ...deleteLap(run, 0),
  firstCrossingMs: run.laps[0].ms,
  firstCrossingIsLap: true,
});

export const convertCrossingToLap = (run) => ({
  ...insertLap(run, 0, run.firstCrossingMs),
  firstCrossingMs: null,
  firstCrossingIsLap: false,
});

/** Tells which repairs at `lapIndex` keep the run within the limits on lap time and lap count. */
export const getAvailableRepairs = (run, lapIndex) => {
  const ms = getTimeMs(run, lapIndex);
  const canInsert = run.laps.length < MAX_SESSION_LAP_COUNT;
  const hasNextLap = lapIndex + 1 < run.laps.length;
  return {
    canInsert,
    canSplit: canInsert && ms >= getTimeLimits(lapIndex).minimum + MIN_LAP_MS,
    canMerge: hasNextLap && getMergedTimeMs(run, lapIndex) <= MAX_LAP_MS,
    canConvertToCrossing: lapIndex === 0 && run.firstCrossingMs === null,
    canConvertToLap: lapIndex === FIRST_CROSSING_INDEX && canInsert && ms >= MIN_LAP_MS,
  };
};
