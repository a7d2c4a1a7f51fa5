import {
  formatNumberInput,
  parseAmountInput,
  parseNumberInput,
  parseTextInput,
} from '../../src/domain/fieldInput';
import { mockNumberLocale } from '../support/locale';

test.each([
  ['12,50', '12.50'],
  ['12.5', '12.50'],
  [' $7 ', '7.00'],
  [',5', '0.50'],
  ['1,234.50', '1234.50'],
  ['1.234,50', '1234.50'],
  ['1 234,50 €', '1234.50'],
])('parses the amount %j as %s', (text, expected) => {
  expect(parseAmountInput(text)).toEqual({ value: expected });
});

test.each([
  ['abc', 'Enter a number.'],
  ['1e3', 'Enter a number.'],
  ['12 50', 'Enter a number.'],
  ['-5', 'Enter 0 or more.'],
  ['0.125', 'Use at most 2 decimal places.'],
  ['1,250', 'That can be read two ways. Type 1250 or 1.25.'],
])('refuses the amount %j', (text, expected) => {
  expect(parseAmountInput(text)).toEqual({ errorMessage: expected });
});

test('reads a separator in a whole number as digit grouping', () => {
  expect(parseNumberInput('7,000', {})).toEqual({ value: 7000 });
});

test('reads a separator as decimal when the grouped value is out of range', () => {
  expect(parseNumberInput('1.024', { decimalCount: 3, maximum: 10 })).toEqual({ value: 1.024 });
});

test('refuses a fraction in a whole-number field', () => {
  expect(parseNumberInput('1.5', {})).toEqual({ errorMessage: 'Enter a whole number.' });
});

test('counts an emoji as one character, as the server does', () => {
  expect(parseTextInput('🏁🏁', { maxLength: 2 })).toEqual({ value: '🏁🏁' });
});

describe.each(['de-DE', 'sv-SE', 'ar-EG', 'fa-IR', 'bn-BD'])('in the locale %s', (locale) => {
  mockNumberLocale(locale);

  test('a formatted number is parsed back', () => {
    const text = formatNumberInput(-190.5);

    expect(parseNumberInput(text, { decimalCount: 1, minimum: -200 })).toEqual({ value: -190.5 });
  });
});
