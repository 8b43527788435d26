/** A calendar date as `YYYY-MM-DD`. Two values compare correctly as strings. */
export type IsoDate = string;

export const BUSINESS_TIME_ZONE = 'America/Sao_Paulo';

const MILLISECONDS_PER_DAY = 86_400_000;

// Constructing a formatter costs far more than calling it.
const businessDateFormatter = new Intl.DateTimeFormat('en-US', {
  timeZone: BUSINESS_TIME_ZONE,
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

/** Returns the date of `instant` in America/Sao_Paulo, whatever the zone of the process. */
export function getBusinessDate(instant: Date): IsoDate {
  const [month, day, year] = businessDateFormatter.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const utcDate = toUtcDate(date);
  utcDate.setUTCDate(utcDate.getUTCDate() + dayCount);
  return toIsoDate(utcDate);
}

/** Clamps the day to the length of the target month: 31 January plus one month is 28 February. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const utcDate = toUtcDate(date);
  const dayOfMonth = utcDate.getUTCDate();
  // Day 0 of a month is the last day of the month before it.
  utcDate.setUTCMonth(utcDate.getUTCMonth() + monthCount + 1, 0);
  utcDate.setUTCDate(Math.min(dayOfMonth, utcDate.getUTCDate()));
  return toIsoDate(utcDate);
}

/** Returns 0 for equal dates, and a negative count when `endDate` is before `startDate`. */
export function getDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return (toUtcDate(endDate).getTime() - toUtcDate(startDate).getTime()) / MILLISECONDS_PER_DAY;
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(date: IsoDate): number {
  return toUtcDate(date).getUTCDay() || 7;
}

/** Returns the Monday of the week that contains `date`. */
export function getStartOfWeek(date: IsoDate): IsoDate {
  return addDays(date, 1 - getIsoWeekday(date));
}

export function getStartOfMonth(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

export function getEndOfMonth(date: IsoDate): IsoDate {
  return addDays(addMonths(getStartOfMonth(date), 1), -1);
}

function toUtcDate(date: IsoDate): Date {
  return new Date(`${date}T00:00:00Z`);
}

function toIsoDate(utcDate: Date): IsoDate {
  return utcDate.toISOString().slice(0, 10);
}
