import { buildHttpError } from '../../dev/standIns/memoryServer';
import { createMemoryStorage } from '../../dev/standIns/memoryStorage';
import { createApiClient } from '../../src/services/apiClient';

const EXPIRED_CREDENTIALS = { userId: 'sam', accessToken: 'expired', refreshToken: 'refresh-1' };
const REFRESHED_TOKENS = { accessToken: 'access-2', refreshToken: 'refresh-2' };
const NETWORK_ERROR = new Error('Network Error');

/** The `/echo` route returns the Authorization header, and refuses the expired token. */
const createExpiredClient = async () => {
  const secureStore = createMemoryStorage();
  const refreshRoute = jest.fn().mockResolvedValue(REFRESHED_TOKENS);
  const sessionEndListener = jest.fn();
  const adapter = async ({ url, data, headers: { Authorization } }) => {
    if (url === '/auth/refresh') return { data: await refreshRoute(JSON.parse(data)) };
    if (Authorization === 'Bearer expired') throw buildHttpError(401, 'token_expired');
    return { data: Authorization };
  };
  const api = createApiClient({ secureStore, adapter });
  api.setSessionEndListener(sessionEndListener);
  await api.saveCredentials(EXPIRED_CREDENTIALS);
  const sendEcho = () => api.sendRequest({ url: '/echo' });
  return { api, secureStore, refreshRoute, sessionEndListener, sendEcho };
};

test('ten parallel 401s share one refresh', async () => {
  const { refreshRoute, sendEcho } = await createExpiredClient();

  const results = await Promise.all(Array.from({ length: 10 }, sendEcho));

  expect(results).toEqual(Array(10).fill('Bearer access-2'));
  expect(refreshRoute).toHaveBeenCalledTimes(1);
});

test('stores refreshed tokens for the next start', async () => {
  const { secureStore, sendEcho } = await createExpiredClient();

  await sendEcho();

  const credentials = await createApiClient({ secureStore }).loadCredentials();
  expect(credentials).toEqual({ userId: 'sam', ...REFRESHED_TOKENS });
});

test('repeats a refresh with the same token after its response was lost', async () => {
  const { refreshRoute, sendEcho } = await createExpiredClient();
  refreshRoute.mockRejectedValueOnce(NETWORK_ERROR);
  await expect(sendEcho()).rejects.toThrow();

  expect(await sendEcho()).toBe('Bearer access-2');
  expect(refreshRoute).toHaveBeenNthCalledWith(2, { refreshToken: 'refresh-1' });
});

test('keeps the previous tokens when the refreshed ones cannot be stored', async () => {
  const { api, secureStore, sendEcho } = await createExpiredClient();
  secureStore.isFull = true;

  await expect(sendEcho()).rejects.toThrow();

  expect(api.getCredentials()).toEqual(EXPIRED_CREDENTIALS);
});

test.each([
  ['no signal', NETWORK_ERROR],
  ['a 429', buildHttpError(429, 'rate_limited')],
  ['a 503', buildHttpError(503, 'database_unavailable')],
])('keeps the session when a refresh fails with %s', async (_, error) => {
  const { refreshRoute, sessionEndListener, sendEcho } = await createExpiredClient();
  refreshRoute.mockRejectedValue(error);

  await expect(sendEcho()).rejects.toThrow();

  expect(sessionEndListener).not.toHaveBeenCalled();
});

test('reports a refused refresh once, however many requests follow', async () => {
  const { refreshRoute, sessionEndListener, sendEcho } = await createExpiredClient();
  refreshRoute.mockRejectedValue(buildHttpError(401, 'session_revoked'));

  await expect(sendEcho()).rejects.toThrow();
  await expect(sendEcho()).rejects.toThrow();

  expect(sessionEndListener.mock.calls).toEqual([['session_revoked']]);
});

describe('when another user signs in during a refresh', () => {
  const OTHER_CREDENTIALS = { userId: 'alex', accessToken: 'alex', refreshToken: 'alex' };

  const createInterruptedClient = async (getRefreshResult) => {
    const client = await createExpiredClient();
    client.refreshRoute.mockImplementation(async () => {
      await client.api.saveCredentials(OTHER_CREDENTIALS);
      return getRefreshResult();
    });
    return client;
  };

  test('the request is repeated as the first user', async () => {
    const { sendEcho } = await createInterruptedClient(() => REFRESHED_TOKENS);

    expect(await sendEcho()).toBe('Bearer access-2');
  });

  test('the stored credentials stay those of the second user', async () => {
    const { api, sendEcho } = await createInterruptedClient(() => REFRESHED_TOKENS);

    await sendEcho();

    expect(await api.loadCredentials()).toEqual(OTHER_CREDENTIALS);
  });

  test('a refusal does not end the session of the second user', async () => {
    const { sessionEndListener, sendEcho } = await createInterruptedClient(() =>
      Promise.reject(buildHttpError(401, 'account_deleted')),
    );

    await expect(sendEcho()).rejects.toThrow();

    expect(sessionEndListener).not.toHaveBeenCalled();
  });
});

test.each([
  ['no response', NETWORK_ERROR, 'unreachable'],
  ['a timeout', { code: 'ECONNABORTED' }, 'timeout'],
  ['an error body', buildHttpError(403, 'incorrect_password'), 'incorrect_password'],
  ['a 502 from a proxy', { response: { status: 502, data: '<html>' } }, 'server_error'],
  ['a 413 from a proxy', { response: { status: 413, data: '<html>' } }, 'request_too_large'],
  ['a 404 read as bytes', { response: { status: 404, data: new ArrayBuffer(8) } }, 'not_found'],
])('converts %s to an error code', async (_, error, expectedCode) => {
  const api = createApiClient({ adapter: () => Promise.reject(error) });

  await expect(api.sendPublicRequest({ url: '/' })).rejects.toMatchObject({ code: expectedCode });
});
