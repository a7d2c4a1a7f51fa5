import { LAP_NUMBER_AXIS, LAP_TIME_AXIS } from '../../src/components/analysis/lapChart';
import { buildChartLayout, downsamplePoints } from '../../src/components/charts/chartLayout';

const buildPoints = (values) => values.map((y, index) => ({ x: index + 1, y }));

const buildLayout = (points) =>
  buildChartLayout({ points, width: 320, xAxis: LAP_NUMBER_AXIS, yAxis: LAP_TIME_AXIS });

const getLabels = (ticks) => ticks.map(({ label }) => label);

test('fits the y axis to the included points', () => {
  const points = [...buildPoints([19_200, 21_900]), { x: 3, y: 60_000, isExcluded: true }];

  expect(getLabels(buildLayout(points).yTicks)).toEqual(['19s', '20s', '21s', '22s']);
});

test('centers a single point', () => {
  const { xScale, yScale } = buildLayout(buildPoints([20_000]));

  expect([xScale(1), yScale(20_000)]).toEqual([182, 75]);
});

test('has no y ticks when every point is excluded', () => {
  expect(buildLayout([{ x: 1, y: 20_000, isExcluded: true }]).yTicks).toEqual([]);
});

test('puts x ticks on whole numbers only', () => {
  expect(getLabels(buildLayout(buildPoints([20_000, 21_000])).xTicks)).toEqual(['1', '2']);
});

describe('downsamplePoints of 5,000 points', () => {
  const values = Array.from({ length: 5000 }, (_, index) => 20_000 + (index % 7));
  const points = buildPoints(values.with(1234, 35_000).with(1235, 18_000));
  const keptPoints = downsamplePoints(points, buildLayout(points).xScale);

  test('keeps fewer points than the chart is wide', () => {
    expect(keptPoints.length).toBeLessThan(320);
  });

  test('keeps the extremes', () => {
    expect(keptPoints.map(({ y }) => y)).toEqual(expect.arrayContaining([35_000, 18_000]));
  });
});
