import { useTranslation } from 'react-i18next';
import { getBusinessDate, getDaysBetween, type IsoDate } from '../../../domain/isoDate';
import { useIsLargeText } from '../../design-system';
import { useFormatters } from '../useFormatters';

/**
 * Formats the end of a sentence: `today`, `tomorrow` or `Monday, January 11`. With large text the
 * date is `on 01/11`, which keeps a row to one line.
 */
export function useDueDateFormatter(): (date: IsoDate) => string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isLargeText = useIsLargeText();

  return date => {
    switch (getDaysBetween(getBusinessDate(new Date()), date)) {
      case 0:
        return t('receivables.when.today');
      case 1:
        return t('receivables.when.tomorrow');
      default:
        return isLargeText
          ? t('receivables.when.onShortDate', { date: formatDate(date, 'numericDayMonth') })
          : t('receivables.when.onDate', { date: formatDate(date, 'weekdayDayMonth') });
    }
  };
}
