import {
  buildSessionFields,
  computeRunMinutes,
  sortSessionsNewestFirst,
} from '../../src/domain/timingSessions';
import { buildLaps } from '../support/laps';

const QUALIFIER = {
  event: { id: 'cup' },
  sessionType: 'qualifier',
  startedAt: '2026-05-08T12:00:00.000Z',
  carId: 'buggy',
};
const PRACTICE = { ...QUALIFIER, event: undefined, sessionType: 'practice' };

test.each([
  ['the next round', QUALIFIER, QUALIFIER, 'Qualifier 2'],
  ['another type', QUALIFIER, { ...QUALIFIER, sessionType: 'final' }, 'Final'],
  ['another car', QUALIFIER, { ...QUALIFIER, carId: 'truggy' }, 'Qualifier 1'],
  ['another event', QUALIFIER, { ...QUALIFIER, event: { id: 'trophy' } }, 'Qualifier 1'],
  ['the same day', PRACTICE, PRACTICE, 'Practice 2'],
  ['another day', PRACTICE, { ...PRACTICE, startedAt: '2026-05-10T12:00:00.000Z' }, 'Practice'],
])('numbers a session of %s', (_, first, second, expectedLabel) => {
  const sessions = [buildSessionFields(first, [])];

  expect(buildSessionFields(second, sessions).label).toBe(expectedLabel);
});

test('does not reuse a label after an earlier round was deleted', () => {
  const sessions = [{ ...buildSessionFields(QUALIFIER, []), label: 'Qualifier 2' }];

  expect(buildSessionFields(QUALIFIER, sessions).label).toBe('Qualifier 3');
});

test('rounds the result, with its first crossing, to whole run minutes', () => {
  expect(computeRunMinutes({ firstCrossingMs: 5000 }, buildLaps([325_000]))).toBe(6);
});

test('sorts sessions with the same start by creation, newest first', () => {
  const { startedAt } = QUALIFIER;
  const first = { startedAt, createdAt: '2026-05-10T09:00:00.000Z' };
  const second = { startedAt, createdAt: '2026-05-10T09:01:00.000Z' };
  const third = { startedAt, createdAt: '2026-05-10T09:02:00.000Z' };

  expect(sortSessionsNewestFirst([second, third, first])).toEqual([third, second, first]);
});
