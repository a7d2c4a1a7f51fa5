// The text that LapMonitor shares: a result table, then per driver "Driver A:" and lines of
// "Lap 1: <lap time> <total time>". Lap 0 is the first crossing and has only the total.
import { readLabeledLines } from './labeledLines';
import { matchLine, readLap } from './sourceText';

const RESULT_HEADER = /^driver\s*\|\s*laps\s*\|/i;
const FIRST_CROSSING_LINE = /^lap\s+0:\s+(\S+)$/i;
const LAP_LINE = /^lap\s+(\d+):\s+(\S+)\s+\S+$/i;
const DRIVER_LINE = /^(.*):$/;

const readLapLine = (line) => {
  const firstCrossingMatch = FIRST_CROSSING_LINE.exec(line.text.trim());
  if (firstCrossingMatch) {
    return { ...readLap(firstCrossingMatch[1], line.lineNumber, 0), isFirstCrossing: true };
  }
  const [, lapNumber, time] = matchLine(line, LAP_LINE);
  return readLap(time, line.lineNumber, Number(lapNumber));
};

export const readLapMonitorText = (lines) => {
  const hasLine = (pattern) => lines.some(({ text }) => pattern.test(text.trim()));
  const isLapMonitorText =
    hasLine(LAP_LINE) && (hasLine(RESULT_HEADER) || hasLine(FIRST_CROSSING_LINE));
  if (!isLapMonitorText) return null;

  return readLabeledLines(lines, { readLapLine, driverPattern: DRIVER_LINE });
};
