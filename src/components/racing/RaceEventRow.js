import { View } from 'react-native';

import EventStateBadge from './EventStateBadge';
import useEventSummary from './useEventSummary';
import { CARD_PADDING, RADIUS, SPACING } from '../../constants/layout';
import { formatDatesAndVenue } from '../../domain/raceEvents';
import useThemedStyles from '../../hooks/useThemedStyles';
import { createDateFormatter } from '../../utils/dates';
import ChecklistProgress from '../checklists/ChecklistProgress';
import Badge from '../ui/Badge';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';

const formatDay = createDateFormatter({ day: 'numeric' });
const formatShortMonth = createDateFormatter({ month: 'short' });

/** A planned event with its days to go and checklist, or a finished one with its result. */
const RaceEventRow = ({ event, state, today, onPress }) => {
  const styles = useThemedStyles(buildStyles);
  const { checklistProgress, resultText, positionText } = useEventSummary(event);
  const isPlanned = state === 'planned';

  return (
    <Touchable style={styles.row} onPress={onPress}>
      <View aria-hidden style={styles.date}>
        <Text variant="label" color="secondaryText">
          {formatShortMonth(event.startDate)}
        </Text>
        <Text variant="figureSmall">{formatDay(event.startDate)}</Text>
      </View>
      <View style={styles.details}>
        <View style={styles.titleRow}>
          <Text variant="bodyStrong" numberOfLines={2} style={styles.title}>
            {event.name}
          </Text>
          {isPlanned && <EventStateBadge event={event} state={state} today={today} />}
          {positionText && <Badge label={positionText} tone="warning" />}
        </View>
        <Text variant="caption" color="secondaryText" numberOfLines={2}>
          {formatDatesAndVenue(event)}
        </Text>
        {isPlanned && checklistProgress && <ChecklistProgress progress={checklistProgress} />}
        {resultText && (
          <Text variant="caption" color="secondaryText">
            Best result <Text variant="captionStrong">{resultText}</Text>
          </Text>
        )}
      </View>
    </Touchable>
  );
};

const buildStyles = ({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: SPACING.md,
  },
  date: {
    minWidth: 46,
    alignItems: 'center',
    padding: 6,
    borderRadius: RADIUS.input,
    backgroundColor: colors.muted,
  },
  details: { flex: 1, gap: 2 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
});

export default RaceEventRow;
