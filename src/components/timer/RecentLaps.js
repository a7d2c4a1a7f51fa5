import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import { listRecentLaps } from '../../domain/timer/timerFigures';
import { formatLapGap, formatLapTime } from '../../utils/lapTimes';
import RowGroup from '../cards/RowGroup';
import Button from '../ui/Button';
import Text from '../ui/Text';

// Includes a row's share of the borders.
const ROW_HEIGHT = MIN_TOUCH_SIZE + 2;

const describeGap = (gapMs) => {
  if (gapMs === null) return 'From the grid';
  return gapMs === 0 ? 'Best' : formatLapGap(gapMs);
};

const RecentLapRow = ({ lap: { number, ms, gapMs }, action }) => (
  <View style={styles.row}>
    <Text variant="caption" color="secondaryText" style={styles.number}>
      {`Lap ${number}`}
    </Text>
    <Text variant="figureSmall" color={gapMs === 0 ? 'bestLap' : 'text'} style={styles.fill}>
      {formatLapTime(ms)}
    </Text>
    {action || (
      <Text variant="caption" color="secondaryText" style={styles.gap}>
        {describeGap(gapMs)}
      </Text>
    )}
  </View>
);

/** Reserves the height of `rowCount` laps. The latest has an Undo button when `onUndo` is given. */
const RecentLaps = ({ run, rowCount, onUndo }) => {
  const recentLaps = listRecentLaps(run, rowCount);
  const undoButton = onUndo && (
    <Button label="Undo" icon={faRotateLeft} variant="plain" isPill onPress={onUndo} />
  );

  return (
    <View style={[styles.container, { minHeight: rowCount * ROW_HEIGHT }]}>
      <RowGroup>
        {recentLaps.length === 0 && (
          <View style={styles.row}>
            <Text variant="caption" color="secondaryText" style={styles.fill}>
              No laps yet
            </Text>
            {undoButton}
          </View>
        )}
        {recentLaps.map((lap, index) => (
          <RecentLapRow key={index} lap={lap} action={index === 0 && undoButton} />
        ))}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { marginBottom: SPACING.md },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: CARD_PADDING,
  },
  number: { minWidth: 48 },
  fill: { flex: 1 },
  gap: { marginRight: CARD_PADDING },
});

export default RecentLaps;
