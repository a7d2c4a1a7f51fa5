import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { buildDownloadError } from './downloadError';

// Includes ^, [ and ], which expo-file-system leaves unescaped and Android rejects in a URI.
const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%^[\]\s]+/g;
// A file name holds 255 bytes, and a character takes up to 4.
const MAX_FILE_STEM_LENGTH = 60;
// On Android, expo-asset copies the app's fonts to the cache directory and loads them from there.
const BUNDLED_ASSET_PREFIX = 'ExponentAsset-';

/** `fileName` has an extension. */
const getCacheFile = (fileName) => {
  const safeName = fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-');
  const extensionIndex = safeName.lastIndexOf('.');
  const stem = [...safeName.slice(0, extensionIndex)].slice(0, MAX_FILE_STEM_LENGTH).join('');
  return new File(Paths.cache, stem + safeName.slice(extensionIndex));
};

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
    const entries = Paths.cache.list().filter(({ name }) => !name.startsWith(BUNDLED_ASSET_PREFIX));
    await Promise.allSettled(entries.map(async (entry) => entry.delete()));
  },
};

export default sharing;
