import { deleteLap } from '../../../domain/lapRepair';
import { formatLapTime } from '../../../utils/lapTimes';
import ConfirmDialog from '../../modals/ConfirmDialog';

const DeleteLapDialog = ({ run, row, onSave, onClose }) => (
  <ConfirmDialog
    title={`Delete ${row.label.toLowerCase()}?`}
    message={`Its ${formatLapTime(row.ms)} comes off the result. After an extra tap, merge instead to keep the time.`}
    confirmLabel="Delete"
    onConfirm={() => onSave(deleteLap(run, row.lapIndex))}
    onClose={onClose}
  />
);

export default DeleteLapDialog;
