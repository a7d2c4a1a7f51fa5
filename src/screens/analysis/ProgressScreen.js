import { faChartLine } from '@fortawesome/free-solid-svg-icons/faChartLine';
import { minIndex } from 'd3-array';
import { useMemo } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import useProgressFilters from './useProgressFilters';
import DatedSessionRow from '../../components/analysis/DatedSessionRow';
import ProgressChart from '../../components/analysis/ProgressChart';
import ProgressFilter from '../../components/analysis/ProgressFilter';
import FieldRow from '../../components/forms/FieldRow';
import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import EmptyView from '../../components/ui/EmptyView';
import Figure from '../../components/ui/Figure';
import LoadingView from '../../components/ui/LoadingView';
import { computePersonalBestGains } from '../../domain/sessionHistory';
import useOpenSession from '../../hooks/useOpenSession';
import { useIsTableLoaded } from '../../hooks/useRecords';
import { selectBestLapMs } from '../../store/sessionSelectors';
import { formatShortDate } from '../../utils/dates';
import { formatLapTime } from '../../utils/lapTimes';
import { formatCount, joinDetails } from '../../utils/text';

const NO_SESSIONS = [];

const ProgressScreen = ({ route, navigation }) => {
  const openSession = useOpenSession();
  const areLapsLoaded = useIsTableLoaded('laps');
  const { venue, carFilter, venueFilter } = useProgressFilters(route.params);
  const sessions = areLapsLoaded && venue ? venue.sessions : NO_SESSIONS;
  const bestLapTimesMs = useSelector(
    (state) => sessions.map(({ id }) => selectBestLapMs(state, id)),
    shallowEqual,
  );
  const gainsMs = useMemo(() => computePersonalBestGains(bestLapTimesMs), [bestLapTimesMs]);
  const bestSessionIndex = minIndex(bestLapTimesMs);

  const personalBest = bestSessionIndex >= 0 && (
    <Figure
      label={joinDetails('Personal best', formatShortDate(sessions[bestSessionIndex].startedAt))}
      value={formatLapTime(bestLapTimesMs[bestSessionIndex])}
      variant="figureLarge"
      isOnBrand
    />
  );

  const listHeader = (
    <>
      <FieldRow>
        {carFilter.options.length > 0 && <ProgressFilter label="Car" {...carFilter} />}
        {venue && <ProgressFilter label="Venue" {...venueFilter} />}
      </FieldRow>
      {venue && <ProgressChart sessions={sessions} gainsMs={gainsMs} />}
    </>
  );

  const emptyView = (
    <EmptyView
      icon={faChartLine}
      title="No sessions yet"
      message="Time a run or add laps, and see how your pace improves at each venue."
      action={{
        label: 'Go to Racing',
        onPress: () => navigation.popTo('Home', { screen: 'Racing' }),
      }}
    />
  );

  return (
    <Screen header={<Header title="Progress">{personalBest}</Header>}>
      <GroupedList
        sections={[
          { key: 'sessions', title: formatCount(sessions.length, 'session'), data: sessions },
        ]}
        renderRow={(session, index) => (
          <DatedSessionRow
            session={session}
            isPersonalBest={gainsMs[index] !== null}
            onPress={() => openSession(session)}
          />
        )}
        header={areLapsLoaded && listHeader}
        emptyView={areLapsLoaded ? emptyView : <LoadingView />}
      />
    </Screen>
  );
};

export default ProgressScreen;
