// A copied LiveRC practice page: a summary, then lines of "Lap 1: 31.482". A lap that LiveRC marks
// as invalid with "*" is imported as excluded.
import { readLabeledLines } from './labeledLines';
import { matchLine, readLap } from './sourceText';

const SUMMARY_LINE = /^\s*(num laps|top 3 consec|valid lap range)\b/i;
const DRIVER_LINE = /^driver\s+(\S.*)$/i;
const LAP_LINE = /^lap\s+(\d+):\s*([\d:.,]+)\s*(\*)?$/i;

const isInvalidLapLine = (text) => text.includes('*') && LAP_LINE.test(text.trim());

const readLapLine = (line) => {
  const [, lapNumber, time, invalidMark] = matchLine(line, LAP_LINE);
  const lap = readLap(time, line.lineNumber, Number(lapNumber));
  return invalidMark ? { ...lap, excluded: true } : lap;
};

export const readLiveRcPractice = (lines) => {
  if (!lines.some(({ text }) => SUMMARY_LINE.test(text) || isInvalidLapLine(text))) return null;

  return readLabeledLines(lines, { readLapLine, driverPattern: DRIVER_LINE });
};
