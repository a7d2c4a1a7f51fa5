import { line } from 'd3-shape';
import { memo } from 'react';
import { G } from 'react-native-svg';

import { downsamplePoints, EXCLUDED_POINT_Y } from './chartLayout';
import { ChartDot, ChartLine } from './ChartMarks';

// Below this distance between points, their dots would hide the line.
const MIN_DOT_SPACING = 7;
const MIN_THICK_LINE_SPACING = 3;

/** The line through a series' included points, with its excluded points on the top edge. */
const ChartSeries = ({ series: { points, color, isDashed }, layout: { xScale, yScale } }) => {
  const selectPoints = (predicate) => downsamplePoints(points.filter(predicate), xScale);
  const linePoints = selectPoints((point) => !point.isExcluded);
  const pointSpacing = xScale(1) - xScale(0);
  const hasDots = linePoints.length === 1 || pointSpacing >= MIN_DOT_SPACING;
  const buildPath = line(
    ({ x }) => xScale(x),
    ({ y }) => yScale(y),
  );

  return (
    <G>
      {linePoints.length > 1 && (
        <ChartLine
          path={buildPath(linePoints)}
          color={color}
          isDashed={isDashed}
          isThin={pointSpacing < MIN_THICK_LINE_SPACING}
        />
      )}
      {hasDots &&
        linePoints.map(({ x, y }) => (
          <ChartDot key={x} x={xScale(x)} y={yScale(y)} radius={2.25} color={color} />
        ))}
      {selectPoints((point) => point.isExcluded).map(({ x }) => (
        <ChartDot key={x} x={xScale(x)} y={EXCLUDED_POINT_Y} radius={4} color={color} isHollow />
      ))}
      {selectPoints((point) => point.isBest).map(({ x, y }) => (
        <G key={x}>
          <ChartDot x={xScale(x)} y={yScale(y)} radius={7} color="surface" />
          <ChartDot x={xScale(x)} y={yScale(y)} radius={5} color="bestLap" />
        </G>
      ))}
    </G>
  );
};

export default memo(ChartSeries);
