import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Column,
  EmptyState,
  GroupedRow,
  ListCard,
  ListRow,
  SectionLabel,
  Text,
} from '../../../design-system';
import { useSaleCountFormatter } from '../../../hooks/sales/useSaleCountFormatter';
import { useReceivables, useSettlements } from '../../../hooks/sales/useSettlements';
import { useFormatters } from '../../../hooks/useFormatters';
import { useQueryAmountFormatter } from '../../../hooks/useQueryAmountFormatter';
import { useScreenRefresh } from '../../../hooks/useScreenRefresh';
import type { Receivable, Receivables, Settlement } from '../../../services/api/schema.generated';
import { capitalizeText } from '../../../shared/formatting/capitalizeText';
import { MonthlyReportLink } from '../../elements/MonthlyReportLink';
import { PagedListScreen } from '../../elements/PagedListScreen';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { ReceivablesHero } from './ReceivablesHero';

function useSettlementText({ settlementDate, saleCount }: Receivable): {
  title: string;
  subtitle: string;
} {
  const { formatDate } = useFormatters();
  const formatSaleCount = useSaleCountFormatter();
  const weekday = capitalizeText(formatDate(settlementDate, 'weekdayShort'));

  return {
    title: `${weekday}, ${formatDate(settlementDate, 'numeric')}`,
    subtitle: formatSaleCount(saleCount),
  };
}

function UpcomingRow({ receivable }: { receivable: Receivable }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const navigation = useNavigation();
  const text = useSettlementText(receivable);
  const { settlementDate, netCents } = receivable;

  return (
    <ListRow
      {...text}
      icon={CalendarClock}
      numberOfLines={1}
      trailing={
        <>
          <Text variant="rowTitle">{formatMoney(netCents)}</Text>
          <Badge label={t('sales.detail.expected')} tone="warning" />
        </>
      }
      onPress={() => navigation.navigate('UpcomingSettlement', { settlementDate })}
    />
  );
}

function SettledRow({ settlement }: { settlement: Settlement }): ReactElement {
  const { formatSignedMoney } = useFormatters();
  const navigation = useNavigation();
  const text = useSettlementText(settlement);

  return (
    <ListRow
      {...text}
      icon={Wallet}
      numberOfLines={1}
      tone="success"
      trailing={
        <Text variant="rowTitle" color="success">
          {formatSignedMoney(settlement.netCents)}
        </Text>
      }
      onPress={() => navigation.navigate('Settlement', { settlementId: settlement.id })}
    />
  );
}

function ReceivablesSummary({ query }: { query: UseQueryResult<Receivables> }): ReactElement {
  const { t } = useTranslation();
  const formatQueryAmount = useQueryAmountFormatter();
  const receivables = query.data?.items ?? [];

  return (
    <>
      <ReceivablesHero
        label={t('receivables.total')}
        amount={formatQueryAmount(query, query.data?.netCents)}
        caption={t('receivables.schedule')}
      />
      <MonthlyReportLink />
      {receivables.length > 0 && (
        <>
          <SectionLabel label={t('receivables.upcoming')} />
          <ListCard>
            {receivables.map(receivable => (
              <UpcomingRow key={receivable.settlementDate} receivable={receivable} />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}

export function ReceivablesScreen(): ReactElement {
  const { t } = useTranslation();
  const receivablesQuery = useReceivables();
  const settlementsQuery = useSettlements();
  const refresh = useScreenRefresh([receivablesQuery, settlementsQuery]);
  const settlements = settlementsQuery.data?.pages.flatMap(page => page.items) ?? [];

  return (
    <PagedListScreen
      query={settlementsQuery}
      header={<ScreenHeader title={t('receivables.title')} />}
      summary={<ReceivablesSummary query={receivablesQuery} />}
      emptyState={
        <EmptyState
          isBelowContent
          title={t('receivables.empty.title')}
          message={t('receivables.empty.message')}
        />
      }
      data={settlements}
      keyExtractor={settlement => settlement.id}
      renderItem={({ item, index }) => (
        <>
          {index === 0 && (
            <Column paddingY="md">
              <SectionLabel label={t('receivables.past')} />
            </Column>
          )}
          <GroupedRow isFirst={index === 0} isLast={index === settlements.length - 1}>
            <SettledRow settlement={item} />
          </GroupedRow>
        </>
      )}
      refresh={refresh}
    />
  );
}
