import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import useElapsedMs from './useElapsedMs';
import useTimerClock from './useTimerClock';
import { getTimedAnnouncement } from '../../domain/timer/announcements';
import { getRunStartMs } from '../../domain/timer/timerRules';
import { useIsTableLoaded } from '../../hooks/useRecords';
import { selectRecording, selectRecordingSession } from '../../store/timer/timerSelectors';
import { announceText, applyPendingTaps } from '../../store/timer/timerThunks';

/** A second that passes while the app is suspended is never rendered, so nothing is said late. */
const useTimedAnnouncements = (session) => {
  const dispatch = useDispatch();
  const { fuelIntervalSeconds } = useSelector((state) => selectRecording(state, session.id));
  const elapsedSeconds = useElapsedMs(getRunStartMs(session), 1000) / 1000;
  const { durationSeconds, firstCrossingIsLap: isGridStart } = session;
  const text = getTimedAnnouncement(
    { durationSeconds, isGridStart, fuelIntervalSeconds },
    elapsedSeconds,
  );

  useEffect(() => {
    dispatch(announceText(text));
  }, [dispatch, text]);
};

const usePendingTaps = (sessionId) => {
  const dispatch = useDispatch();
  const areLapsLoaded = useIsTableLoaded('laps');

  useEffect(() => {
    if (areLapsLoaded) dispatch(applyPendingTaps(sessionId));
  }, [dispatch, sessionId, areLapsLoaded]);
};

const RecordingEffects = ({ session }) => {
  useTimedAnnouncements(session);
  usePendingTaps(session.id);
  return null;
};

/** The timer's work that continues on every screen. Render it once. */
const TimerEffects = () => {
  const timerClock = useTimerClock();
  const session = useSelector(selectRecordingSession);

  useEffect(() => {
    timerClock.alignWithWallClock();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') timerClock.alignWithWallClock();
    });
    return () => subscription.remove();
  }, [timerClock]);

  return session ? <RecordingEffects key={session.id} session={session} /> : null;
};

export default TimerEffects;
