import * as fc from 'fast-check';

import { SAMPLE_SETUP_VALUES } from '../../dev/sampleSetupValues';
import {
  buildSetupCopy,
  compareSetupValues,
  computeFinalDriveRatio,
  describeSetupValues,
} from '../../src/domain/setups';

const listDifferentKeys = (firstValues, secondValues) =>
  compareSetupValues(firstValues, secondValues, 'metric')
    .filter((row) => row.isDifferent)
    .map((row) => row.key);

describe('describeSetupValues', () => {
  test.each([
    [{ frontRideHeightMm: 26.5 }, 'metric', '26.5 mm'],
    [{ frontRideHeightMm: 26 }, 'imperial', '1.024 in'],
    [{ rearCamberDegrees: -2 }, 'metric', '−2.0°'],
    [{ rearCamberDegrees: 0 }, 'metric', '0.0°'],
    [{ rearToeDegrees: 2.75 }, 'metric', '2.75° in'],
    [{ frontToeDegrees: -1 }, 'metric', '1.0° out'],
    [{ frontToeDegrees: 0 }, 'metric', '0.0°'],
    [{ frontShockOil: '37.5 wt' }, 'metric', '37.5 wt'],
    [{ centerDiffOil: '7000 cSt' }, 'imperial', '7,000 cSt'],
    [{ pinionTeeth: 13 }, 'metric', '13T'],
    [{ internalRatio: 2.6 }, 'metric', '2.60:1'],
    [{ frontRideHeightMm: 'arms level' }, 'imperial', 'arms level'],
    [{ frontDiffOil: 'spool' }, 'metric', 'spool'],
  ])('shows %j in %s units as %s', (values, units, expectedText) => {
    expect(describeSetupValues(values, units)).toMatchObject([{ text: expectedText }]);
  });

  test('omits blank values and unknown keys', () => {
    expect(describeSetupValues({ frontTires: '', wingAngle: 4 }, 'metric')).toEqual([]);
  });
});

describe('computeFinalDriveRatio', () => {
  test('multiplies spur over pinion by the internal ratio', () => {
    expect(computeFinalDriveRatio({ pinionTeeth: 24, spurTeeth: 72, internalRatio: 2.6 })).toBe(
      7.8,
    );
  });

  test.each([
    { pinionTeeth: 24, spurTeeth: 72 },
    { pinionTeeth: 0, spurTeeth: 72, internalRatio: 2.6 },
    { pinionTeeth: 'stock', spurTeeth: 72, internalRatio: 2.6 },
  ])('returns null for %j', (values) => {
    expect(computeFinalDriveRatio(values)).toBeNull();
  });
});

describe('compareSetupValues', () => {
  test.each([
    [{ rearCamberDegrees: -2.5 }, ['rearCamberDegrees']],
    [{ rearCamberDegrees: 2 }, ['rearCamberDegrees']],
    [{ frontToeDegrees: 1 }, ['frontToeDegrees']],
    [{ frontShockOil: '550 wt' }, ['frontShockOil']],
    [{ pinionTeeth: 14 }, ['pinionTeeth', 'finalDriveRatio']],
    [{ pinionTeeth: 39, spurTeeth: 144 }, ['pinionTeeth', 'spurTeeth']],
    [{ frontSprings: 'LIGHT  blue ' }, []],
    [{ frontShockOil: '550.0 cSt' }, []],
    [{ frontRideHeightMm: 27.000000000000004 }, []],
  ])('the edit %j highlights %j', (edit, expectedKeys) => {
    expect(listDifferentKeys(SAMPLE_SETUP_VALUES, { ...SAMPLE_SETUP_VALUES, ...edit })).toEqual(
      expectedKeys,
    );
  });

  test('zero differs from an unset value', () => {
    expect(compareSetupValues({ frontToeDegrees: 0 }, {}, 'metric')).toMatchObject([
      { isDifferent: true, firstText: '0.0°', secondText: null },
    ]);
  });

  test('adds a decimal when two lengths round to the same inches', () => {
    const rows = compareSetupValues(
      { frontRideHeightMm: 26 },
      { frontRideHeightMm: 26.02 },
      'imperial',
    );

    expect(rows).toMatchObject([
      { isDifferent: true, firstText: '1.0236 in', secondText: '1.0244 in' },
    ]);
  });

  test('two numbers are highlighted and displayed differently exactly when they differ', () => {
    const property = fc.property(
      fc.constantFrom('frontRideHeightMm', 'rearCamberDegrees', 'rearToeDegrees', 'internalRatio'),
      fc.constantFrom('metric', 'imperial'),
      fc.integer({ min: -500_000, max: 500_000 }),
      fc.integer({ min: -3, max: 3 }),
      (key, units, base, offset) => {
        const [row] = compareSetupValues(
          { [key]: base / 10_000 },
          { [key]: (base + offset) / 10_000 },
          units,
        );

        expect([row.isDifferent, row.firstText !== row.secondText]).toEqual([
          offset !== 0,
          offset !== 0,
        ]);
      },
    );

    fc.assert(property, { seed: 6, numRuns: 500 });
  });
});

describe('buildSetupCopy', () => {
  test.each([
    ['Kit', ['Kit'], 'Kit copy'],
    ['Kit', ['Kit', 'Kit copy'], 'Kit copy 2'],
    ['Kit copy 2', ['Kit copy', 'Kit copy 2'], 'Kit copy 3'],
  ])('names the copy of %j among %j as %j', (name, existingNames, expectedName) => {
    const existingSetups = existingNames.map((existingName) => ({ name: existingName }));

    expect(buildSetupCopy({ name }, existingSetups).name).toBe(expectedName);
  });

  test('keeps the name within 120 characters', () => {
    expect(buildSetupCopy({ name: '🏁'.repeat(120) }, []).name).toBe(`${'🏁'.repeat(115)} copy`);
  });
});
