// Tells lap times from running totals where no heading does.
import { min, pairs, quantileSorted, range, sort, sum } from 'd3-array';

import { MIN_LAP_MS } from '../lapLimits';
import { createLineError } from './sourceText';

// Stopwatches round the lap and the total separately, some to tenths.
const ROUNDING_TOLERANCE_MS = 100;
const MAX_COLUMN_COUNT = 6;
// No real run gets at least 2 seconds slower on every one of this many laps.
const CONCLUSIVE_STEP_COUNT = 4;
const MIN_STEP_RATIO = 0.6;
const MAX_FIRST_TIME_RATIO = 2;
const MIN_SUMMED_LAP_COUNT = 3;

const areCumulative = (timesMs) => {
  const stepsMs = pairs(timesMs, (previousMs, ms) => ms - previousMs);
  if (stepsMs.length < 2 || min(stepsMs) < MIN_LAP_MS) return false;
  if (stepsMs.length >= CONCLUSIVE_STEP_COUNT) return true;

  const medianStepMs = quantileSorted(sort(stepsMs), 0.5);
  return (
    min(stepsMs) >= MIN_STEP_RATIO * medianStepMs &&
    timesMs[0] <= MAX_FIRST_TIME_RATIO * medianStepMs
  );
};

/** Throws when each of `laps` is about one lap longer than the one before it. */
export const rejectCumulativeTimes = (laps) => {
  if (areCumulative(laps.map((lap) => lap.ms))) throw createLineError('cumulative_times', laps[1]);
};

/** Throws when the last of `laps` is the sum of the others. Whole seconds can add up by chance. */
export const rejectUnlabeledTotal = (laps) => {
  if (laps.length <= MIN_SUMMED_LAP_COUNT) return;
  const lastLap = laps[laps.length - 1];
  const isSum = lastLap.ms === sum(laps.slice(0, -1), ({ ms }) => ms);
  if (isSum && lastLap.lapNumber === undefined && lastLap.ms % 1000 !== 0) {
    throw createLineError('unlabeled_total', lastLap);
  }
};

const isRunningTotal = (rows, lapIndex, totalIndex) =>
  rows.every((row, rowIndex) => {
    const elapsedBeforeMs = row[totalIndex].ms - row[lapIndex].ms;
    return rowIndex === 0
      ? elapsedBeforeMs >= -ROUNDING_TOLERANCE_MS
      : Math.abs(elapsedBeforeMs - rows[rowIndex - 1][totalIndex].ms) <= ROUNDING_TOLERANCE_MS;
  });

/**
 * Returns the index of the column of `rows` (lists of SourceLap) whose running total is another
 * column, or undefined. The rows may be oldest first or newest first.
 */
export const findLapColumnIndex = (rows) => {
  const columnCount = rows[0].length;
  if (rows.length < 2 || columnCount < 2 || columnCount > MAX_COLUMN_COUNT) return undefined;
  if (rows.some((row) => row.length !== columnCount)) return undefined;

  const indexes = range(columnCount);
  const rowOrders = [rows, rows.slice().reverse()];
  return indexes.find((lapIndex) =>
    indexes.some(
      (totalIndex) =>
        totalIndex !== lapIndex &&
        rowOrders.some((orderedRows) => isRunningTotal(orderedRows, lapIndex, totalIndex)),
    ),
  );
};
