import { faCodeMerge } from '@fortawesome/free-solid-svg-icons/faCodeMerge';
import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faEyeSlash } from '@fortawesome/free-solid-svg-icons/faEyeSlash';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { faPen } from '@fortawesome/free-solid-svg-icons/faPen';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faScissors } from '@fortawesome/free-solid-svg-icons/faScissors';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';

import {
  convertCrossingToLap,
  convertFirstLapToCrossing,
  getAvailableRepairs,
  setLapExcluded,
} from '../../../domain/lapRepair';
import { formatLapTime } from '../../../utils/lapTimes';
import { joinDetails } from '../../../utils/text';
import MenuSheet from '../../modals/MenuSheet';

/** Calls `onSave(repairedRun)` for a repair that needs no input, and else `onOpenStep(step)`. */
const LapMenuSheet = ({ run, row, onSave, onOpenStep, onClose }) => {
  const { canSplit, canMerge, canInsert, canConvertToCrossing, canConvertToLap } =
    getAvailableRepairs(run, row.lapIndex);

  const items = [
    !row.isFirstCrossing && {
      icon: row.isExcluded ? faEye : faEyeSlash,
      title: row.isExcluded ? 'Include in the figures' : 'Exclude from the figures',
      subtitle: 'It counts in the result either way',
      onPress: () => onSave(setLapExcluded(run, row.lapIndex, !row.isExcluded)),
    },
    { icon: faPen, title: 'Edit time', onPress: () => onOpenStep('edit') },
    canSplit && {
      icon: faScissors,
      title: 'Split in two',
      subtitle: 'After a missed tap',
      onPress: () => onOpenStep('split'),
    },
    canMerge && {
      icon: faCodeMerge,
      title: 'Merge with the next lap',
      subtitle: 'After an extra tap',
      onPress: () => onOpenStep('merge'),
    },
    canInsert && { icon: faPlus, title: 'Insert a lap', onPress: () => onOpenStep('insert') },
    canConvertToCrossing && {
      icon: faFlagCheckered,
      title: 'Mark as a grid start',
      subtitle: 'It stays in the result and leaves the figures',
      onPress: () => onSave(convertFirstLapToCrossing(run)),
    },
    canConvertToLap && {
      icon: faFlagCheckered,
      title: 'Mark as a full lap',
      subtitle: 'It counts in the figures too',
      onPress: () => onSave(convertCrossingToLap(run)),
    },
    { icon: faTrashCan, title: 'Delete', isDestructive: true, onPress: () => onOpenStep('delete') },
  ];

  return (
    <MenuSheet
      title={joinDetails(row.label, formatLapTime(row.ms))}
      items={items}
      onClose={onClose}
    />
  );
};

export default LapMenuSheet;
