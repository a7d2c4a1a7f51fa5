// An "amount" is a decimal string with two places. Sums use integer minor units, which are exact.
import { formatNumber } from './numbers';

const MINOR_UNITS_PER_UNIT = 100;

export const toMinorUnits = (amount) => Math.round(Number(amount ?? 0) * MINOR_UNITS_PER_UNIT);

/** `options` are further `Intl.NumberFormat` options. A fraction shows even in JPY. */
export const formatMoney = (minorUnits, currency, options) =>
  formatNumber(minorUnits / MINOR_UNITS_PER_UNIT, {
    style: 'currency',
    currency,
    ...(minorUnits % MINOR_UNITS_PER_UNIT !== 0 && { minimumFractionDigits: 2 }),
    ...options,
  });
