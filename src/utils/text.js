import { formatNumber } from './numbers';

const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Joins the parts that are present: "1/8 · Nitro". */
export const joinDetails = (...parts) => parts.filter(Boolean).join(' · ');

export const formatCount = (count, singular, plural = `${singular}s`) =>
  `${formatNumber(count)} ${count === 1 ? singular : plural}`;

/** Removes case and accents, for searching and sorting. */
export const normalizeText = (text) =>
  text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase();

/** Returns a test of whether a normalized text contains every word of `query`. */
export const createSearchMatcher = (query) => {
  const words = normalizeText(query).split(/\s+/);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
};

/** Returns the `label` of the option with `value`. */
export const getOptionLabel = (options, value) =>
  options.find((option) => option.value === value)?.label;
