import { faClone } from '@fortawesome/free-solid-svg-icons/faClone';
import { faCodeCompare } from '@fortawesome/free-solid-svg-icons/faCodeCompare';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import SetupSessions from '../../components/analysis/SetupSessions';
import NotesCard from '../../components/cards/NotesCard';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import MenuButton from '../../components/modals/MenuButton';
import RatingCard from '../../components/setups/RatingCard';
import SetupFormSheet from '../../components/setups/SetupFormSheet';
import SetupPickerSheet from '../../components/setups/SetupPickerSheet';
import SetupValues from '../../components/setups/SetupValues';
import Button from '../../components/ui/Button';
import ChipGroup from '../../components/ui/ChipGroup';
import IconButton from '../../components/ui/IconButton';
import { buildSetupCopy } from '../../domain/setups';
import useCarSetups from '../../hooks/useCarSetups';
import { useRecord } from '../../hooks/useRecords';
import { deleteRecord, updateRecord } from '../../store/records/recordThunks';
import { formatShortDate } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const SECTIONS = [
  { value: 'values', label: 'Setup sheet' },
  { value: 'sessions', label: 'Sessions' },
];

const SetupScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const setup = useRecord('setups', route.params.setupId);
  const car = useRecord('cars', setup?.carId);
  const carSetups = useCarSetups(setup?.carId);
  const [section, setSection] = useState('values');
  // One of edit, duplicate, compare and delete, or null.
  const [sheetType, setSheetType] = useState(null);
  if (!setup || !car) return <MissingRecordScreen table="setups" noun="setup" />;

  const otherSetups = carSetups.filter(({ id }) => id !== setup.id);
  const closeSheet = () => setSheetType(null);
  const openForm = () => setSheetType('edit');
  const openComparison = (secondSetupId) =>
    navigation.navigate('CompareSetups', { firstSetupId: setup.id, secondSetupId });

  const handleCompare = () =>
    otherSetups.length === 1 ? openComparison(otherSetups[0].id) : setSheetType('compare');

  const handleDelete = () => {
    navigation.goBack();
    dispatch(deleteRecord('setups', setup));
  };

  const deleteItem = {
    icon: faTrashCan,
    title: 'Delete setup',
    isDestructive: true,
    onPress: () => setSheetType('delete'),
  };
  const header = (
    <Header
      title={setup.name}
      subtitle={joinDetails(car.name, formatShortDate(setup.createdAt))}
      actions={
        <>
          <IconButton icon={faPen} label="Edit setup" onPress={openForm} />
          <MenuButton title={setup.name} items={[deleteItem]} />
        </>
      }
    >
      <ChipGroup
        label="Section"
        options={SECTIONS}
        value={section}
        isOnBrand
        onChange={setSection}
      />
    </Header>
  );
  const footer = (
    <>
      <Button
        label="Duplicate"
        icon={faClone}
        variant="outline"
        style={styles.footerButton}
        onPress={() => setSheetType('duplicate')}
      />
      {otherSetups.length > 0 && (
        <Button
          label="Compare"
          icon={faCodeCompare}
          style={styles.footerButton}
          onPress={handleCompare}
        />
      )}
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <ScreenScrollView key={section}>
        {section === 'sessions' ? (
          <SetupSessions setupId={setup.id} />
        ) : (
          <>
            <RatingCard
              rating={setup.rating}
              onChange={(rating) => dispatch(updateRecord('setups', setup, { rating }))}
            />
            <NotesCard notes={setup.notes} />
            <SetupValues values={setup.values} onEdit={openForm} />
          </>
        )}
      </ScreenScrollView>
      {sheetType === 'edit' && <SetupFormSheet car={car} setup={setup} onClose={closeSheet} />}
      {sheetType === 'duplicate' && (
        <SetupFormSheet
          car={car}
          newRecordValues={buildSetupCopy(setup, carSetups)}
          onSaved={(setupId) => navigation.setParams({ setupId })}
          onClose={closeSheet}
        />
      )}
      {sheetType === 'compare' && (
        <SetupPickerSheet
          title="Compare with"
          setups={otherSetups}
          onChange={openComparison}
          onClose={closeSheet}
        />
      )}
      {sheetType === 'delete' && (
        <ConfirmDialog
          title={`Delete ${setup.name}?`}
          message="Sessions that used this setup keep their laps and their own copy of its values."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  footerButton: { flex: 1 },
});

export default SetupScreen;
