import { printAsync } from 'expo-print';

const printing = {
  printHtml: (html) => printAsync({ html }),
};

export default printing;
