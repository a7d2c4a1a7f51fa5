// Decides whether a time such as "20:15" is 20.15 seconds or 20 minutes and 15 seconds.
import { createLineError } from './sourceText';
import { hasAmbiguousColon, hasDecimalColon, parseTimeText } from './timeText';
import { computeMedianMs, isTypicalLap } from './typicalLap';

const SHORT_COLON_TIME = /^0?[0-2]:\d\d$/;

/** Returns `lap` with the time that it has if its ambiguous colon is a decimal point. */
export const readAsSeconds = (lap) =>
  hasAmbiguousColon(lap.value)
    ? { ...lap, ms: parseTimeText(lap.value.replace(':', '.')), isColonDecimal: true }
    : lap;

/** One time such as "19:80" shows that the source writes a colon before its hundredths. */
export const usesDecimalColons = (laps) =>
  laps.some((lap) => lap.isColonDecimal || hasDecimalColon(lap.value));

/** Gives each ambiguous time the reading that matches the other `laps`, and throws if none does. */
export const resolveColonTimes = (laps) => {
  if (usesDecimalColons(laps)) {
    // A first time of "1:45" is a lap with a crash, or 1.45 seconds from the grid.
    if (SHORT_COLON_TIME.test(laps[0].value)) throw createLineError('ambiguous_colon', laps[0]);
    return laps.map(readAsSeconds);
  }
  const unambiguousLaps = laps.filter(({ value }) => !hasAmbiguousColon(value));
  if (unambiguousLaps.length === laps.length) return laps;

  const medianMs = computeMedianMs(unambiguousLaps);
  return laps.map((lap) => {
    if (!hasAmbiguousColon(lap.value)) return lap;
    const reading = [lap, readAsSeconds(lap)].find(({ ms }) => isTypicalLap(ms, medianMs));
    if (!reading) throw createLineError('ambiguous_colon', lap);
    return reading;
  });
};
