import { signedIn, signedOut, startupFailed } from './authSlice';

const DEVICE_ID_KEY = 'rostrum:v1:deviceId';

/** Restores the stored sign-in, without a connection. */
export const restoreSignIn =
  () =>
  async (dispatch, _, { api, storage, userSession }) => {
    try {
      const deviceId = await storage.getItem(DEVICE_ID_KEY);
      // iOS keeps secure-store values across a reinstall, which removes the device id.
      if (!deviceId) await api.clearCredentials();
      const credentials = await api.loadCredentials();
      if (!credentials) {
        dispatch(signedOut());
        return;
      }
      await userSession.open({ userId: credentials.userId });
      dispatch(signedIn({ userId: credentials.userId, deviceId }));
    } catch {
      dispatch(startupFailed());
    }
  };

const authenticate =
  ({ url, data, isNewAccount }) =>
  async (dispatch, _, { api, storage, system, userSession }) => {
    /** @type {import('../../services/apiTypes').components['schemas']['SignInResponse']} */
    const { user, ...tokens } = await api.sendPublicRequest({ method: 'post', url, data });
    const deviceId = (await storage.getItem(DEVICE_ID_KEY)) ?? system.createId();
    await storage.setItem(DEVICE_ID_KEY, deviceId);
    await api.saveCredentials({ userId: user.id, ...tokens });
    await userSession.open({ userId: user.id, user, isNewAccount });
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
  async (dispatch, _, { api, notifications, push, userSession }) => {
    await userSession.close({ shouldEraseData });
    await api.clearCredentials();
    dispatch(signedOut({ errorCode }));
    await Promise.allSettled([notifications.cancelAll(), push.unregister()]);
  };

export const signOut =
  () =>
  (dispatch, _, { api }) => {
    const data = { refreshToken: api.getCredentials().refreshToken };
    // Sign-out works offline, so a failure to reach the server is ignored.
    api.sendPublicRequest({ method: 'post', url: '/auth/logout', data }).catch(() => {});
    return dispatch(endSession({ shouldEraseData: true }));
  };

export const handleRefusedRefresh = (errorCode) =>
  endSession({ shouldEraseData: errorCode === 'account_deleted', errorCode });
