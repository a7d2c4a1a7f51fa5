import { faEllipsisVertical } from '@fortawesome/free-solid-svg-icons/faEllipsisVertical';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import { formatLapGap, formatLapTime } from '../../utils/lapTimes';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const getAppearance = ({ isFirstCrossing, isExcluded, isBest, isSlow, gapMs }) => {
  if (isFirstCrossing) return { note: 'From the grid', timeColor: 'secondaryText' };
  if (isExcluded) return { note: 'Excluded', timeColor: 'secondaryText' };
  if (isBest) return { note: 'Best lap', timeColor: 'bestLap', noteColor: 'bestLap' };
  return { note: formatLapGap(gapMs), noteColor: isSlow ? 'slower' : undefined };
};

/** `row` comes from `buildLapRows`, and is passed to `onPress`. */
const LapRow = ({ row, onPress }) => {
  const { note, timeColor, noteColor } = getAppearance(row);
  const time = formatLapTime(row.ms);

  return (
    <Touchable
      aria-label={`${row.label}: ${time}, ${note}`}
      style={styles.row}
      onPress={() => onPress(row)}
    >
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {row.label}
      </Text>
      <Text variant="figureSmall" color={timeColor}>
        {time}
      </Text>
      <Text
        variant={noteColor ? 'captionStrong' : 'caption'}
        color={noteColor ?? 'secondaryText'}
        align="right"
        style={styles.note}
      >
        {note}
      </Text>
      <Icon icon={faEllipsisVertical} size={14} color="secondaryText" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: CARD_PADDING,
    paddingRight: SPACING.sm,
  },
  label: { minWidth: 48 },
  note: { flex: 1, fontVariant: ['tabular-nums'] },
});

export default memo(LapRow);
