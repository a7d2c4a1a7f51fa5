import { act, screen } from '@testing-library/react-native';

import { CLUB_ID, openClubSection, OTHER_USER_ID, renderClubApp } from '../../support/clubApp';
import { advanceTime, fillField, openTab, pressButton } from '../../support/renderApp';

const MESSAGE = {
  clubId: CLUB_ID,
  authorId: OTHER_USER_ID,
  text: 'Track is watered.',
  sentAt: '2026-05-08T09:00:00.000Z',
};

const openChat = async (options) => {
  const app = await renderClubApp(options);
  await openClubSection('Chat');
  return app;
};

const sendText = async (text) => {
  await fillField('Message', text);
  await pressButton('Send');
};

const rejectNextPush = (server) =>
  jest.spyOn(server.routes, 'post /sync/push').mockImplementationOnce(({ body }) => ({
    results: body.changes.map(({ id }) => ({ id, status: 'rejected', code: 'forbidden' })),
  }));

describe('sending', () => {
  test('sends trimmed text', async () => {
    const { account } = await openChat();

    await sendText('  On my way. ');

    expect(await account.pullRecords('messages')).toMatchObject([{ text: 'On my way.' }]);
  });

  test('disables Send for blank text', async () => {
    await openChat();

    await fillField('Message', ' \n ');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('names the limit for a message that is too long', async () => {
    await openChat();

    await fillField('Message', 'x'.repeat(5001));

    expect(screen.getByRole('alert')).toHaveTextContent('Use at most 5,000 characters.');
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('keeps the draft while another section is open', async () => {
    await openChat();
    await fillField('Message', 'Who has a spare');

    await openClubSection('Tasks');
    await openClubSection('Chat');

    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Who has a spare');
  });

  test('sends a rejected message once after Retry', async () => {
    const { server, account } = await openChat();
    rejectNextPush(server);
    await sendText('On my way.');

    await pressButton('Retry');

    expect(await account.pullRecords('messages')).toHaveLength(1);
  });

  test('removes a rejected message after Discard', async () => {
    const { server } = await openChat();
    rejectNextPush(server);
    await sendText('On my way.');

    await pressButton('Discard');
    await pressButton('Discard');

    expect(screen.getByText('No messages yet')).toBeOnTheScreen();
  });
});

describe('unread badge', () => {
  test('counts a message from another member', async () => {
    await renderClubApp({ records: { messages: [MESSAGE] } });

    expect(screen.getByLabelText('Club, 1 unread')).toBeOnTheScreen();
  });

  test('clears when the chat is opened', async () => {
    await openChat({ records: { messages: [MESSAGE] } });

    expect(screen.queryByLabelText(/unread/)).toBeNull();
  });

  test('counts a message that arrives after the user left the chat for another tab', async () => {
    const { account } = await openChat();
    await openTab('Garage');

    await act(() => account.insertRecord('messages', MESSAGE));
    await advanceTime(0);

    expect(screen.getByLabelText('Club, 1 unread')).toBeOnTheScreen();
  });
});
