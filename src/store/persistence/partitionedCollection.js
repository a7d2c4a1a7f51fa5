// Each read is one native call and one burst of JSON parsing; small reads keep the UI responsive.
const KEYS_PER_READ = 20;

const parsePartition = (json) => {
  try {
    return new Map(JSON.parse(json).map((item) => [item.id, item]));
  } catch {
    return null;
  }
};

/**
 * Stores items with an `id` under several keys, because Android cannot read a value over 2 MB.
 * An item stays in the partition that it was first put in, so a write rewrites one small value.
 */
export const createPartitionedCollection = ({ storage, keyPrefix, partitionSize, createId }) => {
  const partitionsByItemId = new Map();
  const dirtyPartitions = new Set();
  let openPartition = null;

  const getOpenPartition = () => {
    if (!openPartition || openPartition.items.size >= partitionSize) {
      openPartition = { key: `${keyPrefix}${createId()}`, items: new Map() };
    }
    return openPartition;
  };

  const registerPartition = (partition) => {
    partition.items.forEach((_, id) => partitionsByItemId.set(id, partition));
    if (partition.items.size < partitionSize) openPartition = partition;
  };

  return {
    /** Reads those of `storedKeys` that belong to the collection. Unreadable ones are not changed. */
    readItems: async (storedKeys) => {
      const keys = storedKeys.filter((key) => key.startsWith(keyPrefix));
      const result = { items: [], unreadableKeys: [] };
      for (let index = 0; index < keys.length; index += KEYS_PER_READ) {
        for (const [key, json] of await storage.multiGet(
          keys.slice(index, index + KEYS_PER_READ),
        )) {
          const items = parsePartition(json);
          if (items) {
            registerPartition({ key, items });
            result.items.push(...items.values());
          } else {
            result.unreadableKeys.push(key);
          }
        }
      }
      return result;
    },

    putItem: (item) => {
      const partition = partitionsByItemId.get(item.id) ?? getOpenPartition();
      if (partition.items.get(item.id) === item) return;
      partition.items.set(item.id, item);
      partitionsByItemId.set(item.id, partition);
      dirtyPartitions.add(partition);
    },

    /** The id keeps its partition, so that an interrupted write never stores an item twice. */
    removeItem: (id) => {
      const partition = partitionsByItemId.get(id);
      if (partition?.items.delete(id)) dirtyPartitions.add(partition);
    },

    /** Writes the changed partitions. After a failure, the next call writes them again. */
    flush: async () => {
      const partitions = [...dirtyPartitions];
      dirtyPartitions.clear();
      const emptyKeys = partitions.filter(({ items }) => items.size === 0).map(({ key }) => key);
      const entries = partitions
        .filter(({ items }) => items.size > 0)
        .map(({ key, items }) => [key, JSON.stringify([...items.values()])]);
      try {
        if (emptyKeys.length > 0) await storage.multiRemove(emptyKeys);
        if (entries.length > 0) await storage.multiSet(entries);
      } catch (error) {
        partitions.forEach((partition) => dirtyPartitions.add(partition));
        throw error;
      }
    },
  };
};
