import { memo } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import ArtworkCanvas from './ArtworkCanvas';
import { ARTWORK_COLORS, ARTWORK_PALETTES } from '../../constants/theme';

const { dark, light, metal } = ARTWORK_COLORS;
const { body } = ARTWORK_PALETTES[0];

const Shock = ({ transform, springColor }) => (
  <G transform={transform} strokeLinecap="round">
    <Path
      d="M-17 62l34 5m-34 9 34 5m-34 9 34 5m-34 9 34 5"
      stroke={dark}
      strokeWidth={5}
      opacity={0.55}
    />
    <Path d="M0 80v56" stroke={metal} strokeWidth={5} />
    <Rect x={-11} y={28} width={22} height={58} rx={4} fill={dark} />
    <Circle cy={10} r={7} stroke={metal} strokeWidth={5} />
    <Rect x={-15} y={17} width={30} height={14} rx={4} fill={metal} />
    <Rect x={-20} y={40} width={40} height={9} rx={3} fill={light} />
    <Path d="M-12 42v5m8-5v5m8-5v5m8-5v5" stroke={dark} strokeWidth={1.5} opacity={0.4} />
    <Path
      d="M17 53l-34 9m34 5-34 9m34 5-34 9m34 5-34 9m34 5-34 9"
      stroke={springColor}
      strokeWidth={6}
    />
    <Path d="M-20 121h40l-4 7-11 3v8H-5v-8l-11-3z" fill={dark} />
    <Circle cy={146} r={7} stroke={dark} strokeWidth={6} />
    <Circle cy={146} r={4} fill={metal} />
  </G>
);

/** Two shock absorbers and a bottle of oil. */
const ShockArtwork = () => (
  <ArtworkCanvas width={240} height={180}>
    <Ellipse cx={120} cy={165} rx={86} ry={5} fill={dark} opacity={0.32} />
    <Shock transform="translate(78 9) rotate(8)" springColor={body} />
    <Shock transform="translate(128 9) rotate(8)" springColor={body} />
    <Path d="M175 56h6l4 22h-14z" fill={body} />
    <Rect x={167} y={76} width={22} height={13} rx={2} fill={dark} />
    <Path d="M169 89h18l11 12v58a5 5 0 0 1-5 5h-30a5 5 0 0 1-5-5v-58z" fill={light} />
    <Path d="M158 112h40v38h-40z" fill={body} />
    <Path d="M178 119c4 6 8 10 8 15a8 8 0 0 1-16 0c0-5 4-9 8-15z" fill={dark} />
  </ArtworkCanvas>
);

export default memo(ShockArtwork);
