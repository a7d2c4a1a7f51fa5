import { cross, range } from 'd3-array';
import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import ArtworkCanvas from './ArtworkCanvas';
import { ARTWORK_COLORS, ARTWORK_PALETTES } from '../../constants/theme';

const { dark, light, metal } = ARTWORK_COLORS;
const { body } = ARTWORK_PALETTES[0];

const SQUARE_SIZE = 21;
const ROW_COUNT = 4;
// The vertical offset of each column edge, which gives the flag its wave.
const EDGE_OFFSETS = [0, -7, -8, -2, 6, 9, 4];

const buildSquarePath = ([column, row]) => {
  const top = row * SQUARE_SIZE + EDGE_OFFSETS[column];
  const rise = EDGE_OFFSETS[column + 1] - EDGE_OFFSETS[column];
  return `M${column * SQUARE_SIZE} ${top}l${SQUARE_SIZE} ${rise}v${SQUARE_SIZE}l${-SQUARE_SIZE} ${-rise}z`;
};

const SQUARES = cross(range(EDGE_OFFSETS.length - 1), range(ROW_COUNT));
const buildFlagPath = (isIncluded) => SQUARES.filter(isIncluded).map(buildSquarePath).join('');
const FLAG_PATH = buildFlagPath(() => true);
const DARK_SQUARES_PATH = buildFlagPath(([column, row]) => (column + row) % 2 === 1);
const SHADOW_PATH = buildFlagPath(([column]) => column === 2 || column === 3);

const Stopwatch = () => (
  <G transform="translate(156 138) rotate(8)">
    <Path d="M0-50v-12M36-36l8-8" stroke={metal} strokeWidth={10} />
    <Rect x={-13} y={-70} width={26} height={11} rx={4} fill={body} />
    <Circle r={52} fill={body} />
    <Circle r={44} fill={dark} opacity={0.22} />
    <Circle r={41} fill={light} />
    <Path d="M0 0v-30a30 30 0 0 1 26 45z" fill={body} opacity={0.4} />
    <Circle r={35} stroke={dark} strokeWidth={5} strokeDasharray="2 16.326" strokeDashoffset={1} />
    <Path d="m-6-3.5 31 18" stroke={dark} strokeWidth={4} strokeLinecap="round" />
    <Circle r={6} fill={dark} />
    <Circle r={2} fill={body} />
  </G>
);

const FlagArtwork = ({ style }) => (
  <ArtworkCanvas width={240} height={210} style={style}>
    <Ellipse cx={128} cy={193} rx={76} ry={5} fill={dark} opacity={0.32} />
    <G transform="translate(42 38) rotate(-11)">
      <Path d={FLAG_PATH} fill={light} />
      <Path d={DARK_SQUARES_PATH} fill={dark} />
      <Path d={SHADOW_PATH} fill={dark} opacity={0.14} />
      <Path d="M-2-6v159" stroke={metal} strokeWidth={7} strokeLinecap="round" />
      <Circle cx={-2} cy={-10} r={7} fill={body} />
    </G>
    <Stopwatch />
  </ArtworkCanvas>
);

export default memo(FlagArtwork);
