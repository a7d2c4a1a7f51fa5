import { describeSessionTime, listRecentLaps } from '../../../src/domain/timer/timerFigures';
import { applyTaps, buildRun } from '../../support/timerRun';

test.each([
  [300, 172, '2:08', 'left'],
  [300, -5, '5:00', 'left'],
  [300, 310, '0:00', 'final lap'],
  [null, 3728, '1:02:08', 'total'],
])(
  'a duration of %j s shows second %i as %s %s',
  (durationSeconds, elapsedSeconds, text, label) => {
    expect(describeSessionTime(durationSeconds, elapsedSeconds)).toMatchObject({ text, label });
  },
);

test('lists the first crossing of a grid start as lap 1, without a gap', () => {
  const run = applyTaps(buildRun({ startType: 'grid' }), [11_200, 31_200, 51_588]);

  expect(listRecentLaps(run, 5)).toEqual([
    { number: 3, ms: 20_388, gapMs: 388 },
    { number: 2, ms: 20_000, gapMs: 0 },
    { number: 1, ms: 1200, gapMs: null },
  ]);
});
