import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { greatest } from 'd3-array';

import { selectAuth } from '../auth/authSlice';
import { selectDeviceValue } from '../deviceValuesSlice';
import { selectRecord, selectRecordsByField } from '../records/recordSelectors';
import { selectSessionLaps } from '../sessionSelectors';

export const RECORDING_KEY = 'timerRecording';

const INITIAL_RECORDING = {
  fuelIntervalSeconds: null,
  restarts: [],
  pendingTapTimesMs: [],
  typedLapIds: [],
};

const addRecordingDefaults = weakMapMemoize((recording) => ({
  ...INITIAL_RECORDING,
  ...recording,
}));

/** Events and quick practice keep separate choices, so a practice never inherits a grid start. */
export const getLastOptionsKey = (event) => (event ? 'eventTimerOptions' : 'practiceTimerOptions');

const selectRunningSessions = (state) =>
  selectRecordsByField(state, 'timingSessions', 'state', 'running');

export const selectIsRecordingDevice = (state, session) =>
  session.recordingDeviceId === selectAuth(state).deviceId;

/** Selects the session that this device is timing, or undefined. */
export const selectRecordingSession = (state) =>
  selectRunningSessions(state).find((session) => selectIsRecordingDevice(state, session));

/** Selects this device's running session, or else the latest one of another device. */
export const selectRunningSession = (state) =>
  selectRecordingSession(state) ??
  greatest(selectRunningSessions(state), ({ startedAt }) => startedAt);

/** Selects the part of a session's state that stays on the recording device. */
export const selectRecording = (state, sessionId) => {
  const recording = selectDeviceValue(state, RECORDING_KEY);
  return recording?.sessionId === sessionId ? addRecordingDefaults(recording) : INITIAL_RECORDING;
};

/** Selects the `Run` that the timer's rules take. */
export const selectRun = createSelector(
  [
    (state, sessionId) => selectRecord(state, 'timingSessions', sessionId),
    selectSessionLaps,
    (state, sessionId) => selectRecording(state, sessionId).restarts,
  ],
  (session, laps, restarts) => ({ session, laps, restarts }),
);
