import { inferDurationSeconds, planImport } from '../../../src/domain/lapImport/importPlan';
import { isFirstLapPartial } from '../../../src/domain/parseLapTimes';

const NO_CROSSING = { firstCrossingMs: null, firstCrossingIsLap: false };
const EMPTY_TARGET = { ...NO_CROSSING, sessionType: 'practice', laps: [] };

const buildRun = (lapTimesMs, fields) => ({ ...NO_CROSSING, lapTimesMs, ...fields });
const buildTarget = (lapCount) => ({ ...EMPTY_TARGET, laps: Array(lapCount).fill({ ms: 20000 }) });

test.each([
  [[21000, 20000], 'final', true],
  [[21000, 20000], 'qualifier', false],
  [[16999, 25000, 20000], 'practice', true],
  [[17000, 25000, 20000], 'practice', false],
  [[5000], 'final', false],
  [[], 'final', false],
])('isFirstLapPartial of %j in a %s is %s', (lapTimesMs, sessionType, expected) => {
  expect(isFirstLapPartial({ lapTimesMs, sessionType })).toBe(expected);
});

test('moves a partial lap 1 to the first crossing, and keeps the exclusions with their laps', () => {
  const run = buildRun([4000, 20000, 9000], { exclusions: [null, null, true] });

  expect(planImport(run, EMPTY_TARGET, null)).toMatchObject({
    firstCrossing: { firstCrossingMs: 4000, firstCrossingIsLap: true },
    newLaps: [
      { ms: 20000, excluded: null },
      { ms: 9000, excluded: true },
    ],
  });
});

test("lets the driver's choice override the default", () => {
  const plan = planImport(buildRun([4000, 20000]), EMPTY_TARGET, false);

  expect(plan.firstCrossing).toEqual(NO_CROSSING);
});

test.each([
  ['the source marks the first crossing', buildRun([4000, 20000], { firstCrossingMs: 900 }), 0],
  ['the session has laps', buildRun([4000, 20000]), 1],
  ['the run has one lap', buildRun([4000]), 0],
])('offers no grid start when %s', (_, run, lapCount) => {
  expect(planImport(run, buildTarget(lapCount), true)).toMatchObject({
    canStartFromGrid: false,
    isGridStart: false,
  });
});

test('reports a first crossing that a started session cannot take', () => {
  const run = buildRun([20000], { firstCrossingMs: 3200 });

  expect(planImport(run, buildTarget(1), null)).toMatchObject({
    firstCrossing: NO_CROSSING,
    omittedCrossingMs: 3200,
  });
});

test('refuses a first lap under 2 seconds without a grid start', () => {
  expect(planImport(buildRun([1400, 20000]), EMPTY_TARGET, false).errorMessage).toBe(
    'The first time, 1.400, is too short for a full lap. Turn on the grid start, or correct it.',
  );
});

test.each([
  [4999, null],
  [5000, 'That makes 5,001 laps, and a session holds 5,000. Split them over several sessions.'],
])('checks the lap limit when one lap is added to %i', (lapCount, expectedMessage) => {
  expect(planImport(buildRun([20000]), buildTarget(lapCount), null).errorMessage).toBe(
    expectedMessage,
  );
});

test.each([
  [[290_000, 20_000], 'qualifier', 300],
  [[280_000, 20_000], 'final', 300],
  [[270_000, 20_000], 'qualifier', null],
  [[300_000, 20_000], 'qualifier', null],
  [[290_000, 20_000], 'practice', null],
])('inferDurationSeconds of %j in a %s is %p', (lapTimesMs, sessionType, expected) => {
  const plan = planImport(buildRun(lapTimesMs), EMPTY_TARGET, false);

  expect(inferDurationSeconds(plan, sessionType)).toBe(expected);
});
