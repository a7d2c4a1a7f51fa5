import { pairs, sum } from 'd3-array';
import * as fc from 'fast-check';

import { createTimerClock } from '../../../src/domain/timer/timerClock';
import { evaluateTap } from '../../../src/domain/timer/timerRules';
import { applyTap, applyUndo, buildRun, getLapTimes, START_TIME_MS } from '../../support/timerRun';

const RUN_OPTIONS = { seed: 20_260_508, numRuns: 500 };
const HOUR_MS = 3_600_000;

/** A phone that times a run. Its methods are the steps of a scenario. */
const createPhone = (options) => {
  let wallTimeMs = START_TIME_MS;
  let monotonicTimeMs = 1234.567;
  const clock = {
    getWallTimeMs: () => Math.floor(wallTimeMs),
    getMonotonicTimeMs: () => monotonicTimeMs,
  };

  const phone = {
    run: buildRun(options),
    timerClock: createTimerClock(clock),
    tapAfter: (durationMs) => {
      wallTimeMs += durationMs;
      monotonicTimeMs += durationMs;
      phone.run = applyTap(phone.run, phone.timerClock.convertTimestamp(monotonicTimeMs));
    },
    undoTap: () => {
      phone.run = applyUndo(phone.run);
    },
    suspendFor: (durationMs) => {
      wallTimeMs += durationMs;
      phone.timerClock.alignWithWallClock();
    },
    rebootFor: (durationMs) => {
      wallTimeMs += durationMs;
      monotonicTimeMs = 0;
      phone.timerClock = createTimerClock(clock);
      phone.run = JSON.parse(JSON.stringify(phone.run));
    },
    shiftWallClock: (offsetMs) => {
      wallTimeMs += offsetMs;
    },
  };
  return phone;
};

const runScenario = (steps, options) => {
  const phone = createPhone(options);
  steps.forEach(({ method, ms }) => phone[method](ms));
  return phone;
};

/** The reference model: a stack of accepted tap times on one clock that never stops. */
const computeExpectedLapTimes = (steps) => {
  const tapTimesMs = [0];
  let timeMs = 0;
  for (const { method, ms } of steps) {
    timeMs += ms;
    if (method === 'tapAfter' && timeMs - tapTimesMs.at(-1) >= 2000) tapTimesMs.push(timeMs);
    if (method === 'undoTap' && tapTimesMs.length > 1) tapTimesMs.pop();
  }
  return pairs(tapTimesMs, (startMs, endMs) => endMs - startMs).filter((ms) => ms <= HOUR_MS);
};

const buildStep = (method, ms) => fc.record({ method: fc.constant(method), ms });
const buildScenario = (...steps) => fc.array(fc.oneof(...steps), { maxLength: 60, size: 'max' });
const assertProperty = (...args) => fc.assert(fc.property(...args), RUN_OPTIONS);

const anyDuration = fc.oneof(fc.nat(3000), fc.nat(60_000), fc.nat(2 * HOUR_MS));
const anyOptions = fc.record({ startType: fc.constantFrom('rolling', 'grid') });
const tapStep = buildStep('tapAfter', anyDuration);
const wallClockStep = buildStep(
  'shiftWallClock',
  fc.oneof(
    anyDuration,
    anyDuration.map((ms) => -ms),
  ),
);
const steadyClockSteps = [
  { arbitrary: tapStep, weight: 4 },
  buildStep('undoTap', fc.constant(0)),
  buildStep('suspendFor', anyDuration),
  buildStep('rebootFor', anyDuration),
];
const anyScenario = buildScenario(...steadyClockSteps, wallClockStep);

test('laps equal the intervals between taps, across undo, suspension and reboot', () => {
  assertProperty(buildScenario(...steadyClockSteps), (steps) => {
    expect(getLapTimes(runScenario(steps).run)).toEqual(computeExpectedLapTimes(steps));
  });
});

test('a change of the wall clock in the foreground changes no lap', () => {
  assertProperty(buildScenario(tapStep, wallClockStep), (steps) => {
    const taps = steps.filter(({ method }) => method === 'tapAfter');

    expect(getLapTimes(runScenario(steps).run)).toEqual(computeExpectedLapTimes(taps));
  });
});

test('every lap is a whole number from 2 s to an hour, however the wall clock changes', () => {
  assertProperty(anyScenario, anyOptions, (steps, options) =>
    getLapTimes(runScenario(steps, options).run).every(
      (ms) => Number.isInteger(ms) && ms >= 2000 && ms <= HOUR_MS,
    ),
  );
});

test('the timer records exact laps again after any scenario', () => {
  assertProperty(anyScenario, anyOptions, (steps, options) => {
    const phone = runScenario(steps, options);

    [20_000, 20_000, 21_000].forEach(phone.tapAfter);

    expect(getLapTimes(phone.run).at(-1)).toBe(21_000);
  });
});

test('undo reverts any accepted tap', () => {
  assertProperty(anyScenario, anyOptions, anyDuration, (steps, options, delayMs) => {
    const { run, timerClock } = runScenario(steps, options);
    const timeMs = timerClock.getTimeMs() + delayMs;
    fc.pre(evaluateTap(run, timeMs).outcome !== 'rejected');

    expect(applyUndo(applyTap(run, timeMs))).toEqual(run);
  });
});

test('rounding does not accumulate over laps', () => {
  const fractionalLapMs = fc
    .integer({ min: 3e6, max: 6e7 })
    .map((microseconds) => microseconds / 1000);

  assertProperty(buildScenario(buildStep('tapAfter', fractionalLapMs)), (steps) => {
    const errorMs = sum(getLapTimes(runScenario(steps).run)) - sum(steps, ({ ms }) => ms);

    expect(Math.abs(errorMs)).toBeLessThan(0.51);
  });
});
