import * as fc from 'fast-check';

import { computeResult } from '../../src/domain/lapAnalysis';
import {
  convertCrossingToLap,
  convertFirstLapToCrossing,
  deleteLap,
  editLap,
  getAvailableRepairs,
  insertLap,
  mergeWithNextLap,
  splitLap,
} from '../../src/domain/lapRepair';
import { FIRST_CROSSING_INDEX } from '../../src/domain/lapRows';
import { buildLaps, lapsArbitrary } from '../support/laps';

const buildRun = (laps, firstCrossingMs = null) => ({
  firstCrossingMs,
  firstCrossingIsLap: firstCrossingMs !== null,
  laps,
});

const getLapTimes = (run) => run.laps.map(({ ms }) => ms);
const getSortIndexes = (run) => run.laps.map(({ index }) => index);

const ROLLING_START_RUN = buildRun(buildLaps([20_000, 41_000, 22_000]));
const GRID_START_RUN = buildRun(buildLaps([20_000, 21_000]), 25_000);

test.each([
  ['editLap', (run) => editLap(run, 1, 21_000), [20_000, 21_000, 22_000]],
  ['insertLap at the start', (run) => insertLap(run, 0, 19_000), [19_000, 20_000, 41_000, 22_000]],
  ['insertLap at the end', (run) => insertLap(run, 3, 19_000), [20_000, 41_000, 22_000, 19_000]],
  ['deleteLap', (run) => deleteLap(run, 1), [20_000, 22_000]],
  ['splitLap', (run) => splitLap(run, 1, 20_400), [20_000, 20_400, 20_600, 22_000]],
  ['mergeWithNextLap', (run) => mergeWithNextLap(run, 1), [20_000, 63_000]],
])('%s changes the lap times', (_, repairRun, expected) => {
  expect(getLapTimes(repairRun(ROLLING_START_RUN))).toEqual(expected);
});

test.each([
  ['editLap', (run) => editLap(run, FIRST_CROSSING_INDEX, 900), 900, [20_000, 21_000]],
  ['deleteLap', (run) => deleteLap(run, FIRST_CROSSING_INDEX), null, [20_000, 21_000]],
  ['splitLap', (run) => splitLap(run, FIRST_CROSSING_INDEX, 3000), 3000, [22_000, 20_000, 21_000]],
  ['mergeWithNextLap', (run) => mergeWithNextLap(run, FIRST_CROSSING_INDEX), 45_000, [21_000]],
  ['convertCrossingToLap', convertCrossingToLap, null, [25_000, 20_000, 21_000]],
])('%s repairs the first crossing', (_, repairRun, expectedCrossingMs, expectedLapTimes) => {
  const run = repairRun(GRID_START_RUN);

  expect(run.firstCrossingMs).toBe(expectedCrossingMs);
  expect(getLapTimes(run)).toEqual(expectedLapTimes);
});

test('convertFirstLapToCrossing keeps the lap in the result', () => {
  const run = convertFirstLapToCrossing(ROLLING_START_RUN);

  expect(getLapTimes(run)).toEqual([41_000, 22_000]);
  expect(computeResult(run, run.laps)).toEqual({ lapCount: 3, totalMs: 83_000 });
});

test('a lap with a new time follows the outlier rule again', () => {
  const run = buildRun(buildLaps([41_000], { 0: true }));

  expect(editLap(run, 0, 21_000).laps[0].excluded).toBeNull();
});

test("a lap saved with the same time keeps the user's exclusion", () => {
  const run = buildRun(buildLaps([41_000], { 0: true }));

  expect(editLap(run, 0, 41_000).laps[0].excluded).toBe(true);
});

test('a deletion changes no other sort index', () => {
  expect(getSortIndexes(deleteLap(ROLLING_START_RUN, 0))).toEqual([1, 2]);
});

test.each([
  ['shifts the following laps up to the next gap', [0, 1, 9], [0, 1, 2, 9]],
  ['separates laps that have the same sort index', [4, 4, 4], [4, 5, 6, 7]],
])('an insertion %s', (_, sortIndexes, expected) => {
  const run = buildRun(sortIndexes.map((index) => ({ index, ms: 20_000 })));

  expect(getSortIndexes(insertLap(run, 1, 20_000))).toEqual(expected);
});

test.each([
  ['canSplit', 'a part would be under 2 s', [3999], 0],
  ['canMerge', 'the lap is the last', [20_000, 20_000], 1],
  ['canMerge', 'the sum is over an hour', [3_598_001, 2000], 0],
  ['canInsert', 'the session has 5,000 laps', Array(5000).fill(20_000), 0],
  ['canSplit', 'the session has 5,000 laps', Array(5000).fill(20_000), 0],
  ['canConvertToCrossing', 'the lap is not the first', [20_000, 20_000], 1],
])('%s is false when %s', (key, _, lapTimesMs, lapIndex) => {
  expect(getAvailableRepairs(buildRun(buildLaps(lapTimesMs)), lapIndex)[key]).toBe(false);
});

test('a first crossing under 2 s cannot become a lap', () => {
  expect(getAvailableRepairs(buildRun([], 1999), FIRST_CROSSING_INDEX).canConvertToLap).toBe(false);
});

describe('any sequence of splits and merges', () => {
  const stepsArbitrary = fc.array(fc.record({ isSplit: fc.boolean(), offset: fc.nat() }));

  const applyStep = (run, { isSplit, offset }) => {
    const lapIndex = FIRST_CROSSING_INDEX + (offset % (run.laps.length + 1));
    const ms = run.laps[lapIndex]?.ms ?? run.firstCrossingMs;
    const { canSplit, canMerge } = getAvailableRepairs(run, lapIndex);
    if (isSplit) return canSplit ? splitLap(run, lapIndex, ms - 2000) : run;
    return canMerge ? mergeWithNextLap(run, lapIndex) : run;
  };

  const assertAfterSteps = (predicate) => {
    const property = fc.property(lapsArbitrary, stepsArbitrary, (laps, steps) => {
      const run = buildRun(laps, 4000);
      return predicate(steps.reduce(applyStep, run), run);
    });
    fc.assert(property, { seed: 4, numRuns: 500 });
  };

  test('keeps the total time', () => {
    const getTotalMs = (run) => computeResult(run, run.laps).totalMs;

    assertAfterSteps((repairedRun, run) => getTotalMs(repairedRun) === getTotalMs(run));
  });

  test('keeps every lap between 2 s and an hour', () => {
    assertAfterSteps(({ laps }) => laps.every(({ ms }) => ms >= 2000 && ms <= 3_600_000));
  });

  test('keeps sort indexes strictly ascending', () => {
    assertAfterSteps(({ laps }) =>
      laps.slice(1).every((lap, index) => lap.index > laps[index].index),
    );
  });
});
