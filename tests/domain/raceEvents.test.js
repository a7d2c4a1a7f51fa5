import {
  findBestResult,
  findFinalPosition,
  formatDaysToGo,
  getEventState,
  shiftEndDate,
} from '../../src/domain/raceEvents';
import { buildLaps } from '../support/laps';

const EVENT = { startDate: '2026-05-08', endDate: '2026-05-09', finishedAt: null };

test.each([
  ['2026-05-07', false, 'planned'],
  ['2026-05-07', true, 'active'],
  ['2026-05-08', false, 'active'],
  ['2026-05-09', false, 'active'],
  ['2026-05-10', true, 'finished'],
])('on %s, with hasSessions %s, the event is %s', (today, hasSessions, expectedState) => {
  expect(getEventState(EVENT, { today, hasSessions })).toBe(expectedState);
});

test('an event that was finished by hand is finished before its end date', () => {
  const event = { ...EVENT, finishedAt: '2026-05-08T16:00:00.000Z' };

  expect(getEventState(event, { today: '2026-05-08', hasSessions: true })).toBe('finished');
});

test.each([
  ['2026-05-07', 'Tomorrow'],
  ['2026-04-25', 'In 13 days'],
])('on %s the days to go read %j', (today, expectedText) => {
  expect(formatDaysToGo(EVENT, today)).toBe(expectedText);
});

test('an event keeps its length when its start date moves', () => {
  expect(shiftEndDate(EVENT, '2026-05-31')).toBe('2026-06-01');
});

describe('the best result', () => {
  const buildSession = (lapCount, lapMs, fields) => ({
    state: 'finished',
    sessionType: 'qualifier',
    carId: 'buggy',
    durationSeconds: 300,
    laps: buildLaps(Array(lapCount).fill(lapMs)),
    ...fields,
  });

  const findResult = (sessions, event = { carId: 'buggy' }) =>
    findBestResult(
      event,
      sessions,
      sessions.map(({ laps }) => laps),
    );

  test('has the most laps in the least time', () => {
    const sessions = [buildSession(14, 22_000), buildSession(15, 20_100), buildSession(15, 21_000)];

    expect(findResult(sessions)).toMatchObject({ lapCount: 15, totalMs: 301_500 });
  });

  test.each([
    ['a practice', { sessionType: 'practice' }],
    ['a final', { sessionType: 'final' }],
    ['a running session', { state: 'running' }],
    ["another car than the event's", { carId: 'truggy' }],
    ['a less frequent length', { durationSeconds: 420 }],
    ['a longer run without a length', { durationSeconds: null }],
  ])('does not come from %s', (_, fields) => {
    const sessions = [
      buildSession(21, 20_100, fields),
      buildSession(15, 21_000),
      buildSession(14, 22_000),
    ];

    expect(findResult(sessions).lapCount).toBe(15);
  });

  test('comes from the car with the most runs when the event has no car', () => {
    const sessions = [
      buildSession(16, 19_000, { carId: 'truggy' }),
      buildSession(15, 21_000),
      buildSession(14, 22_000),
    ];

    expect(findResult(sessions, { carId: null }).carId).toBe('buggy');
  });

  test('comes from a full run when a retirement has a shorter length', () => {
    const sessions = [buildSession(9, 20_100, { durationSeconds: 180 }), buildSession(15, 21_000)];

    expect(findResult(sessions).lapCount).toBe(15);
  });

  test('can come from a run without a length that lasted as long as the others', () => {
    const sessions = [
      buildSession(14, 22_000),
      buildSession(15, 21_000, { durationSeconds: null }),
    ];

    expect(findResult(sessions).lapCount).toBe(15);
  });

  test('is undefined without laps', () => {
    expect(findResult([buildSession(0)])).toBeUndefined();
  });
});

test.each([
  ['buggy', 5],
  [undefined, 2],
])('the final position for carId %p is %i', (carId, expectedPosition) => {
  const sessions = [
    { sessionType: 'qualifier', carId: 'buggy', finishPosition: 1 },
    { sessionType: 'final', carId: 'buggy', finishPosition: 5 },
    { sessionType: 'final', carId: 'truggy', finishPosition: 2 },
  ];

  expect(findFinalPosition(sessions, carId)).toBe(expectedPosition);
});
