import { addDays, getDaysBetween, getIsoWeekday, type IsoDate } from './isoDate';

const FRIDAY = 5;

/** `MM-DD` of the national holidays, and of 31 December, when banks are closed. */
const FIXED_HOLIDAYS = [
  '01-01',
  '04-21',
  '05-01',
  '09-07',
  '10-12',
  '11-02',
  '11-15',
  '11-20',
  '12-25',
  '12-31',
];

const DAYS_FROM_EASTER = {
  carnivalMonday: -48,
  carnivalTuesday: -47,
  goodFriday: -2,
  corpusChristi: 60,
};

export function isBusinessDay(date: IsoDate): boolean {
  return getIsoWeekday(date) <= FRIDAY && !isBankHoliday(date);
}

/** Returns the first business day strictly after `date`. */
export function getNextBusinessDay(date: IsoDate): IsoDate {
  let nextDate = addDays(date, 1);
  while (!isBusinessDay(nextDate)) {
    nextDate = addDays(nextDate, 1);
  }
  return nextDate;
}

function isBankHoliday(date: IsoDate): boolean {
  const easterDate = getEasterDate(Number(date.slice(0, 4)));
  return (
    FIXED_HOLIDAYS.includes(date.slice(5)) ||
    Object.values(DAYS_FROM_EASTER).includes(getDaysBetween(easterDate, date))
  );
}

/** Gregorian computus: Easter is the first Sunday after the ecclesiastical full moon of spring. */
function getEasterDate(year: number): IsoDate {
  const lunarCycleYear = year % 19;
  const century = Math.floor(year / 100);
  const leapYearCorrection = century - Math.floor(century / 4);
  const lunarOrbitCorrection = Math.floor((8 * century + 13) / 25);
  const dayCount = (19 * lunarCycleYear + 15 + leapYearCorrection - lunarOrbitCorrection) % 30;
  const isOneDayEarlier = dayCount === 29 || (dayCount === 28 && lunarCycleYear > 10);
  const fullMoonDate = addDays(`${year}-03-21`, isOneDayEarlier ? dayCount - 1 : dayCount);
  return addDays(fullMoonDate, 7 - (getIsoWeekday(fullMoonDate) % 7));
}
