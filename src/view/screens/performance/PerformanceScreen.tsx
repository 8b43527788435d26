import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Amount, Card, Column, Header, Screen, StatPair, Text } from '../../../design-system';
import { useRecentSalesSummary } from '../../../hooks/sales/useRecentSalesSummary';
import { useSales } from '../../../hooks/sales/useSales';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { NoSalesState } from '../../elements/NoSalesState';
import { QueryError } from '../../elements/QueryError';
import { StaleDataBanner } from '../../elements/StaleDataBanner';
import { MethodSplitCard } from './MethodSplitCard';
import { PerformanceSkeleton } from './PerformanceSkeleton';
import { SalesBarChart } from './SalesBarChart';

function EmptyPeriod(): ReactElement {
  const { t } = useTranslation();
  const hasEarlierSales = useSales().data?.pages[0]?.items.some(sale => sale.paidAt !== null);

  return (
    <NoSalesState
      illustration="chart"
      title={t(hasEarlierSales ? 'performance.noRecentSales' : 'sales.empty.title')}
      message={t('performance.emptyMessage')}
    />
  );
}

function PerformanceCards({ summary }: { summary: SalesSummary }): ReactElement {
  const { t } = useTranslation();
  const { formatInteger, formatMoney } = useFormatters();
  const hasSales = summary.saleCount > 0;

  return (
    <>
      <Card gap="sm">
        <Column accessible>
          <Text variant="secondary" color="textSecondary">
            {t('performance.grossSales')}
          </Text>
          <Amount variant="title">{formatMoney(summary.grossCents)}</Amount>
        </Column>
        {hasSales && <SalesBarChart series={summary.series} />}
      </Card>
      <Card>
        <StatPair
          left={{ label: t('sales.net'), value: formatMoney(summary.netCents) }}
          right={{ label: t('performance.saleCount'), value: formatInteger(summary.saleCount) }}
        />
      </Card>
      {hasSales ? <MethodSplitCard summary={summary} /> : <EmptyPeriod />}
    </>
  );
}

export function PerformanceScreen(): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useRecentSalesSummary();
  const refresh = useScreenRefresh([summaryQuery]);

  return (
    <Screen
      header={<Header title={t('tabs.performance')} subtitle={t('sales.lastSevenDays')} />}
      banner={<StaleDataBanner refresh={refresh} />}
      onRefresh={refresh.refetchQueries}
    >
      {summaryQuery.isPending && <PerformanceSkeleton />}
      {summaryQuery.isLoadingError && (
        <QueryError error={summaryQuery.error} onRetry={refresh.refetchQueries} />
      )}
      {summaryQuery.data && <PerformanceCards summary={summaryQuery.data} />}
    </Screen>
  );
}
