import { signIn } from './authThunks';
import CodedError from '../../utils/CodedError';

export const requestResetCode =
  (email) =>
  async (_dispatch, _getState, { api }) => {
    try {
      await api.sendPublicRequest({ method: 'post', url: '/auth/password-reset', data: { email } });
    } catch (error) {
      // This limit lasts longer than the one on sign-ins.
      throw error.code === 'rate_limited'
        ? new CodedError('reset_rate_limited', error.message)
        : error;
    }
  };

/** Sets the new password and signs in with it. */
export const resetPassword =
  ({ email, code, password }) =>
  async (dispatch, _, { api }) => {
    try {
      const data = { email, code, password };
      await api.sendPublicRequest({ method: 'post', url: '/auth/password-reset/confirm', data });
    } catch (error) {
      if (error.code !== 'invalid_reset_code') throw error;
      // An earlier attempt whose response was lost may have used the code and set the password.
      return dispatch(signIn({ email, password })).catch(() => Promise.reject(error));
    }
    return dispatch(signIn({ email, password }));
  };

export const changePassword =
  ({ password, newPassword }) =>
  (_dispatch, _getState, { api }) =>
    api.sendRequest({ method: 'post', url: '/account/password', data: { password, newPassword } });
