import {
  addDays,
  addMonths,
  getEndOfMonth,
  getStartOfMonth,
  getStartOfWeek,
  type IsoDate,
} from './isoDate';
import type { DateRange } from './periods';

export const INTERVALS = ['day', 'week', 'month'] as const;
export type Interval = (typeof INTERVALS)[number];

export function getIntervalStart(date: IsoDate, interval: Interval): IsoDate {
  if (interval === 'day') {
    return date;
  }
  return interval === 'week' ? getStartOfWeek(date) : getStartOfMonth(date);
}

export function addIntervals(date: IsoDate, interval: Interval, intervalCount: number): IsoDate {
  if (interval === 'month') {
    return addMonths(date, intervalCount);
  }
  return addDays(date, interval === 'week' ? 7 * intervalCount : intervalCount);
}

/** Returns each calendar interval that `range` touches. The last one ends with `range`. */
export function listIntervals(range: DateRange, interval: Interval): DateRange[] {
  const intervals: DateRange[] = [];
  let startDate = getIntervalStart(range.startDate, interval);
  while (startDate <= range.endDate) {
    const nextStartDate = addIntervals(startDate, interval, 1);
    const endDate = nextStartDate > range.endDate ? range.endDate : addDays(nextStartDate, -1);
    intervals.push({ startDate, endDate });
    startDate = nextStartDate;
  }
  return intervals;
}

/** Moves `range` back by `intervalCount`, so part of a week or month is compared with the same part. */
export function getPreviousRange(
  range: DateRange,
  interval: Interval,
  intervalCount: number,
): DateRange {
  const startDate = addIntervals(range.startDate, interval, -intervalCount);
  const endDate = addIntervals(range.endDate, interval, -intervalCount);
  const endsWithMonth = interval === 'month' && range.endDate === getEndOfMonth(range.endDate);
  return { startDate, endDate: endsWithMonth ? getEndOfMonth(endDate) : endDate };
}
