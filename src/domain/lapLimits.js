import RECORD_FIELDS from '../constants/recordFields.json';

export const { minimum: MIN_LAP_MS, maximum: MAX_LAP_MS } = RECORD_FIELDS.laps.ms;
