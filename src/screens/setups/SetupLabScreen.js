import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import ShockArtwork from '../../components/artwork/ShockArtwork';
import GroupedList from '../../components/layout/GroupedList';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import SetupFormSheet from '../../components/setups/SetupFormSheet';
import SetupRow from '../../components/setups/SetupRow';
import AddButton from '../../components/ui/AddButton';
import Button from '../../components/ui/Button';
import EmptyView from '../../components/ui/EmptyView';
import LoadingView from '../../components/ui/LoadingView';
import { SPACING } from '../../constants/layout';
import useCarSetups from '../../hooks/useCarSetups';
import { useIsTableLoaded, useRecord } from '../../hooks/useRecords';

const SetupLabScreen = ({ navigation, route }) => {
  const { carId } = route.params;
  const car = useRecord('cars', carId);
  const setups = useCarSetups(carId);
  const isLoaded = useIsTableLoaded('setups');
  const [isAdding, setIsAdding] = useState(false);
  if (!car) return <MissingRecordScreen table="cars" noun="car" />;

  const openForm = () => setIsAdding(true);
  const compareNewestSetups = () =>
    navigation.navigate('CompareSetups', {
      firstSetupId: setups[0].id,
      secondSetupId: setups[1].id,
    });

  const compareButton = setups.length > 1 && (
    <Button
      label="Compare"
      icon={faCodeCompare}
      variant="outlineOnBrand"
      isPill
      style={styles.compareButton}
      onPress={compareNewestSetups}
    />
  );
  const emptyView = (
    <EmptyView
      artwork={<ShockArtwork />}
      title="No setups yet"
      message="Save what works on each track, then compare two setups to see what changed."
      action={{ label: 'Add your first setup', icon: faPlus, onPress: openForm }}
    />
  );

  return (
    <Screen header={<Header title="Setup lab" subtitle={car.name} actions={compareButton} />}>
      <GroupedList
        sections={[{ key: 'setups', data: setups }]}
        renderRow={(setup) => (
          <SetupRow
            setup={setup}
            onPress={() => navigation.navigate('Setup', { setupId: setup.id })}
          />
        )}
        emptyView={isLoaded ? emptyView : <LoadingView />}
        hasAddButton={setups.length > 0}
      />
      {setups.length > 0 && <AddButton label="Add a setup" onPress={openForm} />}
      {isAdding && <SetupFormSheet car={car} onClose={() => setIsAdding(false)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  compareButton: { marginRight: SPACING.md },
});

export default SetupLabScreen;
