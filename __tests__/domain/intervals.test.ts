import { getPreviousRange, listIntervals } from '../../domain/intervals';

it('lists weeks from Monday, and ends the last one with the range', () => {
  expect(listIntervals({ startDate: '2026-12-28', endDate: '2027-01-08' }, 'week')).toEqual([
    { startDate: '2026-12-28', endDate: '2027-01-03' },
    { startDate: '2027-01-04', endDate: '2027-01-08' },
  ]);
});

it.each([
  ['2027-02-10', '2027-01-10'],
  ['2027-02-28', '2027-01-31'],
])('compares February up to %s with January up to %s', (endDate, expectedEndDate) => {
  expect(getPreviousRange({ startDate: '2027-02-01', endDate }, 'month', 1)).toEqual({
    startDate: '2027-01-01',
    endDate: expectedEndDate,
  });
});
