// Creates accounts and records through the API, for seeds, tests and benchmarks.
import { randomUUID } from 'node:crypto';

import { buildRecord } from './recordFactory';
import { createMemoryStorage } from './standIns/memoryStorage';
import { TABLE_NAMES } from '../src/constants/tables';
import { createApiClient } from '../src/services/apiClient';

const TEST_PASSWORD = 'rostrum-test';
const MAX_PUSH_CHANGES = 500;

const createAccountClient = (api) => {
  const pushChanges = async (changes) => {
    for (let index = 0; index < changes.length; index += MAX_PUSH_CHANGES) {
      const batch = changes.slice(index, index + MAX_PUSH_CHANGES);
      const data = { changes: batch.map((change) => ({ id: randomUUID(), ...change })) };
      const { results } = await api.sendRequest({ method: 'post', url: '/sync/push', data });
      const rejection = results.find(({ status }) => status === 'rejected');
      if (rejection) throw new Error(`change was rejected: ${rejection.message}`);
    }
  };

  /** Inserts `{[table]: records}`, parents first. */
  const insertRecords = (recordsByTable) =>
    pushChanges(
      TABLE_NAMES.flatMap((table) =>
        (recordsByTable[table] ?? []).map((payload) => ({ table, op: 'insert', payload })),
      ),
    );

  return {
    api,
    insertRecords,
    insertRecord: async (table, fields) => {
      const record = buildRecord(table, fields);
      await insertRecords({ [table]: [record] });
      return record;
    },
    updateRecord: (table, { id, clubId }, fields) =>
      pushChanges([{ table, op: 'update', payload: { id, clubId, ...fields } }]),
    deleteRecord: (table, { id, clubId }) =>
      pushChanges([{ table, op: 'delete', payload: { id, clubId } }]),
    pullRecords: async (table, cursor) => {
      const pages = [];
      do {
        const params = { since: pages.at(-1)?.cursor ?? cursor };
        pages.push(await api.sendRequest({ url: '/sync/pull', params }));
      } while (pages.at(-1).hasMore);
      return pages.flatMap(({ records }) => records[table]);
    },
  };
};

/** `connection` is `{baseUrl}` for a real server, or `{adapter}` for the in-memory one. */
export const registerAccount = async (connection, fields) => {
  const api = createApiClient({ ...connection, secureStore: createMemoryStorage() });
  const data = {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    displayName: 'Sam Carter',
    ...fields,
  };
  const { user, ...tokens } = await api.sendPublicRequest({
    method: 'post',
    url: '/auth/register',
    data,
  });
  await api.saveCredentials({ userId: user.id, ...tokens });
  return { user, email: data.email, password: data.password, ...createAccountClient(api) };
};
