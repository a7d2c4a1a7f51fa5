import { computeTimeLost } from '../../src/domain/timeLost';
import { buildLaps } from '../support/laps';

const LAPS = buildLaps([20_000, 25_000, 20_000, 50_000, 20_000]);

test('sums what the slow laps cost against the median, excluded laps too', () => {
  expect(computeTimeLost({}, LAPS)).toMatchObject({ lapNumbers: [2, 4], lostMs: 35_000 });
});

test('numbers slow laps after a first crossing that counts as lap 1', () => {
  const session = { firstCrossingMs: 3000, firstCrossingIsLap: true };

  expect(computeTimeLost(session, LAPS).lapNumbers).toEqual([3, 5]);
});

test('projects the result of a timed run without the lost time', () => {
  expect(computeTimeLost({ durationSeconds: 130 }, LAPS).projectedResult).toEqual({
    lapCount: 7,
    totalMs: 140_000,
  });
});

test('projects no result for an open-ended run', () => {
  expect(computeTimeLost({ durationSeconds: null }, LAPS).projectedResult).toBeNull();
});

test.each([
  ['a lap is exactly 110% of the median', buildLaps([20_000, 20_000, 22_000])],
  ['there are no laps', []],
  ['every lap is excluded', buildLaps([20_000, 30_000], { 0: true, 1: true })],
])('finds no lost time when %s', (_, laps) => {
  expect(computeTimeLost({}, laps)).toBeNull();
});
