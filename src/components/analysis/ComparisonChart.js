import { useMemo } from 'react';

import { BEST_LAP_ITEM, convertLapRowToPoint, LAP_NUMBER_AXIS, LAP_TIME_AXIS } from './lapChart';
import { buildLapRows } from '../../domain/lapRows';
import { getComparisonNames } from '../../domain/sessionComparison';
import Card from '../cards/Card';
import ChartLegend from '../charts/ChartLegend';
import LineChart from '../charts/LineChart';

const LINE_STYLES = [{ color: 'primary' }, { color: 'slower', isDashed: true }];

const buildSeries = (reports) => {
  const names = getComparisonNames(reports);
  return reports.map(({ session, laps, analysis }, index) => ({
    ...LINE_STYLES[index],
    label: names[index],
    points: buildLapRows(session, laps, analysis).map(convertLapRowToPoint),
  }));
};

/** Renders nothing when neither session has a lap. */
const ComparisonChart = ({ reports }) => {
  const series = useMemo(() => buildSeries(reports), [reports]);
  if (series.every(({ points }) => points.length === 0)) return null;

  return (
    <Card>
      <ChartLegend items={[...series, BEST_LAP_ITEM]} />
      <LineChart
        label="Lap time chart of both sessions"
        series={series}
        xAxis={LAP_NUMBER_AXIS}
        yAxis={LAP_TIME_AXIS}
      />
    </Card>
  );
};

export default ComparisonChart;
