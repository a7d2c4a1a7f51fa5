import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faRotateLeft } from '@fortawesome/free-solid-svg-icons/faRotateLeft';
import { faSliders } from '@fortawesome/free-solid-svg-icons/faSliders';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import EventStateBadge from './EventStateBadge';
import { formatDatesAndVenue, getEventState } from '../../domain/raceEvents';
import useCurrentTime from '../../hooks/useCurrentTime';
import { deleteRecord, updateRecord } from '../../store/records/recordThunks';
import { withReminderCorrections } from '../../store/reminders/withReminderCorrections';
import { toDateString } from '../../utils/dates';
import { formatCount } from '../../utils/text';
import Header from '../layout/Header';
import ConfirmDialog from '../modals/ConfirmDialog';
import MenuButton from '../modals/MenuButton';

const describeDeletion = (sessionCount) =>
  sessionCount > 0
    ? `Its checklist and ${formatCount(sessionCount, 'session')}, with every lap, will be deleted too.`
    : 'Its checklist will be deleted too.';

/** The event's name and state, with the menu that edits, finishes, reopens and deletes it. */
const RaceEventHeader = ({ event, sessionCount, onEdit }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const today = toDateString(useCurrentTime());
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const state = getEventState(event, { today, hasSessions: sessionCount > 0 });
  const canReopen = state === 'finished' && today <= event.endDate;

  const setFinishedAt = (finishedAt) => dispatch(updateRecord('raceEvents', event, { finishedAt }));

  const deleteEvent = () => {
    navigation.goBack();
    dispatch(withReminderCorrections(deleteRecord('raceEvents', event)));
  };

  const menuItems = [
    { icon: faPen, title: 'Edit event', onPress: onEdit },
    event.setupId && {
      icon: faSliders,
      title: 'Open the setup',
      onPress: () => navigation.navigate('Setup', { setupId: event.setupId }),
    },
    state === 'active' && {
      icon: faFlagCheckered,
      title: 'Finish event',
      onPress: () => setFinishedAt(new Date().toISOString()),
    },
    canReopen && { icon: faRotateLeft, title: 'Reopen event', onPress: () => setFinishedAt(null) },
    {
      icon: faTrashCan,
      title: 'Delete event',
      isDestructive: true,
      onPress: () => setIsConfirmingDelete(true),
    },
  ];

  return (
    <>
      <Header
        title={event.name}
        subtitle={formatDatesAndVenue(event)}
        actions={
          <>
            <EventStateBadge event={event} state={state} today={today} isOnBrand />
            <MenuButton title={event.name} items={menuItems} />
          </>
        }
      />
      {isConfirmingDelete && (
        <ConfirmDialog
          title={`Delete ${event.name}?`}
          message={describeDeletion(sessionCount)}
          confirmLabel="Delete event"
          onConfirm={deleteEvent}
          onClose={() => setIsConfirmingDelete(false)}
        />
      )}
    </>
  );
};

export default RaceEventHeader;
