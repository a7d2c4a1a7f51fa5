import { useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import CarHero from '../../components/garage/CarHero';
import CarToolbar from '../../components/garage/CarToolbar';
import EmptySectionView from '../../components/garage/EmptySectionView';
import HistoryRow from '../../components/garage/HistoryRow';
import LogFormSheet from '../../components/garage/LogFormSheet';
import LogSheet from '../../components/garage/LogSheet';
import GroupedList from '../../components/layout/GroupedList';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import SyncBanner from '../../components/overlays/SyncBanner';
import ReminderRows from '../../components/reminders/ReminderRows';
import RunningSessionBar from '../../components/timer/RunningSessionBar';
import AddButton from '../../components/ui/AddButton';
import ChipGroup from '../../components/ui/ChipGroup';
import { LOG_CATEGORIES } from '../../constants/garage';
import { SCREEN_GUTTER, SPACING } from '../../constants/layout';
import { DEFAULT_LOG_CATEGORY } from '../../domain/garage/logValues';
import { groupByMonth } from '../../domain/monthSections';
import { useRecord } from '../../hooks/useRecords';
import { selectCarHistory } from '../../store/garage/garageSelectors';

const SECTION_OPTIONS = [{ value: null, label: 'History' }, ...LOG_CATEGORIES];

const filterByCategory = (entries, category) =>
  category === null ? entries : entries.filter(({ record }) => record.category === category);

const CarScreen = ({ route }) => {
  const { carId } = route.params;
  const car = useRecord('cars', carId);
  const entries = useSelector((state) => selectCarHistory(state, carId));
  const [category, setCategory] = useState(null);
  const [openLogId, setOpenLogId] = useState(null);
  const [isAddingLog, setIsAddingLog] = useState(false);
  const [scrollOffset] = useState(() => new Animated.Value(0));
  const sections = useMemo(
    () => groupByMonth(filterByCategory(entries, category)),
    [entries, category],
  );
  const openLogForm = () => setIsAddingLog(true);

  if (!car) return <MissingRecordScreen table="cars" noun="car" />;

  const listHeader = (
    <>
      <View style={styles.hero}>
        <CarHero car={car}>
          <ChipGroup
            label="Section"
            options={SECTION_OPTIONS}
            value={category}
            isScrollable
            isOnBrand
            onChange={setCategory}
          />
        </CarHero>
        <RunningSessionBar />
        <SyncBanner />
      </View>
      {category === null && <ReminderRows carId={carId} />}
    </>
  );

  return (
    <Screen
      header={<CarToolbar car={car} scrollOffset={scrollOffset} />}
      hasSyncBanner={false}
      hasRunningSessionBar={false}
    >
      <GroupedList
        sections={sections}
        header={listHeader}
        renderRow={(entry) => <HistoryRow entry={entry} onOpenLog={setOpenLogId} />}
        emptyView={<EmptySectionView category={category} onAdd={openLogForm} />}
        hasAddButton={sections.length > 0}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => scrollOffset.setValue(nativeEvent.contentOffset.y)}
      />
      {sections.length > 0 && <AddButton label="Add a log entry" onPress={openLogForm} />}
      {openLogId && <LogSheet car={car} logId={openLogId} onClose={() => setOpenLogId(null)} />}
      {isAddingLog && (
        <LogFormSheet
          car={car}
          newLogValues={{ category: category ?? DEFAULT_LOG_CATEGORY }}
          onClose={() => setIsAddingLog(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  // Extends over the list's padding, to the edges of the screen.
  hero: { marginTop: -SCREEN_GUTTER, marginHorizontal: -SCREEN_GUTTER, marginBottom: SPACING.xs },
});

export default CarScreen;
