import { describeImportError } from '../../../src/domain/lapImport/errorMessages';
import { parseLapTimes } from '../../../src/domain/parseLapTimes';
import { getImportError, getLapTimes } from '../../support/lapImport';

describe('a colon without decimals', () => {
  test.each([
    ['another time has 60 or more after its colon', '20:15\n19:80\n21:30'],
    ['the times have thousandths', '20:150\n19:800\n21:300'],
    ['the other laps match', '20.15\n19.8\n21:30'],
    ['the laps are numbered', 'Lap 1: 20:15\nLap 2: 19:80\nLap 3: 21:30'],
    ['the laps are in a table', 'Lap,Time\n1,20:15\n2,19:80\n3,21:30'],
  ])('is a decimal point when %s', (_, text) => {
    expect(getLapTimes(text)).toEqual([[20150, 19800, 21300]]);
  });

  test('is a decimal point when only a running total shows it', () => {
    expect(getLapTimes('20:15 20:15\n19:48 39:63')).toEqual([[20150, 19480]]);
  });

  test.each([
    ['20.15\n1:02\n19.8', [20150, 62000, 19800]],
    ['1:02\n1:20\n1:25', [62000, 80000, 85000]],
    ['3:05\n2:58.4', [185000, 178400]],
  ])('follows the minutes in %j', (text, expectedTimesMs) => {
    expect(getLapTimes(text)).toEqual([expectedTimesMs]);
  });

  test.each([
    ['20:15', 1, '20:15'],
    ['20:15\n19:48', 1, '20:15'],
    ['20.15\n5:30\n19.8', 2, '5:30'],
    ['1:45 20:15 19:80', 1, '1:45'],
    ['Lap,Time\n1,20:15s\n2,19:48s', 2, '20:15s'],
  ])('is rejected as ambiguous in %j', (text, lineNumber, value) => {
    expect(getImportError(text)).toMatchObject({ code: 'ambiguous_colon', lineNumber, value });
  });

  test.each(['20:15 39:95 59:30', 'Lap,Time\n1,20:15\n2,39:95\n3,59:30'])(
    'does not hide the running totals in %j',
    (text) => {
      expect(getImportError(text).code).toBe('cumulative_times');
    },
  );

  test('has a message that shows both ways to write it', () => {
    expect(describeImportError(getImportError('20:15'))).toBe(
      'Line 1: “20:15” could be seconds or minutes. Write seconds like 20.15 and minutes like 3:05.0, or remove it.',
    );
  });
});

describe('a time of day', () => {
  test.each([
    ['10:30\n20.15\n19.8', '10:30'],
    ['09:05\n20.15 20.15\n19.8 39.95', '09:05'],
    ['19:30\n1 20.15\n2 19.8', '19:30'],
    ['10:30\nHeat 1\n20.15\n19.8', 'Heat 1'],
    ['Heat 1\n10:30\n20.15\n19.8', 'Heat 1'],
    ['Heat 1 10:30\n20.15\n19.8', 'Heat 1 10:30'],
    ['10:30 - Q2\n20.15\n19.8', '10:30 - Q2'],
    ['A-main at 19:30\n1 20.15\n2 19.8', 'A-main at 19:30'],
  ])('is no lap in %j', (text, label) => {
    expect(parseLapTimes(text)).toMatchObject([{ label, lapTimesMs: [20150, 19800] }]);
  });

  test('starts another run after an earlier one', () => {
    expect(getLapTimes('10:30\n20.15\n19.8\n11:45\n21.3')).toEqual([[20150, 19800], [21300]]);
  });

  test.each(['Heat 1 20:15\n19:80', 'Final 1:30\n1:20.5'])(
    'in a title is rejected where it could also be a lap: %j',
    (text) => {
      expect(getImportError(text)).toMatchObject({ code: 'ambiguous_time_of_day', lineNumber: 1 });
    },
  );

  test.each(['20:15\n19.8\n21.3', '1:30\n20.15\n19.8', '10:30\n20:15\n19:80'])(
    'is rejected where it could also be a lap: %j',
    (text) => {
      expect(getImportError(text)).toMatchObject({ code: 'ambiguous_time_of_day', lineNumber: 1 });
    },
  );
});

describe('a comma and a space between whole numbers', () => {
  test.each([
    '20, 15\n19, 80\n21, 30',
    '20, 15; 19, 80; 21, 30',
    '20,15\n19,8\n21, 30',
    '20 ,15\n19.8\n21.3',
    'Lap 1: 20, 15\nLap 2: 19, 8\nLap 3: 21, 3',
    'Lap;Time\n1;20, 15\n2;19, 8\n3;21, 3',
  ])('is a decimal comma in %j', (text) => {
    expect(getLapTimes(text)).toEqual([[20150, 19800, 21300]]);
  });

  test.each([
    '20, 21, 22, 60',
    '20, 21, 22,\n60',
    '1, 20\n2, 21\n3, 22\n4, 60',
    '1 20, 2 21, 3 22, 4 60',
  ])('separates the values in %j', (text) => {
    expect(getLapTimes(text)).toEqual([[20000, 21000, 22000, 60000]]);
  });

  test('separates two similar laps', () => {
    expect(getLapTimes('20, 21')).toEqual([[20000, 21000]]);
  });

  test('separates laps that alternate between slow and fast', () => {
    expect(getLapTimes('50, 33, 42, 31')).toEqual([[50000, 33000, 42000, 31000]]);
  });

  test.each([
    ['20, 15', '20, 15'],
    ['20, 21\n22, 20', '20, 21'],
    ['20, 15\n21, 30', '20, 15'],
    ['20, 15, 19, 80', '20, 15'],
    ['20,15, 19, 80, 21,3', '19, 80'],
  ])('is rejected as ambiguous in %j', (text, value) => {
    expect(getImportError(text)).toMatchObject({ code: 'spaced_comma', lineNumber: 1, value });
  });
});

describe('a point and a space between whole numbers', () => {
  test('follows a lap number in a list that has a lap 1', () => {
    expect(getLapTimes('1. 20\n2. 21')).toEqual([[20000, 21000]]);
  });

  test('is rejected as ambiguous in any other list', () => {
    expect(getImportError('20. 15\n19. 80')).toMatchObject({
      code: 'spaced_point',
      value: '20. 15',
    });
  });
});
