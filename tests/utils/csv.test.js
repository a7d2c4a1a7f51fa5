import { formatCsv } from '../../src/utils/csv';
import { mockNumberLocale } from '../support/locale';

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+\n1'])('keeps the string %j as text', (cell) => {
  expect(formatCsv([[cell]])).toBe(`\uFEFF"'${cell}"`);
});

test('keeps a negative number numeric', () => {
  expect(formatCsv([[-96.5]])).toBe('\uFEFF-96.5');
});

describe('in a locale with a decimal comma', () => {
  mockNumberLocale('de-DE');

  test('writes semicolons, and a comma in numbers only', () => {
    expect(formatCsv([['17.5 motor', -96.5]])).toBe('\uFEFF17.5 motor;-96,5');
  });
});
