import { parseLapTimes } from '../../../src/domain/parseLapTimes';
import { getImportError, getLapTimes } from '../../support/lapImport';

test('returns one unlabeled run without a first crossing', () => {
  expect(parseLapTimes('20.15\n19.8')).toStrictEqual([
    { label: null, lapTimesMs: [20150, 19800], firstCrossingMs: null, firstCrossingIsLap: false },
  ]);
});

test.each([
  ['20', 20000],
  ['20.1', 20100],
  ['20,15', 20150],
  ['20,153', 20153],
  ['20.15s', 20150],
  ['20.15 sec', 20150],
  ['20.1500', 20150],
  ['20.149999999999999', 20150],
  ['２０．１５', 20150],
  ['1:02', 62000],
  ['2:05', 125000],
  ['3m 15s', 195000],
  ['1:02.48', 62480],
  ['1:9.178', 69178],
  ['1m 02.48s', 62480],
  ["1'02.48", 62480],
  ['20"15', 20150],
  ['1’02”48', 62480],
  ['0:01:02,480', 62480],
  ['2.0', 2000],
  ['60:00.0', 3600000],
])('reads %s as %i ms', (text, expectedMs) => {
  expect(getLapTimes(text)).toEqual([[expectedMs]]);
});

test.each([
  '20.15\n19.8\n21.3',
  '20.15\r\n\r\n19.8\r21.3\n',
  '20.15 19.8\t21.3',
  '20.15,19.8,21.3',
  '20.15, 19.8, 21.3,',
  '20,15 19,8 21,3',
  '20,15, 19,8, 21,3',
  '20,15;19,8;21,3',
  '"20,15","19,8","21,3"',
  '- 20.15\n- 19.8\n- 21.3',
  'Laps: 20.15s, 19.8s, 21.3s',
])('reads the separators in %j', (text) => {
  expect(getLapTimes(text)).toEqual([[20150, 19800, 21300]]);
});

test.each([
  '1 20.15\n2 19.8\n3 21.3',
  '1. 20.15\n2. 19.8\n3. 21.3',
  '1) 20.15 2) 19.8 3) 21.3',
  '1: 20.15\n2: 19.8\n3: 21.3',
  '1 - 20.15\n2 - 19.8\n3 - 21.3',
  '1,20.15\n2,19.8\n3,21.3',
  '1;20,15\n2;19,8\n3;21,3',
  '1 20.15 2 19.8 3 21.3',
  'Lap 1: 20.15, lap 2: 19.8, LAP 3:21.3',
  'L1 20.15\n#2 19.8\nLap #3 21.3',
  'Lap 1\n20.15\nLap 2:\n19.8\nLap 3\n00:21.30',
  '19 20.15\n20 19.8\n21 21.3',
  'Lap 3 21.3\nLap 2 19.8\nLap 1 20.15',
  '0 20.15\n1 19.8\n2 21.3',
])('takes no lap number for a lap in %j', (text) => {
  expect(getLapTimes(text)).toEqual([[20150, 19800, 21300]]);
});

test.each([
  '20.15 20.15\n19.8 39.95\n21.3 1:01.25',
  '1 20.15 20.15\n2 39.95 19.8\n3 1:01.25 21.3',
  'Lap  Overall  Time\n03 01:01.25 00:21.30\n02 00:39.95 00:19.80\n01 00:20.15 00:20.15',
])('takes no running total for a lap in %j', (text) => {
  expect(getLapTimes(text)).toEqual([[20150, 19800, 21300]]);
});

test.each([
  'Best: 19.8\n20.15\n19.8\nAverage 19.975\nTotal 39.95',
  '2 laps\n20.15\n19.8',
  '2 laps in 39.95, best 19.8\n20.15\n19.8',
  'Laps: 2\n20.15\n19.8',
  '2/0:39.950\n20.15\n19.8',
  'Qualifier 2\n1/10 Buggy 08.05.2027 10:05\n-----\n20.15\n19.8',
  '17.5 Stock\n20.15\n19.8',
  '1:8 Buggy, heat 2\n20.15\n19.8',
  '20.15\n19.8\nSent from my phone',
])('skips the titles and summary figures in %j', (text) => {
  expect(getLapTimes(text)).toEqual([[20150, 19800]]);
});

