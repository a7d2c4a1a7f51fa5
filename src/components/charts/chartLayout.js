import { extent, greatest, groups, least, max } from 'd3-array';
import { scaleLinear } from 'd3-scale';

export const CHART_HEIGHT = 168;
export const EXCLUDED_POINT_Y = 9;

const PLOT_TOP = 8;
const PLOT_TOP_BELOW_EXCLUDED = 26;
const PLOT_BOTTOM = CHART_HEIGHT - 26;
// Keeps the first and last points inside the grid lines.
const POINT_INSET = 9;
const AXIS_CHARACTER_WIDTH = 6;
const AXIS_LABEL_GAP = 8;
const X_TICK_GAP = 18;
const Y_TICK_COUNT = 4;

/** Pads the range of `values`, also when they are all equal. */
const computeValueDomain = (values) => {
  const [minimum = 0, maximum = 0] = extent(values);
  const padding = Math.max(0.12 * (maximum - minimum), 0.005 * Math.abs(maximum));
  return [minimum - padding, maximum + padding];
};

const estimateLabelWidth = (labels) =>
  AXIS_CHARACTER_WIDTH * (max(labels, (label) => label.length) ?? 0);

/** Returns as many ticks as fit, each moved inward if its label would be clipped. */
const buildXTicks = (xScale, { getTicks, formatTick }, width) => {
  const [firstX, lastX] = xScale.domain();
  const [left, right] = xScale.range();
  const labelWidth = estimateLabelWidth([firstX, lastX].map(formatTick));
  const intervalCount = Math.max(1, Math.floor((right - left) / (1.5 * labelWidth + X_TICK_GAP)));
  return getTicks(firstX, lastX, intervalCount).map((x) => ({
    offset: Math.min(xScale(x), width - labelWidth / 2),
    label: formatTick(x),
  }));
};

/** Computes scales and ticks for `points`, of which only the included ones determine the y axis. */
export const buildChartLayout = ({ points, width, xAxis, yAxis }) => {
  const includedValues = points.filter((point) => !point.isExcluded).map(({ y }) => y);
  const plotTop = includedValues.length < points.length ? PLOT_TOP_BELOW_EXCLUDED : PLOT_TOP;
  const yScale = scaleLinear(computeValueDomain(includedValues), [PLOT_BOTTOM, plotTop]);
  const yTicks = (includedValues.length > 0 ? yScale.ticks(Y_TICK_COUNT) : []).map((y) => ({
    offset: yScale(y),
    label: yAxis.formatTick(y),
  }));
  const plotLeft = estimateLabelWidth(yTicks.map(({ label }) => label)) + AXIS_LABEL_GAP;
  const xScale = scaleLinear(
    extent(points, ({ x }) => x),
    [plotLeft + POINT_INSET, width - POINT_INSET],
  );

  return {
    width,
    plotLeft,
    plotBottom: PLOT_BOTTOM,
    xScale,
    yScale,
    xTicks: buildXTicks(xScale, xAxis, width),
    yTicks,
  };
};

/** Keeps the lowest and the highest point of each column of the plot, so no spike disappears. */
export const downsamplePoints = (points, xScale) =>
  groups(points, ({ x }) => Math.round(xScale(x) / 2)).flatMap(([, columnPoints]) => {
    const lowestPoint = least(columnPoints, ({ y }) => y);
    const highestPoint = greatest(columnPoints, ({ y }) => y);
    return columnPoints.filter((point) => point === lowestPoint || point === highestPoint);
  });
