import { max, sort } from 'd3-array';

import { normalizeText } from '../utils/text';

// Two devices can give items the same position; the id makes all devices agree on the order.
export const sortChecklistItems = (items) =>
  sort(
    items,
    (item) => item.position,
    (item) => item.id,
  );

/** Returns `{doneCount, fraction, text}`, where `text` is such as "9 of 11". */
export const computeChecklistProgress = (items) => {
  const doneCount = items.filter(({ done }) => done).length;
  return {
    doneCount,
    fraction: items.length > 0 ? doneCount / items.length : 0,
    text: `${doneCount} of ${items.length}`,
  };
};

/** Returns the fields of new items that follow `items`, for those `texts` that are not listed yet. */
export const buildAppendedItems = (items, texts) => {
  const listedTexts = new Set(items.map(({ text }) => normalizeText(text)));
  const firstPosition = (max(items, ({ position }) => position) ?? -1) + 1;
  return texts
    .filter((text) => !listedTexts.has(normalizeText(text)))
    .map((text, index) => ({ text, position: firstPosition + index }));
};
