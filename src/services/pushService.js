import * as Notifications from 'expo-notifications';

export const createPushService = () => ({
  unregister: () => Notifications.unregisterForNotificationsAsync(),
});
