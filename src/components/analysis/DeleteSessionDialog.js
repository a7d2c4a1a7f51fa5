import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { deleteRecord } from '../../store/records/recordThunks';
import { withReminderCorrections } from '../../store/reminders/withReminderCorrections';
import { formatCount } from '../../utils/text';
import ConfirmDialog from '../modals/ConfirmDialog';

const DeleteSessionDialog = ({ report: { session, result, car }, onClose }) => {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const consequences = [
    result.lapCount > 0 && `This also deletes its ${formatCount(result.lapCount, 'lap')}.`,
    car &&
      session.runMinutes > 0 &&
      `The run time of ${car.name} goes down by ${formatCount(session.runMinutes, 'minute')}.`,
    "You can't undo this.",
  ];

  const handleConfirm = () => {
    navigation.goBack();
    dispatch(withReminderCorrections(deleteRecord('timingSessions', session)));
  };

  return (
    <ConfirmDialog
      title={`Delete ${session.label}?`}
      message={consequences.filter(Boolean).join(' ')}
      confirmLabel="Delete session"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default DeleteSessionDialog;
