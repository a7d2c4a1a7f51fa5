import { fillField, openTab, pressButton } from './actions';

export const openDeletionScreen = async (page) => {
  await openTab(page, 'Settings');
  await pressButton(page, 'Delete my account and data');
};

export const submitDeletion = async (page, password) => {
  await fillField(page, 'Password', password);
  await pressButton(page, 'Delete everything');
};

/** Makes the next request to `path` fail with a 500, without reaching the server. */
export const failNextRequest = (page, path) =>
  page.route(`**${path}`, (route) => route.fulfill({ status: 500 }), { times: 1 });
