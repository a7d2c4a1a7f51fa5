import { analyzeLaps } from '../../src/domain/lapAnalysis';
import { buildLapRows } from '../../src/domain/lapRows';
import { computeTimeLost } from '../../src/domain/timeLost';
import { buildLaps } from '../support/laps';

const LAPS = buildLaps([20_000, 25_000, 20_000, 50_000, 20_000]);

const findTimeLost = (session, laps) =>
  computeTimeLost(session, buildLapRows(session, laps), analyzeLaps(laps));

test('sums what the slow laps cost against the median, excluded laps too', () => {
  expect(findTimeLost({}, LAPS)).toMatchObject({ lapNumbers: [2, 4], lostMs: 35_000 });
});

test('numbers slow laps after a first crossing that counts as lap 1', () => {
  const session = { firstCrossingMs: 3000, firstCrossingIsLap: true };

  expect(findTimeLost(session, LAPS).lapNumbers).toEqual([3, 5]);
});

test('projects the result of a timed run without the lost time', () => {
  expect(findTimeLost({ durationSeconds: 130 }, LAPS).projectedResult).toEqual({
    lapCount: 7,
    totalMs: 140_000,
  });
});

test('projects no result for an open-ended run', () => {
  expect(findTimeLost({ durationSeconds: null }, LAPS).projectedResult).toBeNull();
});

test.each([
  ['a lap is exactly 110% of the median', buildLaps([20_000, 20_000, 22_000])],
  ['there are no laps', []],
  ['every lap is excluded', buildLaps([20_000, 30_000], { 0: true, 1: true })],
])('finds no lost time when %s', (_, laps) => {
  expect(findTimeLost({}, laps)).toBeNull();
});
