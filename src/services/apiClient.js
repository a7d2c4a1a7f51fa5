import { create as createAxios } from 'axios';

import CodedError from '../utils/CodedError';

const CREDENTIALS_KEY = 'rostrum.v1.credentials';
const REFUSED_TOKENS_KEY = 'rostrum.v1.refusedTokens';
const REQUEST_TIMEOUT_MS = 30_000;
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
// For a response without a JSON body: one from a proxy, or one that was requested as bytes.
const ERROR_CODES_BY_STATUS = { 404: 'not_found', 413: 'request_too_large', 429: 'rate_limited' };

const convertError = ({ response, code, message }) => {
  if (!response) {
    return new CodedError(TIMEOUT_ERROR_CODES.includes(code) ? 'timeout' : 'unreachable', message);
  }
  const { data, status } = response;
  const errorCode = data?.code ?? ERROR_CODES_BY_STATUS[status] ?? 'server_error';
  return new CodedError(errorCode, data?.message ?? message, { status });
};

/**
 * Creates the HTTP client, which owns the tokens. Requests take an axios config, resolve to the
 * response body, and reject with a CodedError that has a `status` when the server answered.
 */
export const createApiClient = ({ baseUrl, secureStore, adapter }) => {
  const http = createAxios({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS, adapter });
  // One object per sign-in. A request keeps the one it started with, so it is never repeated
  // with the token of a user who signed in later.
  let activeSession = null;
  let handleSessionEnd = null;

  const sendPublicRequest = async (config) => {
    try {
      return (await http.request(config)).data;
    } catch (error) {
      throw convertError(error);
    }
  };

  const storeCredentials = (credentials) =>
    secureStore.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));

  const refreshTokens = async (session) => {
    try {
      const data = { refreshToken: session.credentials.refreshToken };
      const tokens = await sendPublicRequest({ method: 'post', url: '/auth/refresh', data });
      const credentials = { ...session.credentials, ...tokens };
      // Stored before use: the server revokes the session when an outdated token is presented.
      if (session === activeSession) await storeCredentials(credentials);
      session.credentials = credentials;
      session.pendingRefresh = null;
    } catch (error) {
      // A refusal is final: later requests of the session get it from `pendingRefresh`.
      if (error.status !== 401) session.pendingRefresh = null;
      else if (session === activeSession) handleSessionEnd?.(error.code);
      throw error;
    }
  };

  /** Calls `send` with the access token, and once more after a refresh if it rejects with 401. */
  const callWithAccessToken = async (send) => {
    const session = activeSession;
    if (!session) throw new CodedError('session_revoked', 'no user is signed in', { status: 401 });
    const { credentials } = session;
    try {
      return await send(credentials.accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
    }
    if (session.credentials === credentials) {
      session.pendingRefresh ??= refreshTokens(session);
      await session.pendingRefresh;
    }
    return send(session.credentials.accessToken);
  };

  return {
    baseUrl,
    sendPublicRequest,
    callWithAccessToken,

    sendRequest: (config) =>
      callWithAccessToken((accessToken) =>
        sendPublicRequest({
          ...config,
          headers: { ...config.headers, Authorization: `Bearer ${accessToken}` },
        }),
      ),

    /** Returns `{userId, accessToken, refreshToken}`, or null when no user is signed in. */
    getCredentials: () => activeSession?.credentials ?? null,

    loadCredentials: async () => {
      try {
        const credentials = JSON.parse(await secureStore.getItem(CREDENTIALS_KEY));
        activeSession = credentials && { credentials };
        return credentials;
      } catch (error) {
        // `error.message` can quote the tokens.
        throw new CodedError('unreadable_credentials', `${CREDENTIALS_KEY}: ${error.name}`);
      }
    },

    saveCredentials: async (credentials) => {
      await storeCredentials(credentials);
      activeSession = { credentials };
    },

    clearCredentials: async () => {
      activeSession = null;
      await secureStore.removeItem(CREDENTIALS_KEY);
    },

    /** Returns the refresh tokens that the server has refused, by user id. */
    loadRefusedTokens: async () => JSON.parse(await secureStore.getItem(REFUSED_TOKENS_KEY)) ?? {},

    saveRefusedTokens: (tokensByUserId) =>
      Object.keys(tokensByUserId).length > 0
        ? secureStore.setItem(REFUSED_TOKENS_KEY, JSON.stringify(tokensByUserId))
        : secureStore.removeItem(REFUSED_TOKENS_KEY),

    /** `listener` receives the error code when the server refuses a refresh. */
    setSessionEndListener: (listener) => {
      handleSessionEnd = listener;
    },
  };
};
