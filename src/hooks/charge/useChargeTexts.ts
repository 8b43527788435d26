import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import type { ChargeQuote } from './chargeQuote';

type ChargeTotals = Pick<ChargeQuote, 'buyerTotalCents' | 'installments' | 'installmentCents'>;

interface ChargeTexts {
  /** Returns `12 × R$83.33`. */
  formatInstallmentPlan(quote: ChargeTotals): string;
  /** Returns `R$1,000.00 · 12 × R$83.33`, or only the total for one installment. */
  formatChargeSummary(quote: ChargeTotals): string;
}

export function useChargeTexts(): ChargeTexts {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function formatInstallmentPlan({ installments, installmentCents }: ChargeTotals): string {
    const amount = formatMoney(installmentCents);
    return t('sales.detail.installmentPlan', { installments, amount });
  }

  function formatChargeSummary(quote: ChargeTotals): string {
    const total = formatMoney(quote.buyerTotalCents);
    return quote.installments === 1 ? total : `${total} · ${formatInstallmentPlan(quote)}`;
  }

  return { formatInstallmentPlan, formatChargeSummary };
}
