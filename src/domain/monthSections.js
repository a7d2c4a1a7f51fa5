import { groups } from 'd3-array';

import { formatMonth } from '../utils/dates';

export const getMonth = ({ date }) => date.slice(0, 'YYYY-MM'.length);

/**
 * Returns list sections of `items` that have a `date`. A title is formatted on access, so only for
 * the months on screen.
 */
export const groupByMonth = (items) =>
  groups(items, getMonth).map(([month, data]) => ({
    key: month,
    data,
    get title() {
      return formatMonth(month);
    },
  }));
