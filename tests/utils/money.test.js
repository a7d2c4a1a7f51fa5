import { formatMoney } from '../../src/utils/money';

test.each([
  [1200, 'USD', '$12.00'],
  [1200, 'JPY', '¥12'],
  [1250, 'JPY', '¥12.50'],
])('formats %i minor units of %s as %s', (minorUnits, currency, expected) => {
  expect(formatMoney(minorUnits, currency)).toBe(expected);
});
