// Lengths are stored in millimeters. `units` is the user's setting: metric or imperial.
export const LENGTH_UNITS = {
  metric: { symbol: 'mm', millimetersPerUnit: 1, decimalCount: 2 },
  imperial: { symbol: 'in', millimetersPerUnit: 25.4, decimalCount: 3 },
};

const GAUGE_STEPS_PER_MM = 20;

export const convertFromMillimeters = (lengthMm, units, extraDecimalCount = 0) => {
  const { millimetersPerUnit, decimalCount } = LENGTH_UNITS[units];
  return Number((lengthMm / millimetersPerUnit).toFixed(decimalCount + extraDecimalCount));
};

/**
 * Prefers a multiple of 0.05 mm that is displayed as `length`, so that 1.024 in is stored as
 * 26 mm and compares equal to a setup that was entered in millimeters.
 */
export const convertToMillimeters = (length, units) => {
  const exactMm = length * LENGTH_UNITS[units].millimetersPerUnit;
  const snappedMm = Math.round(exactMm * GAUGE_STEPS_PER_MM) / GAUGE_STEPS_PER_MM;
  return convertFromMillimeters(snappedMm, units) === length
    ? snappedMm
    : Number(exactMm.toFixed(LENGTH_UNITS.metric.decimalCount));
};
