import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { StyleSheet, View } from 'react-native';

import { CARD_PADDING, SPACING } from '../../constants/layout';
import useSessionReport from '../../hooks/useSessionReport';
import { formatConsistency, formatLapTime, formatResult } from '../../utils/lapTimes';
import Badge from '../ui/Badge';
import IconCircle from '../ui/IconCircle';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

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

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <IconCircle icon={icon} />
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={2}>
          {title}
        </Text>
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
      <View style={styles.result}>
        {isRunning && <Badge label="Running" />}
        {!isRunning && result.lapCount > 0 && (
          <Text variant="figureSmall">{formatResult(result)}</Text>
        )}
        {isPersonalBest && <Badge label="New best" tone="bestLap" />}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 10,
  },
  text: { flex: 1, marginLeft: SPACING.md, marginRight: SPACING.xs },
  result: { alignItems: 'flex-end', gap: 2 },
});

export default SessionRow;
