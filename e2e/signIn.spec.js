import {
  chooseOption,
  fillField,
  getButton,
  openTab,
  pressButton,
  setOffline,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

const NEW_PASSWORD = 'full throttle 27';

const getGarageTab = (page) => page.getByRole('tab', { name: 'Garage' });

const submitRegistration = async (page, email) => {
  await pressButton(page, 'Create an account');
  await fillField(page, 'Your name', 'Mia Berg');
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', NEW_PASSWORD);
  await pressButton(page, 'Create account');
};

const readResetCode = async (request, email) => {
  const listMails = async () => (await request.get('/dev/mail', { params: { to: email } })).json();
  await expect.poll(listMails).toHaveLength(1);
  return (await listMails())[0].body.match(/\d{8}/)[0];
};

test('creates an account and signs in to it', async ({ account, openDevice }) => {
  const page = await openDevice();

  await submitRegistration(page, `new-${account.email}`);

  await openTab(page, 'Settings');
  await expect(page.getByText('Mia Berg')).toBeVisible();
});

test('refuses an address that has an account, in any case', async ({ account, openDevice }) => {
  const page = await openDevice();

  await submitRegistration(page, account.email.toUpperCase());

  await expect(page.getByRole('alert')).toHaveText(/already has an account/);
});

test("sign-in ignores the address's case and surrounding spaces", async ({
  account,
  openDevice,
}) => {
  const page = await openDevice();

  await signIn(page, { ...account, email: ` ${account.email.toUpperCase()} ` });

  await expect(getGarageTab(page)).toBeVisible();
});

test('Retry signs in after the server was unreachable', async ({ account, openDevice }) => {
  const page = await openDevice();
  await fillField(page, 'E-mail', account.email);
  await fillField(page, 'Password', account.password);
  await setOffline(page, true);
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toHaveText(/Can't reach Rostrum/);
  await setOffline(page, false);

  await pressButton(page, 'Retry');

  await expect(getGarageTab(page)).toBeVisible();
});

test('a mailed code resets the password and signs in', async ({ account, openDevice, request }) => {
  const page = await openDevice();
  await fillField(page, 'E-mail', account.email);
  await pressButton(page, 'Forgot your password?');
  await pressButton(page, 'Send code');

  await fillField(page, 'Code', await readResetCode(request, account.email));
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Set password');

  await expect(getGarageTab(page)).toBeVisible();
});

test('a new password signs out only the other devices', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  const otherPage = await openDevice(account);
  await openTab(page, 'Settings');
  await pressButton(page, 'Change password');

  await fillField(page, 'Current password', account.password);
  await fillField(page, 'New password', NEW_PASSWORD);
  await pressButton(page, 'Save');

  await expect(otherPage.getByRole('alert')).toHaveText(/You were signed out/);
  await expect(getGarageTab(page)).toBeVisible();
});

test('an offline sign-out warns, then leaves no user data', async ({ account, openDevice }) => {
  const page = await openDevice(account);
  await openTab(page, 'Settings');
  await setOffline(page, true);
  await chooseOption(page, 'Night');

  await pressButton(page, 'Sign out');
  await expect(page.getByRole('heading', { name: 'Lose 1 unsent change?' })).toBeVisible();
  await pressButton(page, 'Sign out anyway');

  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual(['rostrum:v1:deviceId']);
});
