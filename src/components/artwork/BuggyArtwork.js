import { memo } from 'react';
import { Circle, Ellipse, G, Path } from 'react-native-svg';

import ArtworkCanvas from './ArtworkCanvas';
import { ARTWORK_COLORS, ARTWORK_PALETTES } from '../../constants/theme';

const { dark, light, metal } = ARTWORK_COLORS;

const Wheel = ({ x, color }) => (
  <G transform={`translate(${x} 118)`}>
    <Circle r={39} fill={dark} />
    <Circle r={40} stroke={dark} strokeWidth={5} strokeDasharray="4.4 3.98" />
    <Circle r={26} fill={light} />
    <Circle r={20} stroke={metal} strokeWidth={2} />
    <Circle r={7} fill={color} />
    <Circle r={2.5} fill={dark} />
  </G>
);

const BuggyArtwork = ({ color = ARTWORK_PALETTES[0].body, style }) => (
  <ArtworkCanvas width={360} height={170} style={style}>
    <Ellipse cx={182} cy={160} rx={160} ry={6} fill={dark} opacity={0.32} />
    <Path d="M70 76 44 46M84 72 60 44" stroke={dark} strokeWidth={5} strokeLinecap="round" />
    <Path d="M8 14h14l62 20-6 16H20z" fill={light} />
    <Path d="M14 32h64l6 2-2 6H17z" fill={color} />
    <Path d="M66 132h226l42-14 3 6-42 16H66z" fill={dark} />
    <Path d="M92 74l34-8 22-20c14-4 36-4 50 1l40 33c20 4 38 11 52 22l-8 30H108z" fill={color} />
    <Path d="M156 54c11-3 27-3 38 1l30 26-46-2-28-12z" fill={dark} />
    <Path d="M181 53l7 1 14 26-8-1z" fill={light} opacity={0.22} />
    <Path d="M100 102l186 12-4 18H108z" fill={dark} opacity={0.22} />
    <Path d="M140 90l112 12-3 6-104-6z" fill={light} />
    <Path
      d="M148 108l12 1 6 18h-12zM166 109l12 1 6 17h-12zM184 110l12 1 6 16h-12z"
      fill={dark}
      opacity={0.55}
    />
    <Path d="M88 56 80 96M276 66l8 34" stroke={metal} strokeWidth={7} strokeLinecap="round" />
    <Path
      d="m80 63 14 4m-15 2 14 4m176-1 15-2m-14 8 15-2"
      stroke={dark}
      strokeWidth={2.5}
      strokeLinecap="round"
    />
    <Wheel x={76} color={color} />
    <Wheel x={290} color={color} />
  </ArtworkCanvas>
);

export default memo(BuggyArtwork);
