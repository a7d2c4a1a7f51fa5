import { range } from 'd3-array';

import { getTapAnnouncement, getTimedAnnouncement } from '../../../src/domain/timer/announcements';
import { applyTaps, buildRun } from '../../support/timerRun';

const listTimedAnnouncements = (options, lastSecond) =>
  range(-10, lastSecond + 1)
    .map((second) => [
      second,
      getTimedAnnouncement(
        { durationSeconds: null, isGridStart: false, fuelIntervalSeconds: null, ...options },
        second,
      ),
    ])
    .filter(([, text]) => text !== null);

test.each([
  ['lap', [20_440], '20.4'],
  ['lap', [20_000, 39_214], '19.2, best lap'],
  ['lap', [20_000, 40_000], '20.0'],
  ['lap', [62_400], '1 minute 2.4'],
  ['finished', [40_000, 81_000], '41.0. Finished, 2 laps in 1 minute 21 seconds'],
  ['restarted', [], 'New lap started'],
  ['rejected', [20_000], null],
])('the outcome %s after taps at %j is announced as %j', (outcome, offsetsMs, expectedText) => {
  expect(getTapAnnouncement(outcome, applyTaps(buildRun(), offsetsMs))).toBe(expectedText);
});

test('counts down to a grid start', () => {
  expect(listTimedAnnouncements({ isGridStart: true }, 600)).toEqual([
    [-10, 'Start in 10 seconds'],
    [-3, '3'],
    [-2, '2'],
    [-1, '1'],
    [0, 'Go'],
  ]);
});

test('announces the time left more often near the end', () => {
  expect(listTimedAnnouncements({ durationSeconds: 900 }, 1500)).toEqual([
    [300, '10 minutes left'],
    [600, '5 minutes left'],
    [660, '4 minutes left'],
    [720, '3 minutes left'],
    [780, '2 minutes left'],
    [840, '1 minute left'],
    [870, '30 seconds left'],
    [890, '10 seconds left'],
    [900, 'Time is up. Finish this lap'],
  ]);
});

test('announces a fuel stop at each interval', () => {
  expect(listTimedAnnouncements({ fuelIntervalSeconds: 450 }, 1000)).toEqual([
    [450, 'Pit for fuel'],
    [900, 'Pit for fuel'],
  ]);
});

test('announces no fuel stop when time is up', () => {
  const options = { durationSeconds: 900, fuelIntervalSeconds: 450 };

  expect(getTimedAnnouncement(options, 900)).toBe('Time is up. Finish this lap');
});
