// Any delimited table with a lap time column.
import { rejectCumulativeTimes, rejectUnlabeledTotal } from './cumulativeTimes';
import { isLapTimeHeading } from './headings';
import { findTableHeader } from './tableHeader';
import { readTableRuns } from './tableRuns';

export const readSpreadsheetCsv = (lines) => {
  const header = findTableHeader(lines);
  if (!header) return null;

  const runs = readTableRuns(lines, header);
  runs.forEach(({ laps }) => rejectUnlabeledTotal(laps));
  if (!isLapTimeHeading(header.headings[header.timeIndex])) {
    runs.forEach(({ laps }) => rejectCumulativeTimes(laps));
  }
  return runs;
};
