import { useState } from 'react';
import { useDispatch } from 'react-redux';

import DeleteLapDialog from './DeleteLapDialog';
import EditLapSheet from './EditLapSheet';
import InsertLapSheet from './InsertLapSheet';
import LapMenuSheet from './LapMenuSheet';
import MergeLapsDialog from './MergeLapsDialog';
import SplitLapSheet from './SplitLapSheet';
import { saveRepairedRun } from '../../../store/lapThunks';

const STEP_COMPONENTS = {
  menu: LapMenuSheet,
  edit: EditLapSheet,
  insert: InsertLapSheet,
  split: SplitLapSheet,
  merge: MergeLapsDialog,
  delete: DeleteLapDialog,
};

/**
 * Shows the sheet or dialog of `step` for a lap row. It works on the laps as they were when it
 * opened, so a change from another device cannot make `row.lapIndex` refer to another lap.
 */
const LapRepair = ({ report, row, step, onOpenStep, onClose }) => {
  const dispatch = useDispatch();
  const [{ session, laps }] = useState(report);
  const { firstCrossingMs, firstCrossingIsLap } = session;
  const StepComponent = STEP_COMPONENTS[step];

  return (
    <StepComponent
      run={{ firstCrossingMs, firstCrossingIsLap, laps }}
      row={row}
      onSave={(repairedRun) => dispatch(saveRepairedRun(session, laps, repairedRun))}
      onOpenStep={onOpenStep}
      onClose={onClose}
    />
  );
};

export default LapRepair;
