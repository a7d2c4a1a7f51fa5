// Decides whether "20, 15" in a plain list is 20.15 seconds or two laps. A row is the SourceLaps of
// one line, and a group is one SourceLap, or two that may be the seconds and decimals of one time.
import { extent } from 'd3-array';

import { createLineError, readLap } from './sourceText';
import { computeMedianMs, isTypicalLap } from './typicalLap';

const WHOLE_SECONDS = /^[\d:]+$/;
const DECIMALS = /^\d{1,3}$/;
const MAX_LAP_SPREAD_RATIO = 3;

const canBeOneTime = (lap, nextLap) =>
  lap.isBeforeComma &&
  WHOLE_SECONDS.test(lap.value) &&
  DECIMALS.test(nextLap.value) &&
  nextLap.lapNumber === undefined;

const groupLaps = (row) => {
  const groups = [];
  for (const lap of row) {
    const lastGroup = groups[groups.length - 1];
    if (lastGroup?.length === 1 && canBeOneTime(lastGroup[0], lap)) lastGroup.push(lap);
    else groups.push([lap]);
  }
  return groups;
};

const joinGroup = ([lap, decimals]) =>
  decimals ? readLap(`${lap.value}, ${decimals.value}`, lap.lineNumber, lap.lapNumber) : lap;

const hasCommaBetweenGroups = (groups) =>
  groups.slice(0, -1).some((group) => group[group.length - 1].isBeforeComma);

/** Decimals range from 0 to 99, whereas laps stay near each other. */
const areSecondValuesScattered = (pairs) => {
  const [minimumMs, maximumMs] = extent(pairs, ([, { ms }]) => ms);
  return maximumMs > MAX_LAP_SPREAD_RATIO * minimumMs;
};

export const createSpacedCommaError = (pair) => createLineError('spaced_comma', joinGroup(pair));

/** Returns `rows` with the commas read as the other values suggest, and throws if they do not. */
export const resolveSpacedCommas = (rows) => {
  if (!rows.some((row) => row.some((lap) => lap.isBeforeComma))) return rows;
  const groupedRows = rows.map(groupLaps);
  const groups = groupedRows.flat();
  const pairs = groups.filter((group) => group.length === 2);
  if (pairs.length === 0) return rows;

  const medianMs = computeMedianMs(groups.map(([lap]) => lap));
  const decimalPairCount = pairs.filter(([, { ms }]) => !isTypicalLap(ms, medianMs)).length;
  const hasDecimalComma = groups.some(([lap]) => lap.value.includes(','));

  // "20, 21" alone is a list of two laps.
  if (groups.length === 1 && decimalPairCount === 0) return rows;
  if (groupedRows.some(hasCommaBetweenGroups)) {
    // The 60 in "20, 60, 21" is a slow lap, whereas "20, 15, 19, 80" alternates like decimals.
    const mayHaveDecimals =
      decimalPairCount > pairs.length / 2 && (hasDecimalComma || areSecondValuesScattered(pairs));
    if (!mayHaveDecimals) return rows;
  } else if (hasDecimalComma || (groups.length > 1 && decimalPairCount > 0)) {
    return groupedRows.map((rowGroups) => rowGroups.map(joinGroup));
  }
  throw createSpacedCommaError(pairs[0]);
};
