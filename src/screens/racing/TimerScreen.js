import { useEffect } from 'react';
import { useSelector } from 'react-redux';

import MissingRecordScreen from '../../components/layout/MissingRecordScreen';
import FinishedTimer from '../../components/timer/FinishedTimer';
import ReadyTimer from '../../components/timer/ReadyTimer';
import RecordingTimer from '../../components/timer/RecordingTimer';
import RemoteTimer from '../../components/timer/RemoteTimer';
import { useRecord } from '../../hooks/useRecords';
import {
  selectIsRecordingDevice,
  selectRecordingSession,
  selectRun,
} from '../../store/timer/timerSelectors';

const SessionTimer = ({ sessionId, onOpenAnalysis }) => {
  const run = useSelector((state) => selectRun(state, sessionId));
  const { session } = run;
  const isRecordingDevice = useSelector(
    (state) => session !== undefined && selectIsRecordingDevice(state, session),
  );

  if (!session) return <MissingRecordScreen table="timingSessions" noun="session" />;
  if (session.state === 'running') {
    return isRecordingDevice ? <RecordingTimer run={run} /> : <RemoteTimer run={run} />;
  }
  return (
    <FinishedTimer
      run={run}
      isRecordingDevice={isRecordingDevice}
      onOpenAnalysis={onOpenAnalysis}
    />
  );
};

/**
 * Shows the session `sessionId`. Without one it shows the session that this device is timing, or
 * else offers to start one, in the event `eventId` if that is given.
 */
const TimerScreen = ({ navigation, route: { params = {} } }) => {
  const event = useRecord('raceEvents', params.eventId);
  const recordingSessionId = useSelector((state) => selectRecordingSession(state)?.id);
  const sessionId = params.sessionId ?? recordingSessionId;
  const openAnalysis = (id) => navigation.replace('Session', { sessionId: id });

  // Keeps the session on screen after it finishes.
  useEffect(() => {
    navigation.setParams({ sessionId });
  }, [navigation, sessionId]);

  return sessionId ? (
    <SessionTimer sessionId={sessionId} onOpenAnalysis={() => openAnalysis(sessionId)} />
  ) : (
    <ReadyTimer event={event} onLapsTyped={openAnalysis} />
  );
};

export default TimerScreen;
