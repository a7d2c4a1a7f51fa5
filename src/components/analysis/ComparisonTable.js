import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import { buildComparisonRows, getComparisonNames } from '../../domain/sessionComparison';
import RowGroup from '../cards/RowGroup';
import Text from '../ui/Text';

const describeRow = ({ label, cells }, names) => {
  const descriptions = cells.map(
    ({ text, isBetter }, index) => `${text} in ${names[index]}${isBetter ? ' (better)' : ''}`,
  );
  return `${label}: ${descriptions.join(', ')}`;
};

/** The figures of two session reports. The better of each pair is green and underlined. */
const ComparisonTable = ({ reports }) => {
  const names = getComparisonNames(reports);

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
        <View style={styles.label} />
        {names.map((name) => (
          <Text
            key={name}
            variant="label"
            color="secondaryText"
            align="right"
            numberOfLines={2}
            style={styles.cell}
          >
            {name}
          </Text>
        ))}
      </View>
      {buildComparisonRows(reports).map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={describeRow(row, names)}
          style={styles.row}
        >
          <Text style={[styles.label, styles.labelText]}>{row.label}</Text>
          {row.cells.map(({ text, isBetter }, index) => (
            <Text
              key={names[index]}
              variant="figureSmall"
              color={isBetter ? 'faster' : 'text'}
              align="right"
              style={[index > 0 && styles.lastValue, isBetter && styles.betterValue]}
            >
              {text}
            </Text>
          ))}
        </View>
      ))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  label: { flex: 1 },
  labelText: { fontSize: 15 },
  cell: { width: '32%' },
  lastValue: { minWidth: '32%' },
  betterValue: { textDecorationLine: 'underline' },
});

export default ComparisonTable;
