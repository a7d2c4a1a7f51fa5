import { memo } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';

import ArtworkCanvas from './ArtworkCanvas';
import { ARTWORK_COLORS, ARTWORK_PALETTES } from '../../constants/theme';

const { dark, light, metal } = ARTWORK_COLORS;
const { body } = ARTWORK_PALETTES[0];

const FinderPattern = ({ x, y }) => (
  <G transform={`translate(${x} ${y})`}>
    <Rect x={1.25} y={1.25} width={13.5} height={13.5} stroke={dark} strokeWidth={2.5} />
    <Rect x={5} y={5} width={6} height={6} fill={dark} />
  </G>
);

const Drawer = ({ y }) => (
  <G transform={`translate(46 ${y})`}>
    <Rect width={80} height={25} rx={4} fill={dark} opacity={0.22} />
    <Path d="M27 12.5h26" stroke={dark} strokeWidth={5} strokeLinecap="round" />
  </G>
);

/** A pit box with a QR label. */
const PitBoxArtwork = () => (
  <ArtworkCanvas width={240} height={180}>
    <Ellipse cx={120} cy={158} rx={98} ry={6} fill={dark} opacity={0.32} />
    <Path d="M90 46V32a8 8 0 0 1 8-8h44a8 8 0 0 1 8 8v14" stroke={metal} strokeWidth={6} />
    <Rect x={100} y={18} width={40} height={12} rx={5} fill={dark} />
    <Path d="M48 148h24v9H48zM168 148h24v9h-24z" fill={dark} />
    <Rect x={36} y={68} width={168} height={84} rx={8} fill={body} />
    <Path d="M52 42h136a8 8 0 0 1 6 3l12 15v10H34V60l12-15a8 8 0 0 1 6-3z" fill={body} />
    <Path d="M56 49h70l-4 5H52z" fill={light} />
    <Rect x={31} y={66} width={178} height={7} rx={3} fill={dark} />
    <Rect x={58} y={60} width={14} height={19} rx={3} fill={metal} />
    <Rect x={168} y={60} width={14} height={19} rx={3} fill={metal} />
    <Path d="M62 73h6m104 0h6" stroke={dark} strokeWidth={2.5} strokeLinecap="round" />
    <Drawer y={86} />
    <Drawer y={117} />
    <G transform="translate(143 94) rotate(-4)">
      <Rect x={-6} y={-6} width={56} height={56} rx={5} fill={light} />
      <FinderPattern x={0} y={0} />
      <FinderPattern x={28} y={0} />
      <FinderPattern x={0} y={28} />
      <Path
        d="M22 0v8m0 4v12M0 22h8m4 0h4m8 0h8m4 0h8M22 28v4m0 4v8m6-14h8m4 0h4m-20 4h8m4 4h8m-16 4h4m8 0h4"
        stroke={dark}
        strokeWidth={4}
      />
    </G>
  </ArtworkCanvas>
);

export default memo(PitBoxArtwork);
