// Decides whether a line such as "10:30" in a plain list is a lap or the title of a run.
import { readAsSeconds, usesDecimalColons } from './colonTimes';
import { createLineError, readLap } from './sourceText';
import { hasAmbiguousColon } from './timeText';
import { computeMedianMs, isTypicalLap } from './typicalLap';

const TIME_OF_DAY = /^(0?[1-9]|1\d|2[0-3]):[0-5]\d$/;
const COLON_WITHOUT_DECIMALS = /:\d+$/;
const HOURS_AND_MINUTES = /\b\d\d?:\d\d\b/;
const TITLE_PUNCTUATION = /\bat\b|[-–,:@()]/gi;
const RUN_NAME =
  /^(heat|round|run|race|session|practice|q|quali[a-z]*|([a-z] )?(final|main)) ?\d{0,2}$/i;

/** Returns the time in a title such as "Heat 1 10:30" as a SourceLap, or null for other text. */
export const readTimeInTitle = ({ lineNumber, value }) => {
  const [timeText = ''] = HOURS_AND_MINUTES.exec(value) ?? [];
  if (!TIME_OF_DAY.test(timeText)) return null;
  const name = value.replace(timeText, '').replace(TITLE_PUNCTUATION, ' ').trim();
  return RUN_NAME.test(name) ? readLap(timeText, lineNumber) : null;
};

const startsWithLapOne = (row) => row?.[0]?.lapNumber === 1 || row?.[0]?.value === '1';

/** Returns `isTitle(lap)`, which throws when `laps` allow both a lap and a time of day. */
const createTitleTest = (laps) => {
  const areColonsDecimal = usesDecimalColons(laps);
  const medianMs = computeMedianMs(
    areColonsDecimal
      ? laps.map(readAsSeconds)
      : laps.filter(({ value }) => !COLON_WITHOUT_DECIMALS.test(value)),
  );

  return (lap) => {
    const fitsAsSeconds = isTypicalLap(readAsSeconds(lap).ms, medianMs);
    const fitsAsMinutes = lap.ms < medianMs || isTypicalLap(lap.ms, medianMs);
    if (medianMs === undefined || fitsAsMinutes || (areColonsDecimal && fitsAsSeconds)) {
      return false;
    }
    // "1:30" can also be a lap with a crash, and "10:30" among decimal colons a grid start.
    if (fitsAsSeconds || areColonsDecimal || !hasAmbiguousColon(lap.value)) {
      throw createLineError('ambiguous_time_of_day', lap);
    }
    return true;
  };
};

/**
 * Converts the times of day among `entries` to titles. An entry is `{lineNumber, value, row}`,
 * where a title has no `row` and may have a `timeInTitle`. Between laps, a time of day is a title
 * only after an earlier one.
 */
export const convertTimesOfDayToTitles = (entries) => {
  if (!entries.some(({ value, timeInTitle }) => timeInTitle || TIME_OF_DAY.test(value)))
    return entries;

  const isTitle = createTitleTest(entries.flatMap(({ row }) => row ?? []));
  let hasTimeOfDayTitle = false;
  return entries.flatMap((entry, index) => {
    const { lineNumber, value, row, timeInTitle } = entry;
    const isAboveLapOne = startsWithLapOne(entries[index + 1]?.row);
    if (timeInTitle && !isAboveLapOne && !isTitle(timeInTitle)) {
      throw createLineError('ambiguous_time_of_day', timeInTitle);
    }
    const isBelowTitle = index > 0 && !entries[index - 1].row;
    const canBeTitle =
      TIME_OF_DAY.test(value) && (index === 0 || isBelowTitle || hasTimeOfDayTitle);
    if (!canBeTitle) return entry;
    if (!isAboveLapOne && !isTitle(row[0])) return entry;

    hasTimeOfDayTitle = true;
    // The title above it remains the run's name.
    return isBelowTitle ? [] : { lineNumber, value };
  });
};
