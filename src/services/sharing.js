import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\s]+/g;

const sharing = {
  shareText: (message) => Share.share({ message }),

  /** Shares `content` (text, or base64 with `encoding: 'base64'`) or the file at `sourceUri`. */
  shareFile: async ({ fileName, mimeType, content, encoding = 'utf8', sourceUri }) => {
    const file = new File(Paths.cache, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
    if (sourceUri) {
      await new File(sourceUri).copy(file, { overwrite: true });
    } else {
      file.write(content, { encoding });
    }
    await shareAsync(file.uri, { mimeType });
  },
};

export default sharing;
