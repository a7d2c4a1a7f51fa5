import { sum } from 'd3-array';

import { analyzeLaps, computePace, computeResult } from './lapAnalysis';
import { buildLapRows } from './lapRows';

/**
 * Finds the laps over 110% of the median, excluded ones too, and their cost against the median.
 * `projectedResult` is the pace with those laps at the median, or null in an open-ended run.
 * Returns null when no lap is slow.
 */
export const computeTimeLost = (session, laps) => {
  const slowLaps = buildLapRows(session, laps).filter((row) => row.isSlow);
  if (slowLaps.length === 0) return null;

  const { medianMs } = analyzeLaps(laps);
  const lostMs = sum(slowLaps, ({ ms }) => ms - medianMs);
  const { lapCount, totalMs } = computeResult(session, laps);
  return {
    lapNumbers: slowLaps.map(({ lapNumber }) => lapNumber),
    lostMs,
    projectedResult: session.durationSeconds
      ? computePace({ lapCount, totalMs: totalMs - lostMs }, session.durationSeconds * 1000)
      : null,
  };
};
