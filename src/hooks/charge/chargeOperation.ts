import { normalizePastedText } from '../../../domain/pastedText';
import { getSale, listSales } from '../../services/api/sales';
import type { Sale, TypedChargeRequest } from '../../services/api/schema.generated';
import type { PaymentAttempt } from '../../shared/storage/paymentAttempts';
import type { PaymentOperation } from '../payments/PaymentOperation';
import { getSaleQueryKey } from '../sales/useSale';
import type { ChargeQuote } from './chargeQuote';

/** Returns the fields of `POST /charges` that every method sends. */
export function getCommonChargeFields({
  idempotencyKey,
  request: quote,
}: PaymentAttempt<ChargeQuote>): Omit<TypedChargeRequest, 'method' | 'card'> {
  return {
    idempotencyKey,
    grossCents: quote.grossCents,
    installments: quote.installments,
    feePassThrough: quote.feePassThrough,
    expectedBuyerTotalCents: quote.buyerTotalCents,
    description: normalizePastedText(quote.description) || undefined,
  };
}

/** The part of a method's `PaymentOperation` that follows a sale until its receipt. */
export const baseChargeOperation: Omit<
  PaymentOperation<unknown, never, Sale>,
  'statusRouteName' | 'sendRequest'
> = {
  findResult: async ({ idempotencyKey }) => (await listSales({ idempotencyKey })).items[0],
  getResult: getSale,
  getResultQueryKey: getSaleQueryKey,
  isProcessing: sale => sale.status === 'pending',
  getResultRoute: ({ id }) => ({ name: 'SaleReceipt', params: { saleId: id, isNewSale: true } }),
};
