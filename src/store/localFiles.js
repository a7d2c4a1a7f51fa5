// The device's copies of files. A record refers to a file by its server path, `files/<id>`.
import { TABLE_NAMES, TABLES } from '../constants/tables';
import { selectAuth } from './auth/authSlice';
import { listFilePaths, listUploadPaths } from './records/queuedChanges';
import { selectQueue, selectRecords } from './records/recordSelectors';

const FILE_DIRECTORY = 'files';

export const FILE_TRANSFER_TIMEOUT_MS = 5 * 60_000;

export const getLocalFileName = (userId, filePath) => `${userId}/${filePath}`;

export const getFileId = (filePath) => filePath.slice(FILE_DIRECTORY.length + 1);

/** Keeps a picked file and returns its path. Saving a record with that path uploads the file. */
export const importFile =
  (sourceUri) =>
  async (_, getState, { fileStore, system }) => {
    const filePath = `${FILE_DIRECTORY}/${system.createId()}`;
    const { userId } = selectAuth(getState());
    await fileStore.importFile(sourceUri, getLocalFileName(userId, filePath));
    return filePath;
  };

/** Returns the local URI of a file, which is downloaded on first use. */
export const loadFileUri =
  (filePath) =>
  async (_, getState, { api, fileStore, userSession }) => {
    const localName = getLocalFileName(selectAuth(getState()).userId, filePath);
    const localUri = await fileStore.getUri(localName);
    if (localUri) return localUri;

    const content = await api.sendRequest({
      url: `/${filePath}`,
      responseType: 'arraybuffer',
      timeout: FILE_TRANSFER_TIMEOUT_MS,
      signal: userSession.getSignal(),
    });
    await fileStore.writeBytes(localName, new Uint8Array(content));
    return fileStore.getUri(localName);
  };

export const listLocalFileNames = ({ services, userId }) =>
  services.fileStore.listNames(getLocalFileName(userId, FILE_DIRECTORY));

/** Deletes those of `localNames` that neither a record nor a queued upload refers to. */
export const deleteUnreferencedFiles = ({ store, services, userId }, localNames) => {
  const state = store.getState();
  const recordPaths = TABLE_NAMES.filter((table) => TABLES[table].fileField).flatMap((table) =>
    selectRecords(state, table).flatMap((record) => listFilePaths(table, record)),
  );
  const referencedNames = new Set(
    recordPaths
      .concat(listUploadPaths(selectQueue(state)))
      .map((filePath) => getLocalFileName(userId, filePath)),
  );
  const unreferencedNames = localNames.filter((name) => !referencedNames.has(name));
  // A file that cannot be deleted now is tried again at the next start.
  return Promise.allSettled(unreferencedNames.map((name) => services.fileStore.deleteFile(name)));
};
