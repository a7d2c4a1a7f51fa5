// The checks that apply to every format: lap numbers, ambiguous colons and the range of times.
import { resolveColonTimes } from './colonTimes';
import { isFirstLapPartial } from './gridStart';
import { MAX_LAP_MS, MIN_LAP_MS } from '../lapLimits';
import { createLineError } from './sourceText';
import { isIntegerText } from './timeText';

/** Sources also list laps newest first or fastest first. Repeated numbers mean several runs. */
const sortByLapNumber = (laps) => {
  const areNumbersUnique = new Set(laps.map((lap) => lap.lapNumber)).size === laps.length;
  const isInOrder = laps.every((lap, index) => lap.lapNumber === laps[0].lapNumber + index);
  return areNumbersUnique && !isInOrder
    ? laps.slice().sort((first, second) => first.lapNumber - second.lapNumber)
    : laps;
};

/** Starts a new list wherever the lap numbers restart, and throws where one is skipped. */
const splitAtRestarts = (laps) => {
  if (laps.some((lap) => lap.lapNumber === undefined)) return [laps];

  const lapLists = [];
  let previousLapNumber = null;
  for (const lap of sortByLapNumber(laps)) {
    const { lapNumber } = lap;
    if (previousLapNumber === null || lapNumber <= Math.min(1, previousLapNumber)) {
      lapLists.push([]);
    } else if (lapNumber !== previousLapNumber + 1) {
      throw createLineError('lap_number_gap', lap, { lapNumber, previousLapNumber });
    }
    lapLists[lapLists.length - 1].push(lap);
    previousLapNumber = lapNumber;
  }
  return lapLists;
};

/** A full-length lap 0 is a lap, from a source that counts from zero. */
const startsWithFirstCrossing = (laps) =>
  laps[0].isFirstCrossing ||
  (laps[0].lapNumber === 0 && isFirstLapPartial({ lapTimesMs: laps.map((lap) => lap.ms) }));

const checkRanges = (laps, hasFirstCrossing) => {
  // From the grid, the line can be under 2 seconds away. A bare "1" is a stray lap number.
  const canStartShort = hasFirstCrossing || (laps.length > 1 && !isIntegerText(laps[0].value));
  laps.forEach((lap, index) => {
    if (lap.ms > MAX_LAP_MS) throw createLineError('lap_too_long', lap);
    if (lap.ms < MIN_LAP_MS && !(index === 0 && canStartShort)) {
      throw createLineError('lap_too_short', lap);
    }
  });
};

const buildRun = (label, sourceLaps) => {
  const hasFirstCrossing = startsWithFirstCrossing(sourceLaps);
  checkRanges(sourceLaps, hasFirstCrossing);
  const laps = hasFirstCrossing ? sourceLaps.slice(1) : sourceLaps;
  const exclusions = laps.map((lap) => lap.excluded ?? null);

  return {
    label: label || null,
    lapTimesMs: laps.map((lap) => lap.ms),
    firstCrossingMs: hasFirstCrossing ? sourceLaps[0].ms : null,
    firstCrossingIsLap: hasFirstCrossing && sourceLaps[0].lapNumber === 1,
    ...(exclusions.some((excluded) => excluded !== null) && { exclusions }),
  };
};

/** Validates a SourceRun and converts it to runs: none when it has no laps. */
export const buildRuns = ({ label, laps }) =>
  splitAtRestarts(laps)
    .map((runLaps) => buildRun(label, resolveColonTimes(runLaps)))
    .filter((run) => run.lapTimesMs.length > 0);
