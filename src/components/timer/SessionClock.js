import { StyleSheet, View } from 'react-native';

import useSessionTime from './useSessionTime';
import { MIN_TOUCH_SIZE } from '../../constants/layout';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

/** The time left or elapsed, after `children` in one row, above the run's progress. */
const SessionClock = ({ session, children }) => {
  const { text, label, progress } = useSessionTime(session);
  const isTimeUp = progress >= 1;

  return (
    <View>
      <View style={styles.row}>
        {children}
        <View accessible role="group" aria-label={`${text} ${label}`} style={styles.time}>
          <Text variant="figure" color={isTimeUp ? 'slower' : 'text'}>
            {text}
          </Text>
          <Text variant="label" color={isTimeUp ? 'slower' : 'secondaryText'}>
            {label}
          </Text>
        </View>
      </View>
      {progress !== null && (
        <ProgressBar
          label="Run time"
          progress={progress}
          color={isTimeUp ? 'slower' : 'highlight'}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
  },
  time: { flexDirection: 'row', alignItems: 'baseline', gap: 6, marginLeft: 'auto' },
});

export default SessionClock;
