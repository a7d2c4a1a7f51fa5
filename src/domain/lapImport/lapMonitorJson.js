// LapMonitor's export: races, their drivers, and each driver's crossings of the line.
import CodedError from '../../utils/CodedError';
import { formatLapTime } from '../../utils/lapTimes';
import { joinDetails } from '../../utils/text';

const DOCUMENT_TYPE = 'com.gyfx.LapMonitor.raceJsonData';
// Version 1 counts centiseconds. Version 3 has the same document type and counts milliseconds.
const SUPPORTED_VERSION = /^1(\.\d+){0,2}$/;
const MS_PER_CENTISECOND = 10;

const createStructureError = (message) => new CodedError('invalid_json', message);

const parseExport = (text) => {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw createStructureError(`text is not JSON: ${error.message}`);
  }
};

const getList = (parent, key) => {
  if (!Array.isArray(parent?.[key])) throw createStructureError(`${key} must be an array`);
  return parent[key];
};

const getString = (parent, key) => (typeof parent?.[key] === 'string' ? parent[key] : '');

const readCrossing = (crossing, label) => {
  const kind = getString(crossing, 'kind');
  if (kind !== 'initial' && kind !== 'normal') {
    throw createStructureError(`lap kind must be initial, normal or ignored, got "${kind}"`);
  }
  const isFirstCrossing = kind === 'initial';
  const key = isFirstCrossing ? 'endTimestamp' : 'duration';
  if (!Number.isSafeInteger(crossing[key]) || crossing[key] < 0) {
    throw createStructureError(`lap ${key} must be a non-negative integer`);
  }
  const ms = crossing[key] * MS_PER_CENTISECOND;
  // JSON.parse gives no line numbers, so the value names the run.
  return { ms, value: joinDetails(formatLapTime(ms, 2), label), isFirstCrossing };
};

const readDriver = (driver, race) => {
  const label = joinDetails(getString(driver, 'name'), getString(race, 'name'));
  const laps = getList(driver, 'laps')
    .filter((crossing) => crossing?.kind !== 'ignored')
    .map((crossing) => readCrossing(crossing, label));
  if (laps.some((lap, index) => lap.isFirstCrossing && index > 0)) {
    throw createStructureError('a lap of kind initial must come first');
  }
  return { label, laps };
};

export const readLapMonitorJson = (lines) => {
  if (!lines[0]?.text.trim().startsWith('{')) return null;

  const raceExport = parseExport(lines.map((line) => line.text).join('\n'));
  if (raceExport.documentType !== DOCUMENT_TYPE) {
    throw createStructureError(`documentType must be ${DOCUMENT_TYPE}`);
  }
  const version = getString(raceExport, 'version');
  if (!SUPPORTED_VERSION.test(version)) {
    throw new CodedError('unsupported_version', `version must be 1.x, got "${version}"`, {
      value: version,
    });
  }
  return getList(raceExport, 'races').flatMap((race) =>
    getList(race, 'drivers').map((driver) => readDriver(driver, race)),
  );
};
