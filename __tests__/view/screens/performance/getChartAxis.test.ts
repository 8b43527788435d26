import { getChartAxis, getSeriesAxis } from '../../../../src/view/screens/performance/getChartAxis';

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

it('fits the axis to a single sale', () => {
  expect(getSeriesAxis([0, 0, 28_990])).toEqual({ stepCents: 10_000, sectionCount: 3 });
});

it('leaves out a day that is 100 times the others', () => {
  expect(getSeriesAxis([40_000, 4_000_000, 30_000])).toEqual({
    stepCents: 20_000,
    sectionCount: 3,
  });
});
