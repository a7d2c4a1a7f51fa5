import { analyzeLaps, getExclusions, getFirstLapNumber } from './lapAnalysis';

const SLOW_LAP_MEDIAN_PERCENT = 110;

/** The `lapIndex` of the first crossing, which precedes the laps and is not one of them. */
export const FIRST_CROSSING_INDEX = -1;

/** Returns one row per lap, numbered as on the official sheet. `lapIndex` refers to `laps`. */
export const buildLapRows = (session, laps, analysis = analyzeLaps(laps)) => {
  const exclusions = getExclusions(laps);
  const firstLapNumber = getFirstLapNumber(session);
  const { bestMs, medianMs } = analysis;
  const bestLapIndex = laps.findIndex(({ ms }, index) => ms === bestMs && !exclusions[index]);

  return laps.map(({ id, ms }, lapIndex) => ({
    id,
    lapIndex,
    lapNumber: firstLapNumber + lapIndex,
    label: `Lap ${firstLapNumber + lapIndex}`,
    ms,
    gapMs: exclusions[lapIndex] ? null : ms - bestMs,
    isExcluded: exclusions[lapIndex],
    isBest: lapIndex === bestLapIndex,
    isSlow: medianMs !== null && 100 * ms > SLOW_LAP_MEDIAN_PERCENT * medianMs,
  }));
};

/** Returns `lapRows` after a row for the session's first crossing, if it has one. */
export const prependFirstCrossingRow = ({ firstCrossingMs, firstCrossingIsLap }, lapRows) => {
  if (firstCrossingMs === null) return lapRows;
  const firstCrossingRow = {
    id: 'firstCrossing',
    lapIndex: FIRST_CROSSING_INDEX,
    label: firstCrossingIsLap ? 'Lap 1' : 'Start',
    ms: firstCrossingMs,
    isFirstCrossing: true,
  };
  return [firstCrossingRow, ...lapRows];
};
