import { faBarcode } from '@fortawesome/free-solid-svg-icons/faBarcode';
import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faLocationDot } from '@fortawesome/free-solid-svg-icons/faLocationDot';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import NotesCard from '../../components/cards/NotesCard';
import RowGroup from '../../components/cards/RowGroup';
import GearFormSheet from '../../components/gear/GearFormSheet';
import GearHero from '../../components/gear/GearHero';
import GearLabelCard from '../../components/gear/GearLabelCard';
import QuantityRow from '../../components/gear/QuantityRow';
import Header from '../../components/layout/Header';
import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import Screen from '../../components/layout/Screen';
import ScreenScrollView from '../../components/layout/ScreenScrollView';
import ConfirmDialog from '../../components/modals/ConfirmDialog';
import MenuButton from '../../components/modals/MenuButton';
import ReminderFormSheet from '../../components/reminders/ReminderFormSheet';
import ReminderRows from '../../components/reminders/ReminderRows';
import IconButton from '../../components/ui/IconButton';
import ListRow from '../../components/ui/ListRow';
import { isGeneratedCode } from '../../domain/gearCodes';
import { getGearCategory } from '../../domain/gearSearch';
import { useRecord } from '../../hooks/useRecords';
import { deleteRecord, updateRecord } from '../../store/records/recordThunks';

const GearItemScreen = ({ navigation, route }) => {
  const dispatch = useDispatch();
  const item = useRecord('gearItems', route.params.gearId);
  // One of edit, reminder and delete, or null.
  const [sheetType, setSheetType] = useState(null);
  if (!item) return <MissingRecordScreen table="gearItems" noun="item" />;

  const closeSheet = () => setSheetType(null);

  const handleDelete = () => {
    navigation.goBack();
    dispatch(deleteRecord('gearItems', item));
  };

  const menuItems = [
    {
      icon: faTrashCan,
      title: 'Delete item',
      isDestructive: true,
      onPress: () => setSheetType('delete'),
    },
  ];
  const actions = (
    <>
      <IconButton icon={faPen} label="Edit item" onPress={() => setSheetType('edit')} />
      <MenuButton title={item.name} items={menuItems} />
    </>
  );

  return (
    <Screen
      header={<Header title={item.name} subtitle={getGearCategory(item).label} actions={actions} />}
    >
      <ScreenScrollView>
        <GearHero item={item} />
        <RowGroup>
          <QuantityRow
            quantity={item.quantity}
            onChange={(quantity) => dispatch(updateRecord('gearItems', item, { quantity }))}
          />
          {Boolean(item.location) && (
            <ListRow icon={faLocationDot} title={item.location} subtitle="Location" />
          )}
          {!isGeneratedCode(item.code) && (
            <ListRow icon={faBarcode} title={item.code} subtitle="Scanned code" />
          )}
          <ListRow
            icon={faBell}
            title="Add a reminder"
            subtitle="To charge, check or restock it"
            hasChevron
            onPress={() => setSheetType('reminder')}
          />
        </RowGroup>
        <ReminderRows gearId={item.id} />
        <NotesCard notes={item.notes} />
        <GearLabelCard item={item} />
      </ScreenScrollView>
      {sheetType === 'edit' && <GearFormSheet item={item} onClose={closeSheet} />}
      {sheetType === 'reminder' && <ReminderFormSheet gearId={item.id} onClose={closeSheet} />}
      {sheetType === 'delete' && (
        <ConfirmDialog
          title={`Delete ${item.name}?`}
          message="Its photo and reminders are deleted too, and its label will no longer open it."
          confirmLabel="Delete"
          onConfirm={handleDelete}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
};

export default GearItemScreen;
