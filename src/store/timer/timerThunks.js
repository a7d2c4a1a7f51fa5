import {
  getLastOptionsKey,
  RECORDING_KEY,
  selectRecording,
  selectRecordingSession,
  selectRun,
} from './timerSelectors';
import { getTapAnnouncement } from '../../domain/timer/announcements';
import { needsFuel } from '../../domain/timer/timerOptions';
import {
  buildFinishFields,
  buildShiftedStart,
  buildStartFields,
  evaluateTap,
  evaluateUndo,
  getLapStartMs,
} from '../../domain/timer/timerRules';
import { buildSessionFields } from '../../domain/timingSessions';
import { toDateString } from '../../utils/dates';
import { selectAuth } from '../auth/authSlice';
import { deviceValuesChanged, selectDeviceValue } from '../deviceValuesSlice';
import { selectRecord, selectRecords } from '../records/recordSelectors';
import {
  buildDelete,
  buildInsert,
  buildUpdate,
  insertRecord,
  saveEdits,
  updateRecord,
} from '../records/recordThunks';
import { selectVenueOfDay } from '../sessionSelectors';
import { selectIsTableLoaded } from '../sync/syncSlice';

export const MUTED_KEY = 'isTimerMuted';

export const announceText =
  (text) =>
  (_, getState, { speech }) => {
    if (text && !selectDeviceValue(getState(), MUTED_KEY)) speech.speakText(text);
  };

const updateRecording = (sessionId, fields) => (dispatch, getState) => {
  const recording = { ...selectRecording(getState(), sessionId), ...fields, sessionId };
  dispatch(deviceValuesChanged({ [RECORDING_KEY]: recording }));
};

/** Starts a session at `timeMs`, unless this device already times one. `event` is optional. */
export const startRun = (event, options, timeMs) => (dispatch, getState) => {
  const state = getState();
  if (selectRecordingSession(state)) return;

  const car = selectRecord(state, 'cars', options.carId);
  const startFields = buildStartFields(options, timeMs);
  const sessionFields = buildSessionFields(
    {
      event,
      sessionType: options.sessionType,
      startedAt: startFields.startedAt,
      carId: car?.id,
      setup: selectRecord(state, 'setups', options.setupId),
      venue: selectVenueOfDay(state, toDateString(timeMs)),
    },
    selectRecords(state, 'timingSessions'),
  );
  const recordingDeviceId = selectAuth(state).deviceId;
  const sessionId = dispatch(
    insertRecord('timingSessions', { ...sessionFields, ...startFields, recordingDeviceId }),
  );
  const fuelIntervalSeconds = needsFuel(car) ? options.fuelIntervalSeconds : null;
  dispatch(updateRecording(sessionId, { fuelIntervalSeconds }));
  dispatch(deviceValuesChanged({ [getLastOptionsKey(event)]: options }));
};

const saveRunChange = (session, change) => (dispatch) => {
  const { sessionFields, addedLap, removedLap, restarts } = change;
  const edits = [
    addedLap && buildInsert('laps', { sessionId: session.id, ...addedLap }),
    removedLap && buildDelete('laps', removedLap),
    sessionFields && buildUpdate('timingSessions', session, sessionFields),
  ];
  dispatch(saveEdits(edits.filter(Boolean)));
  if (restarts) dispatch(updateRecording(session.id, { restarts }));
};

/** Returns the tap's outcome. */
const applyTap = (sessionId, timeMs) => (dispatch, getState) => {
  const run = selectRun(getState(), sessionId);
  if (run.session?.state !== 'running') return 'rejected';
  const { outcome, ...change } = evaluateTap(run, timeMs);
  dispatch(saveRunChange(run.session, change));
  return outcome;
};

/** Applies the taps that were stored while the session's laps were still loading. */
export const applyPendingTaps = (sessionId) => (dispatch, getState) => {
  const { pendingTapTimesMs } = selectRecording(getState(), sessionId);
  if (pendingTapTimesMs.length === 0) return;
  // The app can be killed after storing the laps and before clearing their pending taps.
  const lapStartMs = getLapStartMs(selectRun(getState(), sessionId));
  pendingTapTimesMs
    .filter((timeMs) => timeMs > lapStartMs)
    .forEach((timeMs) => dispatch(applyTap(sessionId, timeMs)));
  dispatch(updateRecording(sessionId, { pendingTapTimesMs: [] }));
};

/** Returns the tap's outcome, which is pending until the laps have loaded from storage. */
const storeTap = (sessionId, timeMs) => (dispatch, getState) => {
  if (selectIsTableLoaded(getState(), 'laps')) {
    dispatch(applyPendingTaps(sessionId));
    return dispatch(applyTap(sessionId, timeMs));
  }
  const { pendingTapTimesMs } = selectRecording(getState(), sessionId);
  dispatch(updateRecording(sessionId, { pendingTapTimesMs: [...pendingTapTimesMs, timeMs] }));
  return 'pending';
};

/** Stores a tap at `timeMs`, then plays its haptic and announcement. Returns its outcome. */
export const recordTap =
  (sessionId, timeMs) =>
  (dispatch, getState, { haptics }) => {
    const outcome = dispatch(storeTap(sessionId, timeMs));
    if (outcome === 'rejected') haptics.playError();
    else if (outcome === 'finished') haptics.playSuccess();
    else haptics.playImpact();
    dispatch(announceText(getTapAnnouncement(outcome, selectRun(getState(), sessionId))));
    return outcome;
  };

/** Moves the session's start so that the running lap starts when it did in `previousRun`. */
const restoreLapStart = (previousRun) => (dispatch, getState) => {
  const run = selectRun(getState(), previousRun.session.id);
  const fields = buildShiftedStart(run.session, getLapStartMs(previousRun) - getLapStartMs(run));
  dispatch(updateRecord('timingSessions', run.session, fields));
};

/** Keeps the laps that were added by hand since `previousRun` from changing the running lap. */
export const registerTypedLaps = (previousRun) => (dispatch, getState) => {
  const sessionId = previousRun.session.id;
  const { typedLapIds } = selectRecording(getState(), sessionId);
  const newLaps = selectRun(getState(), sessionId).laps.slice(previousRun.laps.length);
  dispatch(
    updateRecording(sessionId, { typedLapIds: typedLapIds.concat(newLaps.map(({ id }) => id)) }),
  );
  dispatch(restoreLapStart(previousRun));
};

/** It is announced, because a thumb that aims for the lap button can hit Undo unnoticed. */
export const undoLastTap =
  (sessionId) =>
  (dispatch, getState, { haptics }) => {
    const run = selectRun(getState(), sessionId);
    const change = evaluateUndo(run);
    if (!change) return;
    dispatch(saveRunChange(run.session, change));
    const { typedLapIds } = selectRecording(getState(), sessionId);
    if (typedLapIds.includes(change.removedLap?.id)) dispatch(restoreLapStart(run));
    haptics.playSelection();
    dispatch(announceText('Last tap removed'));
  };

export const finishRun = (run) =>
  updateRecord('timingSessions', run.session, buildFinishFields(run));

export const resumeRun = (session) =>
  updateRecord('timingSessions', session, { state: 'running', runMinutes: null });
