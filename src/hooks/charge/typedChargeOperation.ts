import { createCharge } from '../../services/api/charges';
import type { Sale, TypedCard } from '../../services/api/schema.generated';
import type { PaymentOperation } from '../payments/PaymentOperation';
import { baseChargeOperation, getCommonChargeFields } from './chargeOperation';
import type { ChargeQuote } from './chargeQuote';

export const typedChargeOperation: PaymentOperation<ChargeQuote, TypedCard, Sale> = {
  ...baseChargeOperation,
  statusRouteName: 'TypedCardStatus',
  sendRequest: (attempt, card) =>
    createCharge({ ...getCommonChargeFields(attempt), method: 'typed', card }),
};
