import { faLightbulb } from '@fortawesome/free-solid-svg-icons/faLightbulb';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { computeTimeLost } from '../../domain/timeLost';
import { formatLapTime, formatResult } from '../../utils/lapTimes';
import { formatCount } from '../../utils/text';
import Notice from '../ui/Notice';
import Text from '../ui/Text';

const MAX_LISTED_LAP_COUNT = 8;

const formatSlowLaps = (lapNumbers) => {
  if (lapNumbers.length === 1) return `Lap ${lapNumbers[0]}`;
  if (lapNumbers.length > MAX_LISTED_LAP_COUNT) return formatCount(lapNumbers.length, 'slow lap');
  return `Laps ${lapNumbers.slice(0, -1).join(', ')} and ${lapNumbers.at(-1)}`;
};

const formatLostTime = (lostMs) => {
  const time = formatLapTime(lostMs, 1);
  return `${time}\u00A0${time.includes(':') ? 'min' : 's'}`;
};

const StrongText = ({ children }) => (
  <Text variant="bodyStrong" style={styles.strongText}>
    {children}
  </Text>
);

/** Says which laps cost time against the median. It renders nothing when none did. */
const TimeLostNotice = ({ session, lapRows, analysis }) => {
  const timeLost = computeTimeLost(session, lapRows, analysis);
  if (!timeLost) return null;
  const { lapNumbers, lostMs, projectedResult } = timeLost;

  return (
    <Notice icon={faLightbulb}>
      {formatSlowLaps(lapNumbers)} cost <StrongText>{formatLostTime(lostMs)}</StrongText> against
      your median.
      {projectedResult && (
        <>
          {` Without ${lapNumbers.length === 1 ? 'it' : 'them'} you were on pace for `}
          <StrongText>{formatResult(projectedResult, 1)}</StrongText>.
        </>
      )}
    </Notice>
  );
};

const styles = StyleSheet.create({
  strongText: { fontSize: 15, lineHeight: 20 },
});

export default memo(TimeLostNotice);
