import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleXmark } from '@fortawesome/free-solid-svg-icons/faCircleXmark';
import { useNavigation } from '@react-navigation/native';
import { isThisYear } from 'date-fns/isThisYear';
import { memo } from 'react';
import { View } from 'react-native';

import { RADIUS, SPACING } from '../../../constants/layout';
import { formatEventTimes, summarizeAttendance } from '../../../domain/club/calendar';
import { useRecordsByField } from '../../../hooks/useRecords';
import useThemedStyles from '../../../hooks/useThemedStyles';
import { createDateFormatter } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';
import Icon from '../../ui/Icon';
import ListRow from '../../ui/ListRow';
import Text from '../../ui/Text';

const ANSWER_MARKS = {
  yes: { icon: faCircleCheck, color: 'faster', hint: "You're going" },
  no: { icon: faCircleXmark, color: 'secondaryText', hint: "You're not going" },
};

const formatShortMonth = createDateFormatter({ month: 'short' });
const formatYear = createDateFormatter({ year: 'numeric' });

const ClubEventRow = ({ event, roster }) => {
  const navigation = useNavigation();
  const styles = useThemedStyles(buildStyles);
  const rsvps = useRecordsByField('rsvps', 'clubEventId', event.id);
  const { ownRsvp, going } = summarizeAttendance(rsvps, roster);
  const mark = ANSWER_MARKS[ownRsvp?.answer];
  const yearText = !isThisYear(event.startsAt) && formatYear(event.startsAt);

  return (
    <ListRow
      leading={
        <View style={styles.date}>
          <Text variant="label" color="secondaryText">
            {formatShortMonth(event.startsAt)}
          </Text>
          <Text variant="figureSmall">{new Date(event.startsAt).getDate()}</Text>
        </View>
      }
      title={event.title}
      subtitle={joinDetails(yearText, formatEventTimes(event), event.place)}
      trailing={
        <View style={styles.attendance}>
          {mark && <Icon icon={mark.icon} color={mark.color} />}
          {going.length > 0 && (
            <Text variant="caption" color="secondaryText">{`${going.length} going`}</Text>
          )}
        </View>
      }
      accessibilityHint={mark?.hint}
      onPress={() => navigation.navigate('ClubEvent', { eventId: event.id })}
    />
  );
};

const buildStyles = ({ colors }) => ({
  date: {
    minWidth: 46,
    alignItems: 'center',
    padding: SPACING.xs,
    borderRadius: RADIUS.input,
    backgroundColor: colors.muted,
  },
  attendance: { alignItems: 'flex-end', gap: 2 },
});

export default memo(ClubEventRow);
