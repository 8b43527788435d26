import { DateTime } from 'luxon';
import { addDays, BUSINESS_TIME_ZONE, type IsoDate } from '../../domain/isoDate';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** Returns the first instant of `date` in the business time zone. */
export function getStartOfDay(date: IsoDate): Date {
  return DateTime.fromISO(date, { zone: BUSINESS_TIME_ZONE }).toJSDate();
}

/** Returns the exclusive upper bound of `date` in the business time zone. */
export function getStartOfNextDay(date: IsoDate): Date {
  return getStartOfDay(addDays(date, 1));
}
