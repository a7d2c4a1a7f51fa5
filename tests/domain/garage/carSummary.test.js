import {
  describeCarDeletion,
  describeLastService,
  sumCostMinorUnits,
} from '../../../src/domain/garage/carSummary';

const SERVICE_LOG = { category: 'service', date: '2020-05-02' };
const ENGINE_LOG = { category: 'engine', date: '2020-06-01' };

test.each([
  [[], 'No service logged yet'],
  [[SERVICE_LOG, ENGINE_LOG], 'Last service May 2, 2020'],
  [[ENGINE_LOG], 'Last entry Jun 1, 2020'],
])('the last service of %j reads "%s"', (logs, expectedText) => {
  expect(describeLastService(logs)).toBe(expectedText);
});

test('sums costs without rounding error', () => {
  expect(sumCostMinorUnits([{ cost: '0.10' }, { cost: '0.20' }, { cost: null }])).toBe(30);
});

test.each([
  [{}, /^Race events and lap times are kept/],
  [{ logCount: 1 }, /^This also deletes its 1 log entry\./],
  [{ logCount: 2, setupCount: 1, photoCount: 3 }, /its 2 log entries, 1 setup and 3 photos\./],
])('describes the deletion of a car with %j', (counts, expectedPattern) => {
  expect(describeCarDeletion(counts)).toMatch(expectedPattern);
});
