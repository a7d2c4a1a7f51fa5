import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faPlay } from '@fortawesome/free-solid-svg-icons/faPlay';
import { faStopwatch } from '@fortawesome/free-solid-svg-icons/faStopwatch';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import ChecklistCard from '../../components/checklists/ChecklistCard';
import AddLapsSheet from '../../components/lapImport/AddLapsSheet';
import GroupedList from '../../components/layout/GroupedList';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import EventCarCard from '../../components/racing/EventCarCard';
import RaceEventFormSheet from '../../components/racing/RaceEventFormSheet';
import RaceEventHeader from '../../components/racing/RaceEventHeader';
import SessionRow from '../../components/racing/SessionRow';
import ReminderRows from '../../components/reminders/ReminderRows';
import Button from '../../components/ui/Button';
import EmptyView from '../../components/ui/EmptyView';
import { formatPosition, sortSessionsNewestFirst } from '../../domain/timingSessions';
import useOpenSession from '../../hooks/useOpenSession';
import { useRecord, useRecords, useRecordsByField } from '../../hooks/useRecords';
import { selectRecordingSession } from '../../store/timer/timerSelectors';
import { joinDetails } from '../../utils/text';

const RaceEventScreen = ({ navigation, route }) => {
  const { eventId } = route.params;
  const openSession = useOpenSession();
  const event = useRecord('raceEvents', eventId);
  const sessions = useRecordsByField('timingSessions', 'eventId', eventId);
  const cars = useRecords('cars');
  const isRecording = useSelector((state) => Boolean(selectRecordingSession(state)));
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const openEventForm = () => setOpenSheet('event');

  if (!event) return <MissingRecordScreen table="raceEvents" noun="event" />;

  const getOtherCarName = ({ carId }) =>
    carId === event.carId ? undefined : cars.find(({ id }) => id === carId)?.name;

  return (
    <Screen
      header={
        <RaceEventHeader event={event} sessionCount={sessions.length} onEdit={openEventForm} />
      }
      footer={
        <>
          <Button
            label="Add laps"
            icon={faPaste}
            variant="outline"
            onPress={() => setOpenSheet('laps')}
          />
          <Button
            label={isRecording ? 'Open timer' : 'Start timing'}
            icon={isRecording ? faStopwatch : faPlay}
            variant="highlight"
            style={styles.mainButton}
            onPress={() => navigation.navigate('Timer', { eventId })}
          />
        </>
      }
    >
      <GroupedList
        header={
          <>
            <EventCarCard event={event} onEditEvent={openEventForm} />
            {event.carId && <ReminderRows carId={event.carId} isDueOnly />}
            <ChecklistCard
              eventId={eventId}
              onOpen={() => navigation.navigate('Checklist', { eventId })}
            />
          </>
        }
        sections={[{ key: 'sessions', title: 'Sessions', data: sortSessionsNewestFirst(sessions) }]}
        renderRow={(session) => (
          <SessionRow
            session={session}
            detail={joinDetails(formatPosition(session.finishPosition), getOtherCarName(session))}
            onPress={() => openSession(session)}
          />
        )}
        emptyView={
          <EmptyView
            icon={faStopwatch}
            title="No sessions yet"
            message="Time a run, or add the laps from race control."
          />
        }
      />
      {openSheet === 'event' && <RaceEventFormSheet event={event} onClose={closeSheet} />}
      {openSheet === 'laps' && (
        <AddLapsSheet
          event={event}
          onSaved={(sessionId) => navigation.navigate('Session', { sessionId })}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  mainButton: { flex: 1 },
});

export default RaceEventScreen;
