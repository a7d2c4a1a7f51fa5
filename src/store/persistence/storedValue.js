/** One JSON value in storage. Its content can be rebuilt, so an unreadable one is the default. */
export const createStoredValue = ({ storage, key, defaultValue }) => {
  let storedValue = defaultValue;

  return {
    getValue: () => storedValue,

    readValue: async () => {
      const json = await storage.getItem(key);
      try {
        storedValue = JSON.parse(json) ?? defaultValue;
      } catch {
        storedValue = defaultValue;
      }
      return storedValue;
    },

    writeValue: async (value) => {
      if (value === storedValue) return;
      await storage.setItem(key, JSON.stringify(value));
      storedValue = value;
    },
  };
};
