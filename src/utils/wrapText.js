import { sum } from 'd3-array';

// The widest Latin letters, and every character from the CJK blocks onward, including emoji.
const WIDE_CHARACTER = /[MWmw@%\u2e80-\uffff]/;
const WIDE_CHARACTER_EM = 1.1;
const NORMAL_CHARACTER_EM = 0.6;

const estimateWidthEm = (text) =>
  sum(text, (character) =>
    WIDE_CHARACTER.test(character) ? WIDE_CHARACTER_EM : NORMAL_CHARACTER_EM,
  );

/** Splits `text` into lines by estimated width, for SVG text, which does not wrap. */
export const wrapText = (text, maxWidthEm) => {
  const isWithinWidth = (line) => estimateWidthEm(line.trimEnd()) <= maxWidthEm;
  const words = text.match(/\S+\s?/g) ?? [];
  const segments = words.flatMap((word) => (isWithinWidth(word) ? [word] : [...word]));
  const lines = [''];
  for (const segment of segments) {
    if (isWithinWidth(lines.at(-1) + segment)) lines[lines.length - 1] += segment;
    else lines.push(segment);
  }
  return lines.map((line) => line.trimEnd());
};
