import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../design-system';
import { useDueDateFormatter } from '../../../hooks/sales/useDueDateFormatter';
import { useSaleCountFormatter } from '../../../hooks/sales/useSaleCountFormatter';
import { useReceivables, useReceivableSales } from '../../../hooks/sales/useSettlements';
import { useFormatters } from '../../../hooks/useFormatters';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import { DayGroupedListScreen } from '../../elements/DayGroupedListScreen';
import { SaleRow } from '../../elements/SaleRow';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ReceivablesHero } from './ReceivablesHero';

export function UpcomingSettlementScreen({
  route,
}: StaticScreenProps<{ settlementDate: string }>): ReactElement {
  const { settlementDate } = route.params;
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const formatDueDate = useDueDateFormatter();
  const formatSaleCount = useSaleCountFormatter();
  const navigation = useNavigation();
  const receivablesQuery = useReceivables();
  const salesQuery = useReceivableSales(settlementDate);
  const refresh = useScreenRefresh([receivablesQuery, salesQuery]);
  const receivable = receivablesQuery.data?.items.find(
    item => item.settlementDate === settlementDate,
  );

  return (
    <DayGroupedListScreen
      query={salesQuery}
      header={
        <ScreenHeader
          title={t('receivables.upcomingSettlement')}
          subtitle={t('receivables.arrives', { when: formatDueDate(settlementDate) })}
        />
      }
      summary={
        receivable && (
          <ReceivablesHero
            label={t('sales.detail.net')}
            amount={formatMoney(receivable.netCents)}
            caption={t('receivables.netOfSales', { sales: formatSaleCount(receivable.saleCount) })}
          />
        )
      }
      emptyState={
        <EmptyState
          title={t('receivables.cleared.title')}
          message={t('receivables.cleared.message')}
          action={{
            label: t('receivables.seePast'),
            onPress: () => navigation.navigate('Receivables', undefined, { pop: true }),
          }}
        />
      }
      renderItem={sale => <SaleRow sale={sale} showsNet />}
      getDayCaption={() => t('sales.net')}
      refresh={refresh}
    />
  );
}
