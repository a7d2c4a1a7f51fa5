import { parseEmail, parseResetCode, validateNewPassword } from '../../src/domain/credentials';

test('removes the spaces around an e-mail address', () => {
  expect(parseEmail(' sam+rc@mail.example.com ')).toEqual({ value: 'sam+rc@mail.example.com' });
});

test.each(['sam', 'sam@example', 'sam@example..com', 'sam carter@example.com', 'a@b@example.com'])(
  'refuses the address "%s"',
  (text) => {
    expect(parseEmail(text)).toEqual({ errorMessage: 'Enter an address like name@example.com.' });
  },
);

test.each(['01234567', ' 0123 4567 ', '0123-4567'])('reads the reset code "%s"', (text) => {
  expect(parseResetCode(text)).toEqual({ value: '01234567' });
});

test.each(['1234567', '123456789', '1234567a'])('refuses the reset code "%s"', (text) => {
  expect(parseResetCode(text)).toEqual({ errorMessage: 'The code has 8 digits.' });
});

test.each([
  ['7 characters', 'a'.repeat(7), 'Use at least 8 characters.'],
  ['4 emoji', '🏁'.repeat(4), 'Use at least 8 characters.'],
  ['8 characters', 'a'.repeat(8), true],
  ['72 bytes', 'é'.repeat(36), true],
  ['74 bytes', 'é'.repeat(37), 'Use at most 72 characters, or fewer with accents or emoji.'],
])('validates a new password of %s', (_, password, expectedResult) => {
  expect(validateNewPassword(password)).toBe(expectedResult);
});
