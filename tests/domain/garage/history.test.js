import Papa from 'papaparse';

import {
  addLogsToHistory,
  buildRacingHistory,
  buildSearchTexts,
} from '../../../src/domain/garage/history';
import { formatHistoryCsv } from '../../../src/domain/garage/historyCsv';
import { groupByMonth } from '../../../src/domain/monthSections';
import { mockNumberLocale } from '../../support/locale';
import { buildStoredRecord, toInstant } from '../../support/storedRecord';

const buildEntries = ({ logs = [], ...records }) =>
  addLogsToHistory(
    buildRacingHistory({ carId: 'car', sessions: [], setups: [], allEvents: [], ...records }),
    logs,
  );

const buildLog = (fields) => buildStoredRecord('maintenanceLogs', fields);

const parseCsvRows = (entries, laps) =>
  Papa.parse(formatHistoryCsv(entries, { currency: 'EUR', getLaps: () => laps }), { header: true })
    .data;

test('merges logs, sessions, events and setups, newest first', () => {
  const event = buildStoredRecord('raceEvents', { carId: 'car', startDate: '2026-05-08' });
  const startedAt = toInstant('2026-05-08T10:00');

  const entries = buildEntries({
    logs: [buildLog({ date: '2026-05-07' })],
    sessions: [buildStoredRecord('timingSessions', { eventId: event.id, startedAt })],
    setups: [buildStoredRecord('setups', { createdAt: toInstant('2026-05-08T11:00') })],
    allEvents: [event],
  });

  expect(entries.map(({ title }) => title)).toEqual([
    'Kit setup',
    'Spring Cup · Practice',
    'Spring Cup',
    'Shock rebuild',
  ]);
});

test('omits the events of other cars', () => {
  const allEvents = [buildStoredRecord('raceEvents', { carId: 'otherCar' })];

  expect(buildEntries({ allEvents })).toEqual([]);
});

test('groups entries by month and year', () => {
  const logs = ['2025-05-31', '2026-05-01', '2026-05-31'].map((date) => buildLog({ date }));

  const sections = groupByMonth(buildEntries({ logs }));

  expect(sections.map(({ title, data }) => [title, data.length])).toEqual([
    ['May 2026', 2],
    ['May 2025', 1],
  ]);
});

test('a log is searched by title, category, notes, parts and month', () => {
  const logs = [buildLog({ notes: 'Très gritty', parts: ['O-ring'] })];

  expect(buildSearchTexts(buildEntries({ logs }))).toEqual([
    'shock rebuild · servicing · tres gritty · o-ring · may 2026',
  ]);
});

test('the CSV keeps quotes, commas and line breaks in notes', () => {
  const logs = [buildLog({ notes: 'Used "soft", not hard\nCheck again' })];

  expect(parseCsvRows(buildEntries({ logs }))).toMatchObject([
    { Notes: 'Used "soft", not hard\nCheck again' },
  ]);
});

test('the CSV has a session’s result', () => {
  const entries = buildEntries({ sessions: [buildStoredRecord('timingSessions')] });

  expect(parseCsvRows(entries, [{ ms: 19_214 }, { ms: 20_000 }])).toMatchObject([
    { Laps: '2', 'Total time (s)': '39.214', 'Best lap (s)': '19.214' },
  ]);
});

describe('in a locale with a decimal comma', () => {
  mockNumberLocale('de-DE');

  test.each([
    ['12.05', '12,05'],
    [null, ''],
  ])('the CSV has the cost %j as %j', (cost, expectedCell) => {
    const logs = [buildLog({ cost })];

    expect(parseCsvRows(buildEntries({ logs }))).toMatchObject([{ 'Cost (EUR)': expectedCell }]);
  });
});
