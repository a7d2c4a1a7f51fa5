import { range } from 'd3-array';

import { planDateNotifications } from '../../../src/domain/reminders/notificationPlan';
import { buildStoredRecord } from '../../support/storedRecord';

const buildItem = (dueMs) => ({
  reminder: buildStoredRecord('reminders', { dueAt: new Date(dueMs).toISOString() }),
});

const listScheduled = (openItems) =>
  planDateNotifications({ openItems, scheduledNotifications: [], nowMs: 0 }).missing;

const listDueTimes = (notifications) => notifications.map(({ data }) => Date.parse(data.dueAt));

test('schedules only the 64 soonest reminders', () => {
  const openItems = range(100, 0, -1).map(buildItem);

  expect(listDueTimes(listScheduled(openItems))).toEqual(range(1, 65));
});

test('schedules the 65th reminder after the first was delivered', () => {
  const openItems = range(1, 101).map(buildItem);
  const scheduledNotifications = listScheduled(openItems).slice(1);

  const { missing } = planDateNotifications({ openItems, scheduledNotifications, nowMs: 1 });

  expect(listDueTimes(missing)).toEqual([65]);
});

test('changes nothing when the notifications already match', () => {
  const openItems = [buildItem(10), buildItem(20)];
  const scheduledNotifications = listScheduled(openItems);

  const plan = planDateNotifications({ openItems, scheduledNotifications, nowMs: 5 });

  expect(plan).toEqual({ obsolete: [], missing: [] });
});

test('keeps an overdue notification that the system has not delivered yet', () => {
  const openItems = [buildItem(10)];
  const scheduledNotifications = listScheduled(openItems);

  const { obsolete } = planDateNotifications({ openItems, scheduledNotifications, nowMs: 11 });

  expect(obsolete).toEqual([]);
});

test('does not schedule an overdue reminder', () => {
  expect(listScheduled([buildItem(-1)])).toEqual([]);
});
