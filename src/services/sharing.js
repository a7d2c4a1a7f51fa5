import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { buildDownloadError } from './downloadError';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\s]+/g;

const getCacheFile = (fileName) =>
  new File(Paths.cache, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));

const sharing = {
  shareText: (message) => Share.share({ message }),

  /** Shares `content` (text, or base64 with `encoding: 'base64'`) or the file at `sourceUri`. */
  shareFile: async ({ fileName, mimeType, content, encoding = 'utf8', sourceUri }) => {
    const file = getCacheFile(fileName);
    if (sourceUri) {
      await new File(sourceUri).copy(file, { overwrite: true });
    } else {
      file.write(content, { encoding });
    }
    await shareAsync(file.uri, { mimeType });
  },

  /**
   * Streams `url` to a file in native code, then shares the file. `onProgress` receives
   * `{bytesWritten}`. It rejects with a CodedError that has a `status` when the server answered.
   */
  shareDownload: async ({ url, fileName, mimeType, headers, signal, onProgress }) => {
    const file = getCacheFile(fileName);
    try {
      await File.downloadFileAsync(url, file, { headers, signal, onProgress, idempotent: true });
    } catch (error) {
      // Android leaves a partial file.
      if (file.exists) file.delete();
      throw buildDownloadError(error.message);
    }
    await shareAsync(file.uri, { mimeType });
  },

  /** Deletes the shared and picked files. Entries that the system protects are skipped. */
  clearCache: async () => {
    await Promise.allSettled(Paths.cache.list().map(async (entry) => entry.delete()));
  },
};

export default sharing;
