import { randomUUID } from 'node:crypto';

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

export const createClub = async (admin, { name, members = [] }) => {
  const id = randomUUID();
  await admin.api.sendRequest({
    method: 'post',
    url: '/clubs',
    data: { id, name, currency: 'USD' },
  });
  const data = await admin.api.sendRequest({ url: `/clubs/${id}/invite-code` });
  await Promise.all(
    members.map(({ api }) => api.sendRequest({ method: 'post', url: '/clubs/join', data })),
  );
};
