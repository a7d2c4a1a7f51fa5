import { range, sort } from 'd3-array';

import { convertFromMillimeters, LENGTH_UNITS } from './lengths';
import RECORD_FIELDS from '../constants/recordFields.json';
import { SETUP_FIELDS } from '../constants/setupFields';
import { formatShortDate } from '../utils/dates';
import { formatNumber } from '../utils/numbers';
import { joinDetails } from '../utils/text';

// Numbers that agree to this many more decimals than usual differ only by floating-point error.
const MAX_EXTRA_DECIMAL_COUNT = 6;
const OIL_PATTERN = /^(\d+(?:\.\d+)?) (wt|cSt)$/;
const COPY_SUFFIX = / copy( \d+)?$/;

/** Returns `{viscosity, unit}` for a stored oil such as "550 cSt", or else null. */
export const parseOil = (value) => {
  const match = OIL_PATTERN.exec(value);
  return match && { viscosity: Number(match[1]), unit: match[2] };
};

/** Returns motor revolutions per wheel revolution, or null unless all three values are positive. */
export const computeFinalDriveRatio = ({ pinionTeeth, spurTeeth, internalRatio }) =>
  [pinionTeeth, spurTeeth, internalRatio].every((value) => value > 0)
    ? Number(((spurTeeth / pinionTeeth) * internalRatio).toPrecision(12))
    : null;

const formatDecimal = (value, minimumFractionDigits, maximumFractionDigits) => {
  const digits = formatNumber(Math.abs(value), { minimumFractionDigits, maximumFractionDigits });
  return value < 0 ? `−${digits}` : digits;
};

const formatLength = (lengthMm, extraDecimalCount, units) => {
  const { symbol, decimalCount } = LENGTH_UNITS[units];
  const length = convertFromMillimeters(lengthMm, units, extraDecimalCount);
  return `${formatDecimal(length, 0, decimalCount + extraDecimalCount)} ${symbol}`;
};

const formatAngle = (degrees, extraDecimalCount) =>
  `${formatDecimal(degrees, 1, 2 + extraDecimalCount)}°`;

const formatToe = (degrees, extraDecimalCount) => {
  const angle = formatAngle(Math.abs(degrees), extraDecimalCount);
  return degrees === 0 ? angle : `${angle} ${degrees > 0 ? 'in' : 'out'}`;
};

const formatTeeth = (toothCount, extraDecimalCount) =>
  `${formatDecimal(toothCount, 0, extraDecimalCount)}T`;

export const formatRatio = (ratio, extraDecimalCount = 0) =>
  `${formatDecimal(ratio, 2, 3 + extraDecimalCount)}:1`;

const NUMBER_FORMATTERS = {
  length: formatLength,
  camber: formatAngle,
  toe: formatToe,
  teeth: formatTeeth,
  ratio: formatRatio,
};

/** Returns null for an unset value. The API allows a string for any key, which is shown as it is. */
const formatValue = ({ kind }, value, units, extraDecimalCount = 0) => {
  if (typeof value === 'number' && NUMBER_FORMATTERS[kind]) {
    return NUMBER_FORMATTERS[kind](value, extraDecimalCount, units);
  }
  const oil = kind === 'oil' && parseOil(value);
  if (oil) return `${formatDecimal(oil.viscosity, 0, 1 + extraDecimalCount)} ${oil.unit}`;
  return String(value ?? '').trim() || null;
};

const getFieldValue = (field, values) =>
  field.isComputed ? computeFinalDriveRatio(values) : values[field.key];

/** Returns the fields that have a value, each with its displayed `text`. */
export const describeSetupValues = (values, units) =>
  SETUP_FIELDS.map((field) => ({
    ...field,
    text: formatValue(field, getFieldValue(field, values), units),
  })).filter(({ text }) => text !== null);

const normalizeCaseAndSpacing = (text) => text?.normalize().toLowerCase().replace(/\s+/g, ' ');

/** Adds decimals until the texts differ, so that two different values are never displayed alike. */
const compareField = (field, firstValue, secondValue, units) => {
  const buildRow = (extraDecimalCount) => {
    const firstText = formatValue(field, firstValue, units, extraDecimalCount);
    const secondText = formatValue(field, secondValue, units, extraDecimalCount);
    const isDifferent = normalizeCaseAndSpacing(firstText) !== normalizeCaseAndSpacing(secondText);
    return { ...field, firstText, secondText, isDifferent };
  };

  if (firstValue !== secondValue) {
    for (const extraDecimalCount of range(MAX_EXTRA_DECIMAL_COUNT + 1)) {
      const row = buildRow(extraDecimalCount);
      if (row.isDifferent) return row;
    }
  }
  return buildRow(0);
};

/**
 * Returns the fields that have a value in either setup, each with `isDifferent`, `firstText` and
 * `secondText`. The text of an unset value is null.
 */
export const compareSetupValues = (firstValues, secondValues, units) =>
  SETUP_FIELDS.map((field) =>
    compareField(
      field,
      getFieldValue(field, firstValues),
      getFieldValue(field, secondValues),
      units,
    ),
  ).filter(({ firstText, secondText }) => firstText !== null || secondText !== null);

export const sortSetupsNewestFirst = (setups) =>
  sort(
    setups,
    (setup) => setup.createdAt,
    (setup) => setup.id,
  ).reverse();

/** Returns "Kit copy", or "Kit copy 2" and so on when `existingNames` has that name. */
const buildCopyName = (name, existingNames) => {
  const characters = [...name.replace(COPY_SUFFIX, '')];
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' copy' : ` copy ${copyNumber}`;
    const baseLength = RECORD_FIELDS.setups.name.maxLength - suffix.length;
    const copyName = characters.slice(0, baseLength).join('') + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
};

/** Returns the fields of a duplicate. It has no rating, because it has not been driven. */
export const buildSetupCopy = ({ name, values, notes }, existingSetups) => ({
  name: buildCopyName(
    name,
    existingSetups.map((setup) => setup.name),
  ),
  values,
  notes,
});

/** Returns a line such as "May 8 · Clay · High grip". */
export const summarizeSetup = ({ createdAt, values: { trackSurface, trackGrip } }) =>
  joinDetails(
    formatShortDate(createdAt),
    trackSurface,
    trackGrip && (/grip/i.test(trackGrip) ? trackGrip : `${trackGrip} grip`),
  );
