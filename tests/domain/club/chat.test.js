import { group, range } from 'd3-array';
import * as fc from 'fast-check';

import {
  formatMessageDay,
  formatUnreadCount,
  listLatestMessages,
  listUnreadMessages,
  sortNewestFirst,
} from '../../../src/domain/club/chat';

const toInstant = (seconds) => new Date(seconds * 1000).toISOString();

const buildMessage = (seconds, fields) => ({
  id: seconds,
  authorId: 'robin',
  sentAt: toInstant(seconds),
  createdAt: toInstant(seconds),
  ...fields,
});

const listIds = (messages) => messages.map(({ id }) => id);

test('the latest messages are the end of the thread, however it is split', () => {
  const thread = range(700).map((seconds) => buildMessage(seconds));
  const property = fc.property(
    fc.shuffledSubarray(thread),
    fc.integer({ min: 1, max: 800 }),
    fc.func(fc.nat(40)),
    (messages, count, getListIndex) => {
      const lists = [...group(messages, ({ id }) => getListIndex(id)).values()].map(
        sortNewestFirst,
      );
      const expectedIds = listIds(messages).sort((first, second) => second - first);

      expect(listIds(listLatestMessages(lists, count))).toEqual(expectedIds.slice(0, count));
    },
  );

  fc.assert(property, { seed: 8 });
});

test('messages that reached the server together keep the order in which they were written', () => {
  const sentAt = toInstant(9);
  const messages = [buildMessage(1, { id: 'b', sentAt }), buildMessage(2, { id: 'a', sentAt })];

  expect(listIds(sortNewestFirst(messages))).toEqual(['a', 'b']);
});

describe('unread messages', () => {
  const membership = { userId: 'sam', joinedAt: toInstant(2) };
  const ownMessage = buildMessage(4, { authorId: 'sam' });
  const [fifth, third, first] = [5, 3, 1].map((seconds) => buildMessage(seconds));

  test('are those of other members after readAt', () => {
    const unread = listUnreadMessages([fifth, ownMessage, third, first], membership, toInstant(1));

    expect(listIds(unread)).toEqual([5, 3]);
  });

  test('start after the last own message on a device without readAt', () => {
    expect(listIds(listUnreadMessages([fifth, ownMessage, third], membership))).toEqual([5]);
  });

  test('exclude those sent before the member joined', () => {
    expect(listIds(listUnreadMessages([third, first], membership))).toEqual([3]);
  });
});

test.each([
  [99, '99'],
  [100, '99+'],
])('formats %d unread messages as %s', (count, expectedText) => {
  expect(formatUnreadCount(count)).toBe(expectedText);
});

test.each([
  ['2026-05-08T00:00', 'Today'],
  ['2026-05-07T23:59', 'Yesterday'],
  ['2026-05-06T23:59', 'May 6, 2026'],
  ['2026-05-09T00:00', 'May 9, 2026'],
])('on May 8, names the day of %s local time %s', (localTime, expectedName) => {
  expect(formatMessageDay(new Date(localTime).toISOString(), '2026-05-08')).toBe(expectedName);
});
