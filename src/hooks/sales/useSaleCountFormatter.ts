import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';

/** Formats a count as `1 sale` or `1,204 sales`. */
export function useSaleCountFormatter(): (saleCount: number) => string {
  const { t } = useTranslation();
  const { formatInteger } = useFormatters();

  return count =>
    count === 0
      ? t('sales.noSales')
      : `${formatInteger(count)} ${t('performance.saleUnit', { count })}`;
}
