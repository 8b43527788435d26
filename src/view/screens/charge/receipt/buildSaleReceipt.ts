import type { TFunction } from 'i18next';
import type { ResultStatus } from '../../../../design-system';
import type { Merchant, Sale, SaleStatus } from '../../../../services/api/schema.generated';
import type { Formatters } from '../../../../shared/formatting/createFormatters';
import type { Receipt, ReceiptRow } from '../../../elements/ReceiptCard';
import { formatCard, formatSaleTerms } from '../../../elements/saleDisplay';

const RESULT_STATUS_BY_SALE_STATUS: Record<SaleStatus, ResultStatus> = {
  approved: 'success',
  paid: 'success',
  pending: 'pending',
  declined: 'failure',
  expired: 'failure',
  canceled: 'failure',
  refunded: 'success',
};

function buildTermsRows(sale: Sale, t: TFunction, { formatMoney }: Formatters): ReceiptRow[] {
  const { installments, installmentCents, lastInstallmentCents } = sale;
  if (installments === 1) {
    const terms = sale.cardFunding ? formatSaleTerms(sale, t) : t(`sales.method.${sale.method}`);
    return [{ label: t('sales.detail.payment'), value: terms }];
  }
  const amount = formatMoney(installmentCents);
  return [
    {
      label: t('sales.detail.installments'),
      value: t('sales.detail.installmentPlan', { installments, amount }),
    },
    {
      label: t('sales.detail.lastInstallment'),
      value: lastInstallmentCents === installmentCents ? null : formatMoney(lastInstallmentCents),
    },
  ];
}

/** The buyer reads this receipt, so it holds neither the net nor the merchant's rate. */
export function buildSaleReceipt(
  sale: Sale,
  merchant: Merchant,
  t: TFunction,
  formatters: Formatters,
): Receipt {
  const { formatDateTime, formatMoney, formatPublicTaxId } = formatters;
  const { declineReason, refundedAt } = sale;
  const endToEndId = sale.method === 'pix' ? sale.processorRef : null;
  return {
    status: RESULT_STATUS_BY_SALE_STATUS[sale.status],
    title:
      declineReason === 'processing_error'
        ? t('charge.receipt.errorTitle')
        : t(`sales.detail.event.${sale.status}`),
    amount: formatMoney(sale.buyerTotalCents),
    caption: formatDateTime(refundedAt ?? sale.occurredAt),
    sections: [
      [
        {
          label: t('receipt.reason'),
          value: declineReason && t(`charge.declines.${declineReason}.reason`),
        },
        { label: t('charge.receipt.paidAt'), value: refundedAt && formatDateTime(sale.occurredAt) },
      ],
      [
        { label: t('charge.receipt.shop'), value: merchant.tradeName ?? merchant.legalName },
        { label: merchant.taxType, value: formatPublicTaxId(merchant.taxId) },
        { label: t('sales.detail.description'), value: sale.description },
      ],
      [
        { label: t('openCharge.payer'), value: sale.charge?.payerName },
        { label: t('charge.receipt.card'), value: formatCard(sale) },
        ...buildTermsRows(sale, t, formatters),
        { label: t('sales.detail.authorization'), value: sale.authorizationCode },
      ],
    ],
    footnote: endToEndId && `${t('receipt.endToEndId')}\n${endToEndId}`,
  };
}
