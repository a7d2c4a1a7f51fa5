// Membership changes are not queued: the server decides them at once, so they need a connection.
import { deviceValuesChanged } from '../deviceValuesSlice';
import { syncNow } from '../sync/syncThunks';

export const showClub = (clubId) => deviceValuesChanged({ activeClubId: clubId });

export const showClubSection = (section) => deviceValuesChanged({ activeClubSection: section });

/** Resolves to the response body once the store has the records that the request changed. */
const sendAndSync =
  (request) =>
  async (dispatch, _, { api }) => {
    const response = await api.sendRequest(request);
    await dispatch(syncNow());
    return response;
  };

const enterClub = (url, data) => async (dispatch) => {
  /** @type {import('../../services/apiTypes').components['schemas']['ClubRecord']} */
  const club = await dispatch(sendAndSync({ method: 'post', url, data }));
  dispatch(showClub(club.id));
  dispatch(showClubSection('members'));
};

/** A retry with the same `id` creates no second club. */
export const createClub = ({ id, name, currency }) => enterClub('/clubs', { id, name, currency });

export const joinClub = (inviteCode) => enterClub('/clubs/join', { inviteCode });

const getMemberUrl = ({ clubId, userId }) => `/clubs/${clubId}/members/${userId}`;

export const changeMemberRole = (member, role) =>
  sendAndSync({ method: 'patch', url: getMemberUrl(member), data: { role } });

/** The server deletes a club whose only member removes themselves. */
export const removeMember = (member) =>
  sendAndSync({ method: 'delete', url: getMemberUrl(member) });

/** Fails for the only member, because this phone's member list can be out of date. */
export const leaveClub = (member) =>
  sendAndSync({ method: 'delete', url: getMemberUrl(member), params: { keepClub: true } });

const requestInviteCode =
  (method, clubId) =>
  async (_dispatch, _getState, { api }) => {
    const { inviteCode } = await api.sendRequest({ method, url: `/clubs/${clubId}/invite-code` });
    return inviteCode;
  };

export const fetchInviteCode = (clubId) => requestInviteCode('get', clubId);

export const regenerateInviteCode = (clubId) => requestInviteCode('post', clubId);
