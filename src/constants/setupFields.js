// The one list of setup fields. It gives the keys of a setup's `values`, and drives the form, the
// setup screen and the comparison. The stored value of each `kind` is:
//
//   length   a number of millimeters
//   camber   a number of degrees, negative when the top of the wheel leans in
//   toe      a number of degrees, positive for toe-in and negative for toe-out
//   oil      a string with the unit that was typed: "37.5 wt" or "550 cSt"
//   teeth    a tooth count
//   ratio    a number, the first term of "2.6:1"
//   text     a string
//
// A field with `isComputed` is derived from the others and never stored. In the form, a field with
// `isNarrow` shares its row, and one with `suggestions` offers them after the driver's earlier values.

const SURFACES = ['Dirt', 'Clay', 'Carpet', 'Astroturf', 'Asphalt', 'Grass', 'Concrete'];
const GRIP_LEVELS = ['Low', 'Medium', 'High', 'Very high'];

const AXLE_FIELDS = [
  { keySuffix: 'RideHeightMm', shortLabel: 'Ride height', kind: 'length' },
  { keySuffix: 'CamberDegrees', shortLabel: 'Camber', kind: 'camber', isNarrow: true },
  { keySuffix: 'ToeDegrees', shortLabel: 'Toe', kind: 'toe', isNarrow: true },
  { keySuffix: 'Springs', shortLabel: 'Springs', kind: 'text', isNarrow: true },
  { keySuffix: 'ShockOil', shortLabel: 'Shock oil', kind: 'oil', isNarrow: true },
  { keySuffix: 'Tires', shortLabel: 'Tires', kind: 'text', suggestions: [] },
];

/** `shortLabel` replaces `label` below the heading of the field's `section`. */
const buildSection = (section, fields) =>
  fields.map((field) => ({ section, shortLabel: field.label, ...field }));

const buildAxleSection = (section) =>
  buildSection(
    section,
    AXLE_FIELDS.map(({ keySuffix, ...field }) => ({
      ...field,
      key: `${section.toLowerCase()}${keySuffix}`,
      label: `${section} ${field.shortLabel.toLowerCase()}`,
    })),
  );

export const SETUP_FIELDS = [
  ...buildSection('Track', [
    { key: 'trackSurface', label: 'Surface', kind: 'text', suggestions: SURFACES },
    { key: 'trackGrip', label: 'Grip', kind: 'text', suggestions: GRIP_LEVELS },
  ]),
  ...buildAxleSection('Front'),
  ...buildAxleSection('Rear'),
  ...buildSection('Drivetrain', [
    { key: 'frontDiffOil', label: 'Front diff oil', kind: 'oil' },
    { key: 'centerDiffOil', label: 'Center diff oil', kind: 'oil' },
    { key: 'rearDiffOil', label: 'Rear diff oil', kind: 'oil' },
  ]),
  ...buildSection('Gearing', [
    { key: 'pinionTeeth', label: 'Pinion', kind: 'teeth', isNarrow: true },
    { key: 'spurTeeth', label: 'Spur', kind: 'teeth', isNarrow: true },
    { key: 'internalRatio', label: 'Internal ratio', kind: 'ratio', isNarrow: true },
    {
      key: 'finalDriveRatio',
      label: 'Final drive',
      kind: 'ratio',
      isNarrow: true,
      isComputed: true,
    },
  ]),
];
