import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { getDocumentAsync } from 'expo-document-picker';

const documentPicker = {
  pickDocument: async (mimeTypes = '*/*') => {
    const { canceled, assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
    if (canceled) return null;
    const [{ uri, name, mimeType, size }] = assets;
    return { uri, name, mimeType, sizeBytes: size };
  },

  readText: async (uri, encoding) => legacyHookDecode(await (await fetch(uri)).bytes(), encoding),
};

export default documentPicker;
