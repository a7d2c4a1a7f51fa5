import { useDispatch } from 'react-redux';

import LapButton from './LapButton';
import MuteButton from './MuteButton';
import RunDisplay from './RunDisplay';
import StopButton from './StopButton';
import TypeLapsButton from './TypeLapsButton';
import { evaluateUndo } from '../../domain/timer/timerRules';
import { useIsTableLoaded } from '../../hooks/useRecords';
import { finishRun, registerTypedLaps, undoLastTap } from '../../store/timer/timerThunks';

/** A running session on the device that times it. */
const RecordingTimer = ({ run }) => {
  const { session } = run;
  const dispatch = useDispatch();
  const areLapsLoaded = useIsTableLoaded('laps');

  const handleLapsTyped = () => dispatch(registerTypedLaps(run));
  const handleUndo = () => dispatch(undoLastTap(session.id));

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
