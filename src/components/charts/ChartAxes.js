import { G, Line } from 'react-native-svg';

import ChartLabel from './ChartLabel';
import { CHART_HEIGHT } from './chartLayout';
import { useTheme } from '../../contexts/ThemeContext';

const ChartAxes = ({ layout: { width, plotLeft, xTicks, yTicks } }) => {
  const { colors } = useTheme();

  return (
    <G>
      {yTicks.map(({ offset, label }) => (
        <G key={offset}>
          <Line x1={plotLeft} x2={width} y1={offset} y2={offset} stroke={colors.border} />
          <ChartLabel x={plotLeft - 6} y={offset} textAnchor="end">
            {label}
          </ChartLabel>
        </G>
      ))}
      {xTicks.map(({ offset, label }) => (
        <ChartLabel key={offset} x={offset} y={CHART_HEIGHT - 9} textAnchor="middle">
          {label}
        </ChartLabel>
      ))}
    </G>
  );
};

export default ChartAxes;
