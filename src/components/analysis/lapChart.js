// What the session's chart and the comparison's chart have in common.
import { formatLapTime, formatLapTimeTick } from '../../utils/lapTimes';

export const LAP_NUMBER_AXIS = {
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
