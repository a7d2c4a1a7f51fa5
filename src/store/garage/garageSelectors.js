import { weakMapMemoize } from '@reduxjs/toolkit';

import { buildHistory } from '../../domain/garage/history';
import { sortLogsByRelevance } from '../../domain/garage/logValues';
import { convertLogToRun, convertSessionToRun, sumRunMinutes } from '../../domain/garage/runTime';
import { selectRecords, selectRecordsByField } from '../records/recordSelectors';

const getRunMinutes = weakMapMemoize(sumRunMinutes);
const getLogRuns = weakMapMemoize((logs) => logs.map(convertLogToRun));
const getSessionRuns = weakMapMemoize((sessions) => sessions.map(convertSessionToRun));

const getLogsByRelevance = weakMapMemoize(sortLogsByRelevance);

const getHistory = weakMapMemoize((logs, sessions, setups, allEvents, carId) =>
  buildHistory({ carId, logs, sessions, setups, allEvents }),
);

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
export const selectCarHistory = (state, carId) =>
  getHistory(
    selectCarLogs(state, carId),
    selectCarSessions(state, carId),
    selectRecordsByField(state, 'setups', 'carId', carId),
    selectRecords(state, 'raceEvents'),
    carId,
  );
