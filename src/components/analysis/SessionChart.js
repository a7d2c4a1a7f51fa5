import { useMemo } from 'react';

import { BEST_LAP_ITEM, convertLapRowToPoint, LAP_NUMBER_AXIS, LAP_TIME_AXIS } from './lapChart';
import Card from '../cards/Card';
import ChartLegend from '../charts/ChartLegend';
import LineChart from '../charts/LineChart';

const AVERAGE_ITEM = { label: 'Average', color: 'secondaryText', isDashed: true, isThin: true };
const EXCLUDED_ITEM = { label: 'Excluded', color: 'primary', isDot: true, isHollow: true };

const SessionChart = ({ lapRows, analysis: { averageMs, excludedLapCount } }) => {
  const series = useMemo(
    () => [{ color: 'primary', points: lapRows.map(convertLapRowToPoint) }],
    [lapRows],
  );
  const includedLapItems = averageMs === null ? [] : [BEST_LAP_ITEM, AVERAGE_ITEM];

  return (
    <Card>
      <ChartLegend items={[...includedLapItems, excludedLapCount > 0 && EXCLUDED_ITEM]} />
      <LineChart
        label="Lap time chart"
        series={series}
        xAxis={LAP_NUMBER_AXIS}
        yAxis={LAP_TIME_AXIS}
        referenceY={averageMs}
      />
    </Card>
  );
};

export default SessionChart;
