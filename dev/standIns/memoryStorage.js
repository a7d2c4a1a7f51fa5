/** The part of AsyncStorage that the app uses. Set `isFull` to make writes fail. */
export const createMemoryStorage = () => {
  const values = new Map();
  const storage = {
    values,
    isFull: false,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    multiGet: async (keys) => keys.map((key) => [key, values.get(key) ?? null]),
    multiSet: async (entries) => {
      if (storage.isFull) throw new Error('database or disk is full');
      entries.forEach(([key, value]) => values.set(key, value));
    },
    multiRemove: async (keys) => keys.forEach((key) => values.delete(key)),
    setItem: (key, value) => storage.multiSet([[key, value]]),
    removeItem: (key) => storage.multiRemove([key]),
  };
  return storage;
};
