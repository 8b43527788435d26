import { useTranslation } from 'react-i18next';
import { getBusinessDate, getStartOfMonth } from '../../domain/isoDate';
import type { DateRange } from '../../domain/periods';
import { useFormatters } from './useFormatters';

/** Formats a range as `January 2 to 8`, with years only when it leaves the current one. */
export function useDateRangeFormatter(): (range: DateRange) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return ({ startDate, endDate }) => {
    const currentYear = getBusinessDate(new Date()).slice(0, 4);
    const isCurrentYear = startDate.startsWith(currentYear) && endDate.startsWith(currentYear);
    if (startDate === endDate) {
      return formatDate(startDate, isCurrentYear ? 'dayMonth' : 'long');
    }
    if (isCurrentYear && getStartOfMonth(startDate) === getStartOfMonth(endDate)) {
      return t('period.rangeInMonth', {
        month: formatDate(startDate, 'month'),
        startDay: Number(startDate.slice(8)),
        endDay: Number(endDate.slice(8)),
      });
    }
    const style = isCurrentYear ? 'dayMonth' : 'numeric';
    return t('period.range', {
      start: formatDate(startDate, style),
      end: formatDate(endDate, style),
    });
  };
}
