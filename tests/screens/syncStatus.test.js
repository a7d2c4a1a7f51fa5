import { fireEvent, screen } from '@testing-library/react-native';

import { buildLapRecords, buildRecord } from '../../dev/recordFactory';
import { buildInsert, saveEdits } from '../../src/store/records/recordThunks';
import {
  advanceTime,
  openTab,
  pressButton,
  pressControl,
  renderApp,
  renderSignedInApp,
} from '../support/renderApp';
import { createAccountWithDevice } from '../support/testDevice';
import { createTestServices } from '../support/testServices';

const session = buildRecord('timingSessions', { label: 'Endurance final' });
const carInsert = buildInsert('cars', buildRecord('cars'));
const lapInserts = buildLapRecords(session.id, Array(2000).fill(20_000)).map((lap) =>
  buildInsert('laps', lap),
);

/** Opens the screen from the banner, after the server has rejected `edits` once. */
const renderRejectedEdits = async (edits) => {
  const { server, account, device } = await createAccountWithDevice({ timingSessions: [session] });
  const pushRoute = jest.spyOn(server.routes, 'post /sync/push').mockImplementation(({ body }) => ({
    results: body.changes.map(({ id }) => ({ id, status: 'rejected', code: 'forbidden' })),
  }));
  device.dispatch(saveEdits(edits));
  await device.syncNow();
  device.services.connectivity.setOnline(false);
  await device.syncNow();
  pushRoute.mockRestore();
  await renderApp(createTestServices(server, device.services));
  await pressButton(/didn't sync/);
  return account;
};

const querySyncedHeading = () => screen.queryByRole('heading', { name: 'Everything is synced' });

test('describes a failed change and its reason', async () => {
  await renderRejectedEdits([carInsert]);

  expect(screen.getByText('Added a car')).toBeOnTheScreen();
  expect(screen.getByText("You don't have permission to do that.")).toBeOnTheScreen();
});

test('shows the laps of a session as one row', async () => {
  await renderRejectedEdits(lapInserts);

  expect(screen.getByText('Added 2,000 laps')).toBeOnTheScreen();
  expect(screen.getByText('Endurance final')).toBeOnTheScreen();
});

test('Retry sends only the changes of its row', async () => {
  const account = await renderRejectedEdits([carInsert, lapInserts[0]]);

  fireEvent.press(screen.getAllByRole('button', { name: 'Retry' })[0]);
  await advanceTime(0);

  expect(await account.pullRecords('cars')).toHaveLength(1);
  expect(await account.pullRecords('laps')).toHaveLength(0);
});

test('Retry all sends every failed change', async () => {
  const account = await renderRejectedEdits([carInsert, ...lapInserts]);

  await pressButton('Retry all');

  expect(await account.pullRecords('laps')).toHaveLength(2000);
  expect(querySyncedHeading()).toBeOnTheScreen();
});

test('Discard all removes every failed change after a confirmation', async () => {
  const account = await renderRejectedEdits([carInsert, ...lapInserts]);

  await pressButton('Discard all');
  await pressButton('Discard');

  expect(await account.pullRecords('laps')).toHaveLength(0);
  expect(querySyncedHeading()).toBeOnTheScreen();
});

test('lists a change that waits for a signal', async () => {
  const { services } = await renderSignedInApp();
  services.connectivity.setOnline(false);
  await openTab('Settings');
  await pressControl('radio', 'Night');

  await pressButton(/^Sync status/);

  expect(screen.getByText('Changed your settings')).toBeOnTheScreen();
});

test('Retry stores the changes once the phone has space again', async () => {
  const { services } = await renderSignedInApp();
  services.storage.isFull = true;
  await openTab('Settings');
  await pressControl('radio', 'Night');
  await pressButton(/^Sync status/);
  services.storage.isFull = false;

  await pressButton('Retry');

  expect(querySyncedHeading()).toBeOnTheScreen();
});

test('Discard removes an unreadable part of the queue', async () => {
  const { server, account, device } = await createAccountWithDevice();
  const queueKey = `rostrum:v1:${account.user.id}:queue:truncated`;
  await device.services.storage.setItem(queueKey, '[{"id":');
  await renderApp(createTestServices(server, device.services));
  await pressButton("Some unsent changes can't be read");

  await pressButton('Discard');
  await pressButton('Discard');

  expect(await device.services.storage.getItem(queueKey)).toBeNull();
});
