import { readAndroidStopwatch } from './lapImport/androidStopwatch';
import { buildRuns } from './lapImport/buildRuns';
import { checkImportSize } from './lapImport/importSize';
import { readLapMonitorJson } from './lapImport/lapMonitorJson';
import { readLapMonitorText } from './lapImport/lapMonitorText';
import { readLiveRcPractice } from './lapImport/liveRcPractice';
import { readMylapsCsv } from './lapImport/mylapsCsv';
import { readMyRcmReport } from './lapImport/myRcmReport';
import { readPlainList } from './lapImport/plainList';
import { readRaceCsv } from './lapImport/raceCsv';
import { rejectResultTable } from './lapImport/resultTable';
import { readSessionCsv } from './lapImport/sessionCsv';
import { readSessionMessage } from './lapImport/sessionMessage';
import { splitLines } from './lapImport/sourceText';
import { readSpreadsheetCsv } from './lapImport/spreadsheetCsv';
import CodedError from '../utils/CodedError';

export { isFirstLapPartial } from './lapImport/gridStart';

// Each takes the lines and returns `SourceRun[]`, or null for another format. Most specific first.
const FORMAT_READERS = [
  readLapMonitorJson,
  readSessionCsv,
  readSessionMessage,
  readLapMonitorText,
  readMyRcmReport,
  readLiveRcPractice,
  readAndroidStopwatch,
  readMylapsCsv,
  readRaceCsv,
  readSpreadsheetCsv,
];

const readSourceRuns = (lines) => {
  for (const readFormat of FORMAT_READERS) {
    const sourceRuns = readFormat(lines);
    if (sourceRuns) return sourceRuns;
  }
  rejectResultTable(lines);
  return readPlainList(lines);
};

/**
 * @typedef {object} ImportedRun
 * @property {string|null} label The driver or session, when the source names one.
 * @property {number[]} lapTimesMs The first may be under 2 seconds, as after a grid start.
 * @property {number|null} firstCrossingMs Null unless the source marks it.
 * @property {boolean} firstCrossingIsLap
 * @property {(boolean|null)[]} [exclusions] Each lap's `excluded`, when the source marks any.
 */

/**
 * Reads typed, pasted or exported lap times.
 *
 * @returns {ImportedRun[]} At least one run, each with at least one lap.
 * @throws {CodedError} With the `lineNumber` and `value` at fault, where there is one.
 */
export const parseLapTimes = (text) => {
  checkImportSize(text.length);
  const runs = readSourceRuns(splitLines(text)).flatMap(buildRuns);
  if (runs.length === 0) throw new CodedError('no_laps', 'text contains no lap times');
  return runs;
};
