// The behavior that the Jest tests rely on, checked on the real server and on its stand-in.
import { randomUUID } from 'node:crypto';

import { expect, test } from '@playwright/test';

import { registerAccount } from '../dev/apiAccount';
import { buildRecord } from '../dev/recordFactory';
import { createMemoryServer } from '../dev/standIns/memoryServer';

const CONNECTION_FACTORIES = {
  'real server': (baseUrl) => ({ baseUrl }),
  'in-memory server': () => ({ adapter: createMemoryServer().handleRequest }),
};

for (const [serverName, createConnection] of Object.entries(CONNECTION_FACTORIES)) {
  test.describe(serverName, () => {
    let account;
    const postPublic = (url, data) => account.api.sendPublicRequest({ method: 'post', url, data });
    const pullPage = (since) => account.api.sendRequest({ url: '/sync/pull', params: { since } });

    test.beforeEach(async ({ baseURL }) => {
      account = await registerAccount(createConnection(baseURL));
    });

    test('refuses an incorrect password', async () => {
      const login = postPublic('/auth/login', { email: account.email, password: 'incorrect' });

      await expect(login).rejects.toMatchObject({ status: 401, code: 'invalid_credentials' });
    });

    test('refuses a token after logout', async () => {
      await postPublic('/auth/logout', account.api.getCredentials());

      await expect(pullPage()).rejects.toMatchObject({ status: 401, code: 'session_revoked' });
    });

    test('returns the user record in the first pull', async () => {
      expect(await pullPage()).toMatchObject({
        scopes: [`user:${account.user.id}`],
        records: { users: [{ themePref: 'system', currency: 'USD' }], cars: [] },
        hasMore: false,
      });
    });

    test('answers a push with one result per change', async () => {
      const change = {
        id: randomUUID(),
        table: 'cars',
        op: 'insert',
        payload: buildRecord('cars'),
      };

      const { results } = await account.api.sendRequest({
        method: 'post',
        url: '/sync/push',
        data: { changes: [change] },
      });

      expect(results).toEqual([{ id: change.id, status: 'applied' }]);
    });

    test('returns only the records that changed after the cursor', async () => {
      const car = await account.insertRecord('cars');
      await account.insertRecord('cars');
      const { cursor } = await pullPage();

      await account.updateRecord('cars', car, { scale: '1/8' });

      expect((await pullPage(cursor)).records.cars).toMatchObject([
        { ...car, scale: '1/8', make: null },
      ]);
    });

    test('lists a cascaded deletion with its parent id', async () => {
      const session = await account.insertRecord('timingSessions');
      const lap = await account.insertRecord('laps', { sessionId: session.id });
      const { cursor } = await pullPage();

      await account.deleteRecord('timingSessions', session);

      expect((await pullPage(cursor)).deletions).toContainEqual({
        table: 'laps',
        id: lap.id,
        parentId: session.id,
      });
    });
  });
}
