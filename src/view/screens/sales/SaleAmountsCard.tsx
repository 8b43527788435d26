import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow, Divider } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Sale, SaleStatus } from '../../../services/api/schema.generated';

/** In any other status the sale costs no fee and pays nothing, whatever its `netCents`. */
const PAYABLE_STATUSES: SaleStatus[] = ['pending', 'approved', 'paid'];

function FeeRow({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatters();
  const isRateOnly = sale.rateBasisPoints > 0 && sale.fixedFeeCents === 0;
  const rate = formatRate(sale.rateBasisPoints);

  return (
    <DetailRow
      label={isRateOnly ? t('sales.detail.feeWithRate', { rate }) : t('sales.detail.fee')}
      value={sale.feeCents > 0 ? formatMoney(-sale.feeCents) : t('sales.detail.free')}
    />
  );
}

export function SaleAmountsCard({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney, formatSignedMoney } = useFormatters();
  const isPayable = PAYABLE_STATUSES.includes(sale.status);

  return (
    <Card paddingY="md">
      <DetailRow label={t('sales.detail.gross')} value={formatMoney(sale.grossCents)} />
      {sale.feePassThrough && sale.feeCents > 0 && (
        <>
          <DetailRow label={t('sales.detail.passedOn')} value={formatSignedMoney(sale.feeCents)} />
          <DetailRow
            label={t('sales.detail.buyerTotal')}
            value={formatMoney(sale.buyerTotalCents)}
          />
        </>
      )}
      {isPayable && <FeeRow sale={sale} />}
      {sale.status === 'refunded' && (
        <DetailRow label={t('sales.detail.refunded')} value={formatMoney(-sale.buyerTotalCents)} />
      )}
      <Divider isDashed />
      <DetailRow
        isTotal
        label={t(sale.settlementId ? 'sales.detail.settledNet' : 'sales.detail.net')}
        value={formatMoney(isPayable ? sale.netCents : 0)}
        color={isPayable && sale.paidAt ? 'success' : 'text'}
      />
    </Card>
  );
}
