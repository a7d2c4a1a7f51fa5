export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const RADIUS = { input: 10, button: 12, card: 14, pill: 20, photoCard: 24, round: 999 };

export const SCREEN_GUTTER = 16;
export const CARD_PADDING = 14;
export const MIN_TOUCH_SIZE = 44;
