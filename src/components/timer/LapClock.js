import { StyleSheet } from 'react-native';

import useElapsedMs from './useElapsedMs';
import { MAX_LAP_MS } from '../../domain/lapLimits';
import { formatClockTime } from '../../domain/timer/timerFigures';
import { formatLapTime } from '../../utils/lapTimes';
import Text from '../ui/Text';

const STEP_MS = 100;

const formatRunningLap = (ms) =>
  ms > MAX_LAP_MS ? formatClockTime(Math.floor(ms / 1000)) : formatLapTime(Math.max(ms, 0), 1);

/** The running lap in tenths, or with `hasCountdown` the seconds until `lapStartMs`. */
const LapClock = ({ lapStartMs, hasCountdown, isCompact }) => {
  const elapsedMs = useElapsedMs(lapStartMs, STEP_MS);
  const isCountingDown = hasCountdown && elapsedMs < 0;

  return (
    <Text
      role="timer"
      variant="timer"
      color={isCountingDown ? 'slower' : 'text'}
      align="center"
      numberOfLines={1}
      adjustsFontSizeToFit
      allowFontScaling={false}
      style={isCompact && styles.compact}
    >
      {isCountingDown ? Math.ceil(-elapsedMs / 1000) : formatRunningLap(elapsedMs)}
    </Text>
  );
};

const styles = StyleSheet.create({
  compact: { fontSize: 80, lineHeight: 92 },
});

export default LapClock;
