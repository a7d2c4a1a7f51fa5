import { mergeWithNextLap } from '../../../domain/lapRepair';
import { formatLapTime } from '../../../utils/lapTimes';
import ConfirmDialog from '../../modals/ConfirmDialog';

const MergeLapsDialog = ({ run, row, onSave, onClose }) => {
  const nextLapMs = run.laps[row.lapIndex + 1].ms;
  const [firstTime, secondTime, mergedTime] = [row.ms, nextLapMs, row.ms + nextLapMs].map((ms) =>
    formatLapTime(ms),
  );

  return (
    <ConfirmDialog
      title={`Merge ${row.label.toLowerCase()} with the next lap?`}
      message={`${firstTime} and ${secondTime} become ${mergedTime}. The total time stays the same.`}
      confirmLabel="Merge"
      isDestructive={false}
      onConfirm={() => onSave(mergeWithNextLap(run, row.lapIndex))}
      onClose={onClose}
    />
  );
};

export default MergeLapsDialog;
