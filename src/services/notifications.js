import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'reminders';
// Distinguishes reminders from remote pushes, whose identifiers the platform assigns.
const IDENTIFIER_PREFIX = 'reminder:';

const isReminderRequest = ({ identifier }) => Boolean(identifier?.startsWith(IDENTIFIER_PREFIX));

// A remote push is hidden in the foreground, where chat messages arrive over the live connection.
const getForegroundBehavior = async ({ request }) => {
  const isReminder = isReminderRequest(request);
  return {
    shouldShowBanner: isReminder,
    shouldShowList: isReminder,
    shouldPlaySound: isReminder,
    shouldSetBadge: false,
  };
};

// Idempotent.
const createChannel = async () => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
  });
};

/**
 * Local notifications for reminders. A notification is `{id, title, body, data}`, and `data` is
 * `{carId?, gearId?, dueAt?}`. A permission status is granted, denied or undetermined.
 */
export const createNotifications = () => {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });

  return {
    getPermissionStatus: async () => {
      // Android 13 reports the status "denied" before the first prompt, with `canAskAgain` set.
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted) return 'granted';
      return canAskAgain ? 'undetermined' : 'denied';
    },

    requestPermission: async () => {
      // Android 13 shows no prompt until a channel exists.
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },

    listScheduled: async () =>
      (await Notifications.getAllScheduledNotificationsAsync())
        .filter(isReminderRequest)
        .map(({ identifier, content: { title, body, data } }) => ({
          id: identifier.slice(IDENTIFIER_PREFIX.length),
          title,
          body,
          data,
        })),

    /** Shows the notification at `data.dueAt`, or immediately without it. */
    scheduleNotification: async ({ id, title, body, data }) => {
      const dateTrigger = data.dueAt && {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: new Date(data.dueAt),
      };
      await createChannel();
      await Notifications.scheduleNotificationAsync({
        identifier: IDENTIFIER_PREFIX + id,
        content: { title, body, data, sound: true },
        trigger: { channelId: CHANNEL_ID, ...dateTrigger },
      });
    },

    cancelNotification: (id) =>
      Notifications.cancelScheduledNotificationAsync(IDENTIFIER_PREFIX + id),

    cancelAll: async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },

    /** Calls `listener(data)` for each tap on a reminder, including one that launched the app. */
    subscribeToTaps: (listener) => {
      const handleResponse = ({ notification: { request } }) => {
        if (!isReminderRequest(request)) return;
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener(request.content.data ?? {});
      };
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
};
