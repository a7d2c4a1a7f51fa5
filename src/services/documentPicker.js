import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

const documentPicker = {
  /** Resolves to `{uri, name, mimeType, sizeBytes}`, or to null when the user cancels. */
  pickDocument: async (mimeTypes = '*/*') => {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes });
    if (canceled) return null;
    const [{ uri, name, mimeType }] = assets;
    return { uri, name, mimeType, sizeBytes: new File(uri).size };
  },

  /** A byte order mark takes precedence over `encoding`, such as "utf-8" or "utf-16le". */
  readText: async (uri, encoding) => legacyHookDecode(await new File(uri).bytes(), encoding),
};

export default documentPicker;
