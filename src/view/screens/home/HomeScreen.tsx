import type { ReactElement } from 'react';
import { ActionTile, Row, Screen } from '../../../design-system';
import { useAccount } from '../../../hooks/account/useAccount';
import { useRecentSalesSummary } from '../../../hooks/sales/useRecentSalesSummary';
import { useSales } from '../../../hooks/sales/useSales';
import { useQuickActions } from '../../../hooks/useQuickActions';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { BalanceCard } from '../../elements/BalanceCard';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { QueryError } from '../../elements/QueryError';
import { HomeHeader } from './HomeHeader';
import { LatestSales } from './LatestSales';

export function HomeScreen(): ReactElement {
  const accountQuery = useAccount();
  const summaryQuery = useRecentSalesSummary();
  const salesQuery = useSales();
  const refreshScreen = useScreenRefresh([accountQuery, summaryQuery, salesQuery]);
  const actions = useQuickActions();

  return (
    <Screen
      header={<HomeHeader />}
      banner={<OfflineBanner updatedAt={accountQuery.dataUpdatedAt} />}
      onRefresh={refreshScreen}
    >
      <BalanceCard accountQuery={accountQuery} summaryQuery={summaryQuery} />
      <Row gap="sm">
        <ActionTile {...actions.charge} isPrimary />
        <ActionTile {...actions.pix} />
      </Row>
      {salesQuery.isLoadingError ? (
        <QueryError error={salesQuery.error} onRetry={refreshScreen} />
      ) : (
        <LatestSales sales={salesQuery.data?.pages[0]?.items} />
      )}
    </Screen>
  );
}
