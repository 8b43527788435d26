import { addIntervals, getIntervalStart, type Interval } from '../../../domain/intervals';
import { addDays, type IsoDate } from '../../../domain/isoDate';
import type { DateRange } from '../../../domain/periods';

const INTERVALS_PER_CHART: Record<Interval, number> = { day: 7, week: 6, month: 12 };

/** Page 0 ends today, and each higher `pageIndex` ends the day before the previous one starts. */
export function getChartRange(interval: Interval, pageIndex: number, today: IsoDate): DateRange {
  const intervalCount = INTERVALS_PER_CHART[interval];
  const currentStartDate = getIntervalStart(today, interval);
  const nextStartDate = addIntervals(currentStartDate, interval, 1 - pageIndex * intervalCount);
  return {
    startDate: addIntervals(nextStartDate, interval, -intervalCount),
    endDate: pageIndex === 0 ? today : addDays(nextStartDate, -1),
  };
}
