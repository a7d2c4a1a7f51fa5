import * as Notifications from 'expo-notifications';

export const createNotifications = () => ({
  cancelAll: async () => {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
});
