import { faBell } from '@fortawesome/free-solid-svg-icons/faBell';
import { faFileCsv } from '@fortawesome/free-solid-svg-icons/faFileCsv';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { useNavigation } from '@react-navigation/native';
import { sum } from 'd3-array';
import { useState } from 'react';
import { useDispatch } from 'react-redux';

import CarFormSheet from './CarFormSheet';
import { useShowToast } from '../../contexts/ToastContext';
import { describeCarDeletion } from '../../domain/garage/carSummary';
import { useRecordsByField } from '../../hooks/useRecords';
import { shareCarHistory } from '../../store/garage/shareCarHistory';
import { deleteRecord } from '../../store/records/recordThunks';
import ConfirmDialog from '../modals/ConfirmDialog';
import MenuButton from '../modals/MenuButton';
import ReminderFormSheet from '../reminders/ReminderFormSheet';
import IconButton from '../ui/IconButton';

const DeleteCarDialog = ({ car, onClose }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const logs = useRecordsByField('maintenanceLogs', 'carId', car.id);
  const setups = useRecordsByField('setups', 'carId', car.id);
  const reminders = useRecordsByField('reminders', 'carId', car.id);

  const handleConfirm = () => {
    navigation.goBack();
    dispatch(deleteRecord('cars', car));
  };

  return (
    <ConfirmDialog
      title={`Delete ${car.name}?`}
      message={describeCarDeletion({
        logCount: logs.length,
        setupCount: setups.length,
        reminderCount: reminders.length,
        photoCount: sum([car, ...logs], ({ photoPaths }) => photoPaths.length),
      })}
      confirmLabel="Delete car"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

/** The toolbar's edit and menu buttons, with the sheets that they open. */
const CarActions = ({ car }) => {
  const dispatch = useDispatch();
  const showToast = useShowToast();
  const [sheetType, setSheetType] = useState(null);
  const closeSheet = () => setSheetType(null);

  const shareHistory = async () => {
    try {
      await dispatch(shareCarHistory(car));
    } catch {
      showToast({
        message: "The history couldn't be shared.",
        action: { label: 'Retry', onPress: shareHistory },
      });
    }
  };

  const menuItems = [
    { icon: faBell, title: 'Add a reminder', onPress: () => setSheetType('reminder') },
    { icon: faFileCsv, title: 'Share history as CSV', onPress: shareHistory },
    {
      icon: faTrashCan,
      title: 'Delete car',
      isDestructive: true,
      onPress: () => setSheetType('delete'),
    },
  ];

  return (
    <>
      <IconButton
        icon={faPen}
        label="Edit car"
        backgroundColor="scrim"
        onPress={() => setSheetType('edit')}
      />
      <MenuButton title={car.name} items={menuItems} backgroundColor="scrim" />
      {sheetType === 'edit' && <CarFormSheet car={car} onClose={closeSheet} />}
      {sheetType === 'reminder' && <ReminderFormSheet carId={car.id} onClose={closeSheet} />}
      {sheetType === 'delete' && <DeleteCarDialog car={car} onClose={closeSheet} />}
    </>
  );
};

export default CarActions;
