// Reads pages on which each lap is a line such as "Lap 1: 20.15", among titles and summary figures.
import { createLineError } from './sourceText';
import { containsOnlyTimes } from './timeText';

const LAP_LABEL = /^lap\s+\d/i;

/**
 * Returns a SourceRun per driver. `driverPattern` captures the name in a line that starts a run,
 * and `readLapLine` converts a line that matches `lapPattern` to a SourceLap.
 */
export const readLabeledLines = (lines, { readLapLine, driverPattern, lapPattern = LAP_LABEL }) => {
  const texts = lines.map(({ text }) => text.trim());
  const isLapLine = (index) => lapPattern.test(texts[index] ?? '');

  const runs = [{ laps: [] }];
  lines.forEach((line, index) => {
    const text = texts[index];
    if (isLapLine(index)) {
      runs[runs.length - 1].laps.push(readLapLine(line));
    } else if (driverPattern?.test(text)) {
      runs.push({ label: driverPattern.exec(text)[1], laps: [] });
    } else if (containsOnlyTimes(text) && (isLapLine(index - 1) || isLapLine(index + 1))) {
      // A lap that was typed into the pasted page, which must not be skipped as a summary figure.
      throw createLineError('missing_lap_number', { lineNumber: line.lineNumber, value: text });
    }
  });
  return runs;
};
