export const createNotificationsStandIn = () => ({ cancelAll: async () => {} });
