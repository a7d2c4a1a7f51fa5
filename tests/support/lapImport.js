import { parseLapTimes } from '../../src/domain/parseLapTimes';

export const getLapTimes = (text) => parseLapTimes(text).map(({ lapTimesMs }) => lapTimesMs);

/** Returns the error that `parseLapTimes(text)` throws, or null. */
export const getImportError = (text) => {
  try {
    parseLapTimes(text);
    return null;
  } catch (error) {
    return error;
  }
};
