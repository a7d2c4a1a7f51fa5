// A copied MyRCM report: a result table, then lap tables with a column per driver, ten to a table.
// A cell is "(<position>) <lap time>", and is empty once the driver has finished.
import { createLineError, readLap } from './sourceText';
import { containsOnlyTimes } from './timeText';

const TABLE_HEADER = /^\s*#\s?(nr|laps?)\b/i;
const NUMBERED_ROW = /^\s*\d+\s/;
const LAP_ROW = /^\s*\d+\s+\(\d+\)\s*\d/;
const POSITION = /^\(\d+\)\s*/;

/** Only tabs show which columns are empty, so a row without them has to fill every column. */
const splitRow = ({ lineNumber, text }, driverCount) => {
  const hasTabs = text.trim().includes('\t');
  const cells = text.trim().split(hasTabs ? '\t' : / (?=\()/);
  const timeCount = cells.length - 1;
  if (timeCount > driverCount || (!hasTabs && timeCount < driverCount)) {
    throw createLineError('unmatched_drivers', { lineNumber, value: text });
  }
  return cells;
};

const readDriverNames = ({ text }) =>
  text
    .trim()
    .split(text.trim().includes('\t') ? '\t' : / {2,}/)
    .slice(1)
    .map((name) => name.trim().replace(/^#\s*/, 'Car '));

const addRowLaps = (line, runs) => {
  const [lapNumber, ...cells] = splitRow(line, runs.length);
  cells.forEach((cell, index) => {
    const time = cell.trim().replace(POSITION, '');
    if (time) runs[index].laps.push(readLap(time, line.lineNumber, Number(lapNumber)));
  });
};

export const readMyRcmReport = (lines) => {
  if (!lines.some(({ text }) => LAP_ROW.test(text))) return null;

  const tables = [];
  // A run per column of the current table; none between tables.
  let runs = [];
  for (const line of lines) {
    if (TABLE_HEADER.test(line.text)) {
      runs = readDriverNames(line).map((label) => ({ label, laps: [] }));
      tables.push(runs);
    } else if ((runs.length > 0 ? NUMBERED_ROW : LAP_ROW).test(line.text)) {
      addRowLaps(line, runs);
    } else if (runs.length > 0 && containsOnlyTimes(line.text.trim())) {
      throw createLineError('unmatched_drivers', { lineNumber: line.lineNumber, value: line.text });
    } else {
      runs = [];
    }
  }
  return tables.flat();
};
