import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import ArtworkCanvas from './ArtworkCanvas';
import { ARTWORK_COLORS, ARTWORK_PALETTES } from '../../constants/theme';

const { dark, light, metal } = ARTWORK_COLORS;
const [{ body: amber }, { body: coral }, { body: blue }] = ARTWORK_PALETTES;

const CHECKER_PATH = Array.from(
  { length: 18 },
  (_, index) => `M${28 + index * 8} ${index % 2 === 0 ? 118 : 126}h8v8h-8z`,
).join('');

const Driver = ({ x, y, color }) => (
  <G transform={`translate(${x} ${y})`}>
    <Path d="M-12 44h24v42H2V58h-4v28h-10z" fill={dark} />
    <Path d="M-14 22a10 10 0 0 1 10-10h8a10 10 0 0 1 10 10v26h-28z" fill={color} />
    <Circle r={9.5} fill={light} />
    <Path d="M-10-2a10 10 0 0 1 20-1h5a1.5 1.5 0 0 1 0 3h-25z" fill={color} />
    <Path
      d="m-12 20-6 14 10 3m20-17 6 14-10 3"
      stroke={color}
      strokeWidth={7}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
    <Path d="m5 28 4-11" stroke={dark} strokeWidth={2.5} strokeLinecap="round" />
    <Rect x={-10} y={27} width={20} height={15} rx={3.5} fill={dark} />
    <Circle cx={-4} cy={33} r={2.2} fill={metal} />
    <Circle cx={4} cy={33} r={2.2} fill={metal} />
    <Circle cx={-11} cy={36} r={3.4} fill={light} />
    <Circle cx={11} cy={36} r={3.4} fill={light} />
  </G>
);

const RostrumArtwork = () => (
  <ArtworkCanvas width={200} height={190}>
    <Ellipse cx={100} cy={168} rx={66} ry={4} fill={dark} opacity={0.32} />
    <Driver x={54} y={46} color={coral} />
    <Driver x={100} y={38} color={amber} />
    <Driver x={146} y={46} color={blue} />
    <Path
      d="M28 120v-20h144v20M77 100v20M123 100v20"
      stroke={metal}
      strokeWidth={3.5}
      strokeLinejoin="round"
    />
    <Path d="m48 140 52 25 52-25M48 165l52-25 52 25" stroke={metal} strokeWidth={2} opacity={0.6} />
    <Path
      d="M48 138v28M100 138v28M152 138v28"
      stroke={dark}
      strokeWidth={6}
      strokeLinecap="round"
    />
    <Rect x={24} y={115} width={152} height={26} rx={3} fill={amber} />
    <Rect x={28} y={118} width={144} height={16} fill={light} />
    <Path d={CHECKER_PATH} fill={dark} />
  </ArtworkCanvas>
);

export default memo(RostrumArtwork);
