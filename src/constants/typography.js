export const FONT_FAMILIES = {
  regular: 'Barlow_400Regular',
  semiBold: 'Barlow_600SemiBold',
  bold: 'Barlow_700Bold',
  condensed: 'BarlowCondensed_700Bold',
};

const buildCondensedStyle = (fontSize) => ({
  fontFamily: FONT_FAMILIES.condensed,
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
  fontVariant: ['tabular-nums'],
});

export const TEXT_STYLES = {
  timer: buildCondensedStyle(112),
  figureLarge: buildCondensedStyle(44),
  title: buildCondensedStyle(30),
  figure: buildCondensedStyle(26),
  figureSmall: buildCondensedStyle(20),
  heading: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 18, lineHeight: 23 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 16, lineHeight: 21 },
  control: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 14, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 17 },
  captionStrong: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 13, lineHeight: 17 },
  tab: { fontFamily: FONT_FAMILIES.semiBold, fontSize: 11, lineHeight: 14 },
  label: {
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.9,
    textTransform: 'uppercase',
  },
};
