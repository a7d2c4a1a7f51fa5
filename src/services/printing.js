import { printAsync } from 'expo-print';

// 10 mm in points. iOS takes the margins as an option, and Android reads the document's @page rule.
const MARGINS = { top: 28, right: 28, bottom: 28, left: 28 };

const printing = {
  /** Opens the system print dialog. Closing it without printing is not an error. */
  printHtml: async (html) => {
    try {
      await printAsync({ html, margins: MARGINS });
    } catch (error) {
      // iOS rejects with this code when the user cancels.
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
    }
  },
};

export default printing;
