import { formatSessionCsv } from '../../../src/domain/lapImport/sessionCsv';
import { parseLapTimes } from '../../../src/domain/parseLapTimes';
import { getImportError, getLapTimes } from '../../support/lapImport';
import { mockNumberLocale } from '../../support/locale';

const CSV = 'Lap,Total time,Lap time\n1,20.15,20.15\n2,39.95,19.8\n3,102.43,62.48\n';

describe('spreadsheet', () => {
  test.each([
    ['commas', CSV],
    ['semicolons', CSV.replaceAll(',', ';')],
    ['tabs', CSV.replaceAll(',', '\t')],
    ['bars', CSV.replaceAll(',', ' | ')],
    ['decimal commas', CSV.replaceAll(',', ';').replaceAll('.', ',')],
    ['quoted decimal commas', CSV.replace(/(\d+)\.(\d+)/g, '"$1,$2"')],
    ['CRLF', CSV.replaceAll('\n', '\r\n')],
    ['a byte order mark', `\uFEFF${CSV}`],
    ['title rows', `Lap times, Saturday\nStock 17.5,,\n\n${CSV}`],
    ['empty rows', CSV.replaceAll('\n', '\n,,\n\n')],
    ['uppercase', CSV.toUpperCase()],
    ['a units row', CSV.replace('\n', '\n-,s,s\n')],
    ['summary rows', `${CSV}Best,,19.8\nAverage,,34.143\n`],
    ['the fastest lap first', 'Lap,Time\n2,19.8\n1,20.15\n3,1:02.48'],
    ['milliseconds', 'lap,lap_time_ms\n1,20150\n2,19800\n3,62480'],
    ['no lap numbers', 'Lap time,Note\n20.15,\n19.8,best\n62.48,"flipped,\nturn 3"'],
  ])('reads the same laps with %s', (_, text) => {
    expect(getLapTimes(text)).toEqual([[20150, 19800, 62480]]);
  });

  test('returns a run per driver', () => {
    const text = 'Driver,Lap,Time\nSam,1,20.15\nMax,1,21.4\nSam,2,19.8\nMax,2,22.0';

    expect(parseLapTimes(text)).toMatchObject([
      { label: 'Sam', lapTimesMs: [20150, 19800] },
      { label: 'Max', lapTimesMs: [21400, 22000] },
    ]);
  });

  test.each(['SAM', 'Sam.', 'Ｓａｍ'])('reads the drivers Sam and %s as one', (name) => {
    expect(getLapTimes(`Driver,Lap,Time\nSam,1,20.15\n${name},2,19.8`)).toEqual([[20150, 19800]]);
  });

  test('skips a total row that also sums the lap numbers', () => {
    const text = 'Driver,Lap,Time\nSam,1,20.15\nSam,2,19.8\nTotal,3,39.95';

    expect(getLapTimes(text)).toEqual([[20150, 19800]]);
  });

  test('reads a short lap 0 as the first crossing', () => {
    expect(parseLapTimes('Lap,Lap time\n0,1.2\n1,20.15')).toMatchObject([
      { lapTimesMs: [20150], firstCrossingMs: 1200, firstCrossingIsLap: false },
    ]);
  });

  test.each([
    ['Lap,Time,Note\n1,20.15,"two\nlines"\n\n2,#DIV/0!,', 'unreadable_time', 5],
    ['Lap,Time\n1,\n2,19.8', 'missing_time', 2],
    ['Lap,Time\n1,20,15', 'extra_cells', 2],
    ['Lap,Time\n1,20.15\n2,19.8\n,39.95', 'missing_lap_number', 4],
    ['Note,Time\n,20.15\nBest,19.8', 'summary_figure', 3],
    ['Lap,Time,Note\n1,20.15,"loose\n2,19.8,', 'unbalanced_quotes', 2],
    ['Lap,Time\n1,20.15\n2,39.95\n3,61.25', 'cumulative_times', 3],
    ['Lap,Total time\n1,20.15\n2,39.95', 'cumulative_times', 2],
    ['Lap time,Note\n20.15,\n19.8,\n21.3,\n61.25,', 'unlabeled_total', 5],
    ['Lap,Speed\n1,22.9\n2,23.4', 'ambiguous_column', 1],
    ['Lap time,Lap time\n20.15,21.4', 'ambiguous_column', 1],
    ['Driver,Laps,Time,Best lap\nSam,14,5:01.053,19.8', 'result_table', 1],
  ])('rejects %j as %s', (text, code, lineNumber) => {
    expect(getImportError(text)).toMatchObject({ code, lineNumber });
  });
});

test('reads the sessions of a MYLAPS file, whose total precedes the lap time', () => {
  const text = [
    'Transponder,Date,"Start time",Lap,"Total time",Laptime,Speed,Diff',
    ',,,,,,,',
    '4410023,08-05-2027,09:00:00,1,0:00:21.500,0:00:21.500,"41.860 km/h",',
    '4410023,08-05-2027,09:00:21,2,0:00:41.750,0:00:20.250,"44.444 km/h",-0:00:01.250',
    ',,,,,,,',
    '4410023,08-05-2027,10:30:00,1,0:01:02.480,0:01:02.480,"14.405 km/h",',
  ].join('\r\n');

  expect(parseLapTimes(text)).toMatchObject([
    { label: 'Session 1 · 09:00:00', lapTimesMs: [21500, 20250] },
    { label: 'Session 2 · 10:30:00', lapTimesMs: [62480] },
  ]);
});

test('reads a race CSV with unpadded times and stray quotes in its gap columns', () => {
  const text = [
    'Lap,Pos,Lap Time,Diff to Last Lap,Diff to Best Lap,Gap in Front,Diff to P1,Speed',
    '1,4,1:12.040,0.000,2.862,"2", laps",1.204,41.2 km/h',
    '2,3,1:9.178,0.000,0.000,0.512,"1, lap,43.0 km/h',
  ].join('\n');

  expect(getLapTimes(text)).toEqual([[72040, 69178]]);
});

describe('formatSessionCsv', () => {
  test('numbers the laps as the official sheet does, and gives each its status', () => {
    const session = { label: 'Final', firstCrossingMs: 1400, firstCrossingIsLap: true };
    const laps = [{ ms: 20150 }, { ms: 19800, excluded: true }, { ms: 62480, excluded: null }];

    expect(formatSessionCsv(session, laps).split('\r\n')).toEqual([
      '\uFEFFSession,Lap,Lap time (s),Total time (s),Lap status',
      'Final,1,1.4,1.4,grid start',
      'Final,2,20.15,21.55,',
      'Final,3,19.8,41.35,excluded',
      'Final,4,62.48,103.83,outlier',
    ]);
  });

  test('writes a label that looks like a formula as text', () => {
    expect(formatSessionCsv({ label: '=1+1' }, [{ ms: 20150 }])).toContain(`"'=1+1",1,20.15`);
  });
});

describe('in a locale with a decimal comma', () => {
  mockNumberLocale('de-DE');

  test('an exported session imports to the same laps', () => {
    const text = formatSessionCsv({ label: 'Final' }, [
      { ms: 20153 },
      { ms: 19800 },
      { ms: 21000 },
    ]);

    expect(parseLapTimes(text)[0].lapTimesMs).toEqual([20153, 19800, 21000]);
  });
});
