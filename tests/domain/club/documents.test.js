import {
  describeDocumentFile,
  suggestDocumentTitle,
  validateDocumentFile,
} from '../../../src/domain/club/documents';

test('accepts a file of exactly 20 MB', () => {
  expect(() =>
    validateDocumentFile({ mimeType: 'image/png', sizeBytes: 20_971_520 }),
  ).not.toThrow();
});

test.each([
  ['Club_rules_2026.PDF', 'Club rules 2026'],
  ['Track v1.2.jpeg', 'Track v1.2'],
  [`${'x'.repeat(130)}.png`, 'x'.repeat(120)],
])('suggests a title for %s', (fileName, expectedTitle) => {
  expect(suggestDocumentTitle(fileName)).toBe(expectedTitle);
});

test.each([
  [1, 'PDF · 1 KB'],
  [1_258_291, 'PDF · 1.2 MB'],
  [20_971_520, 'PDF · 20 MB'],
])('describes a PDF of %d bytes as %s', (sizeBytes, expectedText) => {
  expect(describeDocumentFile({ mime: 'application/pdf', sizeBytes })).toBe(expectedText);
});
