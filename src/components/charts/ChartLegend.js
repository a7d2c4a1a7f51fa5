import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

import { ChartDot, ChartLine } from './ChartMarks';
import { SPACING } from '../../constants/layout';
import Text from '../ui/Text';

const LegendSymbol = ({ isDot, color, isHollow, isDashed, isThin }) => (
  <Svg width={isDot ? 10 : 18} height={10}>
    {isDot ? (
      <ChartDot x={5} y={5} radius={4} color={color} isHollow={isHollow} />
    ) : (
      <ChartLine path="M0 5H18" color={color} isDashed={isDashed} isThin={isThin} />
    )}
  </Svg>
);

/** Each of `items` has a `label` and the props of its line or dot. Falsy items are skipped. */
const ChartLegend = ({ items }) => (
  <View aria-hidden style={styles.legend}>
    {items.filter(Boolean).map((item, index) => (
      <View key={index} style={styles.item}>
        <LegendSymbol {...item} />
        <Text variant="captionStrong" numberOfLines={1} style={styles.label}>
          {item.label}
        </Text>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 6 },
  label: { flexShrink: 1 },
});

export default ChartLegend;
