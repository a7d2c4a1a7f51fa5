// MYLAPS's practice export: all sessions of a day, each numbered from lap 1.
import { findTableHeader } from './tableHeader';
import { readTableRuns } from './tableRuns';
import { joinDetails } from '../../utils/text';

const REQUIRED_HEADINGS = ['transponder', 'date', 'starttime', 'lap', 'laptime'];

export const readMylapsCsv = (lines) => {
  const header = findTableHeader(lines);
  if (!REQUIRED_HEADINGS.every((heading) => header?.headings.includes(heading))) return null;

  const startTimeIndex = header.headings.indexOf('starttime');
  const sessions = [];
  for (const { laps } of readTableRuns(lines, header)) {
    laps.forEach((lap, index) => {
      if (index === 0 || lap.lapNumber === 1) {
        const label = joinDetails(`Session ${sessions.length + 1}`, lap.cells[startTimeIndex]);
        sessions.push({ label, laps: [] });
      }
      sessions[sessions.length - 1].laps.push(lap);
    });
  }
  return sessions;
};
