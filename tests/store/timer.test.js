import { buildRecord } from '../../dev/recordFactory';
import { deviceValuesChanged } from '../../src/store/deviceValuesSlice';
import { insertRecord, updateRecord } from '../../src/store/records/recordThunks';
import { syncStateChanged } from '../../src/store/sync/syncSlice';
import { selectRecordingSession, selectRun } from '../../src/store/timer/timerSelectors';
import {
  applyPendingTaps,
  recordTap,
  registerTypedLaps,
  startRun,
  undoLastTap,
} from '../../src/store/timer/timerThunks';
import { createAccountWithDevice } from '../support/testDevice';
import { getLapTimes, START_TIME_MS } from '../support/timerRun';

const OPTIONS = { sessionType: 'practice', startType: 'rolling', durationSeconds: null };

const startPractice = async (records, options) => {
  const { device } = await createAccountWithDevice(records);
  device.services.connectivity.setOnline(false);
  device.dispatch(startRun(undefined, { ...OPTIONS, ...options }, START_TIME_MS));
  return { device, sessionId: selectRecordingSession(device.getState()).id };
};

/** Records a 20 s lap, then a tap 21 s later while laps are loading, and restarts the app. */
const restartWithPendingTap = async () => {
  const { device, sessionId } = await startPractice();
  device.dispatch(recordTap(sessionId, START_TIME_MS + 20_000));
  device.dispatch(syncStateChanged({ areDeferredTablesLoaded: false }));
  device.dispatch(recordTap(sessionId, START_TIME_MS + 41_000));
  return { device: await device.restartOffline(), sessionId };
};

const readLapTimes = (device, sessionId) => getLapTimes(selectRun(device.getState(), sessionId));

// An edit starts the sync loop, which must set its next timer while timers are still fake.
afterEach(() => jest.advanceTimersByTimeAsync(0));

test('a second Start does not create a second session', async () => {
  const { device } = await startPractice();

  device.dispatch(startRun(undefined, OPTIONS, START_TIME_MS + 100));

  expect(device.getRecords('timingSessions')).toHaveLength(1);
});

test("a session keeps the setup's values as they were at its start", async () => {
  const car = buildRecord('cars');
  const setup = buildRecord('setups', { carId: car.id, values: { frontRideHeightMm: 26 } });
  const { device } = await startPractice(
    { cars: [car], setups: [setup] },
    { carId: car.id, setupId: setup.id },
  );

  device.dispatch(updateRecord('setups', setup, { values: { frontRideHeightMm: 28 } }));

  expect(device.getRecords('timingSessions')[0].setupValues).toEqual({ frontRideHeightMm: 26 });
});

test('undoing a typed lap after a restart leaves the running lap as it was', async () => {
  const { device, sessionId } = await startPractice();
  const previousRun = selectRun(device.getState(), sessionId);
  device.dispatch(insertRecord('laps', { sessionId, index: 0, ms: 21_500 }));
  device.dispatch(registerTypedLaps(previousRun));
  const restartedDevice = await device.restartOffline();

  restartedDevice.dispatch(undoLastTap(sessionId));
  restartedDevice.dispatch(recordTap(sessionId, START_TIME_MS + 5000));

  expect(readLapTimes(restartedDevice, sessionId)).toEqual([5000]);
});

test('a lap that spans a restart is timed from the tap before the restart', async () => {
  const { device, sessionId } = await startPractice();
  device.dispatch(recordTap(sessionId, START_TIME_MS + 20_000));
  const restartedDevice = await device.restartOffline();

  restartedDevice.dispatch(recordTap(sessionId, START_TIME_MS + 41_000));

  expect(readLapTimes(restartedDevice, sessionId)).toEqual([20_000, 21_000]);
});

describe('a tap before the laps have loaded', () => {
  test('keeps its own time, also across a restart', async () => {
    const { device, sessionId } = await restartWithPendingTap();

    device.dispatch(applyPendingTaps(sessionId));

    expect(readLapTimes(device, sessionId)).toEqual([20_000, 21_000]);
  });

  test('is applied before a later tap', async () => {
    const { device, sessionId } = await restartWithPendingTap();

    device.dispatch(recordTap(sessionId, START_TIME_MS + 63_000));

    expect(readLapTimes(device, sessionId)).toEqual([20_000, 21_000, 22_000]);
  });

  test('changes nothing when it is applied a second time', async () => {
    const { device, sessionId } = await restartWithPendingTap();
    const valuesWithPendingTap = device.getState().deviceValues;
    device.dispatch(recordTap(sessionId, START_TIME_MS + 63_000));
    device.dispatch(deviceValuesChanged(valuesWithPendingTap));

    device.dispatch(recordTap(sessionId, START_TIME_MS + 86_000));

    expect(readLapTimes(device, sessionId)).toEqual([20_000, 21_000, 22_000, 23_000]);
  });
});
