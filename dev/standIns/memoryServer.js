// An in-memory stand-in for the auth, sync and live routes, for Jest. It validates nothing and has
// no clubs: server rules are tested on the real server. e2e/apiContract.spec.js runs against both.
import { randomUUID } from 'node:crypto';

import { TABLE_NAMES, TABLES } from '../../src/constants/tables';
import {
  applyChanges,
  EMPTY_TABLES,
  getParentId,
  listRecords,
} from '../../src/store/records/recordTables';
import { getDefaultFields } from '../../src/store/records/recordThunks';
import { mapValues } from '../../src/utils/objects';

/** Returns an error in the shape that axios rejects with. */
export const buildHttpError = (status, code) =>
  Object.assign(new Error(code), { response: { status, data: { code, message: code } } });

const completeChange = ({ table, op, payload }, tables) => {
  const updatedAt = payload.updatedAt ?? new Date().toISOString();
  const stored =
    op === 'insert' ? null : listRecords(tables, table).find(({ id }) => id === payload.id);
  const defaults = op === 'insert' ? { ...getDefaultFields(table), createdAt: updatedAt } : {};
  const parentId = getParentId(table, stored ?? payload);
  return { table, op, parentId, payload: { ...defaults, ...payload, updatedAt } };
};

const diffTables = (oldTables, newTables) => ({
  records: mapValues(TABLES, (_, table) => {
    const oldRecords = new Set(listRecords(oldTables, table));
    return listRecords(newTables, table).filter((record) => !oldRecords.has(record));
  }),
  deletions: TABLE_NAMES.flatMap((table) => {
    const newIds = new Set(listRecords(newTables, table).map(({ id }) => id));
    return listRecords(oldTables, table)
      .filter(({ id }) => !newIds.has(id))
      .map((record) => ({ table, id: record.id, parentId: getParentId(table, record) ?? null }));
  }),
});

export const createMemoryServer = () => {
  const accountsByEmail = new Map();
  const accountsByToken = new Map();
  const sockets = new Set();

  const getAccount = (token) => {
    if (!accountsByToken.has(token)) throw buildHttpError(401, 'session_revoked');
    return accountsByToken.get(token);
  };

  const startSession = (account) => {
    const token = randomUUID();
    accountsByToken.set(token, account);
    const [user] = listRecords(account.snapshots.at(-1), 'users');
    return { accessToken: token, refreshToken: token, user };
  };

  // An account keeps one snapshot per push, and a cursor is the epoch and a snapshot index.
  const commitChanges = (account, changes) => {
    const tables = changes.reduce(
      (current, change) => applyChanges(current, [completeChange(change, current)]),
      account.snapshots.at(-1),
    );
    account.snapshots.push(tables);
    sockets.forEach((socket) => socket.account === account && socket.onChange());
  };

  const server = {
    epoch: randomUUID(),

    /** Tests replace a handler to inject a failure or add a route. */
    routes: {
      'post /auth/register': ({ body: { password, ...fields } }) => {
        if (accountsByEmail.has(fields.email)) throw buildHttpError(409, 'email_taken');
        const account = { password, snapshots: [EMPTY_TABLES] };
        const payload = { id: randomUUID(), currency: 'USD', ...fields };
        accountsByEmail.set(fields.email, account);
        commitChanges(account, [{ table: 'users', op: 'insert', payload }]);
        return startSession(account);
      },
      'post /auth/login': ({ body: { email, password } }) => {
        const account = accountsByEmail.get(email.toLowerCase());
        if (account?.password !== password) throw buildHttpError(401, 'invalid_credentials');
        return startSession(account);
      },
      'post /auth/refresh': ({ body }) => {
        const { accessToken, refreshToken } = startSession(getAccount(body.refreshToken));
        return { accessToken, refreshToken };
      },
      'post /auth/logout': ({ body }) => accountsByToken.delete(body.refreshToken),
      'post /sync/push': ({ token, body: { changes } }) => {
        commitChanges(getAccount(token), changes);
        return { results: changes.map(({ id }) => ({ id, status: 'applied' })) };
      },
      'get /sync/pull': ({ token, params }) => {
        const { snapshots } = getAccount(token);
        const tables = snapshots.at(-1);
        const [epoch, snapshotIndex] = params?.since?.split(':') ?? [];
        const clubScopes = listRecords(tables, 'clubs').flatMap(({ id }) => [
          `club:${id}`,
          `ledger:${id}`,
        ]);
        return {
          ...diffTables(snapshots[epoch === server.epoch ? snapshotIndex : 0], tables),
          scopes: [`user:${listRecords(tables, 'users')[0].id}`, ...clubScopes],
          epoch: server.epoch,
          cursor: `${server.epoch}:${snapshots.length - 1}`,
          hasMore: false,
          remainingCount: 0,
          serverTime: new Date().toISOString(),
        };
      },
      'post /files': () => ({}),
    },

    /** An axios adapter. */
    handleRequest: async ({ method, url, data, params, headers }) => {
      const handleRoute = server.routes[`${method} ${url}`];
      if (!handleRoute) throw buildHttpError(404, 'not_found');
      const token = headers.Authorization?.replace('Bearer ', '');
      const body = typeof data === 'string' ? JSON.parse(data) : data;
      return { status: 200, data: JSON.stringify(await handleRoute({ token, body, params })) };
    },

    openSocket: ({ accessToken, onReady, onChange }) => {
      const socket = { account: accountsByToken.get(accessToken), onChange };
      sockets.add(socket);
      queueMicrotask(onReady);
      return () => sockets.delete(socket);
    },

    /** Returns a function that restores the present state under a new epoch. */
    createBackup: () => {
      const backups = [...accountsByEmail.values()].map((account) => [
        account,
        [...account.snapshots],
      ]);
      return () => {
        backups.forEach(([account, snapshots]) => Object.assign(account, { snapshots }));
        server.epoch = randomUUID();
      };
    },
  };
  return server;
};
