import { useTranslation } from 'react-i18next';
import { getBusinessDate, getDaysBetween, type IsoDate } from '../../../domain/isoDate';
import { useFormatters } from '../useFormatters';

/** Formats the end of a sentence: `today`, `tomorrow` or `Monday, January 11`. */
export function useDueDateFormatter(): (date: IsoDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();

  return date => {
    switch (getDaysBetween(getBusinessDate(new Date()), date)) {
      case 0:
        return t('receivables.when.today');
      case 1:
        return t('receivables.when.tomorrow');
      default:
        return t('receivables.when.onDate', { date: formatDate(date, 'weekdayDayMonth') });
    }
  };
}
