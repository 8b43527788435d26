import {
  addDays,
  addMonths,
  getBusinessDate,
  getDaysBetween,
  getEndOfMonth,
  getStartOfMonth,
  getStartOfWeek,
} from '../../domain/isoDate';

it.each([
  ['2027-06-01T02:59:59.999Z', '2027-05-31'],
  ['2027-06-01T03:00:00.000Z', '2027-06-01'],
  ['2028-01-01T01:00:00.000Z', '2027-12-31'],
])('gives %s the São Paulo date %s', (instant, expectedDate) => {
  expect(getBusinessDate(new Date(instant))).toBe(expectedDate);
});

it.each([
  ['2027-12-30', 3, '2028-01-02'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-03-01', -1, '2027-02-28'],
])('moves %s by %i days to %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

it.each([
  ['2027-11-15', 3, '2028-02-15'],
  ['2027-01-31', 1, '2027-02-28'],
  ['2028-03-31', -1, '2028-02-29'],
  ['2028-02-29', -12, '2027-02-28'],
])('moves %s by %i months to %s', (date, monthCount, expectedDate) => {
  expect(addMonths(date, monthCount)).toBe(expectedDate);
});

it.each([
  ['2027-05-10', '2027-05-10', 0],
  ['2028-01-01', '2029-01-01', 366],
  ['2027-05-10', '2027-05-03', -7],
])('counts the days from %s to %s as %i', (startDate, endDate, expectedCount) => {
  expect(getDaysBetween(startDate, endDate)).toBe(expectedCount);
});

it.each([
  ['2027-03-01', '2027-03-01'],
  ['2027-03-07', '2027-03-01'],
  ['2027-01-01', '2026-12-28'],
])('starts the week of %s on Monday %s', (date, expectedDate) => {
  expect(getStartOfWeek(date)).toBe(expectedDate);
});

it('starts a month on its first day', () => {
  expect(getStartOfMonth('2027-08-19')).toBe('2027-08-01');
});

it.each([
  ['2027-12-31', '2027-12-31'],
  ['2027-02-10', '2027-02-28'],
  ['2028-02-10', '2028-02-29'],
])('ends the month of %s on %s', (date, expectedDate) => {
  expect(getEndOfMonth(date)).toBe(expectedDate);
});
