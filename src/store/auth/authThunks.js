import { selectUser, signedIn, signedOut, startupFailed } from './authSlice';
import { addRefusedToken, eraseDeletedAccounts, removeRefusedToken } from './refusedTokens';

const DEVICE_ID_KEY = 'rostrum:v1:deviceId';

/** A step can fail, such as unregistering while offline, so each signed-out start repeats them. */
const resetDeviceServices = ({ notifications, push, sharing }) =>
  Promise.allSettled([notifications.cancelAll(), push.unregister(), sharing.clearCache()]);

/** Restores the stored sign-in, without a connection. */
export const restoreSignIn = () => async (dispatch, _, services) => {
  const { api, storage, userSession } = services;
  try {
    const deviceId = await storage.getItem(DEVICE_ID_KEY);
    if (!deviceId) {
      // iOS keeps secure-store values across a reinstall, which removes the device id.
      await api.clearCredentials();
      await api.saveRefusedTokens({});
    }
    const credentials = await api.loadCredentials();
    if (credentials) {
      await userSession.open({ userId: credentials.userId });
      dispatch(signedIn({ userId: credentials.userId, deviceId }));
    } else {
      dispatch(signedOut());
      if (deviceId) resetDeviceServices(services);
    }
  } catch (error) {
    dispatch(startupFailed({ errorCode: error.code }));
    return;
  }
  // After a failure the token is still stored, so the next start tries again.
  await eraseDeletedAccounts(services).catch(() => {});
};

/** Returns to Sign-in when the tokens are unreadable. The user's records and queue are kept. */
export const discardCredentials =
  () =>
  async (dispatch, _, { api }) => {
    await api.clearCredentials();
    await dispatch(restoreSignIn());
  };

const authenticate =
  ({ url, data, isNewAccount }) =>
  async (dispatch, _, { api, storage, system, userSession }) => {
    /** @type {import('../../services/apiTypes').components['schemas']['SignInResponse']} */
    const { user, ...tokens } = await api.sendPublicRequest({ method: 'post', url, data });
    // While this request was in flight, another screen's request signed a user in.
    if (api.getCredentials()) return;

    const deviceId = (await storage.getItem(DEVICE_ID_KEY)) ?? system.createId();
    await storage.setItem(DEVICE_ID_KEY, deviceId);
    // Unreadable refused tokens are discarded, because they would block every sign-in.
    await removeRefusedToken(api, user.id).catch(() => api.saveRefusedTokens({}));
    await api.saveCredentials({ userId: user.id, ...tokens });
    try {
      await userSession.open({ userId: user.id, user, isNewAccount });
    } catch {
      // Also empties the store, so that a partly loaded state cannot reach another user.
      dispatch(startupFailed());
      return;
    }
    dispatch(signedIn({ userId: user.id, deviceId }));
  };

export const signIn = ({ email, password }) =>
  authenticate({ url: '/auth/login', data: { email, password }, isNewAccount: false });

export const createAccount =
  ({ email, password, displayName }) =>
  (dispatch, _, { system }) => {
    const data = { email, password, displayName, currency: system.getCurrencyCode() };
    return dispatch(authenticate({ url: '/auth/register', data, isNewAccount: true }));
  };

/** Returns to Sign-in. Without `shouldEraseData`, the queue is kept for the user's next sign-in. */
const endSession =
  ({ shouldEraseData, errorCode = null }) =>
  async (dispatch, getState, services) => {
    const { api, userSession } = services;
    const credentials = api.getCredentials();
    // A deletion response and a refused refresh can both end the same session.
    if (!credentials) return;

    let outcome = { errorCode, email: shouldEraseData ? null : selectUser(getState()).email };
    try {
      // The credentials are cleared last, so that the next start finishes an interrupted deletion.
      await userSession.close({ shouldEraseData }).finally(api.clearCredentials);
      if (!shouldEraseData) await addRefusedToken(api, credentials);
    } catch {
      if (shouldEraseData) outcome = { errorCode: 'erase_failed' };
    }
    dispatch(signedOut(outcome));
    await resetDeviceServices(services);
  };

export const signOut =
  () =>
  (dispatch, _, { api }) => {
    const data = { refreshToken: api.getCredentials().refreshToken };
    // Sign-out works offline, so a failure to reach the server is ignored.
    api.sendPublicRequest({ method: 'post', url: '/auth/logout', data }).catch(() => {});
    return dispatch(endSession({ shouldEraseData: true }));
  };

export const handleAccountDeletion = () =>
  endSession({ shouldEraseData: true, errorCode: 'account_deleted' });

export const handleRefusedRefresh =
  (errorCode) =>
  (dispatch, _, { userSession }) => {
    // A request that was in flight at sign-out is refused too.
    if (userSession.getSignal().aborted) return;
    dispatch(
      errorCode === 'account_deleted'
        ? handleAccountDeletion()
        : endSession({ shouldEraseData: false, errorCode }),
    );
  };
