import { useDispatch } from 'react-redux';

import ConfirmDialog from './ConfirmDialog';
import { deleteRecord } from '../../store/records/recordThunks';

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
