import {
  chooseOption,
  fillField,
  getButton,
  openTab,
  pressButton,
  readSharedFile,
  setOffline,
} from './support/actions';
import { createTestClub, PDF_FILE, test, uploadDocument } from './support/clubFixtures';
import { expect } from './support/fixtures';

const getClubHeading = (page, name = 'Valley RC Club') =>
  page.getByRole('heading', { name, exact: true });

const submitInviteCode = async (page, inviteCode) => {
  await openTab(page, 'Club');
  await pressButton(page, 'Join with a code');
  await fillField(page, 'Invite code', inviteCode);
  await pressButton(page, 'Join');
};

const chooseMenuItem = async (page, name) => {
  await pressButton(page, 'More');
  await pressButton(page, name);
};

const readStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));

const countStoredFiles = (page, { user }) =>
  page.evaluate(
    async (userId) => (await window.services.fileStore.listNames(userId)).length,
    user.id,
  );

test('creates a club with its creator as admin', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openTab(page, 'Club');

  await pressButton(page, 'Create your first club');
  await fillField(page, 'Club name', 'Valley RC Club');
  await pressButton(page, 'Create');

  await expect(getButton(page, /Sam Carter \(you\).*Admin/)).toBeVisible();
});

test('joins with a code in lowercase with spaces, and receives earlier messages', async ({
  account,
  member,
  openDevice,
}) => {
  const club = await createTestClub(account);
  await club.insertRecord('messages', { text: 'Welcome to the club.' });
  const inviteCode = (await club.getInviteCode()).toLowerCase();
  const page = await openDevice(member);

  await submitInviteCode(page, ` ${inviteCode.slice(0, 4)} ${inviteCode.slice(4)} `);
  await openTab(page, 'Chat');

  await expect(page.getByText('Welcome to the club.')).toBeVisible();
});

test('refuses a code that an admin replaced', async ({
  account,
  club,
  createAccount,
  openClub,
  openDevice,
}) => {
  const oldCode = await club.getInviteCode();
  const adminPage = await openClub(account, 'Members');
  await pressButton(adminPage, 'Replace');
  await pressButton(adminPage, 'Replace code');
  await expect.poll(club.getInviteCode).not.toBe(oldCode);
  const page = await openDevice(await createAccount());

  await submitInviteCode(page, oldCode);

  await expect(page.getByRole('alert')).toContainText("That code doesn't match a club.");
});

test('shares the invite code', async ({ account, club, openClub }) => {
  const page = await openClub(account, 'Members');

  const sharedText = String(await readSharedFile(page, 'Share'));

  expect(sharedText).toContain(await club.getInviteCode());
});

test('shows a member the roles, but not the invite code', async ({ member, openClub }) => {
  const page = await openClub(member, 'Members');

  await expect(page.getByText('Admin', { exact: true })).toBeVisible();
  await expect(page.getByText('Invite code')).toBeHidden();
});

test('renames the club for every member', async ({ account, member, openClub }) => {
  const page = await openClub(account, 'Members');

  await chooseMenuItem(page, 'Rename club');
  await fillField(page, 'Club name', 'Valley Raceway');
  await pressButton(page, 'Save');

  await expect.poll(() => member.pullRecords('clubs')).toMatchObject([{ name: 'Valley Raceway' }]);
});

test('keeps the chosen club after a restart', async ({ account, openClub }) => {
  await createTestClub(account, 'Winter Carpet League');
  const page = await openClub(account, 'Members');
  await pressButton(page, 'Switch club');
  await chooseOption(page, /Winter Carpet League/);
  await getClubHeading(page, 'Winter Carpet League').waitFor();

  await page.reload();
  await openTab(page, 'Club');

  await expect(getClubHeading(page, 'Winter Carpet League')).toBeVisible();
});

test('lets a member leave', async ({ member, openClub }) => {
  const page = await openClub(member, 'Members');

  await chooseMenuItem(page, 'Leave club');
  await pressButton(page, 'Leave club');

  await expect(getButton(page, 'Join with a code')).toBeVisible();
});

test('lets the only member delete the club', async ({ account, member, club, openClub }) => {
  await club.removeMember(member);
  const page = await openClub(account, 'Members');

  await chooseMenuItem(page, 'Delete club');
  await pressButton(page, 'Delete club');

  await expect(getButton(page, 'Create your first club')).toBeVisible();
});

test('keeps the club when the others go while Leave club is open', async ({
  account,
  member,
  club,
  openClub,
}) => {
  await club.setRole(member, 'admin');
  const page = await openClub(account, 'Members');
  await chooseMenuItem(page, 'Leave club');
  await page.getByText('Leave Valley RC Club?').waitFor();
  await club.removeMember(member);
  await expect(page.getByText(member.user.displayName)).toHaveCount(0);

  await pressButton(page, 'Leave club');

  await expect(page.getByRole('dialog')).toContainText("You're the only member now");
  expect(await account.pullRecords('clubs')).toHaveLength(1);
});

test('does not let the last admin leave', async ({ account, openClub }) => {
  const page = await openClub(account, 'Members');

  await chooseMenuItem(page, 'Leave club');

  await expect(page.getByRole('dialog')).toContainText('Make another member an admin first.');
});

test('does not let the last admin step down', async ({ account, openClub }) => {
  const page = await openClub(account, 'Members');

  await pressButton(page, /Sam Carter/);
  await chooseOption(page, 'Member');

  await expect(page.getByRole('alert')).toContainText('Make another member an admin first.');
});

test('says that a role change needs a connection', async ({ account, openClub }) => {
  const page = await openClub(account, 'Members');
  await pressButton(page, /Robin Lee/);
  await setOffline(page, true);

  await chooseOption(page, 'Treasurer');

  await expect(page.getByRole('alert')).toContainText('Check your connection');
});

test.describe('removing a member', () => {
  test('ends their access to the club', async ({ account, member, openClub }) => {
    const page = await openClub(account, 'Members');

    await pressButton(page, /Robin Lee/);
    await pressButton(page, 'Remove from club');
    await pressButton(page, 'Remove');

    await expect.poll(() => member.pullRecords('clubs')).toEqual([]);
  });

  test("deletes the club's records from their phone", async ({ member, club, openClub }) => {
    await club.insertRecord('messages', { text: 'The gate code is 4711.' });
    const page = await openClub(member, 'Members');
    await expect.poll(() => readStorage(page)).toContain('gate code');

    await club.removeMember(member);

    await expect.poll(() => readStorage(page)).not.toMatch(/Valley RC Club|gate code/);
  });

  test("deletes the club's files from their phone", async ({ account, member, club, openClub }) => {
    await uploadDocument(await openClub(account, 'Docs'), PDF_FILE);
    const page = await openClub(member, 'Docs');
    await pressButton(page, /Club rules/);
    await expect.poll(() => countStoredFiles(page, member)).toBe(1);

    await club.removeMember(member);

    await expect.poll(() => countStoredFiles(page, member)).toBe(0);
  });

  test('shows the admin the new invite code', async ({ account, member, club, openClub }) => {
    const page = await openClub(account, 'Members');
    await page.getByText(await club.getInviteCode()).waitFor();

    await club.removeMember(member);

    await expect(page.getByText(await club.getInviteCode())).toBeVisible();
  });
});
