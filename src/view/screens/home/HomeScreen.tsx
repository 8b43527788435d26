import type { ReactElement } from 'react';
import { Screen } from '../../../design-system';
import { useAccount } from '../../../hooks/account/useAccount';
import { DEFAULT_SALES_PERIOD } from '../../../hooks/sales/useSaleFilter';
import { useSales, useSalesTotals } from '../../../hooks/sales/useSales';
import { useSalesSummary } from '../../../hooks/sales/useSalesSummary';
import { useReceivables } from '../../../hooks/sales/useSettlements';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { BalanceCard } from '../../elements/BalanceCard';
import { QueryError } from '../../elements/QueryError';
import { RecoveryAlertBanner } from '../../elements/RecoveryAlertBanner';
import { StaleDataBanner } from '../../elements/StaleDataBanner';
import { HomeHeader } from './HomeHeader';
import { LatestSales } from './LatestSales';
import { QuickActions } from './QuickActions';
import { ReceivablesRow } from './ReceivablesRow';

/** Caches what the Sales tab opens with, so it shows offline even if it was never visited. */
function usePrefetchSalesTab(): void {
  useSales(DEFAULT_SALES_PERIOD);
  useSalesTotals(DEFAULT_SALES_PERIOD);
}

export function HomeScreen(): ReactElement {
  const accountQuery = useAccount();
  const summaryQuery = useSalesSummary('day');
  const salesQuery = useSales();
  const receivablesQuery = useReceivables();
  const refresh = useScreenRefresh([accountQuery, summaryQuery, salesQuery, receivablesQuery]);
  usePrefetchSalesTab();

  return (
    <Screen
      header={<HomeHeader />}
      banner={<StaleDataBanner refresh={refresh} />}
      onRefresh={refresh.refetchQueries}
    >
      <RecoveryAlertBanner />
      <BalanceCard accountQuery={accountQuery} summaryQuery={summaryQuery} />
      <QuickActions />
      <ReceivablesRow receivables={receivablesQuery.data} />
      {salesQuery.isLoadingError ? (
        <QueryError isCard error={salesQuery.error} onRetry={refresh.refetchQueries} />
      ) : (
        <LatestSales sales={salesQuery.data?.pages[0]?.items} />
      )}
    </Screen>
  );
}
