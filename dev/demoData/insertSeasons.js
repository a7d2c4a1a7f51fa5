import { randomUUID } from 'node:crypto';

import { createRandom } from '../seededRandom';
import { buildClubRecords, buildMessages } from './clubRecords';
import { buildGarageRecords, buildReminders } from './garageRecords';
import { buildGearRecords } from './gearRecords';
import { buildRacingRecords } from './racingRecords';

/** A club racer's season. */
export const DEMO_SEASON = {
  logs: 36,
  setups: 5,
  events: 12,
  practiceSessions: 12,
  gearItems: 8,
  ledgerEntries: 48,
  clubEvents: 52,
  clubTasks: 3,
  messages: 4,
};

/** A very busy season: 500 sessions with 10,000 laps. */
export const BENCHMARK_SEASON = {
  logs: 200,
  setups: 24,
  events: 25,
  practiceSessions: 400,
  gearItems: 200,
  ledgerEntries: 100,
  clubEvents: 52,
  clubTasks: 30,
  messages: 2000,
};

const RANDOM_SEED = 1;
const RECENT_MESSAGE_COUNT = 4;

const createClub = async (admin, members) => {
  const club = { id: randomUUID(), name: 'Valley RC Club', currency: 'USD' };
  await admin.api.sendRequest({ method: 'post', url: '/clubs', data: club });
  const data = await admin.api.sendRequest({ url: `/clubs/${club.id}/invite-code` });
  for (const { api } of members)
    await api.sendRequest({ method: 'post', url: '/clubs/join', data });
  return club.id;
};

/** Fills `account`, and a new club that it shares with `members`. Returns the club's id. */
export const insertSeasons = async ({
  account,
  members = [],
  countsPerSeason,
  seasonCount = 1,
}) => {
  const options = { random: createRandom(RANDOM_SEED), seasonCount, countsPerSeason };
  const accounts = [...members, account];
  const clubId = await createClub(account, members);
  const garageRecords = buildGarageRecords(options);
  const racingRecords = buildRacingRecords(options, garageRecords);
  const runs = [...garageRecords.maintenanceLogs, ...racingRecords.timingSessions];
  const messages = buildMessages(options, clubId);

  await account.insertRecords({
    ...garageRecords,
    ...racingRecords,
    reminders: buildReminders(garageRecords.cars[0], runs),
    ...buildGearRecords(options),
    ...buildClubRecords(options, { clubId, memberIds: accounts.map(({ user }) => user.id) }),
    messages: messages.slice(0, -RECENT_MESSAGE_COUNT),
  });
  for (const [index, message] of messages.slice(-RECENT_MESSAGE_COUNT).entries()) {
    await accounts[index % accounts.length].insertRecords({ messages: [message] });
  }
  return clubId;
};
