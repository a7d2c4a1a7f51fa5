import { createStore, del, delMany, get, keys, set } from 'idb-keyval';

const blobStore = createStore('rostrum-files', 'blobs');
// On a phone, a file keeps its URI.
const objectUrlsByName = new Map();

const listNames = async (directoryName) =>
  (await keys(blobStore)).filter((name) => name.startsWith(`${directoryName}/`));

const fileStore = {
  listNames,
  getUri: async (name) => {
    const blob = await get(name, blobStore);
    if (!blob) return null;
    if (!objectUrlsByName.has(name)) objectUrlsByName.set(name, URL.createObjectURL(blob));
    return objectUrlsByName.get(name);
  },
  getUploadPart: (name) => get(name, blobStore),
  importFile: async (sourceUri, name) =>
    set(name, await (await fetch(sourceUri)).blob(), blobStore),
  writeBytes: (name, bytes) => set(name, new Blob([bytes]), blobStore),
  deleteFile: (name) => del(name, blobStore),
  deleteDirectory: async (directoryName) => delMany(await listNames(directoryName), blobStore),
};

export default fileStore;
