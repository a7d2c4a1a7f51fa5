import { addDays } from 'date-fns/addDays';

import { captureScreen } from './captureScreen';
import { toDateString } from '../../src/utils/dates';
import {
  chooseOption,
  fillField,
  openTab,
  pickFiles,
  pressButton,
  setOffline,
} from '../support/actions';
import {
  createTestClub,
  IMAGE_PATH,
  PDF_FILE,
  sendChatMessage,
  test,
  uploadDocument,
} from '../support/clubFixtures';

const LONG_TITLE = 'Regional off-road championship warm-up, with open practice and a barbecue';

const getDate = (dayOffset) => toDateString(addDays(Date.now(), dayOffset));

const getInstant = (dayOffset, time) => new Date(`${getDate(dayOffset)}T${time}`).toISOString();

const captureAfterPress = async (page, buttonName, screenName) => {
  await pressButton(page, buttonName);
  await captureScreen(page, screenName);
};

test('a new club', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openTab(page, 'Club');
  await captureScreen(page, 'club-empty');
  await pressButton(page, 'Join with a code');
  await fillField(page, 'Invite code', 'ACDE 3467');
  await captureAfterPress(page, 'Join', 'club-join-error');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Create your first club');
  await captureScreen(page, 'club-create');
  await fillField(page, 'Club name', 'Valley RC Club');
  await pressButton(page, 'Create');
  for (const section of ['Calendar', 'Finances', 'Docs', 'Tasks', 'Chat']) {
    await openTab(page, section);
    await captureScreen(page, `club-${section.toLowerCase()}-empty`);
  }
  await captureAfterPress(page, 'More', 'club-menu');
  await captureAfterPress(page, 'Delete club', 'club-delete');
});

test('members', async ({ account, member, club, createAccount, openClub }) => {
  for (const displayName of [
    'Zoë Müller',
    'Kenji Sato',
    'Maximiliana Featherstonehaugh-Rodríguez',
  ]) {
    await club.addMember(await createAccount({ displayName }));
  }
  await club.setRole(member, 'treasurer');
  await club.insertRecord('messages', {}, member);
  const otherClub = await createTestClub(member, 'Winter Carpet League of the Northern Counties');
  await otherClub.addMember(account);
  await otherClub.insertRecord('messages');
  const page = await openClub(account, 'Members');
  await captureScreen(page, 'club-members');
  await captureAfterPress(page, /Robin Lee/, 'club-member');
  await captureAfterPress(page, 'Remove from club', 'club-member-remove');
  await pressButton(page, 'Cancel');
  await setOffline(page, true);
  await captureAfterPress(page, 'Close', 'club-members-offline');
  await captureAfterPress(page, 'Switch club', 'club-switch');
  await chooseOption(page, /Winter Carpet/);
  await captureScreen(page, 'club-members-as-member');
  await setOffline(page, false);
  await pressButton(page, 'More');
  await captureAfterPress(page, 'Leave club', 'club-leave');
});

test('leaving after the others have gone', async ({ account, member, club, openClub }) => {
  await club.setRole(member, 'admin');
  const page = await openClub(account, 'Members');
  await pressButton(page, 'More');
  await pressButton(page, 'Leave club');
  await page.getByText('Leave Valley RC Club?').waitFor();
  await club.removeMember(member);
  await pressButton(page, 'Leave club');
  await page.getByText("You're the only member now").waitFor();
  await captureScreen(page, 'club-leave-refused');
});

test('calendar', async ({ account, member, club, openClub }) => {
  const events = [];
  for (const [title, place, startDay, endDay] of [
    ['Club race, round 3', 'Valley Raceway', 2, 2],
    ['Track work day', null, 8, 8],
    [LONG_TITLE, 'Hilltop Off-Road Park', 15, 16],
    ['Club race, round 2', 'Valley Raceway', -5, -5],
    ['Season final', 'Valley Raceway', -400, -400],
  ]) {
    const times = { startsAt: getInstant(startDay, '09:00'), endsAt: getInstant(endDay, '16:30') };
    events.push(await club.insertRecord('clubEvents', { title, place, ...times }));
  }
  await club.insertRecord('rsvps', { clubEventId: events[0].id, answer: 'yes' });
  await club.insertRecord('rsvps', { clubEventId: events[1].id, answer: 'no' });
  await club.insertRecord('rsvps', { clubEventId: events[1].id, answer: 'yes' }, member);
  const page = await openClub(account, 'Calendar');
  await captureScreen(page, 'club-calendar');
  await pressButton(page, 'Next month');
  await captureAfterPress(page, / 27, /, 'club-calendar-empty-day');
  await chooseOption(page, 'List');
  await captureScreen(page, 'club-calendar-list');
  await captureAfterPress(page, /round 3/, 'club-event');
  await captureAfterPress(page, 'Edit event', 'club-event-form');
  await account.deleteRecord('clubEvents', events[0]);
  await page.getByText('This event was deleted').waitFor();
  await captureScreen(page, 'club-event-deleted');
});

