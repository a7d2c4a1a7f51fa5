// Parsers for typed input. Each returns `{value}`, or `{errorMessage}` in the user's words.
import { formatNumber, parseNumberCandidates } from '../utils/numbers';

const MAX_AMOUNT = 999_999_999.99;

export const parseTextInput = (text, { maxLength = Infinity } = {}) => {
  const value = text.trim();
  // The server counts code points, not UTF-16 code units.
  if ([...value].length > maxLength) {
    return { errorMessage: `Use at most ${formatNumber(maxLength)} characters.` };
  }
  return { value };
};

/** Formats a number the way it is typed: with the locale's decimal separator and no grouping. */
export const formatNumberInput = (value, options) =>
  formatNumber(value, { useGrouping: false, ...options });

export const parseNumberInput = (text, { decimalCount = 0, minimum = 0, maximum = Infinity }) => {
  const candidates = parseNumberCandidates(text);
  if (candidates.length === 0) return { errorMessage: 'Enter a number.' };

  // With two candidates, the separator is decimal in the first and groups digits in the second.
  const value = decimalCount === 0 ? candidates.at(-1) : candidates[0];
  if (decimalCount > 0 && Math.abs(candidates[1]) <= maximum) {
    const [decimalText, groupedText] = candidates.map((item) =>
      formatNumberInput(item, { maximumFractionDigits: 2 }),
    );
    return { errorMessage: `That can be read two ways. Type ${groupedText} or ${decimalText}.` };
  }
  if (Number(value.toFixed(decimalCount)) !== value) {
    const places = decimalCount === 1 ? 'one decimal place' : `${decimalCount} decimal places`;
    return {
      errorMessage: decimalCount === 0 ? 'Enter a whole number.' : `Use at most ${places}.`,
    };
  }
  if (value < minimum) return { errorMessage: `Enter ${formatNumber(minimum)} or more.` };
  if (value > maximum) return { errorMessage: `Enter ${formatNumber(maximum)} or less.` };
  return { value };
};

/** The value is a decimal string with two places. */
export const parseAmountInput = (text, { minimum = 0 } = {}) => {
  const digits = text.replace(/[$€£¥]/, '');
  const result = parseNumberInput(digits, { decimalCount: 2, minimum, maximum: MAX_AMOUNT });
  return result.errorMessage ? result : { value: result.value.toFixed(2) };
};
