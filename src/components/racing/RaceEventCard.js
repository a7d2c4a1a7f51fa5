import { StyleSheet, View } from 'react-native';

import EventStateBadge from './EventStateBadge';
import FlagCard from './FlagCard';
import useEventSummary from './useEventSummary';
import { formatDatesAndVenue } from '../../domain/raceEvents';
import { joinDetails } from '../../utils/text';
import ChecklistProgress from '../checklists/ChecklistProgress';
import Text from '../ui/Text';

/** The large card of an active event, or of the next planned one. */
const RaceEventCard = ({ event, state, today, onPress }) => {
  const { checklistProgress, resultText, positionText } = useEventSummary(event);

  const summary = (checklistProgress || resultText) && (
    <>
      {resultText && (
        <View style={styles.resultRow}>
          <Text variant="caption" color="secondaryText">
            Best result
          </Text>
          <Text variant="figureSmall">
            {joinDetails(resultText, positionText && `Final ${positionText}`)}
          </Text>
        </View>
      )}
      {checklistProgress && <ChecklistProgress progress={checklistProgress} />}
    </>
  );

  return (
    <FlagCard artworkWidth="38%" footer={summary} onPress={onPress}>
      <EventStateBadge event={event} state={state} today={today} isOnBrand />
      <Text variant="title" color="onBrand" numberOfLines={2}>
        {event.name}
      </Text>
      <Text variant="captionStrong" color="onBrand" numberOfLines={3}>
        {formatDatesAndVenue(event)}
      </Text>
    </FlagCard>
  );
};

const styles = StyleSheet.create({
  resultRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

export default RaceEventCard;
