// The parts that all format readers share.
import { parseTimeText } from './timeText';
import CodedError from '../../utils/CodedError';

/**
 * @typedef {object} SourceLap
 * @property {number} ms
 * @property {string} value The time as the source writes it.
 * @property {number} [lineNumber]
 * @property {number} [lapNumber]
 * @property {boolean} [isBeforeComma] In a plain list, whether a comma follows `value`.
 * @property {boolean} [isColonDecimal] Whether `ms` reads an ambiguous colon as a decimal point.
 * @property {boolean} [excluded]
 * @property {boolean} [isFirstCrossing] It counts as a lap when its `lapNumber` is 1.
 *
 * @typedef {{label?: string, laps: SourceLap[]}} SourceRun
 */

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
// The byte order mark, zero-width characters and direction marks.
const INVISIBLE_CHARACTERS = /[\uFEFF\u200B-\u200F\u2060]/g;
// No-break spaces, and the full-width digits, point and colon.
const COMPATIBILITY_CHARACTERS = /[\u00A0\u2002-\u200A\u202F\u3000\uFF0E\uFF10-\uFF1A]+/g;
// Chat apps and forums put a Markdown fence around pasted text.
const BLANK_OR_FENCE = /^(```[a-z]*)?$/;
const SUMMARY_LABEL =
  /^(total|sum|subtotal|grand total|result|best|fastest|slowest|worst|average|avg|mean|median|top|consistency|ideal gap|std)\b/i;

/** Splits `text` into `{lineNumber, text}`. Blank lines and fences are left out, and still counted. */
export const splitLines = (text) =>
  text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(COMPATIBILITY_CHARACTERS, (characters) => characters.normalize('NFKC'))
    .split(LINE_BREAK)
    .map((lineText, index) => ({ lineNumber: index + 1, text: lineText }))
    .filter((line) => !BLANK_OR_FENCE.test(line.text.trim()));

/** Returns whether `text` starts with the name of a figure such as the best lap or the total. */
export const isSummaryLabel = (text) => SUMMARY_LABEL.test(text);

export const createLineError = (code, { lineNumber, value }, details) =>
  new CodedError(code, `${code} at line ${lineNumber}: ${JSON.stringify(value)}`, {
    lineNumber,
    value,
    ...details,
  });

/** Returns the match of `pattern` in the trimmed line, and throws when there is none. */
export const matchLine = ({ lineNumber, text }, pattern) => {
  const match = pattern.exec(text.trim());
  if (!match) throw createLineError('unreadable_time', { lineNumber, value: text.trim() });
  return match;
};

/** @returns {SourceLap} */
export const readLap = (value, lineNumber, lapNumber) => {
  const lap = { ms: parseTimeText(value), value, lineNumber, lapNumber };
  if (value === '') throw createLineError('missing_time', lap);
  if (lap.ms === null) throw createLineError('unreadable_time', lap);
  if (!Number.isInteger(lap.ms)) throw createLineError('too_many_decimals', lap);
  return lap;
};
