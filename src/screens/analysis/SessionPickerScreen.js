import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import DatedSessionRow from '../../components/analysis/DatedSessionRow';
import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import EmptyView from '../../components/ui/EmptyView';
import NoResultsView from '../../components/ui/NoResultsView';
import SearchInput from '../../components/ui/SearchInput';
import { groupComparisonCandidates } from '../../domain/sessionComparison';
import { searchSessions } from '../../domain/sessionHistory';
import { useRecord, useRecords } from '../../hooks/useRecords';
import { selectEventsById, selectFinishedSessions } from '../../store/sessionSelectors';

/** Chooses the session to compare with the one of `route.params.sessionId`. */
const SessionPickerScreen = ({ route, navigation }) => {
  const session = useRecord('timingSessions', route.params.sessionId);
  const sessions = useSelector(selectFinishedSessions);
  const eventsById = useSelector(selectEventsById);
  const cars = useRecords('cars');
  const [query, setQuery] = useState('');
  const appliedQuery = useDeferredValue(query.trim());
  const matchingSessions = useMemo(
    () => searchSessions(sessions, appliedQuery, { eventsById, cars }),
    [sessions, appliedQuery, eventsById, cars],
  );
  if (!session) return <MissingRecordScreen table="timingSessions" noun="session" />;

  const openComparison = (otherSession) =>
    navigation.replace('SessionComparison', {
      firstSessionId: session.id,
      secondSessionId: otherSession.id,
    });

  const emptyView = (
    <EmptyView
      icon={faCodeCompare}
      title="Nothing to compare yet"
      message="Time another run or add its laps, then see both sessions on one chart."
      action={{ label: 'Go back', onPress: () => navigation.goBack() }}
    />
  );

  return (
    <Screen
      header={<Header title="Choose a session" subtitle={`To compare with ${session.label}`} />}
    >
      <GroupedList
        sections={groupComparisonCandidates(session, matchingSessions, eventsById)}
        renderRow={(candidate) => (
          <DatedSessionRow
            session={candidate}
            hasCarName={candidate.carId !== session.carId}
            onPress={() => openComparison(candidate)}
          />
        )}
        header={
          sessions.length > 1 && (
            <SearchInput label="Search sessions" value={query} onChange={setQuery} />
          )
        }
        emptyView={appliedQuery ? <NoResultsView onClear={() => setQuery('')} /> : emptyView}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
};

export default SessionPickerScreen;
