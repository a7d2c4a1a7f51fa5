/** Keeps a Blob per file name. An imported file's content is its source URI. */
export const createMemoryFileStore = () => {
  const blobsByName = new Map();
  const listNames = async (directoryName) =>
    [...blobsByName.keys()].filter((name) => name.startsWith(`${directoryName}/`));

  return {
    blobsByName,
    listNames,
    getUri: async (name) => (blobsByName.has(name) ? `memory://${name}` : null),
    getUploadPart: async (name) => blobsByName.get(name),
    importFile: async (sourceUri, name) => blobsByName.set(name, new Blob([sourceUri])),
    writeBytes: async (name, bytes) => blobsByName.set(name, new Blob([bytes])),
    deleteFile: async (name) => blobsByName.delete(name),
    deleteDirectory: async (directoryName) =>
      (await listNames(directoryName)).forEach((name) => blobsByName.delete(name)),
  };
};
