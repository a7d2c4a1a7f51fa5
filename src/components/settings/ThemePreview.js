import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';

import { RADIUS } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';

const WIDTH = 96;
const HEIGHT = 64;

const ScreenShapes = ({ colors }) => (
  <>
    <Rect width={WIDTH} height={HEIGHT} fill={colors.muted} />
    <Rect width={WIDTH} height={16} fill={colors.brand} />
    <Rect x={8} y={6} width={24} height={4} rx={2} fill={colors.onBrand} />
    <Rect x={8} y={22} width={80} height={24} rx={5} fill={colors.surface} />
    <Circle cx={19} cy={34} r={5} fill={colors.primary} />
    <Rect x={29} y={29} width={44} height={4} rx={2} fill={colors.text} />
    <Rect x={29} y={36} width={30} height={3} rx={1.5} fill={colors.secondaryText} />
    <Circle cx={83} cy={55} r={5} fill={colors.highlight} />
  </>
);

/** A miniature screen, split into one vertical slice per theme. */
const ThemePreview = ({ themes }) => {
  const styles = useThemedStyles(buildStyles);
  const sliceWidth = WIDTH / themes.length;

  return (
    <View aria-hidden style={styles.preview}>
      {themes.map(({ colors }, index) => (
        <View key={index} style={styles.slice}>
          <Svg
            width="100%"
            height="100%"
            viewBox={`${index * sliceWidth} 0 ${sliceWidth} ${HEIGHT}`}
            preserveAspectRatio="none"
          >
            <ScreenShapes colors={colors} />
          </Svg>
        </View>
      ))}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  preview: {
    aspectRatio: WIDTH / HEIGHT,
    flexDirection: 'row',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.input,
  },
  slice: { flex: 1 },
});

export default ThemePreview;
