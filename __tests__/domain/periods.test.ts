import { getPresetRange } from '../../domain/periods';

it.each([
  ['today', '2027-03-31', '2027-03-31'],
  ['yesterday', '2027-03-30', '2027-03-30'],
  ['last7Days', '2027-03-25', '2027-03-31'],
  ['last30Days', '2027-03-02', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-03-31'],
  ['lastMonth', '2027-02-01', '2027-02-28'],
] as const)('on 31 March, %s is from %s to %s', (preset, startDate, endDate) => {
  expect(getPresetRange(preset, '2027-03-31')).toEqual({ startDate, endDate });
});
