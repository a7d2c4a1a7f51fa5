import RECORD_FIELDS from '../constants/recordFields.json';

export const { minimum: MIN_LAP_MS, maximum: MAX_LAP_MS } = RECORD_FIELDS.laps.ms;

export const MAX_SESSION_LAP_COUNT = 5000;
