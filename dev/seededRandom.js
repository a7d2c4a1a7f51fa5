import { randomLcg } from 'd3-random';

export const createRandom = (seed) => {
  const getFraction = randomLcg(seed);
  const getInteger = (upperBound) => Math.floor(getFraction() * upperBound);

  return {
    getFraction,
    /** From 0 to `upperBound` - 1. */
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(items.length)],
  };
};
