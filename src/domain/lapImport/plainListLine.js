// Splits one line of a plain list into times, each with the lap number written before it.
import { createLineError, readLap } from './sourceText';
import { isIntegerText } from './timeText';

const SINGLE_TIME = /^[\d:]{1,8}[.,]\d{1,3}$/;
const LINE_PREFIX = /^([-*•] |(laps|times|lap ?times?):? ?(?=\d))/i;
// "Lap 3", "L3" and "#3", then "3.", "3)" and "3:". Each is rewritten as the token "#3".
const NAMED_LAP_NUMBER = /(?:\blap ?#?|\bl|#) ?(\d{1,6})(?:[.,]?(?: |$)|[:)=])/gi;
const PUNCTUATED_LAP_NUMBER = /(^| )\(?(\d{1,6})(?:\)|[.:](?= ))/g;
const LAP_NUMBER_TOKEN = /^#\d+$/;
// "3m 15s" is given decimals, so that it does not become the ambiguous "3:15".
const MINUTES_AND_WHOLE_SECONDS = /\d ?(?:min|m) ?\d\d?(?![.,]?\d)/gi;
const MINUTES_UNIT = /(\d) ?(?:min|m|['’′]) ?(?=\d)/gi;
// 20"15 is 20.15 seconds.
const SECONDS_MARK = /(\d)(?:["”″]|''|’’)(?=\d)/g;
const SECONDS_UNIT = /(\d) ?(?:seconds?|secs?|s)\b/gi;
const SPACE_BEFORE_COMMA = /(\d) ,(?= ?\d)/g;
const SEPARATOR = /^[-–—=:]?,?$/;

/**
 * In "20,15" the comma is a decimal separator, and in "20.15,20.30" it separates two values. Each
 * token keeps the comma that follows it.
 */
const splitAtCommas = (word, lineNumber) => {
  const parts = word.split(',').filter(Boolean);
  const canBeDecimalComma = parts.some(
    (part, index) => index > 0 && isIntegerText(part) && /^[\d:]+$/.test(parts[index - 1]),
  );
  if (!canBeDecimalComma) return word.match(/[^,]+,?/g) ?? [];
  if (parts.length > 2 || !word.includes(parts.join(','))) {
    throw createLineError('ambiguous_commas', { lineNumber, value: word });
  }
  return [parts.join(',') + (word.endsWith(',') ? ',' : '')];
};

const splitTokens = ({ lineNumber, text }) =>
  text
    .replace(SECONDS_MARK, '$1.')
    .replace(SPACE_BEFORE_COMMA, '$1, ')
    .replace(/[\s;|"]+/g, ' ')
    .trim()
    .replace(LINE_PREFIX, '')
    .replace(NAMED_LAP_NUMBER, ' #$1 ')
    .replace(PUNCTUATED_LAP_NUMBER, '$1#$2 ')
    .replace(MINUTES_AND_WHOLE_SECONDS, '$&.0')
    .replace(MINUTES_UNIT, '$1:')
    .replace(SECONDS_UNIT, '$1 ')
    .split(' ')
    .flatMap((word) => (word.includes(',') ? splitAtCommas(word, lineNumber) : word))
    .filter((token) => !SEPARATOR.test(token));

/** Returns a SourceLap per time. A bare integer is returned as a time, though it may be a lap number. */
export const readPlainListLine = (line) => {
  const { lineNumber, text } = line;
  if (SINGLE_TIME.test(text)) return [readLap(text, lineNumber)];

  const laps = [];
  let lapNumber;
  for (const token of splitTokens(line)) {
    const isBeforeComma = token.endsWith(',');
    const value = isBeforeComma ? token.slice(0, -1) : token;
    if (!LAP_NUMBER_TOKEN.test(value)) {
      const lap = readLap(value, lineNumber, lapNumber);
      lap.isBeforeComma = isBeforeComma;
      laps.push(lap);
      lapNumber = undefined;
    } else if (lapNumber === undefined) {
      lapNumber = Number(value.slice(1));
    } else {
      break;
    }
  }
  if (lapNumber !== undefined) throw createLineError('missing_time', { lineNumber, value: text });
  return laps;
};
