import { mean, min, quantileSorted, sum } from 'd3-array';

const OUTLIER_MEDIAN_FACTOR = 2;

const sortAscending = (values) => [...values].sort((first, second) => first - second);

const getMedian = (sortedValues) => quantileSorted(sortedValues, 0.5) ?? null;

/** Returns, per lap, whether it is excluded: by the user's choice, or else as an outlier. */
export const getExclusions = (laps) => {
  const thresholdMs = OUTLIER_MEDIAN_FACTOR * getMedian(sortAscending(laps.map(({ ms }) => ms)));
  return laps.map(({ ms, excluded }) => excluded ?? ms > thresholdMs);
};

/** Uses the population standard deviation, as race control does. Null under two laps. */
const computeConsistencyPercent = (lapTimesMs) => {
  if (lapTimesMs.length < 2) return null;
  const averageMs = mean(lapTimesMs);
  const deviationMs = Math.sqrt(mean(lapTimesMs, (ms) => (ms - averageMs) ** 2));
  return 100 * (1 - deviationMs / averageMs);
};

const computeTopAverageMs = (sortedTimesMs, lapCount) =>
  sortedTimesMs.length < lapCount ? null : mean(sortedTimesMs.slice(0, lapCount));

/** An excluded lap interrupts a sequence: the laps before and after it are not adjacent. */
const computeBest3ConsecutiveMs = (lapTimesMs, exclusions) =>
  min(lapTimesMs.slice(0, -2), (ms, index) =>
    exclusions[index] || exclusions[index + 1] || exclusions[index + 2]
      ? null
      : ms + lapTimesMs[index + 1] + lapTimesMs[index + 2],
  ) ?? null;

/**
 * Computes the unrounded figures of the included laps. Each is null when there are too few.
 *
 * @param {{ms: number, excluded?: boolean|null}[]} laps In lap order.
 */
export const analyzeLaps = (laps) => {
  const exclusions = getExclusions(laps);
  const allTimesMs = laps.map(({ ms }) => ms);
  const includedTimesMs = sortAscending(allTimesMs.filter((_, index) => !exclusions[index]));
  const bestMs = includedTimesMs[0] ?? null;
  const averageMs = mean(includedTimesMs) ?? null;

  return {
    bestMs,
    averageMs,
    medianMs: getMedian(includedTimesMs),
    consistencyPercent: computeConsistencyPercent(includedTimesMs),
    idealGapMs: bestMs === null ? null : averageMs - bestMs,
    top5AverageMs: computeTopAverageMs(includedTimesMs, 5),
    top10AverageMs: computeTopAverageMs(includedTimesMs, 10),
    top15AverageMs: computeTopAverageMs(includedTimesMs, 15),
    best3ConsecutiveMs: computeBest3ConsecutiveMs(allTimesMs, exclusions),
    allLapsConsistencyPercent: computeConsistencyPercent(allTimesMs),
    excludedLapCount: laps.length - includedTimesMs.length,
  };
};

/** Equals `analyzeLaps(laps).bestMs`. The fastest lap is never an outlier, so it rarely sorts. */
export const findBestLapMs = (laps) =>
  laps.some((lap) => lap.excluded) ? analyzeLaps(laps).bestMs : (min(laps, ({ ms }) => ms) ?? null);

/** Returns the number of the first full lap: 2 when the first crossing counts as lap 1. */
export const getFirstLapNumber = ({ firstCrossingMs = null, firstCrossingIsLap }) =>
  firstCrossingMs !== null && firstCrossingIsLap ? 2 : 1;

/** Computes the race result, which includes excluded laps and the time to the first crossing. */
export const computeResult = (session, laps) => ({
  lapCount: getFirstLapNumber(session) - 1 + laps.length,
  totalMs: (session.firstCrossingMs ?? 0) + sum(laps, ({ ms }) => ms),
});

/** A comparator that sorts the better result first: more laps, then less time. */
export const compareResults = (first, second) =>
  second.lapCount - first.lapCount || first.totalMs - second.totalMs;

/** Projects a result to the first crossing at or after `durationMs`. Null without a timed lap. */
export const computePace = ({ lapCount, totalMs }, durationMs) => {
  if (lapCount === 0 || totalMs === 0) return null;
  const projectedLapCount = Math.max(lapCount, Math.ceil((durationMs * lapCount) / totalMs));
  return { lapCount: projectedLapCount, totalMs: (projectedLapCount * totalMs) / lapCount };
};