test('reads consecutive whole seconds as laps', () => {
  expect(getLapTimes('20 21 22 60')).toEqual([[20000, 21000, 22000, 60000]]);
});

test('reads whole seconds that equal the sum of the earlier laps as a lap', () => {
  expect(getLapTimes('20.0 20.0 20.0 60.0')).toEqual([[20000, 20000, 20000, 60000]]);
});

test('keeps a first lap under 2 seconds for the grid start switch', () => {
  expect(getLapTimes('1.412\n20.15\n19.8')).toEqual([[1412, 20150, 19800]]);
});

test('reads rising times as laps under the title "Lap times"', () => {
  expect(getLapTimes('Lap times\n20.1\n40.3\n60.2')).toEqual([[20100, 40300, 60200]]);
});

test('starts a run at each title', () => {
  expect(parseLapTimes('Heat 1:\n20.15\nHeat 2:\n19.8')).toMatchObject([
    { label: 'Heat 1', lapTimesMs: [20150] },
    { label: 'Heat 2', lapTimesMs: [19800] },
  ]);
});

test('starts a run where the lap numbers restart', () => {
  expect(getLapTimes('1. 20.15\n2. 19.8\n1. 21.3')).toEqual([[20150, 19800], [21300]]);
});

test.each([
  ['20.15\n\n2O.3', 'unreadable_time', 3, '2O.3'],
  ['20.15\ncrash\n19.8', 'unreadable_time', 2, 'crash'],
  ['20.15\nabout 21', 'unreadable_time', 2, 'about 21'],
  ['Lap time\nn/a\n19.8', 'unreadable_time', 2, 'n/a'],
  ['Time: 5:01.053\n20.15', 'unreadable_time', 1, 'Time:'],
  ['20.15\n-19.8', 'unreadable_time', 2, '-19.8'],
  ['1:75.2', 'unreadable_time', 1, '1:75.2'],
  ['00:20:15', 'unreadable_time', 1, '00:20:15'],
  ['36.5899', 'too_many_decimals', 1, '36.5899'],
  ['1.5', 'lap_too_short', 1, '1.5'],
  ['20.15\n1.999', 'lap_too_short', 2, '1.999'],
  ['1\n2\n3', 'lap_too_short', 1, '1'],
  ['20.15\n20150', 'lap_too_long', 2, '20150'],
  ['20,15,19,80', 'ambiguous_commas', 1, '20,15,19,80'],
  ['20.15\n2 19.8\n3 21.3', 'ambiguous_number', 2, '2'],
  ['19.8\n20. 15', 'ambiguous_number', 2, '20'],
  ['2 20\n3 21', 'ambiguous_number', 1, '2'],
  ['1,20\n2,21', 'attached_lap_number', 1, '1,20'],
  ['1 20.15 22.4\n2 19.8 23.1', 'several_times', 1, '22.4'],
  ['1. 20.15\n3. 19.8', 'lap_number_gap', 2, '19.8'],
  ['Lap 1: 20.15\nLap 2:', 'missing_time', 2, 'Lap 2:'],
  ['20.15\n39.95\n1:01.25', 'cumulative_times', 2, '39.95'],
  ['Total time\n20.15\n39.95', 'cumulative_times', 2, '20.15'],
  ['20.15\n19.8\n21.3\n61.25', 'unlabeled_total', 4, '61.25'],
  ['4 laps: 20.15 19.8\n21.3 22.0', 'unreadable_time', 1, 'laps:'],
  ['Best lap\n19.8', 'summary_figure', 2, '19.8'],
  ['Top 5\n19.8', 'summary_figure', 2, '19.8'],
])('rejects %j as %s', (text, code, lineNumber, value) => {
  expect(getImportError(text)).toMatchObject({ code, lineNumber, value });
});

test.each(['', ' \n ', 'Great race today'])('finds no laps in %j', (text) => {
  expect(getImportError(text).code).toBe('no_laps');
});

test('refuses more than 2 MB without reading its first line', () => {
  expect(getImportError('2O.3\n'.padEnd(2_000_001)).code).toBe('import_too_large');
});
