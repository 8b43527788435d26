import { getChargeViolation } from '../../../../domain/chargeLimits';
import { calculateFees, findFeeRate, type FeeRate } from '../../../../domain/fees';
import { SETTING_BY_METHOD } from '../../../../domain/paymentSettings';
import {
  resolveCardFunding,
  type CardFunding,
  type SaleMethod,
} from '../../../../domain/saleMethods';
import { createId } from '../../database/ids';
import { ApiError } from '../../http/ApiError';
import type { NewSale } from '../sales/queries';
import type { PaymentSettings } from '../settings/schemas';

export interface SaleTerms {
  merchantId: string;
  method: SaleMethod;
  cardFunding?: CardFunding;
  grossCents: number;
  installments: number;
  feePassThrough: boolean;
  description?: string;
  createdAt: Date;
}

/** Returns an unsaved, pending sale at the current rate for `terms`. */
export function priceSale(feeRates: FeeRate[], terms: SaleTerms): NewSale {
  const { merchantId, method, grossCents, installments, feePassThrough, createdAt } = terms;
  const cardFunding = resolveCardFunding(method, terms.cardFunding);
  const rate = findFeeRate(feeRates, { method, cardFunding, installments });
  if (!rate) {
    throw new ApiError(
      'installments_not_allowed',
      `method ${method} has no rate for ${installments} installments`,
    );
  }
  const { buyerTotalCents, feeCents, netCents } = calculateFees({ ...terms, ...rate });
  return {
    ...rate,
    id: createId(),
    merchantId,
    status: 'pending',
    feePassThrough,
    grossCents,
    buyerTotalCents,
    feeCents,
    netCents,
    description: terms.description || null,
    createdAt,
  };
}

/** Throws unless the merchant's settings and the platform's limits allow `sale`. */
export function validateSale(sale: NewSale, settings: PaymentSettings): void {
  const { method, grossCents, installments } = sale;
  if (!settings[SETTING_BY_METHOD[method]]) {
    throw new ApiError('method_disabled', `method ${method} is disabled in the payment settings`);
  }
  const fees = calculateFees(sale);
  const violation = getChargeViolation({
    ...sale,
    maxInstallments: settings.maxInstallments,
    fees,
  });
  if (violation) {
    throw new ApiError(
      violation,
      `grossCents ${grossCents} in ${installments} installments: ${violation}`,
    );
  }
}
