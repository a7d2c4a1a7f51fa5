// Reads the rows of a delimited table, for all CSV formats.
import { groups } from 'd3-array';
import Papa from 'papaparse';

import {
  isLapNumberHeading,
  isLapTimeHeading,
  isMillisecondsHeading,
  isRunNameHeading,
  normalizeHeading,
} from './headings';
import { createLineError, isSummaryLabel, readLap } from './sourceText';
import { containsTime } from './timeText';
import { joinDetails } from '../../utils/text';

const LAP_NUMBER = /^(?:lap ?|l|#)?(\d{1,6})(?:[.,]0*)?$/i;

/** Returns `{lineNumber, cells}` per row. A quoted cell can span several lines. */
const parseRows = (lines, delimiter) => {
  const tableText = lines.map((line) => line.text).join('\n');
  const { data, errors } = Papa.parse(tableText, { delimiter, newline: '\n' });
  let lineIndex = 0;

  return data.map((cells, rowIndex) => {
    const { lineNumber, text } = lines[lineIndex];
    if (errors[0]?.row === rowIndex) {
      throw createLineError('unbalanced_quotes', { lineNumber, value: text });
    }
    lineIndex += cells.join('').split('\n').length;
    return { lineNumber, cells: cells.map((cell) => cell.trim()) };
  });
};

/** Returns a SourceLap with the row's `cells`, or null for a row that holds no lap. */
const readRow = ({ lineNumber, cells }, { delimiter, headings, timeIndex }, lapNumberIndex) => {
  const value = cells[timeIndex] ?? '';
  const lapNumberText = LAP_NUMBER.exec(cells[lapNumberIndex] ?? '')?.[1];
  const createRowError = (code) =>
    createLineError(code, { lineNumber, value: cells.join(delimiter) });

  if (lapNumberText === undefined) {
    const isRepeatedHeader = normalizeHeading(value) === headings[timeIndex];
    if (isRepeatedHeader || (value === '' && !cells.some(containsTime))) return null;
    const isSummary = isSummaryLabel(cells.find(Boolean));
    const isUnitsRow = !/\d/.test(cells.join(''));
    if (lapNumberIndex >= 0 && (isSummary || isUnitsRow)) return null;
    if (lapNumberIndex >= 0) throw createRowError('missing_lap_number');
    // Without lap numbers, a summary row and a lap with a note look the same.
    if (isSummary) throw createRowError('summary_figure');
  }
  // An unquoted decimal comma, for example, shifts the columns.
  if (cells.slice(headings.length).some(Boolean)) throw createRowError('extra_cells');

  const lap = readLap(value, lineNumber, lapNumberText && Number(lapNumberText));
  lap.cells = cells;
  return lap;
};

/** Labels that differ only in letter case, Unicode form or a final period have the same key. */
const getLabelKey = (label) => label.normalize('NFKC').toLowerCase().replace(/\.$/, '');

/** A row that sums every column also has a lap number, and its label where the driver would be. */
const isTotalRow = ({ label, laps }) =>
  isSummaryLabel(label) && laps.length === 1 && laps[0].lapNumber > 1;

/**
 * Reads the rows below `header` as a SourceRun per driver or session. Each lap also has the
 * `cells` of its row.
 */
export const readTableRuns = (lines, header) => {
  const { lineIndex, delimiter, headings, timeIndex } = header;
  if (headings.filter(isLapTimeHeading).length > 1) {
    const { lineNumber, text } = lines[lineIndex];
    throw createLineError('ambiguous_column', { lineNumber, value: text });
  }

  // "No" is a car number in a table that also has a "Lap" column.
  const lapNumberIndex = headings.includes('lap')
    ? headings.indexOf('lap')
    : headings.findIndex(isLapNumberHeading);
  const lapsInSeconds = parseRows(lines.slice(lineIndex + 1), delimiter)
    .map((row) => readRow(row, header, lapNumberIndex))
    .filter(Boolean);
  const laps = isMillisecondsHeading(headings[timeIndex])
    ? lapsInSeconds.map((lap) => ({ ...lap, ms: Math.round(lap.ms / 1000) }))
    : lapsInSeconds;

  const nameIndexes = headings.flatMap((heading, index) =>
    isRunNameHeading(heading) ? index : [],
  );
  const getLabel = ({ cells }) => joinDetails(...nameIndexes.map((index) => cells[index]));
  const labels = laps.map(getLabel);
  // Normalizing is slow on Hermes, so it is done once per distinct label.
  const keysByLabel = new Map([...new Set(labels)].map((label) => [label, getLabelKey(label)]));
  return groups(laps, (_, index) => keysByLabel.get(labels[index]))
    .map(([, runLaps]) => ({ label: getLabel(runLaps[0]), laps: runLaps }))
    .filter((run) => !isTotalRow(run));
};
