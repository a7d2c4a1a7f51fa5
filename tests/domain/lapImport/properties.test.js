import * as fc from 'fast-check';

import { DEFAULT_ERROR_MESSAGE } from '../../../src/constants/errorMessages';
import { describeImportError } from '../../../src/domain/lapImport/errorMessages';
import { formatSessionCsv } from '../../../src/domain/lapImport/sessionCsv';
import { parseLapTimes } from '../../../src/domain/parseLapTimes';
import { formatLapTime } from '../../../src/utils/lapTimes';
import { getImportError, getLapTimes } from '../../support/lapImport';

const OPTIONS = { seed: 20270508, numRuns: 1000 };

// Fragments of every format, so that random text also reaches the code behind their detection.
const FRAGMENTS = [
  ...['\n', '\n', '\r\n', ' ', '\t', ',', ';', '|', '"', ':', '.', '*', '#', '-', '(1) ', 's'],
  ...['0', '1', '2', '20', '20.15', '19,8', '1:02.48', '1.5', '36.5899', '14/5:01.053'],
  ...['20:15', '19:80', '10:30\n', '20, 15', ', '],
  ...['Lap ', 'Best', 'Total', 'Sam:', 'Driver\t', 'Num Laps', ' (best)', 'grid start'],
  ...['Lap 0: 3.20\n', 'Lap 1: 20.15 23.35\n', '1. 0 20.15\n', '#Nr.\tSam\n1\t(1) 20.150\n'],
  'Lap,Time\n',
  'Session,Lap,Lap time (s),Lap status\n',
  'Lap,Pos,Lap Time,Diff to Last Lap\n',
  'Transponder,Date,Start time,Lap,Laptime\n',
];

const mixWithInvalidValues = (arbitrary) =>
  fc.oneof({ arbitrary, weight: 5 }, fc.jsonValue({ maxDepth: 1 }));
const buildListArbitrary = (fields) =>
  mixWithInvalidValues(fc.array(mixWithInvalidValues(fc.record(fields)), { maxLength: 3 }));

const lapMonitorText = buildListArbitrary({
  name: fc.jsonValue({ maxDepth: 1 }),
  drivers: buildListArbitrary({
    laps: buildListArbitrary({
      kind: fc.constantFrom('initial', 'normal', 'ignored'),
      duration: mixWithInvalidValues(fc.nat(5000)),
      endTimestamp: mixWithInvalidValues(fc.nat(5000)),
    }),
  }),
}).map((races) =>
  JSON.stringify({ documentType: 'com.gyfx.LapMonitor.raceJsonData', version: '1.0.0', races }),
);

const lapMs = fc.integer({ min: 2000, max: 3_600_000 });

const isValidRun = ({ lapTimesMs }) =>
  lapTimesMs.length > 0 &&
  lapTimesMs.every(
    (ms, index) => Number.isInteger(ms) && ms >= (index === 0 ? 0 : 2000) && ms <= 3_600_000,
  );

test.each([
  ['Unicode', fc.string({ unit: 'binary' })],
  ['fragments of the formats', fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 20 })],
  ['JSON like a LapMonitor export', lapMonitorText],
])('any text of %s gives valid runs or an error with its own message', (_, arbitraryText) => {
  const property = fc.property(arbitraryText, (text) => {
    const error = getImportError(text);
    return error
      ? describeImportError(error) !== DEFAULT_ERROR_MESSAGE
      : parseLapTimes(text).every(isValidRun);
  });

  fc.assert(property, OPTIONS);
});

test('export then import returns the same laps, exclusions and first crossing', () => {
  const firstCrossings = fc.oneof(
    fc.constant({ firstCrossingMs: null, firstCrossingIsLap: false }),
    fc.record({ firstCrossingMs: fc.nat(3_600_000), firstCrossingIsLap: fc.boolean() }),
  );
  const labels = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 3 }),
  );
  const lapLists = fc.array(
    fc.record({ ms: lapMs, excluded: fc.constantFrom(null, true, false) }),
    { minLength: 1 },
  );

  const property = fc.property(firstCrossings, labels, lapLists, (firstCrossing, label, laps) => {
    const runs = parseLapTimes(formatSessionCsv({ ...firstCrossing, label }, laps));

    const [{ lapTimesMs, exclusions = [] }] = runs;
    expect(runs).toMatchObject([firstCrossing]);
    expect(lapTimesMs.map((ms, index) => ({ ms, excluded: exclusions[index] ?? null }))).toEqual(
      laps,
    );
  });

  fc.assert(property, OPTIONS);
});

test('a list under "Lap times" returns its laps with any separator, decimal mark and numbering', () => {
  const property = fc.property(
    fc.array(lapMs, { minLength: 1 }),
    fc.constantFrom('\n', '\r\n', ' ', ', ', ';', '\t'),
    fc.constantFrom('.', ','),
    fc.constantFrom('', 'N ', 'N. ', 'N) ', 'Lap N: '),
    (lapTimesMs, separator, decimalMark, prefix) => {
      const entries = lapTimesMs.map(
        (ms, index) => prefix.replace('N', index + 1) + formatLapTime(ms).replace('.', decimalMark),
      );

      expect(getLapTimes(`Lap times\n${entries.join(separator)}`)).toEqual([lapTimesMs]);
    },
  );

  fc.assert(property, OPTIONS);
});
