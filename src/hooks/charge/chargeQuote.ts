import { getChargeViolation, type ChargeViolation } from '../../../domain/chargeLimits';
import { calculateFees, findFeeRate, type FeeBreakdown, type FeeRate } from '../../../domain/fees';
import { allowsInstallments, type SaleMethod } from '../../../domain/saleMethods';
import type { PaymentSettings } from '../../services/api/schema.generated';
import type { ChargeDraft } from '../../shared/redux/chargeDraftSlice';

export interface Pricing {
  rates: FeeRate[];
  settings: PaymentSettings;
}

/** A draft with its price. It holds no card data, so it can be a route parameter or be stored. */
export interface ChargeQuote extends ChargeDraft, FeeBreakdown {
  rateBasisPoints: number;
  /** False for a free method, which has no fee to pass through. */
  hasFee: boolean;
  /** Null when the charge can be created. */
  violation: ChargeViolation | null;
}

function getMaxInstallments(draft: ChargeDraft, settings: PaymentSettings): number {
  return allowsInstallments(draft.method, draft.cardFunding) ? settings.maxInstallments : 1;
}

export function quoteCharge(draft: ChargeDraft, { rates, settings }: Pricing): ChargeQuote {
  const rate = findFeeRate(rates, draft);
  const { rateBasisPoints = 0, fixedFeeCents = 0 } = rate ?? {};
  const fees = calculateFees({
    ...draft,
    rateBasisPoints,
    // An empty amount previews as zero, not as the fixed fee.
    fixedFeeCents: draft.grossCents === 0 ? 0 : fixedFeeCents,
  });
  const maxInstallments = getMaxInstallments(draft, settings);
  return {
    ...draft,
    ...fees,
    netCents: Math.max(fees.netCents, 0),
    rateBasisPoints,
    hasFee: rateBasisPoints > 0 || fixedFeeCents > 0,
    violation: rate
      ? getChargeViolation({ ...draft, maxInstallments, fees })
      : 'installments_not_allowed',
  };
}

/** Quotes `draft` for each installment count up to the merchant's maximum. */
export function quoteInstallmentOptions(draft: ChargeDraft, pricing: Pricing): ChargeQuote[] {
  return Array.from({ length: getMaxInstallments(draft, pricing.settings) }, (_, index) =>
    quoteCharge({ ...draft, installments: index + 1 }, pricing),
  );
}

export function findLowestRate(rates: FeeRate[], method: SaleMethod): FeeRate | undefined {
  return rates
    .filter(rate => rate.method === method)
    .sort((first, second) => first.rateBasisPoints - second.rateBasisPoints)[0];
}
