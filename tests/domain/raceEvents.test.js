import {
  findBestResult,
  formatDaysToGo,
  getEventState,
  shiftEndDate,
} from '../../src/domain/raceEvents';
import { buildLaps } from '../support/laps';

const EVENT = { startDate: '2026-05-08', endDate: '2026-05-09', finishedAt: null };

const buildSession = (sessionType, state = 'finished') => ({ sessionType, state });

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
  test('has the most laps in the least time', () => {
    const sessions = ['qualifier', 'qualifier', 'qualifier'].map((type) => buildSession(type));
    const sessionLaps = [[20_000], [21_000, 21_000], [22_000, 22_000]].map((ms) => buildLaps(ms));

    expect(findBestResult(sessions, sessionLaps)).toMatchObject({ lapCount: 2, totalMs: 42_000 });
  });

  test('comes from a qualifier even when a practice was longer', () => {
    const sessions = [buildSession('practice'), buildSession('qualifier')];
    const sessionLaps = [buildLaps([20_000, 20_000]), buildLaps([21_000])];

    expect(findBestResult(sessions, sessionLaps)).toMatchObject({ lapCount: 1, totalMs: 21_000 });
  });

  test('omits a running session', () => {
    const sessions = [buildSession('qualifier', 'running')];

    expect(findBestResult(sessions, [buildLaps([20_000])])).toBeUndefined();
  });
});
