export const createPushStandIn = () => ({ unregister: async () => {} });
