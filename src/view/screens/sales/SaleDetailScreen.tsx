import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Amount,
  CardSkeleton,
  Column,
  HeroCard,
  ListSkeleton,
  Row,
  Screen,
  SectionLabel,
  Text,
} from '../../../design-system';
import { useSale } from '../../../hooks/sales/useSale';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Sale } from '../../../services/api/schema.generated';
import { OfflineBanner } from '../../elements/OfflineBanner';
import { QueryError } from '../../elements/QueryError';
import { formatCard } from '../../elements/saleDisplay';
import { SaleStatusBadge } from '../../elements/SaleStatusBadge';
import { ScreenHeader } from '../../elements/ScreenHeader';
import { hasSaleActions, SaleActions } from '../charge/saleActions/SaleActions';
import { SaleAmountsCard } from './SaleAmountsCard';
import { SalePaymentCard } from './SalePaymentCard';
import { SaleTimeline } from './SaleTimeline';

function SaleSections({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const nonBreakingCard = formatCard(sale)?.replace(/ /g, '\u00a0');
  const methodAndCard = [t(`sales.shortMethod.${sale.method}`), nonBreakingCard];

  return (
    <>
      <HeroCard gap="xxs">
        <Text variant="secondary" color="textSecondary">
          {methodAndCard.filter(Boolean).join(' · ')}
        </Text>
        <Row gap="sm">
          <Column flex>
            <Amount color="accent">{formatMoney(sale.grossCents)}</Amount>
          </Column>
          <SaleStatusBadge status={sale.status} />
        </Row>
      </HeroCard>
      <SectionLabel label={t('sales.detail.amounts')} />
      <SaleAmountsCard sale={sale} />
      <SectionLabel label={t('sales.detail.timeline')} />
      <SaleTimeline sale={sale} />
      <SectionLabel label={t('sales.detail.payment')} />
      <SalePaymentCard sale={sale} />
    </>
  );
}

export function SaleDetailScreen({ route }: StaticScreenProps<{ saleId: string }>): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const saleQuery = useSale(route.params.saleId);
  const sale = saleQuery.data;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('sales.detail.title')}
          subtitle={sale && formatRelativeDateTime(sale.occurredAt)}
        />
      }
      footer={sale && hasSaleActions(sale) && <SaleActions sale={sale} />}
      banner={<OfflineBanner />}
      onRefresh={saleQuery.refetch}
    >
      {saleQuery.isPending && (
        <>
          <CardSkeleton label={t('common.loading')} height={102} />
          <ListSkeleton label={t('common.loading')} hasSectionLabel />
        </>
      )}
      {saleQuery.isLoadingError && (
        <QueryError error={saleQuery.error} onRetry={saleQuery.refetch} />
      )}
      {sale && <SaleSections sale={sale} />}
    </Screen>
  );
}
