// Converts between a setup's stored values and its form inputs. An input is `{value, option}`:
// the typed number or text, and the sign or unit that is chosen beside it.
import { formatNumberInput, parseNumberInput, parseTextInput } from './fieldInput';
import { convertFromMillimeters, convertToMillimeters, LENGTH_UNITS } from './lengths';
import { parseOil } from './setups';
import { SETUP_FIELDS } from '../constants/setupFields';
import { parseNumberCandidates } from '../utils/numbers';

const MAX_LENGTH_MM = 254;
const MAX_ANGLE_DEGREES = 45;
const MAX_VISCOSITY = 50_000_000;
const MAX_TOOTH_COUNT = 300;
const MAX_RATIO = 200;
const MAX_TEXT_LENGTH = 120;

const CAMBER_OPTIONS = [
  { value: -1, label: '−', name: 'Negative' },
  { value: 1, label: '+', name: 'Positive' },
];
const TOE_OPTIONS = [
  { value: 1, label: 'In' },
  { value: -1, label: 'Out' },
];
const OIL_OPTIONS = [
  { value: 'cSt', label: 'cSt' },
  { value: 'wt', label: 'wt' },
];

const STORED_FIELDS = SETUP_FIELDS.filter((field) => !field.isComputed);

/** A typed minus sign overrides the chosen sign. */
export const getSelectedOption = ({ value, option }) => (value < 0 ? -1 : option);

const buildNumberType = (limits, readNumber = (value) => ({ value })) => ({
  inputMode: limits.decimalCount ? 'decimal' : 'numeric',
  parseText: (text) => parseNumberInput(text, limits),
  formatValue: formatNumberInput,
  readStored: (stored) => (typeof stored === 'number' ? readNumber(stored) : null),
  buildStored: ({ value }) => value,
});

const buildLengthType = (units) => ({
  ...buildNumberType(
    {
      decimalCount: LENGTH_UNITS[units].decimalCount,
      maximum: convertFromMillimeters(MAX_LENGTH_MM, units),
    },
    (lengthMm) => ({ value: convertFromMillimeters(lengthMm, units) }),
  ),
  unit: LENGTH_UNITS[units].symbol,
  buildStored: ({ value }) => convertToMillimeters(value, units),
});

const buildAngleType = (options) => ({
  ...buildNumberType(
    { decimalCount: 2, minimum: -MAX_ANGLE_DEGREES, maximum: MAX_ANGLE_DEGREES },
    (degrees) => ({ value: Math.abs(degrees), option: Math.sign(degrees) || options[0].value }),
  ),
  options,
  placeholder: 'deg',
  buildStored: (input) =>
    input.value === 0 ? 0 : Math.abs(input.value) * getSelectedOption(input),
});

// No oil has three decimals, so the separator in "7,000" or "7.000" groups digits.
const parseViscosity = (text) =>
  parseNumberInput(text, {
    decimalCount: parseNumberCandidates(text).length > 1 ? 0 : 1,
    minimum: 1,
    maximum: MAX_VISCOSITY,
  });

const INPUT_TYPES = {
  camber: buildAngleType(CAMBER_OPTIONS),
  toe: buildAngleType(TOE_OPTIONS),
  teeth: { ...buildNumberType({ minimum: 1, maximum: MAX_TOOTH_COUNT }), unit: 'teeth' },
  ratio: { ...buildNumberType({ decimalCount: 3, minimum: 0.1, maximum: MAX_RATIO }), unit: ':1' },
  oil: {
    inputMode: 'decimal',
    options: OIL_OPTIONS,
    parseText: parseViscosity,
    formatValue: formatNumberInput,
    readStored: (stored) => {
      const oil = parseOil(stored);
      return oil && { value: oil.viscosity, option: oil.unit };
    },
    buildStored: ({ value, option }) => `${value} ${option}`,
  },
  text: {
    parseText: (text) => parseTextInput(text, { maxLength: MAX_TEXT_LENGTH }),
    readStored: (stored) => (stored === undefined ? null : { value: String(stored) }),
    buildStored: ({ value }) => value,
  },
};

/**
 * Returns how a field is typed. `readStored(stored)` returns an input or null,
 * `buildStored(input)` is its inverse, and the other properties configure the text input.
 */
export const getInputType = ({ kind }, units) =>
  kind === 'length' ? buildLengthType(units) : INPUT_TYPES[kind];

/** Returns the inputs by key. A blank input takes its sign or unit from `previousValues`. */
export const buildSetupInputs = (values, units, previousValues = {}) =>
  Object.fromEntries(
    STORED_FIELDS.map((field) => {
      const { readStored, options } = getInputType(field, units);
      const option = readStored(previousValues[field.key])?.option ?? options?.[0].value ?? null;
      return [field.key, { value: null, option, ...readStored(values[field.key]) }];
    }),
  );

/**
 * Returns `values` with the edited inputs applied. Every other value is kept exactly, so a length
 * that was rounded for display in inches, or a key of a newer app version, does not change.
 */
export const applySetupInputs = (values, { initialInputs, inputs, units }) => {
  const newValues = { ...values };
  for (const field of STORED_FIELDS) {
    const input = inputs[field.key];
    const initialInput = initialInputs[field.key];
    if (input.value === initialInput.value && input.option === initialInput.option) continue;
    if (input.value === null) delete newValues[field.key];
    else newValues[field.key] = getInputType(field, units).buildStored(input);
  }
  return newValues;
};
