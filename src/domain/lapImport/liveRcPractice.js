// A copied LiveRC practice page: a summary, then lines of "Lap 1: 31.482". A lap that LiveRC marks
// as invalid with "*" is imported as excluded.
import { matchLine, readLap } from './sourceText';

const SUMMARY_LINE = /^\s*(num laps|top 3 consec|valid lap range)\b/i;
const DRIVER_LINE = /^driver\s+(\S.*)$/i;
const LAP_LABEL = /^lap\s+\d/i;
const LAP_LINE = /^lap\s+(\d+):\s*([\d:.,]+)\s*(\*)?$/i;

const isInvalidLapLine = (text) => text.includes('*') && LAP_LINE.test(text.trim());

const readLapLine = (line) => {
  const [, lapNumber, time, invalidMark] = matchLine(line, LAP_LINE);
  const lap = readLap(time, line.lineNumber, Number(lapNumber));
  return invalidMark ? { ...lap, excluded: true } : lap;
};

export const readLiveRcPractice = (lines) => {
  if (!lines.some(({ text }) => SUMMARY_LINE.test(text) || isInvalidLapLine(text))) return null;

  const runs = [{ laps: [] }];
  for (const line of lines) {
    const text = line.text.trim();
    if (LAP_LABEL.test(text)) runs[runs.length - 1].laps.push(readLapLine(line));
    else if (DRIVER_LINE.test(text)) runs.push({ label: DRIVER_LINE.exec(text)[1], laps: [] });
  }
  return runs;
};
