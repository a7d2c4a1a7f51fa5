import { weakMapMemoize } from '@reduxjs/toolkit';
import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import EmptySectionView from '../../components/garage/EmptySectionView';
import HistoryRow from '../../components/garage/HistoryRow';
import LogSheet from '../../components/garage/LogSheet';
import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import NoResultsView from '../../components/ui/NoResultsView';
import SearchInput from '../../components/ui/SearchInput';
import { buildSearchTexts } from '../../domain/garage/history';
import { groupByMonth } from '../../domain/monthSections';
import { useRecord } from '../../hooks/useRecords';
import { selectCarHistory } from '../../store/garage/garageSelectors';
import { createSearchMatcher } from '../../utils/text';

const getSearchTexts = weakMapMemoize(buildSearchTexts);

const filterByQuery = (entries, query) => {
  if (query === '') return entries;
  const searchTexts = getSearchTexts(entries);
  const isMatch = createSearchMatcher(query);
  return entries.filter((_, index) => isMatch(searchTexts[index]));
};

const HistorySearchScreen = ({ route }) => {
  const { carId } = route.params;
  const car = useRecord('cars', carId);
  const entries = useSelector((state) => selectCarHistory(state, carId));
  const [query, setQuery] = useState('');
  const [openLogId, setOpenLogId] = useState(null);
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(
    () => groupByMonth(filterByQuery(entries, deferredQuery)),
    [entries, deferredQuery],
  );

  if (!car) return <MissingRecordScreen table="cars" noun="car" />;

  return (
    <Screen
      header={
        <Header title="Search history" subtitle={car.name}>
          <SearchInput
            label="Job, part, track or month"
            value={query}
            autoFocus
            onChange={setQuery}
          />
        </Header>
      }
    >
      <GroupedList
        sections={sections}
        renderRow={(entry) => <HistoryRow entry={entry} onOpenLog={setOpenLogId} />}
        emptyView={
          entries.length === 0 ? (
            <EmptySectionView category={null} />
          ) : (
            <NoResultsView onClear={() => setQuery('')} />
          )
        }
        keyboardDismissMode="on-drag"
        automaticallyAdjustKeyboardInsets
      />
      {openLogId && <LogSheet car={car} logId={openLogId} onClose={() => setOpenLogId(null)} />}
    </Screen>
  );
};

export default HistorySearchScreen;
