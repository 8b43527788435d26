import { getChartRange } from '../../../src/hooks/sales/getChartRange';

it.each([
  ['day', 0, '2027-01-02', '2027-01-08'],
  ['day', 1, '2026-12-26', '2027-01-01'],
  ['week', 0, '2026-11-30', '2027-01-08'],
  ['week', 1, '2026-10-19', '2026-11-29'],
  ['month', 0, '2026-02-01', '2027-01-08'],
  ['month', 1, '2025-02-01', '2026-01-31'],
] as const)('by %s, page %i is from %s to %s', (interval, pageIndex, startDate, endDate) => {
  expect(getChartRange(interval, pageIndex, '2027-01-08')).toEqual({ startDate, endDate });
});
