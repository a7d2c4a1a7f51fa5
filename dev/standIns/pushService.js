/**
 * A scripted PushService. `emitMessage({clubId, messageId, isTapped})` delivers a push. A message
 * emitted before the app subscribes is delivered then, like the tap that starts a closed app.
 * Set `registrationError` to make `register` reject.
 */
export const createPushStandIn = () => {
  const listeners = new Set();
  const undeliveredMessages = [];

  const push = {
    token: null,
    registrationError: null,

    register: async () => {
      if (push.registrationError) throw push.registrationError;
      push.token = 'stand-in-device-token';
      return push.token;
    },

    onMessage: (listener) => {
      listeners.add(listener);
      undeliveredMessages.splice(0).forEach((message) => listener(message));
      return () => listeners.delete(listener);
    },

    unregister: async () => {
      push.token = null;
    },

    emitMessage: (message) => {
      if (listeners.size === 0) undeliveredMessages.push(message);
      listeners.forEach((listener) => listener(message));
    },
  };
  return push;
};
