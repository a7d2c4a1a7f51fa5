import { del, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';

/** The part of AsyncStorage that the app uses, on IndexedDB. */
const largeStorage = {
  getAllKeys: () => keys(),
  getItem: async (key) => (await get(key)) ?? null,
  setItem: (key, value) => set(key, value),
  removeItem: (key) => del(key),
  multiGet: async (itemKeys) =>
    (await getMany(itemKeys)).map((value, index) => [itemKeys[index], value ?? null]),
  multiSet: (entries) => setMany(entries),
  multiRemove: (itemKeys) => delMany(itemKeys),
};

export default largeStorage;
