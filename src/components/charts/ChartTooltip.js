import { View } from 'react-native';

import { RADIUS, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import Text from '../ui/Text';

/** Sits beside the cursor at `offset`, on the side of the chart that has more room. */
const ChartTooltip = ({ title, lines, offset, chartWidth }) => {
  const styles = useThemedStyles(buildStyles);
  const placement =
    offset < chartWidth / 2
      ? { left: offset + SPACING.md, maxWidth: chartWidth - offset - SPACING.md }
      : { right: chartWidth - offset + SPACING.md, maxWidth: offset - SPACING.md };

  return (
    <View style={[styles.tooltip, placement]}>
      <Text variant="caption" color="onBrandSecondary" numberOfLines={2}>
        {title}
      </Text>
      {lines.map(({ value, note }, index) => (
        <View key={index} style={styles.line}>
          <Text variant="figureSmall" color="onBrand">
            {value}
          </Text>
          {Boolean(note) && (
            <Text
              variant="caption"
              color="onBrandSecondary"
              numberOfLines={1}
              ellipsizeMode="middle"
              style={styles.note}
            >
              {note}
            </Text>
          )}
        </View>
      ))}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  tooltip: {
    position: 'absolute',
    top: 0,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: RADIUS.input,
    backgroundColor: colors.brandRaised,
  },
  line: { flexDirection: 'row', alignItems: 'baseline', gap: 6 },
  note: { flexShrink: 1 },
});

export default ChartTooltip;
