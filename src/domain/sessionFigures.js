import { formatConsistency, formatLapTime } from '../utils/lapTimes';

const buildTopAverageFigure = (lapCount) => ({
  key: `top${lapCount}AverageMs`,
  label: `Top ${lapCount}`,
  explanation: `The average of your ${lapCount} fastest laps, which shows your pace without mistakes or traffic.`,
  formatValue: formatLapTime,
  minLapCount: lapCount,
});

/**
 * The figures of `analyzeLaps`, in display order. An optional figure is hidden while its value is
 * null; any other shows a dash until the session has `minLapCount` included laps.
 */
const SESSION_FIGURES = [
  {
    key: 'bestMs',
    label: 'Best lap',
    color: 'bestLap',
    explanation: 'Your fastest full lap, leaving out excluded laps and the start from the grid.',
    formatValue: formatLapTime,
    minLapCount: 1,
  },
  {
    key: 'averageMs',
    label: 'Average',
    explanation: 'The time of your included laps, divided by how many there are.',
    formatValue: formatLapTime,
    minLapCount: 1,
  },
  {
    key: 'medianMs',
    label: 'Median',
    explanation: 'Your typical lap: half of the included laps were faster, and half were slower.',
    formatValue: formatLapTime,
    minLapCount: 1,
  },
  {
    key: 'consistencyPercent',
    label: 'Consistency',
    explanation:
      'How close your included laps stay to their average, where 100% means that every lap took the same time.',
    formatValue: formatConsistency,
    minLapCount: 2,
    isHigherBetter: true,
  },
  {
    key: 'idealGapMs',
    label: 'Ideal gap',
    explanation:
      'Your average minus your best lap: what you would gain per lap if every lap were your best.',
    formatValue: formatLapTime,
    minLapCount: 1,
  },
  buildTopAverageFigure(5),
  { ...buildTopAverageFigure(10), isOptional: true },
  { ...buildTopAverageFigure(15), isOptional: true },
  {
    key: 'best3ConsecutiveMs',
    label: 'Best 3 consecutive',
    explanation: 'The total time of your fastest three included laps in a row.',
    formatValue: formatLapTime,
    isOptional: true,
  },
  {
    key: 'allLapsConsistencyPercent',
    label: 'Consistency of all laps',
    explanation:
      'Your consistency with the excluded laps counted too, which is the figure on the official sheet.',
    formatValue: formatConsistency,
    isHigherBetter: true,
    isOptional: true,
    requiresExcludedLap: true,
  },
];

export const getFigure = (key) => SESSION_FIGURES.find((figure) => figure.key === key);

export const KEY_FIGURES = ['bestMs', 'averageMs', 'consistencyPercent'].map(getFigure);

const hasValue = (analysis, { key, requiresExcludedLap }) =>
  analysis[key] !== null && (!requiresExcludedLap || analysis.excludedLapCount > 0);

/** Lists the figures to show for one analysis, or for several side by side. */
export const listFigures = (...analyses) =>
  SESSION_FIGURES.filter(
    (figure) => !figure.isOptional || analyses.some((analysis) => hasValue(analysis, figure)),
  );

/** Negative when `first` is better. Zero when a value is missing or both are displayed alike. */
export const compareFigureValues = ({ formatValue, isHigherBetter }, first, second) => {
  if (first === null || second === null || formatValue(first) === formatValue(second)) return 0;
  return isHigherBetter ? second - first : first - second;
};
