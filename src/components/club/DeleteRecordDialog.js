import { useDispatch } from 'react-redux';

import { deleteRecord } from '../../store/records/recordThunks';
import ConfirmDialog from '../modals/ConfirmDialog';

/** Asks before deleting `record` of `table`. `noun` names it: "task". */
const DeleteRecordDialog = ({ table, record, noun, message, onDeleted, onClose }) => {
  const dispatch = useDispatch();

  const handleConfirm = () => {
    onDeleted?.();
    dispatch(deleteRecord(table, record));
  };

  return (
    <ConfirmDialog
      title={`Delete this ${noun}?`}
      message={message}
      confirmLabel="Delete"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
};

export default DeleteRecordDialog;
