import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// The server names this channel in every Android notification.
const CHAT_CHANNEL_ID = 'chat';

const createChatChannel = () =>
  Notifications.setNotificationChannelAsync(CHAT_CHANNEL_ID, {
    name: 'Club chat',
    importance: Notifications.AndroidImportance.HIGH,
  });

/** Returns `{clubId, messageId}`, or null for another kind of notification, such as a reminder. */
const parseChatNotification = ({ request }) => {
  const { type, clubId, messageId } = request.content.data ?? {};
  return type === 'message' ? { clubId, messageId } : null;
};

/** Creates the PushService. It uses the platform's own token, so no vendor takes part. */
export const createPushService = ({ api }) => {
  let tokenSubscription = null;

  const postToken = ({ data: token, type: platform }) =>
    api.sendRequest({ method: 'post', url: '/devices', data: { token, platform } });

  // After a failure here, the next `register` call posts the new token.
  const handleTokenChange = (deviceToken) => postToken(deviceToken).catch(() => {});

  return {
    /** Posts the device token, now and whenever the platform replaces it, and returns it. */
    register: async () => {
      if (Platform.OS === 'android') await createChatChannel();
      const deviceToken = await Notifications.getDevicePushTokenAsync();
      tokenSubscription ??= Notifications.addPushTokenListener(handleTokenChange);
      await postToken(deviceToken);
      return deviceToken.data;
    },

    /**
     * Calls `listener({clubId, messageId, isTapped})` when a push arrives in the open app or is
     * tapped, including the tap that started the app. Returns a function that unsubscribes.
     */
    onMessage: (listener) => {
      const handleArrival = (notification) => {
        const message = parseChatNotification(notification);
        if (message) listener({ ...message, isTapped: false });
      };
      const handleTap = ({ notification }) => {
        const message = parseChatNotification(notification);
        if (!message) return;
        // Otherwise the next subscriber would receive this tap again.
        Notifications.clearLastNotificationResponse();
        listener({ ...message, isTapped: true });
      };

      const subscriptions = [
        Notifications.addNotificationReceivedListener(handleArrival),
        Notifications.addNotificationResponseReceivedListener(handleTap),
      ];
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleTap(launchResponse);
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },

    /** Invalidates the token, which also stops pushes after a sign-out without a connection. */
    unregister: async () => {
      tokenSubscription?.remove();
      tokenSubscription = null;
      await Notifications.unregisterForNotificationsAsync();
    },
  };
};
