const PLAIN_NUMBER = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(,\d{3})+(\.\d*)?$/;
const POINT_GROUPED_NUMBER = /^-?[1-9]\d{0,2}(\.\d{3})+(,\d*)?$/;

const formattersByOptions = new Map();

/** Formats `value` in the device's locale, with `Intl.NumberFormat` options. */
export const formatNumber = (value, options = {}) => {
  const key = JSON.stringify(options);
  if (!formattersByOptions.has(key)) {
    formattersByOptions.set(key, new Intl.NumberFormat(undefined, options));
  }
  return formattersByOptions.get(key).format(value);
};

/**
 * Returns every number that `text` can mean with either decimal separator: none for "abc",
 * one for "12,5" or "1.234,5", and two for "1,234".
 */
export const parseNumberCandidates = (text) => {
  const compactText = text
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
