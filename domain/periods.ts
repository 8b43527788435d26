import { addDays, addMonths, getEndOfMonth, getStartOfMonth, type IsoDate } from './isoDate';

export const PERIOD_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

/** Both dates are inclusive. */
export interface DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

/** A preset or dates. Without either it selects all time. */
export interface PeriodFilter extends Partial<DateRange> {
  period?: PeriodPreset;
}

export function getMonthRange(date: IsoDate): DateRange {
  return { startDate: getStartOfMonth(date), endDate: getEndOfMonth(date) };
}

export function getPresetRange(preset: PeriodPreset, today: IsoDate): DateRange {
  switch (preset) {
    case 'today':
      return { startDate: today, endDate: today };
    case 'yesterday':
      return { startDate: addDays(today, -1), endDate: addDays(today, -1) };
    case 'last7Days':
      return { startDate: addDays(today, -6), endDate: today };
    case 'last30Days':
      return { startDate: addDays(today, -29), endDate: today };
    case 'thisMonth':
      return { startDate: getStartOfMonth(today), endDate: today };
    case 'lastMonth':
      return getMonthRange(addMonths(today, -1));
  }
}

/** Returns undefined for a filter that lacks a bound. */
export function getFilterRange(
  { period, startDate, endDate }: PeriodFilter,
  today: IsoDate,
): DateRange | undefined {
  if (period) {
    return getPresetRange(period, today);
  }
  return startDate && endDate ? { startDate, endDate } : undefined;
}
