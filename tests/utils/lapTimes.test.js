import {
  formatConsistency,
  formatLapGap,
  formatLapTime,
  formatResult,
} from '../../src/utils/lapTimes';

test.each([
  [19_214, '19.214'],
  [19_416.5, '19.417'],
  [19_416.49, '19.416'],
  [59_999.5, '1:00.000'],
  [62_480, '1:02.480'],
  [3_600_000, '60:00.000'],
  [0, '0.000'],
  [null, '–'],
])('formatLapTime(%p) is %s', (ms, expected) => {
  expect(formatLapTime(ms)).toBe(expected);
});

test.each([
  [388, '+0.388'],
  [-163, '−0.163'],
])('formatLapGap(%p) is %s', (ms, expected) => {
  expect(formatLapGap(ms)).toBe(expected);
});

test.each([
  [14, 301_053, '14/5:01.053'],
  [3, 56_310, '3/0:56.310'],
  [1, 9500, '1/0:09.500'],
])('formatResult of %i laps in %i ms is %s', (lapCount, totalMs, expected) => {
  expect(formatResult({ lapCount, totalMs })).toBe(expected);
});

test.each([
  [94.3144, '94.31%'],
  [94.3148, '94.32%'],
  [91.2, '91.20%'],
  [100, '100.00%'],
  [null, '–'],
])('formatConsistency(%p) is %s', (percent, expected) => {
  expect(formatConsistency(percent)).toBe(expected);
});
