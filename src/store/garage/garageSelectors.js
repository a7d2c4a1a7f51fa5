import { weakMapMemoize } from '@reduxjs/toolkit';

import { addLogsToHistory, buildRacingHistory } from '../../domain/garage/history';
import { sortLogsByRelevance } from '../../domain/garage/logValues';
import { convertLogToRun, convertSessionToRun, sumRunMinutes } from '../../domain/garage/runTime';
import { selectRecords, selectRecordsByField } from '../records/recordSelectors';

const getRunMinutes = weakMapMemoize(sumRunMinutes);
const getLogRuns = weakMapMemoize((logs) => logs.map(convertLogToRun));
const getSessionRuns = weakMapMemoize((sessions) => sessions.map(convertSessionToRun));

const getLogsByRelevance = weakMapMemoize(sortLogsByRelevance);

// Memoized apart from the logs, so that saving a log rebuilds no session's entry.
const getRacingHistory = weakMapMemoize((sessions, setups, allEvents, carId) =>
  buildRacingHistory({ carId, sessions, setups, allEvents }),
);
const getHistory = weakMapMemoize(addLogsToHistory);

export const selectCarLogs = (state, carId) =>
  selectRecordsByField(state, 'maintenanceLogs', 'carId', carId);

/** Selects the logs of every car, in the order in which they are suggested for `carId`. */
export const selectLogsByRelevance = (state, carId) =>
  getLogsByRelevance(selectRecords(state, 'maintenanceLogs'), carId);

export const selectCarSessions = (state, carId) =>
  selectRecordsByField(state, 'timingSessions', 'carId', carId);

export const selectCarRunMinutes = (state, carId) =>
  getRunMinutes(selectCarLogs(state, carId)) + getRunMinutes(selectCarSessions(state, carId));

/** Selects the car's logs and sessions as `{id, sortKey, runMinutes}`, in no particular order. */
export const selectCarRuns = (state, carId) =>
  getLogRuns(selectCarLogs(state, carId)).concat(getSessionRuns(selectCarSessions(state, carId)));

/** Selects the car's history entries, newest first. */
export const selectCarHistory = (state, carId) => {
  const racingHistory = getRacingHistory(
    selectCarSessions(state, carId),
    selectRecordsByField(state, 'setups', 'carId', carId),
    selectRecords(state, 'raceEvents'),
    carId,
  );
  return getHistory(racingHistory, selectCarLogs(state, carId));
};
