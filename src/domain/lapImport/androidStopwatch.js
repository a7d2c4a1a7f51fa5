// The text that Android's stopwatch shares: "1. 0 20.15" is lap 1, 0 minutes, 20.15 seconds.
// The mark after the lap number is the locale's decimal separator.
import { matchLine, readLap } from './sourceText';

const LAP_LINE = /^(\d{1,4})[.,]\s+((?:\d{1,2}\s+){1,2}\d\d[.,]\d\d)$/;

export const readAndroidStopwatch = (lines) => {
  const firstLapIndex = lines.findIndex(({ text }) => LAP_LINE.exec(text.trim())?.[1] === '1');
  if (firstLapIndex < 0) return null;

  // The lines above lap 1 give the total time, in the phone's language.
  const laps = lines
    .filter(({ text }, index) => (index < firstLapIndex ? /^\s*\d/ : /\d/).test(text))
    .map((line) => {
      const [, lapNumber, time] = matchLine(line, LAP_LINE);
      return readLap(time.replace(/\s+/g, ':'), line.lineNumber, Number(lapNumber));
    });
  return [{ laps }];
};
