import { sum } from 'd3-array';
import { processColor } from 'react-native';

import { DAY_THEME, NIGHT_THEME } from '../../src/constants/theme';

const LUMINANCE_WEIGHTS = [0.2126, 0.7152, 0.0722];

const CONTENT_TOKENS = [
  'text',
  'secondaryText',
  'primary',
  'bestLap',
  'faster',
  'slower',
  'danger',
];
const ON_BRAND_TOKENS = ['onBrand', 'onBrandSecondary', 'onBrandDanger', 'highlight'];
const TEXT_TOKENS_BY_BACKGROUND = {
  background: CONTENT_TOKENS,
  surface: CONTENT_TOKENS,
  muted: CONTENT_TOKENS,
  brand: ON_BRAND_TOKENS,
  brandRaised: ON_BRAND_TOKENS,
  warningBackground: ['text', 'secondaryText', 'warningText'],
  dangerBackground: ['text', 'danger'],
  primary: ['onPrimary'],
  highlight: ['onHighlight'],
  scrim: ['onBrand'],
};

/** WCAG's relative luminance. A translucent color lies on white, the brightest photo. */
const computeLuminance = (color) => {
  const [alpha, ...channels] = [24, 16, 8, 0].map(
    (shift) => ((processColor(color) >>> shift) & 255) / 255,
  );
  return sum(channels, (channel, index) => {
    const value = channel * alpha + (1 - alpha);
    const linearValue = value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
    return linearValue * LUMINANCE_WEIGHTS[index];
  });
};

const computeContrast = (...colors) => {
  const luminances = colors.map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

describe.each([
  ['day', DAY_THEME],
  ['night', NIGHT_THEME],
])('the %s theme', (_, { colors }) => {
  test.each(Object.entries(TEXT_TOKENS_BY_BACKGROUND))(
    'text on %s has a contrast of at least 4.5',
    (background, textTokens) => {
      const lowContrastTokens = textTokens.filter(
        (token) => computeContrast(colors[token], colors[background]) < 4.5,
      );

      expect(lowContrastTokens).toEqual([]);
    },
  );
});
