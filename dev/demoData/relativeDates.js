import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

import { toDateString } from '../../src/utils/dates';

const DAYS_PER_SEASON = 365;

export const getPastDate = (daysAgo) => toDateString(subDays(new Date(), daysAgo));

export const getPastInstant = (daysAgo, hours = 9) =>
  set(subDays(new Date(), daysAgo), {
    hours,
    minutes: 0,
    seconds: 0,
    milliseconds: 0,
  }).toISOString();

/** Calls `buildItem(daysAgo, index)` for evenly spaced days, newest first. */
export const distributeOverSeasons = (countPerSeason, seasonCount, buildItem) =>
  Array.from({ length: countPerSeason * seasonCount }, (_, index) =>
    buildItem(2 + Math.floor((index * DAYS_PER_SEASON) / countPerSeason), index),
  );
