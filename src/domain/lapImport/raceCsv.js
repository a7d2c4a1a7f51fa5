// A race export: "Lap,Pos,Lap Time,Diff to Last Lap,...". Its gap columns hold stray quotes and
// commas, such as `2", laps`, so each row is cut off after the lap time.
import { findTableHeader } from './tableHeader';
import { readTableRuns } from './tableRuns';

const LEADING_HEADINGS = ['lap', 'pos', 'laptime', 'difftolastlap'];

export const readRaceCsv = (lines) => {
  const header = findTableHeader(lines);
  if (!LEADING_HEADINGS.every((heading, index) => header?.headings[index] === heading)) return null;

  const { delimiter } = header;
  const leadingCells = new RegExp(`^([^${delimiter}]*[${delimiter}]){2}("[^"]*"|[^${delimiter}]*)`);
  const shortenedLines = lines.map(({ lineNumber, text }) => ({
    lineNumber,
    text: leadingCells.exec(text)?.[0] ?? text,
  }));
  return readTableRuns(shortenedLines, header);
};
