import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DetailRow } from '../../../design-system';
import { useFormatters } from '../../../hooks/useFormatters';
import type { Sale } from '../../../services/api/schema.generated';
import { formatSaleTerms } from '../../elements/saleDisplay';

export function SalePaymentCard({ sale }: { sale: Sale }): ReactElement {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { description, installments, installmentCents, lastInstallmentCents } = sale;

  return (
    <Card paddingY="md">
      {description ? <DetailRow label={t('sales.detail.description')} value={description} /> : null}
      {sale.charge?.payerName ? (
        <DetailRow label={t('sales.detail.payer')} value={sale.charge.payerName} />
      ) : null}
      <DetailRow label={t('sales.detail.terms')} value={formatSaleTerms(sale, t)} />
      {installments > 1 && (
        <DetailRow
          label={t('sales.detail.installments')}
          value={t('sales.detail.installmentPlan', {
            installments,
            amount: formatMoney(installmentCents),
          })}
        />
      )}
      {lastInstallmentCents !== installmentCents && (
        <DetailRow
          label={t('sales.detail.lastInstallment')}
          value={formatMoney(lastInstallmentCents)}
        />
      )}
      {sale.authorizationCode ? (
        <DetailRow label={t('sales.detail.authorization')} value={sale.authorizationCode} />
      ) : null}
    </Card>
  );
}
