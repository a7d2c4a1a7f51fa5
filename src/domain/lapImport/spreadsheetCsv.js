// Any delimited table with a lap time column.
import { readAsSeconds, usesDecimalColons } from './colonTimes';
import { rejectCumulativeTimes, rejectUnlabeledTotal } from './cumulativeTimes';
import { isLapTimeHeading } from './headings';
import { findTableHeader } from './tableHeader';
import { readTableRuns } from './tableRuns';

export const readSpreadsheetCsv = (lines) => {
  const header = findTableHeader(lines);
  if (!header) return null;

  const runs = readTableRuns(lines, header);
  for (const run of runs) {
    const laps = usesDecimalColons(run.laps) ? run.laps.map(readAsSeconds) : run.laps;
    rejectUnlabeledTotal(laps);
    if (!isLapTimeHeading(header.headings[header.timeIndex])) rejectCumulativeTimes(laps);
  }
  return runs;
};
