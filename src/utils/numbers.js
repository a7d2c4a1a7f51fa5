import { range } from 'd3-array';

const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;
const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;

const formattersByOptions = new Map();

/** Formats `value` in the device's locale, with `Intl.NumberFormat` options. */
export const formatNumber = (value, options = {}) => {
  const key = JSON.stringify(options);
  if (!formattersByOptions.has(key)) {
    formattersByOptions.set(key, new Intl.NumberFormat(undefined, options));
  }
  return formattersByOptions.get(key).format(value);
};

/** Converts the digits and the decimal separator of a locale such as Arabic. */
const convertLocaleDigits = (text) => {
  const digits = range(10).map((digit) => formatNumber(digit));
  return [...text.replace(DIRECTION_MARKS, '').replace('٫', '.')]
    .map((character) => (digits.includes(character) ? digits.indexOf(character) : character))
    .join('');
};

/**
 * Returns every number that `text` can mean with either decimal separator: none for "abc",
 * one for "12,5" or "1.234,5", and two for "1,234".
 */
export const parseNumberCandidates = (text) => {
  const compactText = convertLocaleDigits(text)
    .trim()
    .replace('−', '-')
    .replace(/[\s'’](?=\d{3}\b)/g, '');
  const candidates = [];
  if (PLAIN_NUMBER.test(compactText)) candidates.push(compactText.replace(',', '.'));
  if (COMMA_GROUPED_NUMBER.test(compactText)) candidates.push(compactText.replaceAll(',', ''));
  if (POINT_GROUPED_NUMBER.test(compactText)) {
    candidates.push(compactText.replaceAll('.', '').replace(',', '.'));
  }
  return candidates.map(Number);
};
