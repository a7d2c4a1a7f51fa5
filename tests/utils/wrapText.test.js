import { wrapText } from '../../src/utils/wrapText';

test.each([
  ['Glow plug', ['Glow plug']],
  ['Receiver pack A', ['Receiver', 'pack A']],
  ['0123456789012', ['012345678', '9012']],
  ['受信機用バッテリー', ['受信機用バ', 'ッテリー']],
  ['🏁🏁🏁🏁🏁🏁', ['🏁🏁🏁🏁🏁', '🏁']],
])('wraps %j as %j', (text, expectedLines) => {
  expect(wrapText(text, 6.2)).toEqual(expectedLines);
});
