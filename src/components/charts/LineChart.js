import { bisectCenter, sort } from 'd3-array';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { buildChartLayout, CHART_HEIGHT } from './chartLayout';
import ChartPlot from './ChartPlot';
import ChartTooltip from './ChartTooltip';
import { joinDetails } from '../../utils/text';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns each series' point at `x`, with its color and its text for the tooltip. */
const findPointsAt = (series, x, yAxis) =>
  series.flatMap(({ label, color, points }) =>
    points
      .filter((point) => point.x === x)
      .map((point) => ({
        ...point,
        color,
        value: yAxis.formatValue(point.y),
        note: joinDetails(label, point.isExcluded && 'excluded'),
      })),
  );

/**
 * A line chart on which a touch, a drag or a screen reader's swipe selects a point.
 *
 * `series` is `[{label?, color, isDashed?, points}]`, with at least one point in all. A point is
 * `{x, y, isExcluded?, isBest?}`, in ascending order of its integer `x`. `xAxis` and `yAxis` are
 * `{formatTick, formatValue}`, and `xAxis` also has `getTicks(firstX, lastX, intervalCount)`.
 * `referenceY` adds a dashed horizontal line.
 */
const LineChart = ({ label, series, xAxis, yAxis, referenceY = null }) => {
  const [width, setWidth] = useState(0);
  const [selectedX, setSelectedX] = useState(null);
  const previousSelectionRef = useRef(null);
  const points = useMemo(() => series.flatMap((item) => item.points), [series]);
  const xValues = useMemo(() => sort(new Set(points.map(({ x }) => x))), [points]);
  const layout = useMemo(
    () => buildChartLayout({ points, width, xAxis, yAxis }),
    [points, width, xAxis, yAxis],
  );

  const selectedIndex = xValues.indexOf(selectedX);
  const hasSelection = selectedIndex >= 0;
  const selectedPoints = findPointsAt(series, selectedX, yAxis);
  const selectionText = hasSelection
    ? joinDetails(
        xAxis.formatValue(selectedX),
        ...selectedPoints.flatMap(({ value, note }) => [value, note]),
      )
    : 'No point selected';

  const selectNearestPoint = ({ nativeEvent: { locationX } }) => {
    setSelectedX(xValues[bisectCenter(xValues, layout.xScale.invert(locationX))]);
  };

  const handleTouchStart = (event) => {
    previousSelectionRef.current = selectedX;
    selectNearestPoint(event);
  };

  // A second touch on the selected point closes its tooltip.
  const handleTouchEnd = () => {
    const previousX = previousSelectionRef.current;
    setSelectedX((x) => (x === previousX ? null : x));
  };

  const handleAccessibilityAction = ({ nativeEvent: { actionName } }) => {
    const step = actionName === 'increment' ? 1 : -1;
    setSelectedX(xValues[selectedIndex + step] ?? selectedX);
  };

  return (
    <View
      accessible
      // On iOS, role="slider" sets no trait, and VoiceOver would send no increment.
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={xValues.length}
      aria-valuenow={selectedIndex + 1}
      aria-valuetext={selectionText}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      style={styles.chart}
      onAccessibilityAction={handleAccessibilityAction}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={handleTouchStart}
      onResponderMove={selectNearestPoint}
      onResponderRelease={handleTouchEnd}
      // The list has taken over the touch to scroll.
      onResponderTerminate={() => setSelectedX(null)}
    >
      {width > 0 && (
        <View aria-hidden style={styles.content}>
          <ChartPlot
            series={series}
            layout={layout}
            yAxis={yAxis}
            referenceY={referenceY}
            selectedPoints={selectedPoints}
          />
          {hasSelection && (
            <ChartTooltip
              title={xAxis.formatValue(selectedX)}
              lines={selectedPoints}
              offset={layout.xScale(selectedX)}
              chartWidth={width}
            />
          )}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, userSelect: 'none' },
  // A touch's `locationX` is relative to the view that it hits, which must be the chart itself.
  content: { flex: 1, pointerEvents: 'none' },
});

export default LineChart;