test('finances', async ({ account, club, openClub }) => {
  for (const [date, kind, amount, category, note] of [
    ['2025-12-31', 'income', '2195.00', 'other', 'Opening balance'],
    ['2026-05-01', 'income', '80.00', 'membership', 'Two renewals'],
    ['2026-05-03', 'expense', '180.00', 'track', 'Track pipe'],
    ['2026-05-05', 'expense', '96.50', 'prizes', 'Trophies'],
    ['2026-05-08', 'income', '420.00', 'raceFees', 'Spring Cup entries'],
  ]) {
    await club.insertRecord('ledgerEntries', { date, kind, amount, category, note });
  }
  const page = await openClub(account, 'Finances');
  await captureScreen(page, 'club-finances');
  await captureAfterPress(page, /Trophies/, 'club-ledger-form');
  await club.insertRecord('ledgerEntries', {
    kind: 'expense',
    amount: '1250000.00',
    note: LONG_TITLE,
  });
  await page.getByText(LONG_TITLE).waitFor();
  await captureAfterPress(page, 'Cancel', 'club-finances-large');
  await captureAfterPress(page, 'All categories', 'club-finances-filter');
  await chooseOption(page, 'Prizes');
  await pressButton(page, 'All years');
  await chooseOption(page, '2025');
  await captureScreen(page, 'club-finances-no-results');
});

test('documents', async ({ account, member, openClub }) => {
  const page = await openClub(account, 'Docs');
  await pickFiles(page, 'Add your first document', PDF_FILE);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, 'club-document-form');
  await pressButton(page, 'Upload');
  await uploadDocument(page, { ...PDF_FILE, name: `${LONG_TITLE}.pdf` });
  await pickFiles(page, 'Add a document', IMAGE_PATH);
  await fillField(page, 'Title', 'Club logo');
  await captureAfterPress(page, 'Upload', 'club-docs');
  await pressButton(page, /Club rules/);
  // Chromium's PDF viewer emits no event when it has drawn a page.
  await page.waitForTimeout(3000);
  await captureScreen(page, 'club-document-pdf');
  await pressButton(page, 'Back');
  await captureAfterPress(page, /Club logo/, 'club-document-image');
  await pressButton(page, 'Back');
  await uploadDocument(page, { ...PDF_FILE, name: 'Results.pdf', buffer: Buffer.from('%PDF-') });
  await page.getByRole('alert').waitFor();
  await setOffline(page, true);
  await uploadDocument(page, { ...PDF_FILE, name: 'Track plan.pdf' });
  await captureScreen(page, 'club-docs-unsent');

  const memberPage = await openClub(member, 'Docs');
  await setOffline(memberPage, true);
  await captureAfterPress(memberPage, /Club rules/, 'club-document-offline');
});

test('tasks', async ({ account, member, club, openClub }) => {
  await club.insertRecord('clubTasks', { title: LONG_TITLE });
  const page = await openClub(account, 'Tasks');
  await chooseOption(page, 'Mine');
  await captureScreen(page, 'club-tasks-no-results');
  for (const [title, { user }, dayOffset, status] of [
    ['Repair the timing loop', account, -3, 'doing'],
    ['Order trophies', member, 6, 'todo'],
    ['Water the track', account, 2, 'todo'],
    ['Paint the rostrum', member, 12, 'doing'],
    ['Renew the insurance', member, -6, 'done'],
  ]) {
    await club.insertRecord('clubTasks', {
      title,
      assigneeId: user.id,
      dueDate: getDate(dayOffset),
      status,
    });
  }
  await chooseOption(page, 'All');
  await page.getByText('Renew the insurance').waitFor();
  await captureScreen(page, 'club-tasks');
  await captureAfterPress(page, /^Repair the timing loop/, 'club-task');
  await captureAfterPress(page, 'Edit task', 'club-task-form');
});

test('chat', async ({ account, member, club, createAccount, openClub }) => {
  const formerMember = await createAccount();
  await club.addMember(formerMember);
  for (const [author, text] of [
    [formerMember, 'The spare loop wire is in the shed.'],
    [member, 'Track is watered. Drivers’ meeting at 9:30.'],
    [account, 'On my way. Does anyone need fuel?'],
    [member, 'Yes please!'],
    [member, 'And two more marshals for the back straight.'],
  ]) {
    await club.insertRecord('messages', { text }, author);
  }
  await club.removeMember(formerMember);
  const page = await openClub(account, 'Chat');
  await page.evaluate(() =>
    Object.assign(window.services.notifications, { promptResult: 'denied' }),
  );
  await captureAfterPress(page, 'Turn on', 'club-chat-permission-denied');
  await captureAfterPress(page, 'Dismiss', 'club-chat');
  await captureAfterPress(page, /two more marshals/, 'club-message');
  await pressButton(page, 'Close');
  await pressButton(page, 'Add a photo');
  await pickFiles(page, 'Choose from gallery', IMAGE_PATH);
  await fillField(page, 'Message', 'New paint for the final');
  await captureScreen(page, 'club-chat-attachment');
  await setOffline(page, true);
  await pressButton(page, 'Send');
  await sendChatMessage(page, `Results: https://example.com/${'round3'.repeat(12)}`);
  await captureScreen(page, 'club-chat-sending');
  await page.route('**/files', (route) =>
    route.fulfill({ status: 413, json: { code: 'quota_exceeded' } }),
  );
  await setOffline(page, false);
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'club-chat-failed');
});
