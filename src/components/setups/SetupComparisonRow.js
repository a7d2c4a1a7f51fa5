import { View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import Text from '../ui/Text';

const UNSET_TEXT = 'Not set';
const MARKER_WIDTH = 4;

/** One value of two setups. A difference is marked by weight and a bar as well as by color. */
const SetupComparisonRow = ({ label, row }) => {
  const styles = useThemedStyles(buildStyles);
  const variant = row.isDifferent ? 'bodyStrong' : 'body';
  const texts = [row.firstText, row.secondText];
  const summary = row.isDifferent
    ? `${row.label} differs: ${texts.map((text) => text ?? UNSET_TEXT).join(' versus ')}`
    : `${row.label}: ${row.firstText} in both`;

  return (
    <View
      accessible
      role="group"
      aria-label={summary}
      style={[styles.row, row.isDifferent && styles.differentRow]}
    >
      <Text variant={variant} style={styles.cell}>
        {label}
      </Text>
      {texts.map((text, index) => (
        <Text
          key={index}
          variant={text ? variant : 'body'}
          color={text ? 'text' : 'secondaryText'}
          align="right"
          style={styles.cell}
        >
          {text ?? UNSET_TEXT}
        </Text>
      ))}
    </View>
  );
};

const buildStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  differentRow: {
    paddingLeft: CARD_PADDING - MARKER_WIDTH,
    borderLeftWidth: MARKER_WIDTH,
    borderColor: colors.highlight,
    backgroundColor: colors.warningBackground,
  },
  cell: { flex: 1, fontSize: 15 },
});

export default SetupComparisonRow;
