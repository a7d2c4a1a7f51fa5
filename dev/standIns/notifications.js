/** Set `permissionStatus` for the present status, and `promptResult` for the user's answer. */
export const createNotificationsStandIn = () => {
  const scheduledById = new Map();
  let tapListener = null;
  let launchData = null;

  const notifications = {
    permissionStatus: 'undetermined',
    promptResult: 'granted',
    presentedNotifications: [],

    getPermissionStatus: async () => notifications.permissionStatus,
    requestPermission: async () => {
      if (notifications.permissionStatus === 'undetermined') {
        notifications.permissionStatus = notifications.promptResult;
      }
      return notifications.permissionStatus;
    },
    listScheduled: async () => [...scheduledById.values()],
    scheduleNotification: async (notification) => {
      if (notification.data.dueAt) scheduledById.set(notification.id, notification);
      else notifications.presentedNotifications.push(notification);
    },
    cancelNotification: async (id) => scheduledById.delete(id),
    cancelAll: async () => {
      scheduledById.clear();
      notifications.presentedNotifications = [];
    },
    subscribeToTaps: (listener) => {
      tapListener = listener;
      if (launchData) listener(launchData);
      launchData = null;
      return () => {
        tapListener = null;
      };
    },

    /** Simulates a tap. Before the app has subscribed, it is the tap that launches the app. */
    tapNotification: ({ data }) => {
      if (tapListener) tapListener(data);
      else launchData = data;
    },
  };
  return notifications;
};
