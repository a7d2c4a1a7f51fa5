import { ascending } from 'd3-array';

import { GEAR_CATEGORIES, OTHER_GEAR_CATEGORY } from '../constants/gear';
import { createSearchMatcher, normalizeText } from '../utils/text';

const SORTED_NUMBER_LENGTH = 9;

const categoriesByValue = new Map(GEAR_CATEGORIES.map((category) => [category.value, category]));
// Records are immutable, so an edit indexes only the edited item again.
const entriesByItem = new WeakMap();

/** The API accepts any category name. An unknown one is listed under Other. */
export const getGearCategory = (item) =>
  categoriesByValue.get(item.category) ?? OTHER_GEAR_CATEGORY;

const buildIndexEntry = (item) => ({
  item,
  category: getGearCategory(item).value,
  // Padding sorts "Pack 2" before "Pack 10".
  sortKey: normalizeText(item.name).replace(/\d+/g, (digits) =>
    digits.padStart(SORTED_NUMBER_LENGTH, '0'),
  ),
  searchText: null,
});

/** Built at the first search, so that opening the list does not normalize every note. */
const getSearchText = (entry) => {
  const { name, location, notes } = entry.item;
  entry.searchText ??= normalizeText(`${name} ${location ?? ''} ${notes ?? ''}`);
  return entry.searchText;
};

const getIndexEntry = (item) => {
  if (!entriesByItem.has(item)) entriesByItem.set(item, buildIndexEntry(item));
  return entriesByItem.get(item);
};

/** Returns the categories that have items, each with its `entries` in name order. */
export const buildGearIndex = (items) => {
  const entries = items.map(getIndexEntry);
  return GEAR_CATEGORIES.map((category) => ({
    ...category,
    entries: entries
      .filter((entry) => entry.category === category.value)
      .sort((first, second) => ascending(first.sortKey, second.sortKey)),
  })).filter((category) => category.entries.length > 0);
};

/** Returns list sections of the items that contain every word of `query`. `category` may be null. */
export const searchGear = (index, { query, category }) => {
  const isMatch = createSearchMatcher(query);
  return index
    .filter(({ value }) => category === null || value === category)
    .map(({ value, label, entries }) => ({
      key: value,
      title: label,
      data: entries
        .filter((entry) => query === '' || isMatch(getSearchText(entry)))
        .map((entry) => entry.item),
    }));
};
