import { range } from 'd3-array';

import { evaluateUndo, findCurrentRestart } from '../../../src/domain/timer/timerRules';
import { applyTaps, applyUndo, buildRun, getLapTimes } from '../../support/timerRun';

const HOUR_MS = 3_600_000;

describe('a tap', () => {
  test.each([
    [1999, []],
    [2000, [2000]],
    [3_600_000, [3_600_000]],
    [3_600_001, []],
  ])('after %i ms records %j', (offsetMs, expectedLapTimes) => {
    expect(getLapTimes(applyTaps(buildRun(), [offsetMs]))).toEqual(expectedLapTimes);
  });

  test('that is rejected does not restart the lap', () => {
    const run = applyTaps(buildRun(), [20_000, 20_900, 41_000]);

    expect(getLapTimes(run)).toEqual([20_000, 21_000]);
  });

  test('after more than an hour starts the next lap', () => {
    const run = applyTaps(buildRun(), [20_000, 2 * HOUR_MS, 2 * HOUR_MS + 21_000]);

    expect(getLapTimes(run)).toEqual([20_000, 21_000]);
  });

  test('after the wall clock was set back starts the next lap', () => {
    const run = applyTaps(buildRun(), [20_000, -HOUR_MS, -HOUR_MS + 21_000]);

    expect(getLapTimes(run)).toEqual([20_000, 21_000]);
  });

  test.each([
    [2 * HOUR_MS, 'longPause'],
    [-HOUR_MS, 'clockChange'],
  ])('at %i ms restarts the lap for the reason %s', (offsetMs, expectedReason) => {
    expect(findCurrentRestart(applyTaps(buildRun(), [offsetMs])).reason).toBe(expectedReason);
  });

  test('appends after the highest lap index', () => {
    const run = { ...buildRun(), laps: [{ index: 7, ms: 20_000 }] };

    expect(applyTaps(run, [41_000]).laps.at(-1)).toEqual({ index: 8, ms: 21_000 });
  });
});

describe('a grid start', () => {
  const gridRun = buildRun({ startType: 'grid' });

  test('ignores a tap during the countdown', () => {
    expect(applyTaps(gridRun, [300, 9999])).toEqual(gridRun);
  });

  test('accepts a first crossing under 2 s, and stores no lap for it', () => {
    expect(applyTaps(gridRun, [11_200])).toMatchObject({
      session: { firstCrossingMs: 1200, firstCrossingIsLap: true },
      laps: [],
    });
  });

  test('times the first full lap from the first crossing', () => {
    expect(getLapTimes(applyTaps(gridRun, [11_200, 31_200]))).toEqual([20_000]);
  });

  test('becomes a rolling start when the first tap comes after more than an hour', () => {
    const run = applyTaps(gridRun, [2 * HOUR_MS, 2 * HOUR_MS + 20_000]);

    expect(getLapTimes(run)).toEqual([20_000]);
  });
});

describe('the end of a run', () => {
  const timedRun = buildRun({ durationSeconds: 300 });

  test('does not come with a crossing before time is up', () => {
    expect(applyTaps(timedRun, [299_999]).session.state).toBe('running');
  });

  test('comes with the first crossing after time is up, whose lap counts', () => {
    expect(applyTaps(timedRun, [299_000, 319_000])).toMatchObject({
      session: { state: 'finished', runMinutes: 5 },
      laps: [{ ms: 299_000 }, { ms: 20_000 }],
    });
  });

  test('comes with lap 5,000', () => {
    const run = { ...buildRun(), laps: range(4999).map((index) => ({ index, ms: 2000 })) };

    expect(applyTaps(run, [5000 * 2000]).session.state).toBe('finished');
  });
});

describe('undo', () => {
  test("gives the last tap's time back to the running lap", () => {
    const run = applyUndo(applyTaps(buildRun(), [20_000, 27_000]));

    expect(getLapTimes(applyTaps(run, [41_000]))).toEqual([20_000, 21_000]);
  });

  test('removes a first crossing', () => {
    const run = applyUndo(applyTaps(buildRun({ startType: 'grid' }), [11_200]));

    expect(run.session.firstCrossingMs).toBeNull();
  });

  test('keeps the last lap when the last tap recorded none', () => {
    const run = applyUndo(applyTaps(buildRun(), [20_000, 2 * HOUR_MS]));

    expect(getLapTimes(run)).toEqual([20_000]);
  });

  test('has nothing to remove before the first tap', () => {
    expect(evaluateUndo(buildRun())).toBeNull();
  });
});
