import { analyzeLaps, computeResult } from '../../src/domain/lapAnalysis';
import {
  buildComparisonRows,
  getComparisonNames,
  groupComparisonCandidates,
} from '../../src/domain/sessionComparison';
import { buildLaps } from '../support/laps';

const buildReport = (lapTimesMs, durationSeconds = null) => {
  const laps = buildLaps(lapTimesMs);
  return {
    session: { durationSeconds },
    analysis: analyzeLaps(laps),
    result: computeResult({}, laps),
  };
};

test.each([
  ['Best lap', [19_000, 25_000], [20_000, 20_000], [true, false]],
  ['Consistency', [19_000, 25_000], [20_000, 20_000], [false, true]],
  ['Result', [19_000], [30_000, 30_000], [false, true]],
  ['Average', [20_000, 20_000, 20_001], [20_000], [false, false]],
  ['Best lap', [20_000], [], [false, false]],
])('marks the better %s of %j and %j as %j', (label, firstTimesMs, secondTimesMs, expected) => {
  const rows = buildComparisonRows([buildReport(firstTimesMs), buildReport(secondTimesMs)]);

  const { cells } = rows.find((row) => row.label === label);
  expect(cells.map(({ isBetter }) => isBetter)).toEqual(expected);
});

test('marks neither result when the sessions have different lengths', () => {
  const reports = [buildReport([30_000, 31_000], 60), buildReport([40_000, 40_000, 41_000], 120)];

  const { cells } = buildComparisonRows(reports).find(({ label }) => label === 'Result');

  expect(cells.map(({ isBetter }) => isBetter)).toEqual([false, false]);
});

describe('getComparisonNames', () => {
  const session = { label: 'Final', startedAt: '2020-05-08T12:00:00.000Z' };

  test('uses the labels when they differ', () => {
    const reports = [{ session }, { session: { ...session, label: 'Practice' } }];

    expect(getComparisonNames(reports)).toEqual(['Final', 'Practice']);
  });

  test('uses the cars when the labels and dates are equal', () => {
    const reports = [
      { session, car: { name: 'Buggy 8' } },
      { session, car: { name: 'Truggy' } },
    ];

    expect(getComparisonNames(reports)).toEqual(['Buggy 8', 'Truggy']);
  });

  test('tells apart two sessions with equal details', () => {
    expect(getComparisonNames([{ session }, { session }])).toEqual([
      'This session',
      'Other session',
    ]);
  });
});

test('offers sessions of the same event, then the same venue, then the rest', () => {
  const eventsById = new Map([['cup', { venue: 'Valley Raceway' }]]);
  const sessions = [
    { id: 'current', eventId: 'cup' },
    { id: 'otherVenue', venue: 'Hilltop' },
    { id: 'sameVenue', venue: 'Valley Raceway' },
    { id: 'sameEvent', eventId: 'cup' },
  ];

  const sections = groupComparisonCandidates(sessions[0], sessions, eventsById);

  expect(sections.map(({ data }) => data.map(({ id }) => id))).toEqual([
    ['sameEvent'],
    ['sameVenue'],
    ['otherVenue'],
  ]);
});
