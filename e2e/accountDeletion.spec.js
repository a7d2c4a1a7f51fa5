import { failNextRequest, openDeletionScreen, submitDeletion } from './support/accountActions';
import { chooseOption, pressButton } from './support/actions';
import { createTestClub } from './support/clubFixtures';
import { expect, test } from './support/fixtures';

const getDeletionNotice = (page) => page.getByText(/^This account was deleted/);

const listStorageKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test('a failed deletion shows the error and succeeds on Retry', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openDeletionScreen(page);
  await failNextRequest(page, '/account/deletion');
  await submitDeletion(page, account.password);
  await expect(page.getByRole('alert')).toHaveText(/Rostrum had a problem/);

  await pressButton(page, 'Retry');

  await expect(getDeletionNotice(page)).toBeVisible();
  await expect(account.pullRecords('cars')).rejects.toMatchObject({ code: 'account_deleted' });
});

test('a deletion whose response is lost still clears the phone', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  await openDeletionScreen(page);
  await page.route('**/account/deletion', async (route) => {
    await route.fetch();
    await route.abort();
  });

  await submitDeletion(page, account.password);

  await expect(getDeletionNotice(page)).toBeVisible();
  expect(await listStorageKeys(page)).toEqual(['rostrum:v1:deviceId']);
});

test('a second device that is open during the deletion clears itself', async ({
  account,
  openDevice,
}) => {
  await account.insertRecord('cars', { name: 'Buggy 8' });
  const otherPage = await openDevice(account);
  await expect(otherPage.getByText('Buggy 8')).toBeVisible();
  const page = await openDevice(account);
  await openDeletionScreen(page);

  await submitDeletion(page, account.password);

  await expect(getDeletionNotice(otherPage)).toBeVisible();
  expect(await listStorageKeys(otherPage)).toEqual(['rostrum:v1:deviceId']);
});

test('a device that a new password signed out clears itself at its next start', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);
  const newPassword = 'full throttle 27';
  const sendPost = (url, data) => account.api.sendRequest({ method: 'post', url, data });
  await sendPost('/account/password', { password: account.password, newPassword });
  await expect(page.getByRole('alert')).toHaveText(/You were signed out/);
  await sendPost('/account/deletion', { password: newPassword });

  await page.reload();

  await expect.poll(() => listStorageKeys(page)).toEqual(['rostrum:v1:deviceId']);
});

test('says that a club without another member goes too', async ({ account, openDevice }) => {
  await createTestClub(account, 'Garden Track');
  const page = await openDevice(account);

  await openDeletionScreen(page);

  await expect(page.getByRole('heading', { name: 'Garden Track goes too' })).toBeVisible();
});

test.describe('the last admin of a club with other members', () => {
  let member;
  let page;

  test.beforeEach(async ({ account, createAccount, openDevice }) => {
    member = await createAccount({ displayName: 'Mia Berg' });
    const club = await createTestClub(account, 'Valley RC');
    await club.addMember(member);
    page = await openDevice(account);
    await openDeletionScreen(page);
    await page.getByRole('button', { name: 'Next admin of Valley RC' }).waitFor();
  });

  const chooseNextAdmin = async () => {
    await pressButton(page, /^Next admin of Valley RC/);
    await chooseOption(page, 'Mia Berg');
  };

  const getMemberRole = async () =>
    (await member.pullRecords('memberships')).find(({ userId }) => userId === member.user.id).role;

  test('has to choose the next admin', async ({ account }) => {
    await submitDeletion(page, account.password);

    await expect(page.getByRole('alert')).toHaveText('Choose who takes over this club.');
  });

  test('makes the chosen member an admin', async ({ account }) => {
    await chooseNextAdmin();

    await submitDeletion(page, account.password);

    await expect(getDeletionNotice(page)).toBeVisible();
    expect(await getMemberRole()).toBe('admin');
  });

  test('promotes nobody with a wrong password', async () => {
    await chooseNextAdmin();

    await submitDeletion(page, 'incorrect');

    await expect(page.getByRole('alert')).toHaveText("That isn't your current password.");
    expect(await getMemberRole()).toBe('member');
  });
});
