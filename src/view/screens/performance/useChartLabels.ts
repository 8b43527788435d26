import { useTranslation } from 'react-i18next';
import type { Interval } from '../../../../domain/intervals';
import { useSaleCountFormatter } from '../../../hooks/sales/useSaleCountFormatter';
import { useDateRangeFormatter } from '../../../hooks/useDateRangeFormatter';
import { useFormatters } from '../../../hooks/useFormatters';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { capitalizeText } from '../../../shared/formatting/capitalizeText';

export type SeriesPoint = SalesSummary['series'][number];

const AXIS_DATE_STYLES = {
  day: 'weekdayShort',
  week: 'numericDayMonth',
  month: 'monthShort',
} as const;

interface ChartLabels {
  formatAxisDate(point: SeriesPoint): string;
  formatPointName(point: SeriesPoint): string;
  describePoint(point: SeriesPoint): string;
  /** Rounds to whole reais, thousands or millions: the largest unit within `precisionCents`. */
  formatCompactAmount(amountCents: number, precisionCents: number): string;
}

export function useChartLabels(interval: Interval): ChartLabels {
  const { t } = useTranslation();
  const { formatDate, formatInteger, formatMoney } = useFormatters();
  const formatDateRange = useDateRangeFormatter();
  const formatSaleCount = useSaleCountFormatter();

  function formatPointName(point: SeriesPoint): string {
    if (interval === 'week') {
      return formatDateRange(point);
    }
    return capitalizeText(
      formatDate(point.startDate, interval === 'day' ? 'weekdayDayMonth' : 'monthYear'),
    );
  }

  function formatCompactAmount(amountCents: number, precisionCents: number): string {
    const reais = amountCents / 100;
    const precisionReais = precisionCents / 100;
    if (reais === 0 || precisionReais < 1_000) {
      return formatInteger(Math.round(reais));
    }
    return precisionReais < 1_000_000
      ? t('performance.thousands', { value: formatInteger(Math.round(reais / 1_000)) })
      : t('performance.millions', { value: formatInteger(Math.round(reais / 1_000_000)) });
  }

  return {
    formatAxisDate: point => formatDate(point.startDate, AXIS_DATE_STYLES[interval]),
    formatPointName,
    describePoint: point =>
      t('performance.point', {
        name: formatPointName(point),
        sales: formatSaleCount(point.saleCount),
        gross: formatMoney(point.grossCents),
        net: formatMoney(point.netCents),
      }),
    formatCompactAmount,
  };
}
