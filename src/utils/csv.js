import Papa from 'papaparse';

// Makes spreadsheets read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses a formula that spans several lines.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

/** Formats rows of cells. A string that looks like a formula stays text; a number stays a number. */
export const formatCsv = (rows) =>
  BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PREFIX });
