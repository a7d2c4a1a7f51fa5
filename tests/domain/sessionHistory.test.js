import {
  computePersonalBestGains,
  groupSessionsByVenue,
  searchSessions,
  summarizePace,
} from '../../src/domain/sessionHistory';

const EVENTS_BY_ID = new Map([['cup', { name: 'Spring Cup', venue: 'Valley Raceway' }]]);

test('groups event and practice sessions whose venues differ only in spelling', () => {
  const sessions = [{ eventId: 'cup' }, { venue: null }, { venue: 'valley  racewáy' }];

  expect(groupSessionsByVenue(sessions, EVENTS_BY_ID)).toMatchObject([
    { name: 'Valley Raceway', sessions: [sessions[0], sessions[2]] },
    { name: 'No venue', sessions: [sessions[1]] },
  ]);
});

test.each([
  ['the first session has nothing to beat', [20_000], [null]],
  ['a faster lap is a new best', [19_700, 20_000], [300, null]],
  ['an equal lap is not', [20_000, 20_000], [null, null]],
  ['the gain is against the best so far', [19_900, 21_000, 20_000], [100, null, null]],
  ['a later best does not remove an earlier one', [19_000, 19_700, 20_000], [700, 300, null]],
  ['sessions without laps are skipped', [19_700, null, 20_000, null], [300, null, null, null]],
])('personal bests: %s', (_, bestLapTimesMs, expected) => {
  expect(computePersonalBestGains(bestLapTimesMs)).toEqual(expected);
});

test('summarizes pace over the sessions that have each figure', () => {
  const analyses = [
    { bestMs: 19_000, averageMs: 20_000, consistencyPercent: 96 },
    { bestMs: 22_000, averageMs: 22_000, consistencyPercent: null },
    { bestMs: null, averageMs: null, consistencyPercent: null },
  ];

  expect(summarizePace(analyses)).toEqual({
    bestMs: 19_000,
    averageMs: 21_000,
    consistencyPercent: 96,
  });
});

test.each(['final', 'spring', 'valley', 'truggy final'])('finds a session by "%s"', (query) => {
  const sessions = [{ label: 'Final', eventId: 'cup', carId: 'car' }, { label: 'Practice' }];
  const records = { eventsById: EVENTS_BY_ID, cars: [{ id: 'car', name: 'Truggy' }] };

  expect(searchSessions(sessions, query, records)).toEqual([sessions[0]]);
});
