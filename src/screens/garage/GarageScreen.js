import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { sort } from 'd3-array';
import { useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import BuggyArtwork from '../../components/artwork/BuggyArtwork';
import CarFormSheet from '../../components/garage/CarFormSheet';
import GarageCard from '../../components/garage/GarageCard';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import useScreenScrollProps from '../../components/layout/useScreenScrollProps';
import ReminderRows from '../../components/reminders/ReminderRows';
import AddButton from '../../components/ui/AddButton';
import EmptyView from '../../components/ui/EmptyView';
import IconButton from '../../components/ui/IconButton';
import LoadingView from '../../components/ui/LoadingView';
import { SPACING } from '../../constants/layout';
import { useIsTableLoaded, useRecords } from '../../hooks/useRecords';
import useReminderItems from '../../hooks/useReminderItems';

const GarageScreen = ({ navigation }) => {
  const cars = sort(useRecords('cars'), (car) => car.createdAt);
  const isLoaded = useIsTableLoaded('cars');
  const dueItems = useReminderItems().filter(({ state }) => state === 'fired');
  const [isAddingCar, setIsAddingCar] = useState(false);
  const scrollProps = useScreenScrollProps({ hasAddButton: cars.length > 0, gap: SPACING.md });
  const openCarForm = () => setIsAddingCar(true);

  const remindersButton = (
    <IconButton icon={faBell} label="Reminders" onPress={() => navigation.navigate('Reminders')} />
  );

  const emptyView = (
    <EmptyView
      artwork={<BuggyArtwork />}
      title="Your garage is empty"
      message="Keep every rebuild, setup and race of a car in one place."
      action={{ label: 'Add your first car', icon: faPlus, onPress: openCarForm }}
    />
  );

  return (
    <Screen header={<Header title="Garage" isTab actions={remindersButton} />}>
      <FlatList
        data={cars}
        initialNumToRender={3}
        renderItem={({ item: car }) => (
          <GarageCard
            car={car}
            dueCount={dueItems.filter(({ reminder }) => reminder.carId === car.id).length}
            onPress={() => navigation.navigate('Car', { carId: car.id })}
          />
        )}
        ListHeaderComponent={<ReminderRows isDueOnly />}
        ListHeaderComponentStyle={dueItems.length === 0 ? styles.emptyHeader : null}
        ListEmptyComponent={isLoaded ? emptyView : <LoadingView />}
        {...scrollProps}
      />
      {cars.length > 0 && <AddButton label="Add a car" onPress={openCarForm} />}
      {isAddingCar && <CarFormSheet onClose={() => setIsAddingCar(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  // Cancels the list's gap. The header stays mounted, because it may hold an open sheet.
  emptyHeader: { marginBottom: -SPACING.md },
});

export default GarageScreen;
