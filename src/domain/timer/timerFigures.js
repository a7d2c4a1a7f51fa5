import { range } from 'd3-array';

import { computeResult, findBestLapMs } from '../lapAnalysis';

/**
 * Compares the last lap with the best of the laps before it. `lastMs` is null without a lap, and
 * `gapMs` without two.
 */
export const compareLastLap = (laps) => {
  const lastMs = laps.at(-1)?.ms ?? null;
  const previousBestMs = findBestLapMs(laps.slice(0, -1));
  const gapMs = previousBestMs === null ? null : lastMs - previousBestMs;
  return { lastMs, gapMs, isNewBest: gapMs !== null && gapMs < 0 };
};

const padTwoDigits = (value) => String(value).padStart(2, '0');

/** Formats whole seconds as "2:08" or "1:02:08". */
export const formatClockTime = (totalSeconds) => {
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const secondsText = padTwoDigits(totalSeconds % 60);
  return hours > 0
    ? `${hours}:${padTwoDigits(minutes)}:${secondsText}`
    : `${minutes}:${secondsText}`;
};

/**
 * Returns a session's clock as `{text, label, progress}`. It counts down from `durationSeconds`,
 * or up when that is null.
 */
export const describeSessionTime = (durationSeconds, elapsedSeconds) => {
  const runSeconds = Math.max(elapsedSeconds, 0);
  if (durationSeconds === null) {
    return { text: formatClockTime(runSeconds), label: 'total', progress: null };
  }
  const secondsLeft = Math.max(durationSeconds - runSeconds, 0);
  return {
    text: formatClockTime(secondsLeft),
    label: secondsLeft > 0 ? 'left' : 'final lap',
    progress: runSeconds / durationSeconds,
  };
};

/**
 * Returns the last `count` laps as `{number, ms, gapMs}`, latest first. `gapMs` is the difference
 * to the best lap, and null for the first crossing of a grid start.
 */
export const listRecentLaps = ({ session, laps }, count) => {
  const bestMs = findBestLapMs(laps);
  const { lapCount } = computeResult(session, laps);
  return range(Math.min(count, lapCount)).map((offset) => {
    const lap = laps.at(-1 - offset);
    return {
      number: lapCount - offset,
      ms: lap ? lap.ms : session.firstCrossingMs,
      gapMs: lap && bestMs !== null ? lap.ms - bestMs : null,
    };
  });
};
