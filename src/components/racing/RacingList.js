import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import RaceEventCard from './RaceEventCard';
import RaceEventRow from './RaceEventRow';
import SessionRow from './SessionRow';
import { groupEventsByState } from '../../domain/raceEvents';
import { sortSessionsNewestFirst } from '../../domain/timingSessions';
import useCurrentTime from '../../hooks/useCurrentTime';
import useOpenSession from '../../hooks/useOpenSession';
import { useRecords, useRecordsByField } from '../../hooks/useRecords';
import { formatShortDate, toDateString } from '../../utils/dates';
import { formatCount, joinDetails } from '../../utils/text';
import GroupedList from '../layout/GroupedList';
import Button from '../ui/Button';

const RECENT_SESSION_COUNT = 3;
const EXPAND_ROW = { id: 'expand' };

const buildEventRows = (events, state) => events.map((event) => ({ id: event.id, event, state }));

const buildSessionRows = (sessions, isExpanded) => {
  const rows = sortSessionsNewestFirst(sessions)
    .slice(0, isExpanded ? sessions.length : RECENT_SESSION_COUNT)
    .map((session) => ({ id: session.id, session }));
  return sessions.length > RECENT_SESSION_COUNT ? [...rows, EXPAND_ROW] : rows;
};

/** Active events get a large card. Without one, the next planned event does. */
const buildEventGroups = (events, sessions, today) => {
  const { active, planned, finished } = groupEventsByState(events, sessions, today);
  const openRows = [...buildEventRows(active, 'active'), ...buildEventRows(planned, 'planned')];
  const cardCount = Math.max(active.length, 1);
  return {
    cards: openRows.slice(0, cardCount),
    upcomingRows: openRows.slice(cardCount),
    pastRows: buildEventRows(finished, 'finished'),
  };
};

/** Lists the events, and the sessions that belong to no event. */
const RacingList = () => {
  const navigation = useNavigation();
  const openSession = useOpenSession();
  const today = toDateString(useCurrentTime());
  const events = useRecords('raceEvents');
  const sessions = useRecords('timingSessions');
  const practiceSessions = useRecordsByField('timingSessions', 'eventId', null);
  const [isExpanded, setIsExpanded] = useState(false);
  const { cards, upcomingRows, pastRows } = useMemo(
    () => buildEventGroups(events, sessions, today),
    [events, sessions, today],
  );
  const sessionRows = useMemo(
    () => buildSessionRows(practiceSessions, isExpanded),
    [practiceSessions, isExpanded],
  );

  const getEventProps = ({ event, state }) => ({
    event,
    state,
    today,
    onPress: () => navigation.navigate('RaceEvent', { eventId: event.id }),
  });

  const renderRow = (row) => {
    const { event, session } = row;
    if (event) return <RaceEventRow {...getEventProps(row)} />;
    if (session) {
      return (
        <SessionRow
          session={session}
          detail={joinDetails(formatShortDate(session.startedAt), session.venue)}
          onPress={() => openSession(session)}
        />
      );
    }
    return (
      <Button
        label={
          isExpanded ? 'Show fewer' : `Show all ${formatCount(practiceSessions.length, 'session')}`
        }
        variant="plain"
        isPill
        onPress={() => setIsExpanded(!isExpanded)}
      />
    );
  };

  return (
    <GroupedList
      header={
        cards.length > 0 &&
        cards.map((card) => <RaceEventCard key={card.id} {...getEventProps(card)} />)
      }
      sections={[
        { key: 'upcoming', title: 'Upcoming', data: upcomingRows },
        { key: 'practice', title: 'Practice sessions', data: sessionRows },
        { key: 'past', title: 'Past events', data: pastRows },
      ]}
      renderRow={renderRow}
      hasAddButton
    />
  );
};

export default RacingList;
