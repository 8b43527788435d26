import { getNextBusinessDay, isBusinessDay } from '../../domain/businessDays';

describe('isBusinessDay', () => {
  it.each([
    ['a Saturday', '2029-03-10'],
    ['a Sunday', '2029-03-11'],
    ['1 January', '2029-01-01'],
    ['Carnival Monday', '2029-02-12'],
    ['Carnival Tuesday', '2029-02-13'],
    ['Good Friday', '2029-03-30'],
    ['21 April', '2031-04-21'],
    ['1 May', '2029-05-01'],
    ['Corpus Christi', '2029-05-31'],
    ['7 September', '2029-09-07'],
    ['12 October', '2029-10-12'],
    ['2 November', '2029-11-02'],
    ['15 November', '2029-11-15'],
    ['20 November', '2029-11-20'],
    ['25 December', '2029-12-25'],
    ['31 December', '2029-12-31'],
    ['the latest possible Good Friday', '2038-04-23'],
    ['Good Friday when the full moon moves from 18 to 17 April', '2049-04-16'],
    ['Good Friday when the full moon moves from 19 to 18 April', '2076-04-17'],
  ])('is false on %s', (_description, date) => {
    expect(isBusinessDay(date)).toBe(false);
  });

  it.each([
    ['a Friday', '2029-03-09'],
    ['Ash Wednesday', '2029-02-14'],
    ['a state holiday', '2029-07-09'],
    ['24 December', '2029-12-24'],
  ])('is true on %s', (_description, date) => {
    expect(isBusinessDay(date)).toBe(true);
  });
});

describe('getNextBusinessDay', () => {
  it.each([
    ['the given business day', '2029-03-06', '2029-03-07'],
    ['a weekend', '2029-03-09', '2029-03-12'],
    ['a weekend followed by Carnival', '2029-02-09', '2029-02-14'],
    ['the holidays at the end of the year', '2029-12-28', '2030-01-02'],
  ])('skips %s', (_description, date, expectedDate) => {
    expect(getNextBusinessDay(date)).toBe(expectedDate);
  });
});
