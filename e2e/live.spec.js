import { getButton, signIn } from './support/actions';
import { expect, test } from './support/fixtures';

const waitForLiveEvent = (socket, type) =>
  socket.waitForEvent('framereceived', ({ payload }) => JSON.parse(payload).type === type);

test("another device's edit arrives through the live socket", async ({ account, openDevice }) => {
  const page = await openDevice();
  const [socket] = await Promise.all([
    page.waitForEvent('websocket', (candidate) => waitForLiveEvent(candidate, 'ready')),
    signIn(page, account),
  ]);

  await Promise.all([
    waitForLiveEvent(socket, 'change'),
    account.insertRecord('cars', { name: 'Truggy' }),
  ]);

  await expect(getButton(page, /^Truggy/)).toBeVisible();
});
