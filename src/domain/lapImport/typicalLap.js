// Tests one reading of an ambiguous value against the laps around it.
import { quantileSorted, sort } from 'd3-array';

const MIN_MEDIAN_RATIO = 0.85;
const MAX_MEDIAN_RATIO = 2;

/** Returns undefined when `laps` is empty. */
export const computeMedianMs = (laps) => quantileSorted(sort(laps.map(({ ms }) => ms)), 0.5);

/** Returns false when `medianMs` is undefined. */
export const isTypicalLap = (ms, medianMs) =>
  ms >= MIN_MEDIAN_RATIO * medianMs && ms <= MAX_MEDIAN_RATIO * medianMs;
