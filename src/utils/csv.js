import Papa from 'papaparse';

import { formatNumber } from './numbers';

// Makes spreadsheets read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
// Papa's default pattern misses a formula that spans several lines.
const FORMULA_PREFIX = /^[=+\-@\t\r]/;

// Returns an object, because Papa would escape the minus sign of a string.
const convertToDecimalComma = (cell) =>
  typeof cell === 'number' ? { toString: () => String(cell).replace('.', ',') } : cell;

/**
 * Formats rows of cells with the separators that spreadsheets expect in the device's locale.
 * A string that looks like a formula stays text; a number stays a number.
 */
export const formatCsv = (rows) => {
  const hasDecimalComma = formatNumber(1.5).includes(',');
  const localizedRows = hasDecimalComma ? rows.map((row) => row.map(convertToDecimalComma)) : rows;
  const options = { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PREFIX };
  return BYTE_ORDER_MARK + Papa.unparse(localizedRows, options);
};
