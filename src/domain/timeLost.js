import { sum } from 'd3-array';

import { computePace, computeResult } from './lapAnalysis';

/**
 * Sums what the slow laps of `lapRows` cost against the median, excluded laps too.
 * `projectedResult` is the pace with those laps at the median, or null in an open-ended run.
 * Returns null when no lap is slow.
 */
export const computeTimeLost = (session, lapRows, { medianMs }) => {
  const slowLaps = lapRows.filter((row) => row.isSlow);
  if (slowLaps.length === 0) return null;

  const lostMs = sum(slowLaps, ({ ms }) => ms - medianMs);
  const { lapCount, totalMs } = computeResult(session, lapRows);
  return {
    lapNumbers: slowLaps.map(({ lapNumber }) => lapNumber),
    lostMs,
    projectedResult: session.durationSeconds
      ? computePace({ lapCount, totalMs: totalMs - lostMs }, session.durationSeconds * 1000)
      : null,
  };
};
