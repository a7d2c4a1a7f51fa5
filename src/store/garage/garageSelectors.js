import { weakMapMemoize } from '@reduxjs/toolkit';

import { sumRunMinutes } from '../../domain/garage/runTime';
import { selectRecordsByField } from '../records/recordSelectors';

const getRunMinutes = weakMapMemoize(sumRunMinutes);

export const selectCarLogs = (state, carId) =>
  selectRecordsByField(state, 'maintenanceLogs', 'carId', carId);

export const selectCarSessions = (state, carId) =>
  selectRecordsByField(state, 'timingSessions', 'carId', carId);

export const selectCarRunMinutes = (state, carId) =>
  getRunMinutes(selectCarLogs(state, carId)) + getRunMinutes(selectCarSessions(state, carId));
