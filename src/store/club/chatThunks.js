import { getReadAtKey, selectLatestMessages } from './chatSelectors';
import { selectAuth } from '../auth/authSlice';
import { deviceValuesChanged } from '../deviceValuesSlice';
import { insertRecord } from '../records/recordThunks';
import { selectSyncState } from '../sync/syncSlice';

/** Queues a message. Its `sentAt` puts it last in the thread until the server sets the real one. */
export const sendMessage =
  ({ clubId, text, photoPath }) =>
  (dispatch, getState, { clock }) => {
    const state = getState();
    const serverTimeMs = clock.getWallTimeMs() + selectSyncState(state).checkpoint.serverOffsetMs;
    const [latestMessage] = selectLatestMessages(state, clubId);
    const minimumTimeMs = latestMessage ? Date.parse(latestMessage.sentAt) + 1 : 0;
    const sentAt = new Date(Math.max(serverTimeMs, minimumTimeMs)).toISOString();
    const authorId = selectAuth(state).userId;
    dispatch(insertRecord('messages', { clubId, authorId, text, photoPath, sentAt }));
  };

/** Marks `message` and every earlier message of its club as read on this device. */
export const markMessageRead = (message) =>
  deviceValuesChanged({ [getReadAtKey(message.clubId)]: message.sentAt });
