import type { ReactElement } from 'react';
import { ActionTile, Row, Screen } from '../../../design-system';
import { useAccount } from '../../../hooks/account/useAccount';
import { useRecentSalesSummary } from '../../../hooks/sales/useRecentSalesSummary';
import { useSales } from '../../../hooks/sales/useSales';
import { useQuickActions } from '../../../hooks/useQuickActions';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { BalanceCard } from '../../elements/BalanceCard';
import { QueryError } from '../../elements/QueryError';
import { StaleDataBanner } from '../../elements/StaleDataBanner';
import { HomeHeader } from './HomeHeader';
import { LatestSales } from './LatestSales';

export function HomeScreen(): ReactElement {
  const accountQuery = useAccount();
  const summaryQuery = useRecentSalesSummary();
  const salesQuery = useSales();
  const refresh = useScreenRefresh([accountQuery, summaryQuery, salesQuery]);
  const actions = useQuickActions();

  return (
    <Screen
      header={<HomeHeader />}
      banner={<StaleDataBanner refresh={refresh} />}
      onRefresh={refresh.refetchQueries}
    >
      <BalanceCard accountQuery={accountQuery} summaryQuery={summaryQuery} />
      <Row gap="sm">
        <ActionTile {...actions.charge} isPrimary />
        <ActionTile {...actions.pix} />
      </Row>
      {salesQuery.isLoadingError ? (
        <QueryError error={salesQuery.error} onRetry={refresh.refetchQueries} />
      ) : (
        <LatestSales sales={salesQuery.data?.pages[0]?.items} />
      )}
    </Screen>
  );
}
