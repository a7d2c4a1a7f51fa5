import { ticks } from 'd3-array';

import { formatLapTime, formatLapTimeTick } from '../../utils/lapTimes';

export const BEST_LAP_ITEM = { label: 'Best', color: 'bestLap', isDot: true };

export const LAP_NUMBER_AXIS = {
  getTicks: (firstX, lastX, intervalCount) =>
    ticks(firstX, lastX, intervalCount).filter(Number.isInteger),
  formatTick: (lapNumber) => String(lapNumber),
  formatValue: (lapNumber) => `Lap ${lapNumber}`,
};

export const LAP_TIME_AXIS = { formatTick: formatLapTimeTick, formatValue: formatLapTime };

export const convertLapRowToPoint = ({ lapNumber, ms, isExcluded, isBest }) => ({
  x: lapNumber,
  y: ms,
  isExcluded,
  isBest,
});
