import { descending, quickselect } from 'd3-array';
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

/** Returns the newest `count` messages, newest first, without sorting the whole thread. */
export const listLatestMessages = (messages, count) =>
  quickselect([...messages], count, 0, messages.length - 1, compareNewestFirst)
    .slice(0, count)
    .sort(compareNewestFirst);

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
