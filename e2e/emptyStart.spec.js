import { getButton, openTab } from './support/actions';
import { expect, test } from './support/fixtures';

const ADD_BUTTONS_BY_TAB = {
  Garage: 'Add your first car',
  Racing: 'Add your first event',
  Gear: 'Add your first item',
  Club: 'Create your first club',
};

test('acceptance check 1: each tab of a new account is empty, with an add button', async ({
  account,
  openDevice,
}) => {
  const page = await openDevice(account);

  for (const [tabName, buttonName] of Object.entries(ADD_BUTTONS_BY_TAB)) {
    await openTab(page, tabName);
    await expect(getButton(page, buttonName)).toBeVisible();
  }
});

test('acceptance check 1: a new account has no sample data', async ({ account }) => {
  const { records } = await account.api.sendRequest({ url: '/sync/pull' });

  expect(Object.values(records).flat()).toMatchObject([{ id: account.user.id }]);
});
