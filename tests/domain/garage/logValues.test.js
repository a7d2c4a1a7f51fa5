import {
  buildReminderLogValues,
  listPartSuggestions,
  listTitleSuggestions,
  sortLogsByRelevance,
} from '../../../src/domain/garage/logValues';
import { buildStoredRecord } from '../../support/storedRecord';

const CAR = { id: 'car', powerType: 'nitro' };

const buildLog = (fields) => buildStoredRecord('maintenanceLogs', { carId: CAR.id, ...fields });

test.each([
  ['nitro', 'engine', 'Glow plug'],
  ['gas', 'engine', 'Spark plug'],
  ['electric', 'engine', 'Motor bearings'],
  ['nitro', 'transmission', 'Clutch bearings'],
  ['electric', 'tires', 'New tires'],
])('the first title for a %s car in %s is "%s"', (powerType, category, expectedTitle) => {
  expect(listTitleSuggestions({ sortedLogs: [], car: { powerType }, category })[0]).toBe(
    expectedTitle,
  );
});

test('suggests this car’s latest titles, then other cars’, then common ones', () => {
  const logs = [
    buildLog({ title: 'Other car', carId: 'otherCar', date: '2026-05-09' }),
    buildLog({ title: 'Older', date: '2026-05-01' }),
    buildLog({ title: 'Newer', date: '2026-05-02' }),
    buildLog({ title: 'Other category', category: 'tires' }),
  ];

  const sortedLogs = sortLogsByRelevance(logs, CAR.id);
  const titles = listTitleSuggestions({ sortedLogs, car: CAR, category: 'service' });

  expect(titles.slice(0, 4)).toEqual(['Newer', 'Older', 'Other car', 'Brake pads']);
});

test('suggests each earlier part once, those of the category first', () => {
  const logs = [
    buildLog({ parts: ['O-ring', 'Bearing'] }),
    buildLog({ parts: ['P3 plug', 'Bearing'], category: 'engine' }),
  ];

  expect(listPartSuggestions({ sortedLogs: logs, category: 'engine' })).toEqual([
    'P3 plug',
    'Bearing',
    'O-ring',
  ]);
});

test.each([
  ['Shock rebuild', 'tuning'],
  ['Change diff oil', 'transmission'],
  ['Polish the body', 'service'],
])('the job of the reminder "%s" is logged under %s', (title, expectedCategory) => {
  const logs = [buildLog({ title: 'Shock rebuild', category: 'tuning' })];

  expect(buildReminderLogValues({ title, logId: null }, logs).category).toBe(expectedCategory);
});
