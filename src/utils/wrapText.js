import { sum } from 'd3-array';

// The widest Latin letters, and every character from the CJK blocks onward, including emoji.
const WIDE_CHARACTER = /[MWmw@%\u2e80-\uffff]/;
const NARROW_CHARACTER = /[a-z\s.,]/;

const estimateCharacterWidthEm = (character) => {
  if (WIDE_CHARACTER.test(character)) return 1.15;
  return NARROW_CHARACTER.test(character) ? 0.52 : 0.65;
};

/** Splits `text` into lines by estimated width, for SVG text, which does not wrap. */
export const wrapText = (text, maxWidthEm) => {
  const isWithinWidth = (line) => sum(line.trimEnd(), estimateCharacterWidthEm) <= maxWidthEm;
  const words = text.match(/\S+\s?/g) ?? [];
  const segments = words.flatMap((word) => (isWithinWidth(word) ? [word] : [...word]));
  const lines = [''];
  for (const segment of segments) {
    if (isWithinWidth(lines.at(-1) + segment)) lines[lines.length - 1] += segment;
    else lines.push(segment);
  }
  return lines.map((line) => line.trimEnd());
};
