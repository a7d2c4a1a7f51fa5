import Papa from 'papaparse';

import { formatNumber } from './numbers';

// Makes spreadsheets read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PREFIX = /^[=+\-@\t\r]/;
const TEXT_PREFIX = "'";

// Papa's `escapeFormulae` would also escape a negative number that has a decimal comma.
const formatCell = (cell, decimalSeparator) => {
  if (typeof cell === 'number') return String(cell).replace('.', decimalSeparator);
  const text = cell ?? '';
  return FORMULA_PREFIX.test(text) ? TEXT_PREFIX + text : text;
};

/**
 * Formats rows of cells with the separators that spreadsheets expect in the device's locale.
 * A string that looks like a formula stays text; a number stays a number.
 */
export const formatCsv = (rows) => {
  const [decimalSeparator, delimiter] = formatNumber(1.5).includes(',') ? [',', ';'] : ['.', ','];
  const textRows = rows.map((row) => row.map((cell) => formatCell(cell, decimalSeparator)));
  const isEscaped = (text) => text.startsWith(TEXT_PREFIX);
  return BYTE_ORDER_MARK + Papa.unparse(textRows, { delimiter, quotes: isEscaped });
};
