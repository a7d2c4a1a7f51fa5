import { mean, min, quantileSorted, sort, sum } from 'd3-array';

const OUTLIER_MEDIAN_FACTOR = 2;

const computeMedian = (values) => quantileSorted(sort(values), 0.5) ?? null;

/** Returns, per lap, whether it is excluded: by the user's choice, or else as an outlier. */
export const getExclusions = (laps) => {
  const thresholdMs = OUTLIER_MEDIAN_FACTOR * computeMedian(laps.map(({ ms }) => ms));
  return laps.map(({ ms, excluded }) => excluded ?? ms > thresholdMs);
};

/** Uses the population standard deviation, as race control does. Null under two laps. */
const computeConsistencyPercent = (lapTimesMs) => {
  if (lapTimesMs.length < 2) return null;
  const averageMs = mean(lapTimesMs);
  const deviationMs = Math.sqrt(mean(lapTimesMs, (ms) => (ms - averageMs) ** 2));
  return 100 * (1 - deviationMs / averageMs);
};

/**
 * Computes the unrounded figures of the included laps. Each is null when there are too few.
 *
 * @param {{ms: number, excluded?: boolean|null}[]} laps In lap order.
 */
export const analyzeLaps = (laps) => {
  const exclusions = getExclusions(laps);
  const includedTimesMs = laps.filter((_, index) => !exclusions[index]).map(({ ms }) => ms);
  const bestMs = min(includedTimesMs) ?? null;
  const averageMs = mean(includedTimesMs) ?? null;

  return {
    bestMs,
    averageMs,
    medianMs: computeMedian(includedTimesMs),
    consistencyPercent: computeConsistencyPercent(includedTimesMs),
    idealGapMs: bestMs === null ? null : averageMs - bestMs,
  };
};

/** Computes the race result, which includes excluded laps and the time to the first crossing. */
export const computeResult = ({ firstCrossingMs = null, firstCrossingIsLap }, laps) => ({
  lapCount: laps.length + (firstCrossingMs !== null && firstCrossingIsLap ? 1 : 0),
  totalMs: (firstCrossingMs ?? 0) + sum(laps, ({ ms }) => ms),
});
