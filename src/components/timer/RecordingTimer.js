import { useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import LapButton from './LapButton';
import MuteButton from './MuteButton';
import RunDisplay from './RunDisplay';
import StopButton from './StopButton';
import TypeLapsButton from './TypeLapsButton';
import { evaluateUndo, getLapStartMs } from '../../domain/timer/timerRules';
import { useIsTableLoaded } from '../../hooks/useRecords';
import { selectSessionLaps } from '../../store/sessionSelectors';
import { finishRun, restoreLapStart, undoLastTap } from '../../store/timer/timerThunks';

/** A running session on the device that times it. */
const RecordingTimer = ({ run }) => {
  const { session, laps } = run;
  const dispatch = useDispatch();
  const store = useStore();
  const areLapsLoaded = useIsTableLoaded('laps');
  const [typedLapIds, setTypedLapIds] = useState([]);

  const restoreRunningLap = () => dispatch(restoreLapStart(session.id, getLapStartMs(run)));

  const handleLapsTyped = () => {
    const typedLaps = selectSessionLaps(store.getState(), session.id).slice(laps.length);
    setTypedLapIds([...typedLapIds, ...typedLaps.map(({ id }) => id)]);
    restoreRunningLap();
  };

  // A typed lap took no time from the running lap, so removing it returns none.
  const handleUndo = () => {
    const { removedLap } = evaluateUndo(run);
    dispatch(undoLastTap(session.id));
    if (typedLapIds.includes(removedLap?.id)) restoreRunningLap();
  };

  return (
    <RunDisplay
      run={run}
      headerActions={
        <>
          <MuteButton />
          <StopButton disabled={!areLapsLoaded} onStop={() => dispatch(finishRun(run))} />
        </>
      }
      lapAction={<TypeLapsButton label="By hand" session={session} onSaved={handleLapsTyped} />}
      onUndo={evaluateUndo(run) ? handleUndo : undefined}
    >
      <LapButton run={run} />
    </RunDisplay>
  );
};

export default RecordingTimer;
