import { range } from 'd3-array';
import { useMemo, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';

import { LAP_TIME_AXIS } from './lapChart';
import { getFigure } from '../../domain/sessionFigures';
import { selectBestLapMs, selectSessionAnalysis } from '../../store/sessionSelectors';
import { formatShortDate } from '../../utils/dates';
import { formatConsistency } from '../../utils/lapTimes';
import { formatCount, joinDetails } from '../../utils/text';
import Card from '../cards/Card';
import ChartLegend from '../charts/ChartLegend';
import LineChart from '../charts/LineChart';
import ChipGroup from '../ui/ChipGroup';
import Notice from '../ui/Notice';

const PERCENT_AXIS = { formatTick: (percent) => `${percent}%`, formatValue: formatConsistency };

const Y_AXES = {
  bestMs: LAP_TIME_AXIS,
  top5AverageMs: LAP_TIME_AXIS,
  consistencyPercent: PERCENT_AXIS,
};

const FIGURE_OPTIONS = Object.keys(Y_AXES).map((key) => ({
  value: key,
  label: getFigure(key).label,
}));

const PERSONAL_BEST_ITEM = { label: 'New best', color: 'bestLap', isDot: true };

const selectFigureValue = (state, sessionId, figureKey) =>
  figureKey === 'bestMs'
    ? selectBestLapMs(state, sessionId)
    : selectSessionAnalysis(state, sessionId)[figureKey];

/** Spreads ticks from the oldest session to the newest, so that both dates are shown. */
const getSessionTicks = (firstX, lastX, intervalCount) => {
  const step = (lastX - firstX) / intervalCount;
  return [...new Set(range(intervalCount + 1).map((index) => Math.round(firstX + index * step)))];
};

/** `sessions` are newest first, so a session's x is its negated index. */
const buildSessionAxis = (sessions) => ({
  getTicks: getSessionTicks,
  formatTick: (x) => formatShortDate(sessions[-x].startedAt),
  formatValue: (x) => joinDetails(formatShortDate(sessions[-x].startedAt), sessions[-x].label),
});

/** Charts a chosen figure over `sessions`. `gainsMs` comes from `computePersonalBestGains`. */
const ProgressChart = ({ sessions, gainsMs }) => {
  const [figureKey, setFigureKey] = useState('bestMs');
  const figure = getFigure(figureKey);
  const values = useSelector(
    (state) => sessions.map(({ id }) => selectFigureValue(state, id, figureKey)),
    shallowEqual,
  );
  const xAxis = useMemo(() => buildSessionAxis(sessions), [sessions]);
  const series = useMemo(() => {
    const points = values
      .map((y, index) => ({ x: -index, y, isBest: figureKey === 'bestMs' && gainsMs[index] > 0 }))
      .filter(({ y }) => y !== null)
      .reverse();
    return [{ color: 'primary', points }];
  }, [values, figureKey, gainsMs]);
  const [{ points }] = series;

  return (
    <>
      <ChipGroup
        label="Figure"
        options={FIGURE_OPTIONS}
        value={figureKey}
        onChange={setFigureKey}
      />
      {points.length === 0 ? (
        <Notice tone="info">
          {`This figure needs a session with at least ${formatCount(figure.minLapCount, 'included lap')}.`}
        </Notice>
      ) : (
        <Card>
          <ChartLegend
            items={[
              { label: `${figure.label} per session`, color: 'primary' },
              points.some((point) => point.isBest) && PERSONAL_BEST_ITEM,
            ]}
          />
          <LineChart
            label={`${figure.label} chart`}
            series={series}
            xAxis={xAxis}
            yAxis={Y_AXES[figureKey]}
          />
        </Card>
      )}
    </>
  );
};

export default ProgressChart;
