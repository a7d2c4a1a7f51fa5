import { faCalendarDays } from '@fortawesome/free-solid-svg-icons/faCalendarDays';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';

import RowGroup from '../../components/cards/RowGroup';
import ClubEventFormSheet from '../../components/club/calendar/ClubEventFormSheet';
import RsvpButtons from '../../components/club/calendar/RsvpButtons';
import MemberRow from '../../components/club/members/MemberRow';
import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import DeleteRecordDialog from '../../components/modals/DeleteRecordDialog';
import IconButton from '../../components/ui/IconButton';
import ListRow from '../../components/ui/ListRow';
import Text from '../../components/ui/Text';
import { formatEventTimes, summarizeAttendance } from '../../domain/club/calendar';
import { useRecord, useRecordsByField } from '../../hooks/useRecords';
import useRoster from '../../hooks/useRoster';
import { createDateFormatter } from '../../utils/dates';

const TITLES_BY_GROUP = { going: 'Going', notGoing: 'Not going', unanswered: 'No answer yet' };

const formatFullDate = createDateFormatter({
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
});

const buildAttendanceSections = (attendance) =>
  Object.entries(TITLES_BY_GROUP).map(([key, title]) => ({
    key,
    title: `${title} · ${attendance[key].length}`,
    data: attendance[key],
  }));

const ClubEventScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const event = useRecord('clubEvents', eventId);
  const club = useRecord('clubs', event?.clubId);
  const roster = useRoster(event?.clubId);
  const attendance = summarizeAttendance(
    useRecordsByField('rsvps', 'clubEventId', eventId),
    roster,
  );
  const [isEditing, setIsEditing] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  if (!event) return <MissingRecordScreen table="clubEvents" noun="event" />;

  const actions = roster.isAdmin && (
    <>
      <IconButton icon={faPen} label="Edit event" onPress={() => setIsEditing(true)} />
      <IconButton icon={faTrashCan} label="Delete event" onPress={() => setIsDeleting(true)} />
    </>
  );
  const details = (
    <>
      <Text role="heading" variant="title">
        {event.title}
      </Text>
      <RowGroup>
        <ListRow
          icon={faCalendarDays}
          title={formatFullDate(event.startsAt)}
          subtitle={formatEventTimes(event)}
        />
        {Boolean(event.place) && <ListRow icon={faLocationDot} title={event.place} />}
      </RowGroup>
      <RsvpButtons event={event} userId={roster.userId} rsvp={attendance.ownRsvp} />
    </>
  );

  return (
    <Screen header={<Header title="Club event" subtitle={club?.name} actions={actions} />}>
      <GroupedList
        header={details}
        sections={buildAttendanceSections(attendance)}
        renderRow={(member) => <MemberRow member={member} roster={roster} />}
      />
      {isEditing && (
        <ClubEventFormSheet
          clubId={event.clubId}
          event={event}
          onClose={() => setIsEditing(false)}
        />
      )}
      {isDeleting && (
        <DeleteRecordDialog
          table="clubEvents"
          record={event}
          noun="event"
          message="It leaves the calendar for every member, along with their answers."
          onDeleted={() => navigation.goBack()}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
};

export default ClubEventScreen;
