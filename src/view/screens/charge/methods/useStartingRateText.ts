import { useTranslation } from 'react-i18next';
import type { FeeRate } from '../../../../../domain/fees';
import type { SaleMethod } from '../../../../../domain/saleMethods';
import { findLowestRate } from '../../../../hooks/charge/chargeQuote';
import { useFormatters } from '../../../../hooks/useFormatters';

/** Returns `From 3.49%`, `From 3.49% + R$0.40`, `R$1.99 per paid sale` or `No fee`. */
export function useStartingRateText(rates: FeeRate[], method: SaleMethod): string | undefined {
  const { t } = useTranslation();
  const { formatMoney, formatRate } = useFormatters();
  const lowestRate = findLowestRate(rates, method);
  if (!lowestRate) {
    return undefined;
  }
  const { rateBasisPoints, fixedFeeCents } = lowestRate;
  const amount = formatMoney(fixedFeeCents);
  if (rateBasisPoints === 0) {
    return fixedFeeCents === 0 ? t('charge.method.noFee') : t('charge.method.fixedFee', { amount });
  }
  const rate = formatRate(rateBasisPoints);
  return t('charge.method.fromRate', { rate: fixedFeeCents === 0 ? rate : `${rate} + ${amount}` });
}
