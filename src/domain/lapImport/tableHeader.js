import { greatest } from 'd3-array';
import Papa from 'papaparse';

import {
  areResultHeadings,
  isLapTimeHeading,
  isMillisecondsHeading,
  isUnspecificTimeHeading,
  normalizeHeading,
} from './headings';
import { parseTimeText } from './timeText';

const DELIMITERS = ['\t', ';', ',', '|'];
const MAX_TITLE_LINE_COUNT = 50;
const MAX_HEADER_LENGTH = 2000;

const splitCells = (text, delimiter) =>
  (Papa.parse(text.slice(0, MAX_HEADER_LENGTH), { delimiter, newline: '\n' }).data[0] ?? []).map(
    (cell) => cell.trim(),
  );

const isTime = (cell = '') => parseTimeText(cell) !== null;

const readHeader = (text, delimiter, lineIndex) => {
  const cells = splitCells(text, delimiter);
  const headings = cells.map(normalizeHeading);
  const timeHeading = headings.find(isLapTimeHeading) ?? headings.find(isUnspecificTimeHeading);
  if (!timeHeading || cells.some(isTime) || areResultHeadings(headings)) return null;
  // A single column of seconds is a plain list under a title.
  if (headings.filter(Boolean).length < 2 && !isMillisecondsHeading(timeHeading)) return null;
  return { lineIndex, delimiter, headings, timeIndex: headings.indexOf(timeHeading) };
};

/** Returns the delimiter that splits `text` into the most cells. */
const findDelimiter = (text) =>
  greatest(DELIMITERS, (delimiter) => splitCells(text, delimiter).length);

/**
 * Finds the heading row of a table with a lap time column.
 *
 * @returns {{lineIndex: number, delimiter: string, headings: string[], timeIndex: number}|undefined}
 */
export const findTableHeader = (lines) => {
  const candidates = lines
    .slice(0, MAX_TITLE_LINE_COUNT + 1)
    .map(
      ({ text }, index) => /[a-z]{4}/i.test(text) && readHeader(text, findDelimiter(text), index),
    )
    .filter(Boolean);
  // A title such as "Lap times, Saturday" also reads as headings, but has no time below it.
  const isAboveTime = ({ lineIndex, delimiter, timeIndex }) =>
    isTime(splitCells(lines[lineIndex + 1]?.text ?? '', delimiter)[timeIndex]);

  return candidates.find(isAboveTime) ?? candidates.pop();
};
