import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import TimerButton from './TimerButton';
import useTemporaryFlag from './useTemporaryFlag';
import useTimerClock from './useTimerClock';
import { findCurrentRestart, isAwaitingFirstCrossing } from '../../domain/timer/timerRules';
import { selectSyncState } from '../../store/sync/syncSlice';
import { recordTap } from '../../store/timer/timerThunks';

const REJECTION_MESSAGE_DURATION_MS = 4000;

const RESTART_MESSAGES = {
  longPause: 'More than an hour had passed, so that tap started a new lap.',
  clockChange: "The phone's clock was set back, so that tap started a new lap.",
};

const getMessage = (run, { wasTapRejected, hasStorageWriteFailed }) => {
  if (hasStorageWriteFailed) return "Can't save on this phone. Keep Rostrum open until it syncs.";
  if (isAwaitingFirstCrossing(run)) {
    return wasTapRejected ? 'Wait for the start.' : 'Tap when the car first crosses the line.';
  }
  if (wasTapRejected) return 'Double tap ignored. A lap takes at least 2 seconds.';
  return RESTART_MESSAGES[findCurrentRestart(run)?.reason];
};

/** Records a tap. Messages appear on the button itself, where they move nothing. */
const LapButton = ({ run }) => {
  const dispatch = useDispatch();
  const timerClock = useTimerClock();
  const hasStorageWriteFailed = useSelector(
    (state) => selectSyncState(state).hasStorageWriteFailed,
  );
  const [wasTapRejected, setWasTapRejected] = useTemporaryFlag(REJECTION_MESSAGE_DURATION_MS);

  const handleTouchDown = (timestamp) => {
    const outcome = dispatch(recordTap(run.session.id, timerClock.convertTimestamp(timestamp)));
    setWasTapRejected(outcome === 'rejected');
  };

  return (
    <TimerButton
      label="Lap"
      message={getMessage(run, { wasTapRejected, hasStorageWriteFailed })}
      style={styles.button}
      onTouchDown={handleTouchDown}
    />
  );
};

const styles = StyleSheet.create({
  button: { flex: 1 },
});

export default LapButton;
