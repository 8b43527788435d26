import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getBusinessDate } from '../../../domain/isoDate';
import { ListRow, Text } from '../../design-system';
import { useFormatters } from '../../hooks/useFormatters';
import type { Sale } from '../../services/api/schema.generated';
import { MASKED_AMOUNT } from './maskedAmount';
import { formatSaleTerms, SALE_METHOD_ICONS } from './saleDisplay';
import { SaleStatusBadge } from './SaleStatusBadge';

/** The method is the title, unless the sale has a name of its own; then it moves to the detail. */
function describeSale(sale: Sale, t: TFunction): { title: string; detail: string } {
  const method = t(`sales.shortMethod.${sale.method}`);
  const saleName = sale.description ?? sale.charge?.payerName;
  if (sale.returnMovementId) {
    return { title: saleName ?? method, detail: t('sales.detail.event.returned') };
  }
  if (!saleName) {
    return { title: method, detail: formatSaleTerms(sale, t) };
  }
  const methodTag = t(`sales.methodTag.${sale.method}`);
  return {
    title: saleName,
    detail: sale.installments > 1 ? `${methodTag}\u00a0${sale.installments}x` : methodTag,
  };
}

interface SaleRowProps {
  sale: Sale;
  isAmountMasked?: boolean;
  /** Shows the date instead of the time, for a list without day headings. */
  showsDate?: boolean;
  /** Shows the sale's share of a settlement instead of its amount and status. */
  showsNet?: boolean;
}

export function SaleRow({
  sale,
  isAmountMasked = false,
  showsDate = false,
  showsNet = false,
}: SaleRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatMoney, formatTime } = useFormatters();
  const navigation = useNavigation();
  const { title, detail } = describeSale(sale, t);
  const timeLabel = showsDate
    ? formatDate(getBusinessDate(new Date(sale.occurredAt)), 'numericDayMonth')
    : formatTime(sale.occurredAt);

  return (
    <ListRow
      icon={SALE_METHOD_ICONS[sale.method]}
      title={title}
      subtitle={`${timeLabel} · ${detail}`}
      numberOfLines={1}
      trailing={
        <>
          <Text variant="rowTitle">
            {isAmountMasked
              ? MASKED_AMOUNT
              : formatMoney(showsNet ? sale.netCents : sale.grossCents)}
          </Text>
          {showsNet ? (
            <Text variant="caption" color="textSecondary">
              {t('receivables.netOf', { amount: formatMoney(sale.buyerTotalCents) })}
            </Text>
          ) : (
            <SaleStatusBadge status={sale.status} />
          )}
        </>
      }
      onPress={() => navigation.navigate('SaleDetail', { saleId: sale.id })}
    />
  );
}
