import { View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import useScaledWindowWidth from '../../hooks/useScaledWindowWidth';
import useThemedStyles from '../../hooks/useThemedStyles';
import RowGroup from '../cards/RowGroup';
import Text from '../ui/Text';

// Below this width, a label and two results do not fit on one line.
const MIN_SINGLE_LINE_WIDTH = 320;

const describeRow = ({ label, cells }, names) => {
  const descriptions = cells.map(
    ({ text, isBetter }, index) => `${text} in ${names[index]}${isBetter ? ' (better)' : ''}`,
  );
  return `${label}: ${descriptions.join(', ')}`;
};

/** Shows `rows` of `buildComparisonRows`. The better value has an outline as well as a color. */
const ComparisonTable = ({ names, rows }) => {
  const styles = useThemedStyles(buildStyles);
  const isStacked = useScaledWindowWidth() < MIN_SINGLE_LINE_WIDTH;
  const columnWidth = isStacked ? '48%' : '32%';

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        {names.map((name) => (
          <Text
            key={name}
            variant="label"
            color="secondaryText"
            align="right"
            numberOfLines={2}
            style={{ width: columnWidth }}
          >
            {name}
          </Text>
        ))}
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={describeRow(row, names)}
          style={styles.row}
        >
          <Text style={[styles.label, isStacked && styles.stackedLabel]}>{row.label}</Text>
          {row.cells.map(({ text, isBetter }, index) => (
            <View key={names[index]} style={[styles.cell, index > 0 && { minWidth: columnWidth }]}>
              <View style={isBetter && styles.betterValue}>
                <Text variant="figureSmall" color={isBetter ? 'faster' : 'text'}>
                  {text}
                </Text>
              </View>
            </View>
          ))}
        </View>
      ))}
    </RowGroup>
  );
};

const buildStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  label: { flexGrow: 1, flexBasis: 44, fontSize: 15 },
  stackedLabel: { flexBasis: '100%' },
  cell: { alignItems: 'flex-end' },
  // The negative margins keep the digits in line with those of the other rows.
  betterValue: {
    marginHorizontal: -5,
    marginVertical: -1,
    paddingHorizontal: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: 7,
    backgroundColor: colors.muted,
  },
});

export default ComparisonTable;
