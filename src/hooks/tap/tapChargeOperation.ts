import { createCharge } from '../../services/api/charges';
import type { ContactlessCard, Sale } from '../../services/api/schema.generated';
import { baseChargeOperation, getCommonChargeFields } from '../charge/chargeOperation';
import type { ChargeQuote } from '../charge/chargeQuote';
import type { PaymentOperation } from '../payments/PaymentOperation';

export const tapChargeOperation: PaymentOperation<ChargeQuote, ContactlessCard, Sale> = {
  ...baseChargeOperation,
  statusRouteName: 'TapStatus',
  sendRequest: (attempt, card) =>
    createCharge({
      ...getCommonChargeFields(attempt),
      method: 'tap',
      cardFunding: attempt.request.cardFunding ?? 'credit',
      card,
    }),
};
