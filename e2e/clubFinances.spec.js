import {
  chooseOption,
  fillField,
  getButton,
  openTab,
  pressButton,
  readSharedFile,
} from './support/actions';
import { test } from './support/clubFixtures';
import { expect } from './support/fixtures';

const ENTRIES = [
  {
    date: '2025-11-02',
    kind: 'income',
    amount: '420.00',
    category: 'raceFees',
    note: 'Coupe d’été',
  },
  { date: '2026-05-05', kind: 'expense', amount: '96.50', category: 'prizes', note: '=Trophies' },
];

const getFinancesTab = (page) => page.getByRole('tab', { name: 'Finances' });

const getBalance = (page, amount) => page.getByRole('group', { name: `Balance: ${amount}` });

test.beforeEach(async ({ club }) => {
  for (const entry of ENTRIES) await club.insertRecord('ledgerEntries', entry);
});

test('acceptance check 10: a plain member has no Finances tab and is refused the ledger', async ({
  member,
  club,
  openClub,
}) => {
  const page = await openClub(member, 'Members');

  await expect(getFinancesTab(page)).toBeHidden();
  await expect(member.api.sendRequest({ url: `/clubs/${club.id}/ledger` })).rejects.toMatchObject({
    status: 403,
  });
  expect(await member.pullRecords('ledgerEntries')).toEqual([]);
});

test('a new treasurer receives the earlier entries', async ({ account, member, openClub }) => {
  const adminPage = await openClub(account, 'Members');
  const memberPage = await openClub(member, 'Members');

  await pressButton(adminPage, /Robin Lee/);
  await chooseOption(adminPage, 'Treasurer');
  await openTab(memberPage, 'Finances');

  await expect(getBalance(memberPage, '$323.50')).toBeVisible();
});

test('losing the treasurer role removes the ledger from the phone', async ({
  member,
  club,
  openClub,
}) => {
  await club.setRole(member, 'treasurer');
  const page = await openClub(member, 'Finances');
  await getBalance(page, '$323.50').waitFor();

  await club.setRole(member, 'member');

  await expect(getFinancesTab(page)).toBeHidden();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain('Trophies');
});

test('records an expense typed with a decimal comma', async ({ account, openClub }) => {
  const page = await openClub(account, 'Finances');

  await pressButton(page, 'Add an entry');
  await chooseOption(page, 'Expense');
  await fillField(page, 'Amount', '23,4');
  await pressButton(page, 'Save');

  await expect(getBalance(page, '$300.10')).toBeVisible();
  await expect.poll(() => account.pullRecords('ledgerEntries')).toHaveLength(3);
});

test('refuses an amount of zero', async ({ account, openClub }) => {
  const page = await openClub(account, 'Finances');

  await pressButton(page, 'Add an entry');
  await fillField(page, 'Amount', '0');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText('Enter 0.01 or more.');
});

test('deleting an entry changes the balance', async ({ account, openClub }) => {
  const page = await openClub(account, 'Finances');

  await pressButton(page, /Trophies/);
  await pressButton(page, 'Delete entry');
  await pressButton(page, 'Delete');

  await expect(getBalance(page, '$420.00')).toBeVisible();
});

test('a year filter keeps the balance of the earlier years', async ({ account, openClub }) => {
  const page = await openClub(account, 'Finances');

  await pressButton(page, 'All years');
  await chooseOption(page, '2026');

  await expect(getButton(page, /Trophies/)).toContainText('323.50');
  await expect(getButton(page, /Coupe/)).toBeHidden();
});

test('exports a CSV with accents, numeric amounts and no formulas', async ({
  account,
  openClub,
}) => {
  const page = await openClub(account, 'Finances');

  const csvText = String(await readSharedFile(page, 'Export CSV'));

  expect(csvText.split('\r\n')).toEqual([
    '\uFEFFDate,Type,Category,Description,Amount,Balance,Currency,Recorded by',
    '2025-11-02,Income,Race fees,Coupe d’été,420,420,USD,Sam Carter',
    `2026-05-05,Expense,Prizes,"'=Trophies",-96.5,323.5,USD,Sam Carter`,
  ]);
});

test.describe("a removed treasurer's entry", () => {
  test.beforeEach(async ({ member, club }) => {
    await club.setRole(member, 'treasurer');
    await club.insertRecord('ledgerEntries', { amount: '10.00', note: 'Raffle' }, member);
    await club.removeMember(member);
  });

  test('stays in the balance', async ({ account, openClub }) => {
    const page = await openClub(account, 'Finances');

    await expect(getBalance(page, '$333.50')).toBeVisible();
  });

  test('is shown as recorded by a former member', async ({ account, openClub }) => {
    const page = await openClub(account, 'Finances');

    await pressButton(page, /Raffle/);

    await expect(page.getByText('Recorded by Former member')).toBeVisible();
  });
});
