import {
  chooseOption,
  getButton,
  openTab,
  pickFiles,
  pressButton,
  setOffline,
} from './support/actions';
import {
  createTestClub,
  IMAGE_PATH,
  openClubSection,
  sendChatMessage,
  test,
} from './support/clubFixtures';
import { expect } from './support/fixtures';
import { buildRecord } from '../dev/recordFactory';

const tapPush = (page, clubId) =>
  page.evaluate((id) => window.services.push.emitMessage({ clubId: id, isTapped: true }), clubId);

test('acceptance check 11: a message reaches another member live', async ({
  account,
  member,
  openClub,
}) => {
  const senderPage = await openClub(account, 'Chat');
  const recipientPage = await openClub(member, 'Chat');

  await sendChatMessage(senderPage, 'Track is watered.');

  await expect(getButton(recipientPage, /Sam Carter Track is watered\./)).toBeVisible();
});

test('a message arrives live when push registration fails', async ({
  account,
  member,
  openDevice,
}) => {
  const page = await openDevice(member);
  await page.evaluate(() => {
    window.services.push.registrationError = new Error('push credentials are missing');
  });
  const club = await createTestClub(account);
  await club.addMember(member);
  await openClubSection(page, 'Chat');

  await club.insertRecord('messages', { text: 'Track is watered.' });

  await expect(page.getByText('Track is watered.')).toBeVisible();
});

test("a tapped push opens its club's chat from another club's event", async ({
  account,
  club,
  openClub,
}) => {
  const otherClub = await createTestClub(account, 'Winter Carpet League');
  await otherClub.insertRecord('messages', { text: 'Carpet is down.' });
  await club.insertRecord('clubEvents');
  const page = await openClub(account, 'Calendar');
  await chooseOption(page, 'List');
  await pressButton(page, /Club race/);

  await tapPush(page, otherClub.id);

  await expect(getButton(page, /Carpet is down\./)).toBeVisible();
});

test('a photo reaches another member', async ({ account, member, openClub }) => {
  const senderPage = await openClub(account, 'Chat');
  const recipientPage = await openClub(member, 'Chat');

  await pressButton(senderPage, 'Add a photo');
  await pickFiles(senderPage, 'Choose from gallery', IMAGE_PATH);
  await pressButton(senderPage, 'Send');

  await expect(recipientPage.getByRole('img', { name: 'Photo' })).toHaveJSProperty(
    'naturalWidth',
    1024,
  );
});

for (const [description, text] of [
  ['with text', 'New paint'],
  ['without text', ''],
]) {
  test(`Retry delivers a photo ${description} after a failed upload`, async ({
    account,
    member,
    openClub,
  }) => {
    const page = await openClub(account, 'Chat');
    const refusal = { status: 413, json: { code: 'quota_exceeded' } };
    await page.route('**/files', (route) => route.fulfill(refusal), { times: 1 });
    await pressButton(page, 'Add a photo');
    await pickFiles(page, 'Choose from gallery', IMAGE_PATH);
    await getButton(page, 'Remove photo').waitFor();
    await sendChatMessage(page, text);
    await expect(page.getByRole('alert')).toHaveText(/^Upload failed/);
    await expect(getButton(page, /pending/)).toBeHidden();

    await pressButton(page, 'Retry');

    await expect
      .poll(() => member.pullRecords('messages'))
      .toMatchObject([{ photoPath: expect.stringMatching(/^files/) }]);
  });
}

test('marks a message as sending until the connection returns', async ({ member, openClub }) => {
  const page = await openClub(member, 'Chat');
  await setOffline(page, true);
  await sendChatMessage(page, 'On my way.');
  await expect(getButton(page, /On my way\./)).toContainText('Sending');

  await setOffline(page, false);

  await expect(getButton(page, /On my way\./)).not.toContainText('Sending');
});

test('stores a message once when the response to its first push is lost', async ({
  account,
  member,
  openClub,
}) => {
  const page = await openClub(member, 'Chat');
  const dropResponse = async (route) => {
    await route.fetch();
    await route.abort();
  };
  await page.route('**/sync/push', dropResponse, { times: 1 });

  await Promise.all([page.waitForResponse('**/sync/push'), sendChatMessage(page, 'On my way.')]);

  expect(await account.pullRecords('messages')).toHaveLength(1);
  await expect(page.getByText('On my way.')).toHaveCount(1);
});

test('counts unread messages on the Club tab and on the Chat tile', async ({
  member,
  club,
  openClub,
}) => {
  const page = await openClub(member, 'Members');

  await club.insertRecord('messages');
  await club.insertRecord('messages');

  await expect(page.getByRole('tab', { name: 'Club, 2 unread' })).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Chat, 2 unread' })).toBeVisible();
});

test('a read message stays read after a restart', async ({ member, club, openClub }) => {
  await club.insertRecord('messages');
  const page = await openClub(member, 'Chat');
  await openTab(page, 'Members');

  await page.reload();
  await club.insertRecord('messages');
  await club.insertRecord('clubTasks');
  await openClubSection(page, 'Tasks');
  await page.getByText('Water the track').waitFor();

  await expect(page.getByRole('tab', { name: 'Chat, 1 unread' })).toBeVisible();
});

test.describe("a message's author is shown as Former member", () => {
  test.beforeEach(({ member, club }) =>
    club.insertRecord('messages', { text: 'On my way.' }, member),
  );

  test('after their removal', async ({ account, member, club, openClub }) => {
    const page = await openClub(account, 'Chat');

    await club.removeMember(member);

    await expect(getButton(page, /Former member On my way\./)).toBeVisible();
  });

  test('after they delete their account', async ({ account, member, openClub }) => {
    const page = await openClub(account, 'Chat');

    const data = { password: member.password };
    await member.api.sendRequest({ method: 'post', url: '/account/deletion', data });

    await expect(getButton(page, /Former member On my way\./)).toBeVisible();
  });
});

test("an admin deletes a member's message", async ({ account, member, club, openClub }) => {
  await club.insertRecord('messages', { text: 'Wrong chat.' }, member);
  const page = await openClub(account, 'Chat');

  await pressButton(page, /Wrong chat\./);
  await pressButton(page, 'Delete message');
  await pressButton(page, 'Delete');

  await expect.poll(() => member.pullRecords('messages')).toEqual([]);
});

test('scrolling back reaches a message before the newest page', async ({
  account,
  club,
  openClub,
}) => {
  await club.insertRecord('messages', { text: 'The first message.' });
  const messages = Array.from({ length: 120 }, () => buildRecord('messages', { clubId: club.id }));
  await account.insertRecords({ messages });
  const page = await openClub(account, 'Chat');

  await expect(async () => {
    await page.getByText('On my way.').last().scrollIntoViewIfNeeded();
    expect(await page.getByText('The first message.').count()).toBe(1);
  }).toPass({ intervals: [100] });
});
