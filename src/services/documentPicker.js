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

  readBytes: (uri) => new File(uri).bytes(),
};

export default documentPicker;
