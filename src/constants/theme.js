// Every color of the app. Components name a token of `theme.colors`, never a color value.
const BRAND = '#14322F';
const HIGHLIGHT = '#FFB627';
const DARK_TEXT = '#14201E';

const SHARED_COLORS = {
  brand: BRAND,
  onBrand: '#FFFFFF',
  onBrandSecondary: '#C5D2CF',
  onBrandBorder: 'rgba(255, 255, 255, 0.32)',
  onBrandDanger: '#FFB9BD',
  highlight: HIGHLIGHT,
  onHighlight: DARK_TEXT,
  brandRaised: '#1F4A45',
  black: '#000000',
  white: '#FFFFFF',
  scrim: 'rgba(6, 12, 11, 0.6)',
  scrimStrong: 'rgba(6, 12, 11, 0.88)',
  scrimClear: 'rgba(6, 12, 11, 0)',
};

export const DAY_THEME = {
  isDark: false,
  colors: {
    ...SHARED_COLORS,
    background: '#F4F6F5',
    surface: '#FFFFFF',
    muted: '#EAEFED',
    border: '#DFE6E3',
    text: DARK_TEXT,
    secondaryText: '#566663',
    primary: BRAND,
    onPrimary: '#FFFFFF',
    bestLap: '#7136DB',
    faster: '#0B7445',
    slower: '#B2440E',
    danger: '#B92533',
    dangerBackground: '#FDECEE',
    warningBackground: '#FFF3D6',
    warningText: '#7A5200',
  },
};

export const NIGHT_THEME = {
  isDark: true,
  colors: {
    ...SHARED_COLORS,
    background: '#0C1413',
    surface: '#16211F',
    muted: '#1F2D2A',
    border: '#2A3A37',
    text: '#EEF3F1',
    secondaryText: '#9FB0AC',
    primary: HIGHLIGHT,
    onPrimary: DARK_TEXT,
    bestLap: '#BE9DFF',
    faster: '#4ADE94',
    slower: '#FF9A62',
    danger: '#FF7A82',
    dangerBackground: '#3A1A1D',
    warningBackground: '#382C10',
    warningText: '#FFD37A',
  },
};

export const ARTWORK_COLORS = { dark: '#0A1211', light: '#F4F6F5', metal: '#C9D3D0' };

/** Body color and backdrop gradient of the artwork. The first palette is the brand's. */
export const ARTWORK_PALETTES = [
  { body: HIGHLIGHT, center: '#3F8077', edge: BRAND },
  { body: '#FF6B5A', center: '#4A6A9B', edge: '#18233F' },
  { body: '#5BD1F5', center: '#5B5F97', edge: '#1F1E3D' },
  { body: '#B6E645', center: '#53686E', edge: '#1A2529' },
  { body: '#FF8FC7', center: '#7A4C7E', edge: '#2A1731' },
  { body: '#FF9440', center: '#35788F', edge: '#102C38' },
];

export const FLOATING_SHADOW = '0 6px 16px rgba(0, 0, 0, 0.28)';
