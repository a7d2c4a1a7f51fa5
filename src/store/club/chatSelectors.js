import { weakMapMemoize } from '@reduxjs/toolkit';
import { sum } from 'd3-array';

import { selectClubs, selectRoster } from './clubSelectors';
import {
  listLatestMessages,
  listUnreadMessages,
  MESSAGE_PAGE_SIZE,
  sortNewestFirst,
} from '../../domain/club/chat';
import { selectDeviceValue } from '../deviceValuesSlice';
import { selectBuckets } from '../records/recordSelectors';

const NO_MESSAGES = [];

const getClubMessages = weakMapMemoize((bucket, clubId) =>
  sortNewestFirst(bucket.filter((message) => message.clubId === clubId)),
);
const getLatestMessages = weakMapMemoize((buckets, clubId, count) => {
  const sortedLists = Object.values(buckets).map((bucket) => getClubMessages(bucket, clubId));
  return listLatestMessages(sortedLists, count);
});
const getUnreadMessages = weakMapMemoize(listUnreadMessages);

/** The device value under this key is the `sentAt` of the last message that the user has seen. */
export const getReadAtKey = (clubId) => `chatReadAt:${clubId}`;

/** Selects a club's newest `count` messages, newest first. */
export const selectLatestMessages = (state, clubId, count = MESSAGE_PAGE_SIZE) =>
  getLatestMessages(selectBuckets(state, 'messages'), clubId, count);

/** Selects the unread messages of the newest page, newest first. */
export const selectUnreadMessages = (state, clubId) => {
  const { membersByUserId, userId } = selectRoster(state, clubId);
  const membership = membersByUserId.get(userId);
  if (!membership) return NO_MESSAGES;
  const readAt = selectDeviceValue(state, getReadAtKey(clubId));
  return getUnreadMessages(selectLatestMessages(state, clubId), membership, readAt);
};

export const selectTotalUnreadCount = (state) =>
  sum(selectClubs(state), (club) => selectUnreadMessages(state, club.id).length);
