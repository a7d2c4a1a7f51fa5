import * as Clipboard from 'expo-clipboard';

const clipboard = {
  readText: () => Clipboard.getStringAsync(),
};

export default clipboard;
