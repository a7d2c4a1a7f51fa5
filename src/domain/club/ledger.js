import { sort, sum } from 'd3-array';

import { getMemberName } from './members';
import { LEDGER_CATEGORIES, LEDGER_KINDS } from '../../constants/club';
import { formatCsv } from '../../utils/csv';
import { formatMoney, toMinorUnits } from '../../utils/money';
import { getOptionLabel } from '../../utils/text';

const CSV_HEADER = [
  'Date',
  'Type',
  'Category',
  'Description',
  'Amount',
  'Balance',
  'Currency',
  'Recorded by',
];

const toMajorUnits = (minorUnits) => minorUnits / 100;

export const getEntryYear = ({ date }) => date.slice(0, 4);

/** The server accepts any category. One that this release does not list is its own label. */
export const getLedgerCategory = (value) =>
  LEDGER_CATEGORIES.find((category) => category.value === value) ?? {
    ...getLedgerCategory('other'),
    value,
    label: value,
  };

/**
 * Returns the entries, oldest first, each with its `signedAmount` and the `balance` after it,
 * both in minor units. Entries of one day keep the order in which they were recorded.
 */
export const buildLedgerRows = (entries) => {
  let balance = 0;
  return sort(
    entries,
    (entry) => entry.date,
    (entry) => entry.createdAt,
    (entry) => entry.id,
  ).map((entry) => {
    const signedAmount = toMinorUnits(entry.amount) * (entry.kind === 'income' ? 1 : -1);
    balance += signedAmount;
    return { id: entry.id, date: entry.date, entry, signedAmount, balance };
  });
};

/** A null `year` or `category` matches every row. Rows keep the balance of the whole ledger. */
export const filterLedgerRows = (rows, { year, category }) =>
  rows.filter(
    ({ entry }) =>
      (year === null || getEntryYear(entry) === year) &&
      (category === null || entry.category === category),
  );

/** Both totals are positive, in minor units. */
export const sumLedgerRows = (rows) => ({
  income: sum(rows, ({ signedAmount }) => Math.max(signedAmount, 0)),
  expenses: sum(rows, ({ signedAmount }) => Math.max(-signedAmount, 0)),
});

/** Formats an amount with the decimals of `currency`, but no symbol: "2,418.50" or "−96.50". */
export const formatLedgerAmount = (minorUnits, currency) => {
  const text = formatMoney(Math.abs(minorUnits), currency, { currencyDisplay: 'code' });
  const digits = text.replace(currency, '').trim();
  return minorUnits < 0 ? `−${digits}` : digits;
};

export const formatLedgerCsv = (rows, { currency, roster }) =>
  formatCsv([
    CSV_HEADER,
    ...rows.map(({ entry, signedAmount, balance }) => [
      entry.date,
      getOptionLabel(LEDGER_KINDS, entry.kind),
      getLedgerCategory(entry.category).label,
      entry.note,
      toMajorUnits(signedAmount),
      toMajorUnits(balance),
      currency,
      getMemberName(roster, entry.createdBy),
    ]),
  ]);
