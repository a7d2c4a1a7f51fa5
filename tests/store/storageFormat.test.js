// Every later release must open what release 1.0.0 stored. Never edit these values.
import { selectLatestMessages } from '../../src/store/club/chatSelectors';
import { selectRecord } from '../../src/store/records/recordSelectors';
import { selectSessionLaps } from '../../src/store/sessionSelectors';
import { selectRecording } from '../../src/store/timer/timerSelectors';
import { createAccountWithDevice } from '../support/testDevice';

const CLUB_ID = '0c1b0000-0000-4000-8000-000000000001';
const SESSION_ID = '5e550000-0000-4000-8000-000000000002';
const LAP_ID = '01a90000-0000-4000-8000-000000000003';
const DELETED_MESSAGE_ID = '03590000-0000-4000-8000-000000000004';
const UNSENT_MESSAGE_ID = '03590000-0000-4000-8000-000000000005';
const INSTANT = '2026-05-08T09:30:00.000Z';
const TIMES = { createdAt: INSTANT, updatedAt: INSTANT };
const MESSAGE_FIELDS = { ...TIMES, clubId: CLUB_ID, photoPath: null, sentAt: INSTANT };
const PENDING = { status: 'pending', attempts: 0 };

const VALUES_BY_KEY = {
  values: {
    timerRecording: {
      sessionId: SESSION_ID,
      fuelIntervalSeconds: 420,
      restarts: [],
      pendingTapTimesMs: [],
    },
  },
  'records:laps:a': [
    { ...TIMES, id: LAP_ID, sessionId: SESSION_ID, index: 0, ms: 20_000, excluded: null },
  ],
  'records:messages:b': [{ ...MESSAGE_FIELDS, id: DELETED_MESSAGE_ID, text: 'Running late.' }],
  'queue:c': [
    {
      ...PENDING,
      id: 'change-1',
      sequence: 1,
      table: 'laps',
      op: 'update',
      parentId: SESSION_ID,
      payload: { id: LAP_ID, updatedAt: INSTANT, excluded: true },
    },
    {
      ...PENDING,
      id: 'change-2',
      sequence: 2,
      table: 'messages',
      op: 'delete',
      payload: { id: DELETED_MESSAGE_ID, clubId: CLUB_ID, updatedAt: INSTANT },
    },
    {
      ...PENDING,
      id: 'change-3',
      sequence: 3,
      table: 'messages',
      op: 'insert',
      payload: { ...MESSAGE_FIELDS, id: UNSENT_MESSAGE_ID, text: 'On my way.' },
    },
  ],
};

const loadStoredState = async () => {
  const { account, device } = await createAccountWithDevice();
  for (const [key, value] of Object.entries(VALUES_BY_KEY)) {
    device.services.storage.values.set(
      `rostrum:v1:${account.user.id}:${key}`,
      JSON.stringify(value),
    );
  }
  return (await device.restartOffline()).getState();
};

test('applies a stored update to its stored lap', async () => {
  const state = await loadStoredState();

  expect(selectSessionLaps(state, SESSION_ID)).toMatchObject([{ ms: 20_000, excluded: true }]);
});

test('applies a stored delete and a stored insert to the chat', async () => {
  const state = await loadStoredState();

  expect(selectLatestMessages(state, CLUB_ID)).toMatchObject([{ text: 'On my way.' }]);
});

test('finds a stored unsent message by its id', async () => {
  const state = await loadStoredState();

  expect(selectRecord(state, 'messages', UNSENT_MESSAGE_ID).text).toBe('On my way.');
});

test('adds the later fields to a stored timer recording', async () => {
  const state = await loadStoredState();

  expect(selectRecording(state, SESSION_ID)).toMatchObject({
    fuelIntervalSeconds: 420,
    typedLapIds: [],
  });
});
