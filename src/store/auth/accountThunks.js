import { selectAuth, selectUser } from './authSlice';
import { handleAccountDeletion } from './authThunks';
import { getToday } from '../../utils/dates';
import { changeMemberRole } from '../club/clubThunks';
import { updateRecord } from '../records/recordThunks';

export const updateUser = (fields) => (dispatch, getState) => {
  // The fallback of `selectUser` has no id.
  const user = { ...selectUser(getState()), id: selectAuth(getState()).userId };
  dispatch(updateRecord('users', user, fields));
};

/** Shares the archive of the user's records and files. `onProgress` receives `{bytesWritten}`. */
export const exportAccount =
  (onProgress) =>
  async (_dispatch, _getState, { api, sharing, userSession }) => {
    const signal = userSession.getSignal();
    // The server builds the archive, so it needs the pending changes first.
    await userSession.syncNow();
    await api.callWithAccessToken((accessToken) =>
      sharing.shareDownload({
        url: `${api.baseUrl}/account/export`,
        headers: { Authorization: `Bearer ${accessToken}` },
        fileName: `rostrum-${getToday()}.zip`,
        mimeType: 'application/zip',
        signal,
        onProgress,
      }),
    );
  };

const requestDeletion =
  ({ password, nextAdminIdsByClubId = {} }) =>
  async (dispatch, _, { api }) => {
    const request = { method: 'post', url: '/account/deletion', data: { password } };
    try {
      await api.sendRequest(request);
    } catch (error) {
      if (error.code !== 'last_admin') throw error;
      // The server checks the password first, so a wrong one promotes nobody.
      for (const [clubId, userId] of Object.entries(nextAdminIdsByClubId)) {
        await dispatch(changeMemberRole({ clubId, userId }, 'admin'));
      }
      await api.sendRequest(request);
    }
  };

/** `values` is `{password, nextAdminIdsByClubId?}`. */
export const deleteAccount =
  (values) =>
  async (dispatch, _, { userSession }) => {
    try {
      await dispatch(requestDeletion(values));
    } catch (error) {
      // The pull gets `account_deleted` if only the response was lost, or else the current roles.
      userSession.syncNow();
      throw error;
    }
    await dispatch(handleAccountDeletion());
  };
