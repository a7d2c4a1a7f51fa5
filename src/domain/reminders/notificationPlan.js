// Decides which local notifications a device should hold. An `item` is
// `{reminder, subjectName}`, where `subjectName` is the name of the car or gear item, if any.
import { sort } from 'd3-array';

// iOS keeps only this many scheduled notifications per app.
const MAX_SCHEDULED_COUNT = 64;

// Omits null ids, which iOS cannot store in a notification's property list.
const buildTapData = ({ carId, gearId }) => ({
  ...(carId && { carId }),
  ...(gearId && { gearId }),
});

export const buildNotification = ({ reminder, subjectName }) => ({
  id: reminder.id,
  title: reminder.title,
  body: subjectName ? `Due now for ${subjectName}` : 'Due now',
  data: buildTapData(reminder),
});

const buildDateNotification = (item) => {
  const notification = buildNotification(item);
  return { ...notification, data: { ...notification.data, dueAt: item.reminder.dueAt } };
};

const getContentKey = ({ id, title, body, data }) =>
  JSON.stringify([id, title, body, data.dueAt, data.carId, data.gearId]);

const excludeNotifications = (notifications, excludedNotifications) => {
  const excludedKeys = new Set(excludedNotifications.map(getContentKey));
  return notifications.filter((notification) => !excludedKeys.has(getContentKey(notification)));
};

/** Returns the `obsolete` notifications to cancel, and the `missing` ones to schedule after that. */
export const planDateNotifications = ({ openItems, scheduledNotifications, nowMs }) => {
  const notifications = sort(
    openItems.filter(({ reminder }) => reminder.dueAt !== null),
    ({ reminder }) => reminder.dueAt,
  ).map(buildDateNotification);
  const isUpcoming = ({ data }) => Date.parse(data.dueAt) > nowMs;
  const upcoming = notifications.filter(isUpcoming).slice(0, MAX_SCHEDULED_COUNT);
  // Android's alarms are inexact, so an overdue notification may still await its delivery.
  const overdue = notifications.filter((notification) => !isUpcoming(notification));

  return {
    obsolete: excludeNotifications(scheduledNotifications, [...overdue, ...upcoming]),
    missing: excludeNotifications(upcoming, scheduledNotifications),
  };
};
