// Writes each synced field's default and limits from the OpenAPI document, so that forms and the
// server apply the same rules. With --check it only fails when the written file is stale.
const fs = require('node:fs');

const { schemas } = require('../../server/openapi.json').components;

const OUTPUT_PATH = 'src/constants/recordFields.json';
const EMPTY_VALUES_BY_TYPE = { array: [], object: {} };

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, transform(value)]));

const describeField = (property) => {
  const { maxLength, minimum, maximum, maxItems } = property.anyOf?.[0] ?? property;
  const defaultValue = property.default ?? EMPTY_VALUES_BY_TYPE[property.type] ?? null;
  return { defaultValue, maxLength, minimum, maximum, maxItems };
};

const describeTable = (recordList) => {
  const schemaName = recordList.items.$ref.split('/').pop();
  const { id, createdAt, updatedAt, ...properties } = schemas[schemaName].properties;
  return mapValues(properties, describeField);
};

const recordFields = mapValues(schemas.RecordsByTable.properties, describeTable);
const output = `${JSON.stringify(recordFields, null, 2)}\n`;

if (!process.argv.includes('--check')) {
  fs.writeFileSync(OUTPUT_PATH, output);
} else if (fs.readFileSync(OUTPUT_PATH, 'utf8') !== output) {
  console.error(`${OUTPUT_PATH} is stale. Run "npm run generate".`);
  process.exitCode = 1;
}
