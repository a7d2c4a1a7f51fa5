export const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value, key)]));

const isObject = (value) => typeof value === 'object' && value !== null;

/** Compares two record field values: primitives, or flat lists or maps of primitives. */
const areValuesEqual = (first, second) =>
  isObject(first) && isObject(second)
    ? Object.keys({ ...first, ...second }).every((key) => first[key] === second[key])
    : first === second;

/** Returns the entries of `fields` whose values differ from those in `record`. */
export const pickChangedFields = (record, fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !areValuesEqual(record[name], value)),
  );
