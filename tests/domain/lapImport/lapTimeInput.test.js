import { formatLapTimeInput, parseLapTimeInput } from '../../../src/domain/lapImport/lapTimeInput';

test.each([
  ['', '', null],
  ['', '20,15', 20150],
  ['', '62.48', 62480],
  ['1', '2.48', 62480],
  ['1', '', 60000],
])('reads %j minutes and %j seconds as %j', (minutes, seconds, value) => {
  expect(parseLapTimeInput({ minutes, seconds })).toEqual({ value });
});

test.each([
  ['1.5', '', 'Enter whole minutes.'],
  ['', 'fast', 'Enter the seconds, like 20.15.'],
  ['', '20:15', 'Enter the seconds, like 20.15.'],
  ['', '20.1234', 'Use at most 3 decimal places.'],
  ['1', '62.48', 'Enter less than 60 seconds, or clear the minutes.'],
  ['', '1.999', "A lap can't be shorter than 2 seconds."],
  ['60', '0.001', "A lap can't be longer than an hour."],
])('rejects %j minutes and %j seconds', (minutes, seconds, errorMessage) => {
  expect(parseLapTimeInput({ minutes, seconds })).toEqual({ errorMessage });
});

test('accepts a time under 2 seconds with a lower minimum', () => {
  expect(parseLapTimeInput({ minutes: '', seconds: '0.9' }, 0)).toEqual({ value: 900 });
});

test.each([
  [null, '', ''],
  [20150, '', '20.150'],
  [62480, '1', '2.480'],
])('formats %j as %j minutes and %j seconds', (ms, minutes, seconds) => {
  expect(formatLapTimeInput(ms)).toEqual({ minutes, seconds });
});
