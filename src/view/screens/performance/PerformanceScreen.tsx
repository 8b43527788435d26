import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  Card,
  CardSkeleton,
  Column,
  Header,
  Screen,
  StatPair,
  Text,
} from '../../../design-system';
import { useRecentSalesSummary } from '../../../hooks/sales/useRecentSalesSummary';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { NoSalesState } from '../../elements/NoSalesState';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { QueryError } from '../../elements/QueryError';
import { MethodSplitCard } from './MethodSplitCard';
import { SalesBarChart } from './SalesBarChart';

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
      {hasSales ? (
        <MethodSplitCard summary={summary} />
      ) : (
        <NoSalesState illustration="chart" message={t('performance.emptyMessage')} />
      )}
    </>
  );
}

export function PerformanceScreen(): ReactElement {
  const { t } = useTranslation();
  const summaryQuery = useRecentSalesSummary();
  const refreshScreen = useScreenRefresh([summaryQuery]);

  return (
    <Screen
      header={<Header title={t('tabs.performance')} subtitle={t('sales.lastSevenDays')} />}
      banner={<OfflineBanner updatedAt={summaryQuery.dataUpdatedAt} />}
      onRefresh={refreshScreen}
    >
      {summaryQuery.isPending && (
        <>
          <CardSkeleton label={t('common.loading')} height={290} />
          <CardSkeleton label={t('common.loading')} height={76} />
        </>
      )}
      {summaryQuery.isLoadingError && (
        <QueryError error={summaryQuery.error} onRetry={refreshScreen} />
      )}
      {summaryQuery.data && <PerformanceCards summary={summaryQuery.data} />}
    </Screen>
  );
}
