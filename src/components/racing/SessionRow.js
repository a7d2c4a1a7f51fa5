import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import useScaledWindowWidth from '../../hooks/useScaledWindowWidth';
import useSessionReport from '../../hooks/useSessionReport';
import { formatConsistency, formatLapTime, formatResult } from '../../utils/lapTimes';
import Badge from '../ui/Badge';
import IconCircle from '../ui/IconCircle';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

// Below this width the result moves to the title's line, which leaves the captions the full width.
const MIN_RESULT_COLUMN_WIDTH = 360;

/** Selects its own laps, so that a long list analyzes only the rows on screen. */
const SessionRow = ({
  session,
  title = session.label,
  detail,
  icon = faStopwatch,
  isPersonalBest = false,
  onPress,
}) => {
  const { analysis, result } = useSessionReport(session);
  const { bestMs, consistencyPercent } = analysis;
  const isRunning = session.state === 'running';
  const isNarrow = useScaledWindowWidth() < MIN_RESULT_COLUMN_WIDTH;

  const resultView = (
    <View style={isNarrow ? styles.inlineResult : styles.resultColumn}>
      {isRunning && <Badge label="Running" />}
      {!isRunning && result.lapCount > 0 && (
        <Text variant="figureSmall">{formatResult(result)}</Text>
      )}
      {isPersonalBest && <Badge label="New best" tone="bestLap" />}
    </View>
  );

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconCircle icon={icon} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {isNarrow && resultView}
        </View>
        {Boolean(detail) && (
          <Text variant="caption" color="secondaryText" numberOfLines={2}>
            {detail}
          </Text>
        )}
        {bestMs !== null && (
          <Text variant="caption" color="secondaryText">
            <Text variant="caption" color="bestLap">{`Best ${formatLapTime(bestMs)}`}</Text>
            {consistencyPercent !== null && ` · ${formatConsistency(consistencyPercent)}`}
          </Text>
        )}
      </View>
      {!isNarrow && resultView}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  title: { flexShrink: 1 },
  inlineResult: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  resultColumn: { alignItems: 'flex-end', gap: 2 },
});

export default SessionRow;
