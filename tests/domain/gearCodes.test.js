import { validateScannedCode } from '../../src/domain/gearCodes';

test.each([
  ['a retail barcode', '4548565373891'],
  ['a link', 'https://example.com/part?id=1'],
  ['a GS1 code with a separator', '0104548565373891\u001d10A7'],
  ['256 characters', 'x'.repeat(256)],
  ['256 characters outside the basic plane', '🏁'.repeat(256)],
])('accepts %s', (_, code) => {
  expect(validateScannedCode(code)).toBeNull();
});

test('refuses 257 characters and names the limit', () => {
  expect(validateScannedCode('x'.repeat(257))).toBe(
    'That code is too long for a gear label. The limit is 256 characters.',
  );
});

test.each(['', ' \n', 'a\u0000b', 'a\ud800'])('treats %j as a misread', (code) => {
  expect(validateScannedCode(code)).toBe(
    "Couldn't read that code. Hold the phone steady and try again.",
  );
});
