import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IsoDate } from '../../../../domain/isoDate';
import { Header } from '../../../design-system';
import { useRecentSalesSummary } from '../../../hooks/sales/useRecentSalesSummary';
import { useSales } from '../../../hooks/sales/useSales';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { DayGroupedListScreen } from '../../elements/DayGroupedListScreen';
import { NoSalesState } from '../../elements/NoSalesState';
import { SaleRow } from '../../elements/SaleRow';
import { SalesTotalsCard } from './SalesTotalsCard';

export function SalesScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const salesQuery = useSales();
  const summaryQuery = useRecentSalesSummary();
  const refresh = useScreenRefresh([salesQuery, summaryQuery]);
  const dayTotals = salesQuery.data?.pages.flatMap(page => page.dayTotals);

  function formatDayTotal(date: IsoDate): string | undefined {
    const totals = dayTotals?.find(day => day.date === date);
    return totals && formatMoney(totals.grossCents);
  }

  return (
    <DayGroupedListScreen
      query={salesQuery}
      header={<Header title={t('tabs.sales')} subtitle={t('sales.subtitle')} />}
      summary={<SalesTotalsCard query={summaryQuery} />}
      emptyState={<NoSalesState />}
      renderItem={sale => <SaleRow sale={sale} />}
      getDayCaption={formatDayTotal}
      refresh={refresh}
    />
  );
}
