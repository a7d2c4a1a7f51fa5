import * as fc from 'fast-check';

import { SAMPLE_SETUP_VALUES } from '../../dev/sampleSetupValues';
import { applySetupInputs, buildSetupInputs, getInputType } from '../../src/domain/setupInputs';

const editInput = ({ values = {}, units = 'metric', key, input }) => {
  const initialInputs = buildSetupInputs(values, units);
  const inputs = { ...initialInputs, [key]: { ...initialInputs[key], ...input } };
  return applySetupInputs(values, { initialInputs, inputs, units });
};

test.each([
  ['frontRideHeightMm', { value: 26.53 }, 'metric', 26.53],
  ['frontRideHeightMm', { value: 1 }, 'imperial', 25.4],
  ['frontRideHeightMm', { value: 1.024 }, 'imperial', 26],
  ['frontCamberDegrees', { value: 1.5 }, 'metric', -1.5],
  ['frontCamberDegrees', { value: 1.5, option: 1 }, 'metric', 1.5],
  ['frontCamberDegrees', { value: -1.5, option: -1 }, 'metric', -1.5],
  ['frontCamberDegrees', { value: -1.5, option: 1 }, 'metric', -1.5],
  ['frontCamberDegrees', { value: 0 }, 'metric', 0],
  ['rearToeDegrees', { value: 3 }, 'metric', 3],
  ['frontToeDegrees', { value: 1, option: -1 }, 'metric', -1],
  ['frontShockOil', { value: 37.5, option: 'wt' }, 'metric', '37.5 wt'],
  ['rearDiffOil', { value: 4000 }, 'imperial', '4000 cSt'],
])('stores %s input %j in %s units as %j', (key, input, units, expectedValue) => {
  expect(editInput({ units, key, input })).toEqual({ [key]: expectedValue });
});

test('removes a cleared value', () => {
  const values = { frontShockOil: '35 wt' };

  expect(editInput({ values, key: 'frontShockOil', input: { value: null } })).toEqual({});
});

test('stores nothing for a unit without a number', () => {
  expect(editInput({ key: 'frontShockOil', input: { option: 'wt' } })).toEqual({});
});

test('keeps values that the form cannot show', () => {
  const values = { wingAngle: 4, frontDiffOil: 'spool' };

  expect(editInput({ values, key: 'pinionTeeth', input: { value: 13 } })).toEqual({
    wingAngle: 4,
    frontDiffOil: 'spool',
    pinionTeeth: 13,
  });
});

test('a blank input starts with the unit of the previous setup', () => {
  const inputs = buildSetupInputs({}, 'metric', { frontShockOil: '35 wt' });

  expect(inputs.frontShockOil).toEqual({ value: null, option: 'wt' });
});

test.each(['metric', 'imperial'])(
  'retyping every input in %s units gives the same values',
  (units) => {
    const initialInputs = buildSetupInputs({}, units);
    const inputs = buildSetupInputs(SAMPLE_SETUP_VALUES, units);

    expect(applySetupInputs({}, { initialInputs, inputs, units })).toEqual(SAMPLE_SETUP_VALUES);
  },
);

test('an edit of another value in inches keeps any length exactly', () => {
  const property = fc.property(
    fc.double({ min: 0, max: 254, noNaN: true }),
    (frontRideHeightMm) => {
      const values = { frontRideHeightMm };

      const newValues = editInput({
        values,
        units: 'imperial',
        key: 'spurTeeth',
        input: { value: 48 },
      });

      expect(newValues.frontRideHeightMm).toBe(frontRideHeightMm);
    },
  );

  fc.assert(property, { seed: 3 });
});

test('any length typed in inches is shown again as typed', () => {
  const property = fc.property(fc.integer({ min: 0, max: 10_000 }), (thousandths) => {
    const input = { value: thousandths / 1000 };

    const values = editInput({ units: 'imperial', key: 'rearRideHeightMm', input });

    expect(buildSetupInputs(values, 'imperial').rearRideHeightMm).toMatchObject(input);
  });

  fc.assert(property, { seed: 3, numRuns: 500 });
});

test.each([
  ['oil', 'metric', '7,000', { value: 7000 }],
  ['oil', 'metric', '7.000', { value: 7000 }],
  ['oil', 'metric', '37,5', { value: 37.5 }],
  ['oil', 'metric', '0', { errorMessage: 'Enter 1 or more.' }],
  ['length', 'imperial', '1,024', { value: 1.024 }],
  ['length', 'imperial', '26', { errorMessage: 'Enter 10 or less.' }],
  ['length', 'metric', '-1', { errorMessage: 'Enter 0 or more.' }],
  ['camber', 'metric', '90', { errorMessage: 'Enter 45 or less.' }],
  ['teeth', 'metric', '13.5', { errorMessage: 'Enter a whole number.' }],
  ['teeth', 'metric', '0', { errorMessage: 'Enter 1 or more.' }],
  ['ratio', 'metric', '3.308', { value: 3.308 }],
])('a %s input in %s units reads %j as %j', (kind, units, text, expectedResult) => {
  expect(getInputType({ kind }, units).parseText(text)).toEqual(expectedResult);
});
