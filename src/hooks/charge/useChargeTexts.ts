import { useTranslation } from 'react-i18next';
import { useFormatters } from '../useFormatters';
import type { ChargeQuote } from './chargeQuote';

interface ChargeTexts {
  /** Returns `12 × R$83.33`. */
  formatInstallmentPlan(quote: ChargeQuote): string;
  /** Returns `R$1,000.00 · 12 × R$83.33`, or only the total for one installment. */
  formatChargeSummary(quote: ChargeQuote): string;
}

export function useChargeTexts(): ChargeTexts {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  function formatInstallmentPlan({ installments, installmentCents }: ChargeQuote): string {
    const amount = formatMoney(installmentCents);
    return t('sales.detail.installmentPlan', { installments, amount });
  }

  function formatChargeSummary(quote: ChargeQuote): string {
    const total = formatMoney(quote.buyerTotalCents);
    return quote.installments === 1 ? total : `${total} · ${formatInstallmentPlan(quote)}`;
  }

  return { formatInstallmentPlan, formatChargeSummary };
}
