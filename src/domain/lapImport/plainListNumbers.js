// Decides which bare integers of a plain list are lap numbers. A row is the SourceLaps of one line.
import { createLineError } from './sourceText';
import { createSpacedCommaError } from './spacedCommas';
import { isIntegerText } from './timeText';
import { computeMedianMs } from './typicalLap';

const MIN_INTEGER_TIME_RATIO = 0.75;
const SPACED_POINT = /^\d+\. \d{1,3}$/;

const isBareInteger = (lap) => lap.lapNumber === undefined && isIntegerText(lap.value);

const setLapNumber = ({ ms, value, lineNumber, isBeforeComma }, numberLap) => ({
  ms,
  value,
  lineNumber,
  isBeforeComma,
  lapNumber: Number(numberLap.value),
});

/** Reads "1 20.15 2 20.30" as two numbered laps, and "2 20.30 40.45" as two times of lap 2. */
const applyLapNumbers = (row) => {
  const [numberLap] = row;
  if (!isBareInteger(numberLap)) return row;
  if (row.length === 1) throw createLineError('ambiguous_number', numberLap);

  const isPaired =
    row.length % 2 === 0 && row.every((lap, index) => index % 2 === 1 || isBareInteger(lap));
  return isPaired
    ? row.flatMap((lap, index) => (index % 2 === 1 ? setLapNumber(lap, row[index - 1]) : []))
    : [setLapNumber(row[1], numberLap)].concat(row.slice(2));
};

const hasBareLapNumbers = (rows) => {
  const [firstLap, secondLap] = rows[0];
  if (!secondLap || !isBareInteger(firstLap)) return false;
  // No lap takes 0 or 1 seconds.
  if (Number(firstLap.value) <= 1) return true;
  if (rows.length < 2 || !rows.every((row) => row.length > 1 && isBareInteger(row[0]))) {
    return false;
  }
  if (rows.some((row) => !isIntegerText(row[1].value))) return true;

  // "20 21" above "21 22" is two numbered laps, or four laps.
  const isCounting = rows.every(
    (row, index) => Number(row[0].value) === Number(firstLap.value) + index,
  );
  if (isCounting && firstLap.isBeforeComma) throw createSpacedCommaError([firstLap, secondLap]);
  if (isCounting) throw createLineError('ambiguous_number', firstLap);
  return false;
};

export const resolveBareLapNumbers = (rows) =>
  hasBareLapNumbers(rows) ? rows.map(applyLapNumbers) : rows;

/** Throws for the 2 in "20.15 2 20.30": an integer before a time, and far below the other times. */
export const rejectStrayLapNumbers = (laps) => {
  const candidates = laps.filter(
    (lap, index) => isBareInteger(lap) && laps[index + 1] && !isIntegerText(laps[index + 1].value),
  );
  if (candidates.length === 0) return;

  const medianMs = computeMedianMs(laps);
  const strayLap = candidates.find((lap) => lap.ms < MIN_INTEGER_TIME_RATIO * medianMs);
  if (strayLap) throw createLineError('ambiguous_number', strayLap);
};

/** Throws for "1,20 2,21 3,22", which would be read as 1.20, 2.21 and 3.22 seconds. */
export const rejectAttachedLapNumbers = (laps) => {
  const isCounting = laps.every(
    (lap, index) => Math.floor(lap.ms / 1000) === index + 1 && !isIntegerText(lap.value),
  );
  if (laps.length > 1 && isCounting) throw createLineError('attached_lap_number', laps[0]);
};

/** Throws for "20. 15" among unnumbered times, which would be read as lap 20 in 15 seconds. */
export const rejectSplitTimes = (laps) => {
  const splitLap = laps.find((lap) => lap.lapNumber !== undefined && isIntegerText(lap.value));
  if (splitLap && laps.some((lap) => lap.lapNumber === undefined)) {
    throw createLineError('ambiguous_number', { ...splitLap, value: String(splitLap.lapNumber) });
  }
};

/** Throws when all lines of laps are like "20. 15", and no lap 1 shows that they are numbered. */
export const rejectSpacedPoints = (entries) => {
  const lapEntries = entries.filter(({ row }) => row);
  const isSpacedPoint = ({ value, row }) => SPACED_POINT.test(value) && row[0].lapNumber > 1;
  if (lapEntries.length > 0 && lapEntries.every(isSpacedPoint)) {
    throw createLineError('spaced_point', lapEntries[0]);
  }
};
