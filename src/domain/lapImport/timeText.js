const CLOCK_TIME = /^(?:(?:(\d{1,2}):)?(\d{1,3}):)?(\d{1,9})(?:(?:\.|, ?)(\d{1,20}))?$/;
// No track is lapped in under 3 seconds, so "1:02" and "2:05" are always minutes and seconds.
const AMBIGUOUS_COLON = /^(0?[3-9]|[1-9]\d):[0-5]?\d( ?s[a-z]*)?$/i;
const DECIMAL_COLON = /^(0?[3-9]|[1-9]\d):([6-9]\d|\d{3})( ?s[a-z]*)?$/i;
const SECONDS_UNIT = / ?(s|secs?|seconds?)$/i;
// Spreadsheets write 20.15 as 20.149999999999999.
const FLOAT_TOLERANCE_MS = 0.0005;

export const isIntegerText = (text) => /^\d+$/.test(text);

/** Returns whether `text` contains a number with decimals or minutes. */
export const containsTime = (text) => /\d[.,:]\d/.test(text);

/** "20:15" is 20.15 seconds as a stopwatch shows it, or 20 minutes and 15 seconds. */
export const hasAmbiguousColon = (text) => AMBIGUOUS_COLON.test(text);

/** In "19:80" and "20:153", the digits after the colon can only be decimals. */
export const hasDecimalColon = (text) => DECIMAL_COLON.test(text);

export const containsOnlyTimes = (text) => /^\d[\d\s.,:;s]*$/.test(text);

/**
 * Converts "20.15", "20,15", "20.15s", "19:80", "1:9.178" or "0:00:39.135" to milliseconds, and any
 * other text to null. An ambiguous colon is read as minutes. The result is fractional when `text`
 * is more precise than a millisecond.
 */
export const parseTimeText = (text) => {
  if (hasDecimalColon(text)) return parseTimeText(text.replace(':', '.'));
  const match = CLOCK_TIME.exec(text) ?? CLOCK_TIME.exec(text.replace(SECONDS_UNIT, ''));
  if (!match) return null;
  const [, hours, minutes, seconds, fraction] = match;
  if ((minutes && Number(seconds) >= 60) || (hours && Number(minutes) >= 60)) return null;
  // Some stopwatches write 20.15 seconds as "00:20:15".
  if (hours && !fraction) return null;

  const totalMinutes = Number(hours ?? 0) * 60 + Number(minutes ?? 0);
  const ms = totalMinutes * 60_000 + Number(`${seconds}.${fraction ?? 0}`) * 1000;
  return Math.abs(ms - Math.round(ms)) < FLOAT_TOLERANCE_MS ? Math.round(ms) : ms;
};
