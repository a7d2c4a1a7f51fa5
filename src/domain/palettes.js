import { sum } from 'd3-array';

import { ARTWORK_PALETTES } from '../constants/theme';

/** Depends only on `id`, so a car or a member has the same color on every device. */
export const getPaletteForId = (id) =>
  ARTWORK_PALETTES[sum(id, (character) => character.charCodeAt(0)) % ARTWORK_PALETTES.length];
