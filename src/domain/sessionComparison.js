import { compareResults } from './lapAnalysis';
import { compareFigureValues, KEY_FIGURES, listFigures } from './sessionFigures';
import { getSessionVenue, getVenueKey } from './sessionHistory';
import { formatShortDate, formatTime } from '../utils/dates';
import { formatResult, MISSING_FIGURE } from '../utils/lapTimes';

const NAME_SOURCES = [
  ({ session }) => session.label,
  ({ session }) => formatShortDate(session.startedAt),
  ({ car }) => car?.name ?? 'No car',
  ({ session }) => formatTime(session.startedAt),
];

/** Returns a short name for each of two session reports: the first detail in which they differ. */
export const getComparisonNames = (reports) =>
  NAME_SOURCES.map((getName) => reports.map(getName)).find(
    ([firstName, secondName]) => firstName !== secondName,
  ) ?? ['This session', 'Other session'];

const buildResultRow = ([first, second]) => {
  const results = [first.result, second.result];
  const areComparable =
    first.session.durationSeconds === second.session.durationSeconds &&
    results.every(({ lapCount }) => lapCount > 0);
  return {
    label: 'Result',
    isPrimary: true,
    texts: results.map((result) => (result.lapCount > 0 ? formatResult(result) : MISSING_FIGURE)),
    order: areComparable ? compareResults(...results) : 0,
  };
};

/** Returns `[{label, isPrimary, cells}]` for two session reports. A cell is `{text, isBetter}`. */
export const buildComparisonRows = (reports) => {
  const analyses = reports.map(({ analysis }) => analysis);
  const figureRows = listFigures(...analyses).map((figure) => {
    const values = analyses.map((analysis) => analysis[figure.key]);
    return {
      label: figure.label,
      isPrimary: KEY_FIGURES.includes(figure),
      texts: values.map((value) => figure.formatValue(value)),
      order: compareFigureValues(figure, ...values),
    };
  });

  return [buildResultRow(reports), ...figureRows].map(({ texts, order, ...row }) => ({
    ...row,
    cells: [
      { text: texts[0], isBetter: order < 0 },
      { text: texts[1], isBetter: order > 0 },
    ],
  }));
};

/** Divides the other `sessions` into list sections, the most comparable with `session` first. */
export const groupComparisonCandidates = (session, sessions, eventsById) => {
  const getVenue = (item) => getSessionVenue(item, eventsById.get(item.eventId));
  const venueKey = getVenueKey(getVenue(session));
  const eventSection = { key: 'event', title: 'Same event', data: [] };
  const venueSection = { key: 'venue', title: 'Same venue', data: [] };
  const otherSection = { key: 'other', title: 'Other sessions', data: [] };

  const findSection = (candidate) => {
    if (session.eventId && candidate.eventId === session.eventId) return eventSection;
    return venueKey && getVenueKey(getVenue(candidate)) === venueKey ? venueSection : otherSection;
  };

  for (const candidate of sessions) {
    if (candidate.id !== session.id) findSection(candidate).data.push(candidate);
  }
  return [eventSection, venueSection, otherSection];
};
