import Svg from 'react-native-svg';

import ChartAxes from './ChartAxes';
import ChartLabel from './ChartLabel';
import { CHART_HEIGHT, EXCLUDED_POINT_Y } from './chartLayout';
import { ChartDot, ChartLine } from './ChartMarks';
import ChartSeries from './ChartSeries';

const EXCLUDED_LABEL_GAP = 9;

/** Labels an excluded point when it is the only one. Labels of several points would overlap. */
const ExcludedPointLabel = ({ series, layout, yAxis }) => {
  const excludedPoints = series.flatMap(({ points }) => points.filter((point) => point.isExcluded));
  if (excludedPoints.length !== 1) return null;
  const [{ x, y }] = excludedPoints;
  const offset = layout.xScale(x);
  const isInLeftHalf = offset < layout.width / 2;

  return (
    <ChartLabel
      x={isInLeftHalf ? offset + EXCLUDED_LABEL_GAP : offset - EXCLUDED_LABEL_GAP}
      y={EXCLUDED_POINT_Y}
      textAnchor={isInLeftHalf ? 'start' : 'end'}
    >
      {`${yAxis.formatValue(y)} excluded`}
    </ChartLabel>
  );
};

const ChartPlot = ({ series, layout, yAxis, referenceY, selectedPoints }) => {
  const { width, plotLeft, plotBottom, xScale, yScale } = layout;

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <ChartAxes layout={layout} />
      {referenceY !== null && (
        <ChartLine
          path={`M${plotLeft} ${yScale(referenceY)}H${width}`}
          color="secondaryText"
          isDashed
          isThin
        />
      )}
      {selectedPoints.length > 0 ? (
        <ChartLine
          path={`M${xScale(selectedPoints[0].x)} 0V${plotBottom}`}
          color="secondaryText"
          isThin
        />
      ) : (
        <ExcludedPointLabel series={series} layout={layout} yAxis={yAxis} />
      )}
      {series.map((item, index) => (
        <ChartSeries key={index} series={item} layout={layout} />
      ))}
      {selectedPoints.map(({ x, y, color, isExcluded, isBest }, index) => (
        <ChartDot
          key={index}
          x={xScale(x)}
          y={isExcluded ? EXCLUDED_POINT_Y : yScale(y)}
          radius={5}
          color={isBest ? 'bestLap' : color}
          isHollow={isExcluded}
        />
      ))}
    </Svg>
  );
};

export default ChartPlot;
