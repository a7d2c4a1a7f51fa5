import { selectReminderItems } from './reminderSelectors';
import { buildNotification, planDateNotifications } from '../../domain/reminders/notificationPlan';
import { isRunTimeReached } from '../../domain/reminders/reminderState';
import { selectUser } from '../auth/authSlice';
import { deviceValuesChanged, selectDeviceValue } from '../deviceValuesSlice';

const selectItemsToNotify = (state) =>
  selectUser(state).reminderNotifications
    ? selectReminderItems(state).filter(({ reminder }) => !reminder.resolution)
    : [];

/** Prompts once per device, at the first reminder that was created on it or synced to it. */
const resolvePermission =
  () =>
  async (dispatch, getState, { notifications }) => {
    const status = await notifications.getPermissionStatus();
    const shouldPrompt =
      status === 'undetermined' &&
      selectItemsToNotify(getState()).length > 0 &&
      !selectDeviceValue(getState(), 'hasPromptedForReminders');
    if (!shouldPrompt) return status;
    dispatch(deviceValuesChanged({ hasPromptedForReminders: true }));
    return notifications.requestPermission();
  };

/** A reminder leaves `notifiedReminderIds` when it is no longer due, so that it can fire again. */
const presentRunTimeReminders =
  (openItems) =>
  async (dispatch, getState, { notifications }) => {
    const isDue = ({ reminder, runMinutes }) => isRunTimeReached(reminder, runMinutes);
    const previousIds = selectDeviceValue(getState(), 'notifiedReminderIds') ?? [];
    const wasNotified = ({ id }) => previousIds.includes(id);
    const retainedItems = selectReminderItems(getState()).filter(isDue).filter(wasNotified);
    const newItems = openItems.filter((item) => isDue(item) && !wasNotified(item));
    if (newItems.length === 0 && retainedItems.length === previousIds.length) return;

    await Promise.all(
      newItems.map((item) => notifications.scheduleNotification(buildNotification(item))),
    );
    const notifiedReminderIds = [...retainedItems, ...newItems].map(({ id }) => id);
    dispatch(deviceValuesChanged({ notifiedReminderIds }));
  };

/** Makes the device's notifications match the reminders. Calls must not overlap. */
export const reconcileNotifications =
  () =>
  async (dispatch, getState, { clock, notifications, userSession }) => {
    const signal = userSession.getSignal();
    const permissionStatus = await dispatch(resolvePermission());
    const scheduledNotifications = await notifications.listScheduled();
    const openItems = permissionStatus === 'granted' ? selectItemsToNotify(getState()) : [];
    await dispatch(presentRunTimeReminders(openItems));

    const nowMs = clock.getWallTimeMs();
    const plan = planDateNotifications({ openItems, scheduledNotifications, nowMs });
    await Promise.all(plan.obsolete.map(({ id }) => notifications.cancelNotification(id)));
    for (const notification of plan.missing) {
      if (signal.aborted) return;
      await notifications.scheduleNotification(notification);
    }
  };
