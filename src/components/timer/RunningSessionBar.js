import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import useSessionTime from './useSessionTime';
import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import useThemedStyles from '../../hooks/useThemedStyles';
import { selectRunningSession } from '../../store/timer/timerSelectors';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const SessionTime = ({ session }) => {
  const { text, label } = useSessionTime(session);

  return (
    <Text variant="figureSmall" color="onHighlight">
      {text}{' '}
      <Text variant="label" color="onHighlight">
        {label}
      </Text>
    </Text>
  );
};

const SessionBar = ({ session }) => {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  // Screens below the top one stay mounted, and their clocks need not tick.
  const isFocused = useIsFocused();
  const message = `${session.label} is running`;

  return (
    <Touchable
      aria-label={`${message}. Open the timer`}
      style={styles.bar}
      onPress={() => navigation.navigate('Timer', { sessionId: session.id })}
    >
      <Icon icon={faStopwatch} size={16} color="onHighlight" />
      <Text variant="control" color="onHighlight" numberOfLines={1} style={styles.message}>
        {message}
      </Text>
      {isFocused && <SessionTime session={session} />}
      <Icon icon={faChevronRight} size={12} color="onHighlight" />
    </Touchable>
  );
};

/** Leads back to the timer while a session runs. */
const RunningSessionBar = () => {
  const session = useSelector(selectRunningSession);

  return session ? <SessionBar session={session} /> : null;
};

const buildStyles = ({ colors }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    backgroundColor: colors.highlight,
  },
  message: { flex: 1 },
});

export default RunningSessionBar;
