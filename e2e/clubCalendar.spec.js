import {
  chooseOption,
  fillField,
  getButton,
  pickDate,
  pressButton,
  setOffline,
} from './support/actions';
import { test as clubTest } from './support/clubFixtures';
import { expect } from './support/fixtures';

const test = clubTest.extend({
  /** Adds an event to `club`. `openEvent(account)` returns a new phone that shows it. */
  openEvent: async ({ club, openClub }, provide) => {
    await club.insertRecord('clubEvents');
    await provide(async (account) => {
      const page = await openClub(account, 'Calendar');
      await chooseOption(page, 'List');
      await pressButton(page, /Club race/);
      return page;
    });
  },
});

const startNewEvent = async (page) => {
  await pressButton(page, 'Add your first event');
  await fillField(page, 'Title', 'Spring Cup');
  await pickDate(page, 'Start date', '2026-05-09');
};

test('shows a new event in its month', async ({ account, member, openClub }) => {
  const page = await openClub(account, 'Calendar');

  await startNewEvent(page);
  await pressButton(page, 'Save');

  await expect(getButton(page, 'May 9, 2026, 1 event')).toBeVisible();
  await expect(getButton(page, /Spring Cup/)).toContainText('9:00 AM – 5:00 PM');
  await expect.poll(() => member.pullRecords('clubEvents')).toHaveLength(1);
});

test('refuses an event that ends before it starts', async ({ account, openClub }) => {
  const page = await openClub(account, 'Calendar');
  await startNewEvent(page);

  await pickDate(page, 'End time', '08:00');
  await pressButton(page, 'Save');

  await expect(page.getByRole('alert')).toHaveText("It can't end before it starts.");
});

test('lets an admin edit an event', async ({ account, member, openEvent }) => {
  const page = await openEvent(account);

  await pressButton(page, 'Edit event');
  await fillField(page, 'Place', 'Hilltop Raceway');
  await pressButton(page, 'Save');

  await expect
    .poll(() => member.pullRecords('clubEvents'))
    .toMatchObject([{ place: 'Hilltop Raceway' }]);
});

test("shows a member's latest answer to the others", async ({ account, member, openEvent }) => {
  const adminPage = await openEvent(account);
  const memberPage = await openEvent(member);
  await chooseOption(memberPage, 'Not going');
  await adminPage.getByText('Not going · 1').waitFor();

  await chooseOption(memberPage, 'Going');

  await expect(adminPage.getByRole('heading', { name: '·' })).toHaveText([
    'Going · 1',
    'No answer yet · 1',
  ]);
});

test("keeps the latest answer of a member's two phones", async ({ member, openEvent }) => {
  const offlinePage = await openEvent(member);
  const onlinePage = await openEvent(member);
  await setOffline(offlinePage, true);
  await chooseOption(offlinePage, 'Going');
  await chooseOption(onlinePage, 'Going');
  await expect.poll(() => member.pullRecords('rsvps')).toHaveLength(1);

  await chooseOption(offlinePage, 'Not going');
  await setOffline(offlinePage, false);

  await expect.poll(() => member.pullRecords('rsvps')).toMatchObject([{ answer: 'no' }]);
});

test('does not count a removed member as going', async ({ account, member, club, openClub }) => {
  const event = await club.insertRecord('clubEvents');
  await club.insertRecord('rsvps', { clubEventId: event.id, answer: 'yes' }, member);
  const page = await openClub(account, 'Calendar');
  await chooseOption(page, 'List');
  await page.getByText('1 going').waitFor();

  await club.removeMember(member);

  await expect(page.getByText('1 going')).toBeHidden();
});

test('tells a member that the open event was deleted', async ({ account, member, openEvent }) => {
  const adminPage = await openEvent(account);
  const memberPage = await openEvent(member);

  await pressButton(adminPage, 'Delete event');
  await pressButton(adminPage, 'Delete');

  await expect(memberPage.getByText('This event was deleted')).toBeVisible();
});
