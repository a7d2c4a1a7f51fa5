import { buildLapRows, prependFirstCrossingRow } from './lapRows';
import { listFigures } from './sessionFigures';
import { formatPosition } from './timingSessions';
import { formatLongDate } from '../utils/dates';
import { formatLapTime, formatResult } from '../utils/lapTimes';
import { joinDetails } from '../utils/text';

const formatLapLine = ({ label, ms, isFirstCrossing, isExcluded, isBest }) => {
  const line = `${label}: ${formatLapTime(ms)}`;
  if (isFirstCrossing) return `${line} (from the grid)`;
  if (isExcluded) return `${line} (excluded)`;
  return isBest ? `${line} (best)` : line;
};

/** Formats a session report as a message: what and where, the figures, then every lap. */
export const formatSessionText = ({ session, laps, analysis, result, event, car, venue }) => {
  const titleLines = [
    joinDetails(session.label, event?.name),
    joinDetails(formatLongDate(session.startedAt), venue, car?.name),
  ];
  const figureLines = [
    `Result: ${joinDetails(formatResult(result), formatPosition(session.finishPosition))}`,
    ...listFigures(analysis)
      .filter(({ key }) => analysis[key] !== null)
      .map(({ key, label, formatValue }) => `${label}: ${formatValue(analysis[key])}`),
  ];
  const lapLines = prependFirstCrossingRow(session, buildLapRows(session, laps)).map(formatLapLine);

  return [titleLines, figureLines, lapLines].map((lines) => lines.join('\n')).join('\n\n');
};
