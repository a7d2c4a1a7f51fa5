import { Directory, File, Paths } from 'expo-file-system';

const getFile = (name) => new File(Paths.document, name);
const getDirectory = (name) => new Directory(Paths.document, name);

const prepareFile = (name) => {
  const file = getFile(name);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
};

const deleteIfPresent = (entry) => {
  if (entry.exists) entry.delete();
};

/** Names are relative to the document directory, whose path changes with an app update on iOS. */
const fileStore = {
  getUri: async (name) => {
    const file = getFile(name);
    return file.exists ? file.uri : null;
  },

  /** Returns the value for `FormData.append`. */
  getUploadPart: async (name) => ({
    uri: getFile(name).uri,
    name: 'upload',
    type: 'application/octet-stream',
  }),

  /** Takes over the temporary file that a picker returned. */
  importFile: async (sourceUri, name) => new File(sourceUri).move(prepareFile(name)),

  writeBytes: async (name, bytes) => {
    // An interrupted write must not leave a truncated file under the final name.
    const partialFile = prepareFile(`${name}.partial`);
    partialFile.write(bytes);
    partialFile.moveSync(getFile(name), { overwrite: true });
  },

  listNames: async (directoryName) => {
    const directory = getDirectory(directoryName);
    return directory.exists ? directory.list().map(({ name }) => `${directoryName}/${name}`) : [];
  },

  deleteFile: async (name) => deleteIfPresent(getFile(name)),

  deleteDirectory: async (name) => deleteIfPresent(getDirectory(name)),
};

export default fileStore;
