import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { INTERVALS, type Interval } from '../../../../domain/intervals';
import { getBusinessDate } from '../../../../domain/isoDate';
import { Header, Screen, SegmentedControl } from '../../../design-system';
import { getChartRange } from '../../../hooks/sales/getChartRange';
import { useSalesSummary } from '../../../hooks/sales/useSalesSummary';
import { useDateRangeFormatter } from '../../../hooks/useDateRangeFormatter';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import type { SalesSummary } from '../../../services/api/schema.generated';
import { MonthlyReportLink } from '../../elements/MonthlyReportLink';
import { PeriodPager } from '../../elements/PeriodPager';
import { QueryError } from '../../elements/QueryError';
import { StaleDataBanner } from '../../elements/StaleDataBanner';
import { PerformanceCards } from './PerformanceCards';
import { PerformanceSkeleton } from './PerformanceSkeleton';

function hasEarlierSales({ firstSaleDate, startDate }: SalesSummary): boolean {
  return firstSaleDate !== null && firstSaleDate < startDate;
}

export function PerformanceScreen(): ReactElement {
  const { t } = useTranslation();
  const formatDateRange = useDateRangeFormatter();
  const [chartInterval, setChartInterval] = useState<Interval>('day');
  const [pageIndex, setPageIndex] = useState(0);
  const summaryQuery = useSalesSummary(chartInterval, pageIndex);
  const refresh = useScreenRefresh([summaryQuery]);
  const summary = summaryQuery.data;
  const range = summary ?? getChartRange(chartInterval, pageIndex, getBusinessDate(new Date()));

  function selectInterval(interval: Interval): void {
    setChartInterval(interval);
    setPageIndex(0);
  }

  return (
    <Screen
      header={
        <Header
          title={t('tabs.performance')}
          subtitle={formatDateRange(range)}
          trailing={
            <PeriodPager
              pageIndex={pageIndex}
              hasEarlierPeriod={!summary || hasEarlierSales(summary)}
              onChange={setPageIndex}
            />
          }
        />
      }
      banner={<StaleDataBanner refresh={refresh} />}
      onRefresh={refresh.refetchQueries}
    >
      <SegmentedControl
        label={t('performance.intervalLabel')}
        options={INTERVALS.map(value => ({ value, label: t(`performance.interval.${value}`) }))}
        value={chartInterval}
        onChange={selectInterval}
      />
      {summaryQuery.isPending && <PerformanceSkeleton />}
      {summaryQuery.isLoadingError && (
        <QueryError error={summaryQuery.error} onRetry={refresh.refetchQueries} />
      )}
      {summary && (
        <>
          <PerformanceCards summary={summary} />
          <MonthlyReportLink />
        </>
      )}
    </Screen>
  );
}
