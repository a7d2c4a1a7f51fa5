// A result table, as on LiveRC, has a row per driver and no individual laps. Its "36.5899" is a
// best lap of 36.589, followed by the lap number 9 in superscript.
import { areResultHeadings, normalizeHeading } from './headings';
import { createLineError } from './sourceText';

const CELL_SEPARATOR = /[\t;,|]| {2}/;
const RESULT_HEADING = /\blaps ?\/ ?time\b/i;
// "14/5:01.053", then another time.
const RESULT_ROW = /\d\/\d{1,3}:\d\d[.,]\d{1,3}\s{1,20}[\d:]{1,6}[.,]\d/;

const isResultLine = ({ text }) =>
  /laps/i.test(text)
    ? RESULT_HEADING.test(text) ||
      areResultHeadings(text.split(CELL_SEPARATOR).map(normalizeHeading))
    : text.includes('/') && RESULT_ROW.test(text);

export const rejectResultTable = (lines) => {
  const line = lines.find(isResultLine);
  if (line) {
    throw createLineError('result_table', { lineNumber: line.lineNumber, value: line.text });
  }
};
