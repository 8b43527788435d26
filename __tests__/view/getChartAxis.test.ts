import { getChartAxis } from '../../src/view/screens/performance/getChartAxis';

it.each([
  [0, 100, 1],
  [100, 100, 1],
  [90_000, 50_000, 2],
  [184_640, 50_000, 4],
  [400_000, 100_000, 4],
  [400_001, 200_000, 3],
  [999_999_999, 500_000_000, 2],
])('fits %i cents in steps of %i over %i sections', (maxCents, stepCents, sectionCount) => {
  expect(getChartAxis(maxCents)).toEqual({ stepCents, sectionCount });
});
