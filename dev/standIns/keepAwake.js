export const createKeepAwakeStandIn = () => {
  const activeTags = new Set();
  return {
    activeTags,
    acquireLock: async (tag) => activeTags.add(tag),
    releaseLock: async (tag) => activeTags.delete(tag),
  };
};
