import { min } from 'd3-array';

const PARTIAL_LAP_RATIO = 0.85;

/**
 * Returns whether lap 1 probably ran only from the grid to the line: in a final, or when it is
 * under 85% of the fastest other lap.
 */
export const isFirstLapPartial = ({ lapTimesMs, sessionType }) =>
  lapTimesMs.length > 1 &&
  (sessionType === 'final' || lapTimesMs[0] < PARTIAL_LAP_RATIO * min(lapTimesMs.slice(1)));

/** Makes lap 1 of `run` its first crossing, which counts in the result and in no statistic. */
export const applyGridStart = (run) => ({
  ...run,
  lapTimesMs: run.lapTimesMs.slice(1),
  exclusions: run.exclusions?.slice(1),
  firstCrossingMs: run.lapTimesMs[0],
  firstCrossingIsLap: true,
});
