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

const describeDecimalLimit = (decimalCount) => {
  if (decimalCount === 0) return 'Enter a whole number.';
  if (decimalCount === 1) return 'Use at most one decimal place.';
  return `Use at most ${decimalCount} decimal places.`;
};

export const parseNumberInput = (text, { decimalCount = 0, minimum = 0, maximum = Infinity }) => {
  // `groupedValue` exists only when the separator can also group digits, as in "1,250".
  const [decimalValue, groupedValue] = parseNumberCandidates(text);
  if (decimalValue === undefined) return { errorMessage: 'Enter a number.' };

  if (decimalCount > 0 && groupedValue !== undefined && Math.abs(groupedValue) <= maximum) {
    const groupedText = formatNumberInput(groupedValue);
    const decimalText = formatNumberInput(decimalValue, { maximumFractionDigits: 2 });
    return { errorMessage: `That can be read two ways. Type ${groupedText} or ${decimalText}.` };
  }
  const value = decimalCount === 0 ? (groupedValue ?? decimalValue) : decimalValue;
  if (Number(value.toFixed(decimalCount)) !== value) {
    return { errorMessage: describeDecimalLimit(decimalCount) };
  }
  if (value < minimum) return { errorMessage: `Enter ${formatNumber(minimum)} or more.` };
  if (value > maximum) return { errorMessage: `Enter ${formatNumber(maximum)} or less.` };
  return { value };
};

/** The value is a decimal string with two places. */
export const parseAmountInput = (text, { minimum = 0 } = {}) => {
  const numberText = text.replace(/[$€£¥]/, '');
  const result = parseNumberInput(numberText, { decimalCount: 2, minimum, maximum: MAX_AMOUNT });
  return result.errorMessage ? result : { value: result.value.toFixed(2) };
};
