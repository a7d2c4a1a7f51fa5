// Rostrum's own CSV. Times are plain seconds, which spreadsheets do not reformat.
import { cumsum } from 'd3-array';

import { normalizeHeading } from './headings';
import { findTableHeader } from './tableHeader';
import { readTableRuns } from './tableRuns';
import { formatCsv } from '../../utils/csv';
import { getExclusions } from '../lapAnalysis';

const STATUS_HEADING = 'Lap status';
const HEADINGS = ['Session', 'Lap', 'Lap time (s)', 'Total time (s)', STATUS_HEADING];
const STATUS = {
  gridStart: 'grid start',
  firstCrossing: 'first crossing',
  excluded: 'excluded',
  included: 'included',
  outlier: 'outlier',
};
const EXCLUDED_BY_STATUS = new Map([
  [STATUS.excluded, true],
  [STATUS.included, false],
]);

const getLapStatus = ({ excluded }, isExcluded) => {
  if (excluded === true) return STATUS.excluded;
  if (excluded === false) return STATUS.included;
  return isExcluded ? STATUS.outlier : '';
};

/** Formats a session and its `laps`, which are in lap order. */
export const formatSessionCsv = ({ label, firstCrossingMs = null, firstCrossingIsLap }, laps) => {
  const exclusions = getExclusions(laps);
  const rows = laps.map((lap, index) => ({
    ms: lap.ms,
    status: getLapStatus(lap, exclusions[index]),
  }));
  if (firstCrossingMs !== null) {
    const status = firstCrossingIsLap ? STATUS.gridStart : STATUS.firstCrossing;
    rows.unshift({ ms: firstCrossingMs, status });
  }
  const firstLapNumber = rows[0]?.status === STATUS.firstCrossing ? 0 : 1;
  const totalsMs = cumsum(rows, ({ ms }) => ms);

  return formatCsv([
    HEADINGS,
    ...rows.map(({ ms, status }, index) => [
      label.replace(/\s+/g, ' '),
      firstLapNumber + index,
      ms / 1000,
      totalsMs[index] / 1000,
      status,
    ]),
  ]);
};

export const readSessionCsv = (lines) => {
  const header = findTableHeader(lines);
  const statusIndex = header?.headings.indexOf(normalizeHeading(STATUS_HEADING)) ?? -1;
  if (statusIndex < 0) return null;

  const applyStatus = (lap) => {
    const status = lap.cells[statusIndex]?.toLowerCase();
    const isFirstCrossing = status === STATUS.gridStart || status === STATUS.firstCrossing;
    return { ...lap, isFirstCrossing, excluded: EXCLUDED_BY_STATUS.get(status) };
  };
  return readTableRuns(lines, header).map(({ label, laps }) => ({
    label,
    laps: laps.map(applyStatus),
  }));
};
