import { memo, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { ARTWORK_COLORS, ARTWORK_PALETTES } from '../../constants/theme';

// Slanted bands in points, wide and tall enough for a whole screen.
const STRIPES_PATH = Array.from(
  { length: 18 },
  (_, index) => `M${index * 58} 0h29l-500 1100h-29z`,
).join('');

/** Fills its parent with the radial gradient of `palette`. */
const ArtworkBackdrop = ({ palette = ARTWORK_PALETTES[0], hasStripes = false }) => {
  const gradientId = useId();

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="32%" fx="50%" fy="32%" r="78%">
            <Stop offset="0" stopColor={palette.center} />
            <Stop offset="1" stopColor={palette.edge} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        {hasStripes && <Path d={STRIPES_PATH} fill={ARTWORK_COLORS.light} opacity={0.035} />}
      </Svg>
    </View>
  );
};

export default memo(ArtworkBackdrop);
