import { formatRunTime } from '../../../src/domain/garage/runTime';

test.each([
  [0, '0 min'],
  [59, '59 min'],
  [65, '1 h 05'],
  [60_012, '1,000 h 12'],
])('a run time of %i minutes reads "%s"', (minutes, expectedText) => {
  expect(formatRunTime(minutes)).toBe(expectedText);
});
