import { bisector, descending } from 'd3-array';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';

import { formatLongDate } from '../../utils/dates';

export const MESSAGE_PAGE_SIZE = 100;

const RELATIVE_DAY_NAMES = ['Today', 'Yesterday'];

// Messages that were queued offline arrive together and share their `sentAt`.
const compareNewestFirst = (first, second) =>
  descending(first.sentAt, second.sentAt) ||
  descending(first.createdAt, second.createdAt) ||
  descending(first.id, second.id);

const countMessagesThrough = bisector(compareNewestFirst).right;

export const sortNewestFirst = (messages) => [...messages].sort(compareNewestFirst);

/**
 * Merges lists that are sorted newest first, and returns the first `count` messages. The start of
 * each list gives a cutoff, so that the rest of the thread is not read.
 */
export const listLatestMessages = (sortedLists, count) => {
  const sampleSize = Math.ceil(count / sortedLists.length);
  const cutoff = sortNewestFirst(sortedLists.flatMap((list) => list.slice(0, sampleSize)))[
    count - 1
  ];
  const candidates = sortedLists.flatMap((list) =>
    cutoff ? list.slice(0, countMessagesThrough(list, cutoff)) : list,
  );
  return sortNewestFirst(candidates).slice(0, count);
};

/**
 * Returns those of `latestMessages` (newest first) that others sent after `readAt`. On a device
 * without a `readAt`, the member's last own message or else their `joinedAt` takes its place.
 */
export const listUnreadMessages = (latestMessages, { userId, joinedAt }, readAt) => {
  const isOwn = ({ authorId }) => authorId === userId;
  const threshold = readAt ?? latestMessages.find(isOwn)?.sentAt ?? joinedAt;
  return latestMessages.filter((message) => !isOwn(message) && message.sentAt > threshold);
};

/** Unread messages are counted within one page, so a full page stands for any larger count. */
export const formatUnreadCount = (count) =>
  count < MESSAGE_PAGE_SIZE ? String(count) : `${MESSAGE_PAGE_SIZE - 1}+`;

export const formatMessageDay = (sentAt, today) =>
  RELATIVE_DAY_NAMES[differenceInCalendarDays(parseISO(today), parseISO(sentAt))] ??
  formatLongDate(sentAt);
