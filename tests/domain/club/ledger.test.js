import * as fc from 'fast-check';

import { buildRecord } from '../../../dev/recordFactory';
import {
  buildLedgerRows,
  filterLedgerRows,
  formatLedgerAmount,
  formatLedgerCsv,
  getLedgerCategory,
  sumLedgerRows,
} from '../../../src/domain/club/ledger';
import { buildRoster } from '../../../src/domain/club/members';

const buildEntry = (fields) =>
  buildRecord('ledgerEntries', { createdAt: '2026-05-08T09:00:00.000Z', ...fields });

const ROWS = buildLedgerRows([
  buildEntry({ date: '2026-05-05', kind: 'expense', amount: '96.50', category: 'prizes' }),
  buildEntry({ date: '2025-12-31', kind: 'income', amount: '200.00', category: 'raceFees' }),
  buildEntry({ date: '2026-05-08', kind: 'income', amount: '420.00', category: 'raceFees' }),
]);

const entriesArbitrary = fc.array(
  fc
    .record({
      date: fc.constantFrom('2026-05-07', '2026-05-08'),
      kind: fc.constantFrom('income', 'expense'),
      amount: fc.stringMatching(/^[1-9]\d{0,8}\.\d{2}$/),
    })
    .map(buildEntry),
  { minLength: 1, maxLength: 60, size: 'max' },
);

test('the final balance equals the sum in arbitrary precision', () => {
  const property = fc.property(entriesArbitrary, (entries) => {
    const expectedBalance = entries
      .map(({ kind, amount }) => BigInt(amount.replace('.', '')) * (kind === 'income' ? 1n : -1n))
      .reduce((total, amount) => total + amount);

    expect(buildLedgerRows(entries).at(-1).balance).toBe(Number(expectedBalance));
  });

  fc.assert(property, { seed: 8 });
});

test('the rows do not depend on the order in which entries arrive', () => {
  const property = fc.property(entriesArbitrary, (entries) => {
    expect(buildLedgerRows([...entries].reverse())).toEqual(buildLedgerRows(entries));
  });

  fc.assert(property, { seed: 8 });
});

test('entries of one day keep the order in which they were recorded', () => {
  const rows = buildLedgerRows([
    buildEntry({ id: 'a', createdAt: '2026-05-08T10:00:00.000Z' }),
    buildEntry({ id: 'b', createdAt: '2026-05-08T09:00:00.000Z' }),
  ]);

  expect(rows.map(({ id }) => id)).toEqual(['b', 'a']);
});

test.each([
  [{ year: null, category: null }, [20000, 10350, 52350]],
  [{ year: '2026', category: null }, [10350, 52350]],
  [{ year: null, category: 'raceFees' }, [20000, 52350]],
  [{ year: '2025', category: 'prizes' }, []],
])('the filter %j keeps the balances %j', (filter, expectedBalances) => {
  expect(filterLedgerRows(ROWS, filter).map(({ balance }) => balance)).toEqual(expectedBalances);
});

test('sums income and expenses separately', () => {
  expect(sumLedgerRows(ROWS)).toEqual({ income: 62000, expenses: 9650 });
});

test.each([
  [241850, 'USD', '2,418.50'],
  [-5, 'EUR', '−0.05'],
  [0, 'USD', '0.00'],
  [150000, 'JPY', '1,500'],
])('formats %d minor units of %s as %s', (minorUnits, currency, expectedText) => {
  expect(formatLedgerAmount(minorUnits, currency)).toBe(expectedText);
});

test('labels an unknown category with its value', () => {
  expect(getLedgerCategory('Raffle').label).toBe('Raffle');
});

test.each(['=1+1', '+1', '-1', '@A1'])('exports the note %s as text', (note) => {
  const rows = buildLedgerRows([buildEntry({ kind: 'expense', amount: '0.07', note })]);

  const csvText = formatLedgerCsv(rows, { currency: 'EUR', roster: buildRoster([], 'sam') });

  expect(csvText.split('\r\n')[1]).toBe(
    `2026-05-08,Expense,Other,"'${note}",-0.07,-0.07,EUR,Former member`,
  );
});
