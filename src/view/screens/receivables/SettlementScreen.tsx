import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import Percent from 'lucide-react-native/icons/percent';
import Store from 'lucide-react-native/icons/store';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard, ListRow, SectionLabel, Text } from '../../../design-system';
import { useSaleCountFormatter } from '../../../hooks/sales/useSaleCountFormatter';
import { useSettlement, useSettlementSales } from '../../../hooks/sales/useSettlements';
import { useFormatters } from '../../../hooks/useFormatters';
import { useQueryAmountFormatter } from '../../../hooks/useQueryAmountFormatter';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import type { SettlementDetail } from '../../../services/api/schema.generated';
import { DayGroupedListScreen } from '../../elements/DayGroupedListScreen';
import { SaleRow } from '../../elements/SaleRow';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ReceivablesHero } from './ReceivablesHero';

function SettlementMovements({ settlement }: { settlement: SettlementDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatSignedMoney } = useFormatters();
  const navigation = useNavigation();
  const { creditMovementId, feeMovementId, buyerTotalCents, feeCents } = settlement;

  return (
    <>
      <SectionLabel label={t('receivables.inStatement')} />
      <ListCard>
        <ListRow
          icon={Store}
          title={t('receivables.buyerTotal')}
          trailing={
            <Text variant="rowTitle" color="success">
              {formatSignedMoney(buyerTotalCents)}
            </Text>
          }
          hasChevron
          onPress={() => navigation.navigate('MovementReceipt', { movementId: creditMovementId })}
        />
        {feeMovementId && (
          <ListRow
            icon={Percent}
            title={t('receivables.fees')}
            trailing={<Text variant="rowTitle">{formatSignedMoney(-feeCents)}</Text>}
            hasChevron
            onPress={() => navigation.navigate('MovementReceipt', { movementId: feeMovementId })}
          />
        )}
      </ListCard>
    </>
  );
}

export function SettlementScreen({
  route,
}: StaticScreenProps<{ settlementId: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const formatQueryAmount = useQueryAmountFormatter();
  const formatSaleCount = useSaleCountFormatter();
  const settlementQuery = useSettlement(route.params.settlementId);
  const salesQuery = useSettlementSales(route.params.settlementId);
  const refresh = useScreenRefresh([settlementQuery, salesQuery]);
  const settlement = settlementQuery.data;

  return (
    <DayGroupedListScreen
      query={salesQuery}
      header={
        <ScreenHeader
          title={t('receivables.settlement')}
          subtitle={settlement && formatRelativeDateTime(settlement.createdAt)}
        />
      }
      summary={
        <>
          <ReceivablesHero
            label={t('sales.detail.deposited')}
            amount={formatQueryAmount(settlementQuery, settlement?.netCents)}
            caption={
              settlement &&
              t('receivables.netOfSales', { sales: formatSaleCount(settlement.saleCount) })
            }
          />
          {settlement && <SettlementMovements settlement={settlement} />}
        </>
      }
      emptyState={null}
      renderItem={sale => <SaleRow sale={sale} showsNet />}
      getDayCaption={() => t('sales.net')}
      refresh={refresh}
    />
  );
}
