// Rostrum's own CSV. Times are plain seconds, which spreadsheets do not reformat.
import { cumsum } from 'd3-array';

import { formatCsv } from '../../utils/csv';
import { getExclusions } from '../lapAnalysis';

const HEADINGS = ['Session', 'Lap', 'Lap time (s)', 'Total time (s)', 'Lap status'];
const STATUS = {
  gridStart: 'grid start',
  firstCrossing: 'first crossing',
  excluded: 'excluded',
  included: 'included',
  outlier: 'outlier',
};

const formatSeconds = (ms) => (ms / 1000).toFixed(3);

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
      label,
      firstLapNumber + index,
      formatSeconds(ms),
      formatSeconds(totalsMs[index]),
      status,
    ]),
  ]);
};
