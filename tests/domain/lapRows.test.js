import { buildLapRows, prependFirstCrossingRow } from '../../src/domain/lapRows';
import { buildLaps } from '../support/laps';

test.each([
  [null, false, ['Lap 1', 'Lap 2']],
  [4200, true, ['Lap 1', 'Lap 2', 'Lap 3']],
  [4200, false, ['Start', 'Lap 1', 'Lap 2']],
])(
  'labels the rows for firstCrossingMs %p and firstCrossingIsLap %p as %j',
  (firstCrossingMs, firstCrossingIsLap, expected) => {
    const session = { firstCrossingMs, firstCrossingIsLap };
    const lapRows = buildLapRows(session, buildLaps([20_000, 21_000]));

    expect(prependFirstCrossingRow(session, lapRows).map(({ label }) => label)).toEqual(expected);
  },
);

test('measures gaps to the best included lap', () => {
  const rows = buildLapRows({}, buildLaps([9000, 20_400, 20_000], { 0: true }));

  expect(rows.map(({ gapMs }) => gapMs)).toEqual([null, 400, 0]);
});

test('marks only the first of two equal best laps', () => {
  const rows = buildLapRows({}, buildLaps([21_000, 20_000, 20_000]));

  expect(rows.map(({ isBest }) => isBest)).toEqual([false, true, false]);
});
