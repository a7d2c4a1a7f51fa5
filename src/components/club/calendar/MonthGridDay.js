import { View } from 'react-native';

import { RADIUS } from '../../../constants/layout';
import useThemedStyles from '../../../hooks/useThemedStyles';
import { formatLongDate } from '../../../utils/dates';
import { formatCount } from '../../../utils/text';
import Text from '../../ui/Text';
import Touchable from '../../ui/Touchable';

/** The `dayComponent` of react-native-calendars. */
const MonthGridDay = ({ date, state, marking = {}, onPress }) => {
  const styles = useThemedStyles(buildStyles);
  const { eventCount = 0, selected: isSelected = false } = marking;
  const hasEvents = eventCount > 0;

  return (
    <Touchable
      aria-label={`${formatLongDate(date.dateString)}, ${formatCount(eventCount, 'event')}`}
      aria-selected={isSelected}
      style={styles.day}
      onPress={() => onPress(date)}
    >
      <View
        style={[
          styles.circle,
          hasEvents && styles.eventCircle,
          state === 'today' && styles.todayCircle,
          isSelected && styles.selectedCircle,
        ]}
      >
        <Text
          variant={hasEvents ? 'bodyStrong' : 'body'}
          color={isSelected ? 'onPrimary' : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {date.day}
        </Text>
        {hasEvents && <View style={[styles.dot, isSelected && styles.selectedDot]} />}
      </View>
    </Touchable>
  );
};

const buildStyles = ({ colors }) => ({
  day: { alignItems: 'center' },
  circle: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADIUS.round,
  },
  eventCircle: { backgroundColor: colors.warningBackground },
  todayCircle: { borderColor: colors.primary },
  selectedCircle: { backgroundColor: colors.primary },
  dot: {
    position: 'absolute',
    bottom: 2,
    width: 4,
    height: 4,
    borderRadius: RADIUS.round,
    backgroundColor: colors.warningText,
  },
  selectedDot: { backgroundColor: colors.onPrimary },
});

export default MonthGridDay;
