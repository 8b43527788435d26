import { createId } from '../../database/ids';
import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import { ApiError, requireFound } from '../../http/ApiError';
import type { SessionMerchant } from '../auth/queries';
import { buildKeyInsert, type KeyClaim } from '../idempotency/queries';
import { runIdempotently } from '../idempotency/service';
import { requireActiveMerchant } from '../merchants/service';
import type { Confirmation } from '../outgoing/schemas';
import { verifyPin } from '../pin/service';
import { findSale, lockSale, updateSale, type SaleRow } from '../sales/queries';
import type { Sale } from '../sales/schemas';
import { getSale } from '../sales/service';
import { insertRefund } from './queries';
import { submitRefund } from './submissionService';

function getRefundablePaymentId({ id, processorRef, refundStatus, settlementId }: SaleRow): string {
  if (processorRef === null) {
    throw new ApiError('sale_not_paid', `sale ${id} has no payment`);
  }
  if (refundStatus === 'pending' || refundStatus === 'completed') {
    throw new ApiError('refund_already_requested', `sale ${id} has a ${refundStatus} refund`);
  }
  if (settlementId !== null) {
    throw new ApiError('sale_already_settled', `sale ${id} is in settlement ${settlementId}`);
  }
  return processorRef;
}

/** Commits the refund as pending, after which settlement skips the sale. Returns its ID. */
function openRefund(
  { database, clock }: Dependencies,
  claim: KeyClaim,
  saleId: string,
): Promise<string> {
  return database.transaction().execute(async transaction => {
    await executeStatement(transaction, buildKeyInsert(claim, { saleId }));
    const sale = await lockSale(transaction, saleId);
    const refundId = createId();
    await insertRefund(transaction, {
      id: refundId,
      paymentId: getRefundablePaymentId(sale),
      merchantId: sale.merchantId,
      saleId,
      amountCents: sale.buyerTotalCents,
      reason: 'merchant_request',
      scheduledFor: clock.now(),
    });
    await updateSale(transaction, sale, { refundStatus: 'pending' });
    return refundId;
  });
}

/** Refunds a sale that belongs to the merchant of `claim`, whose PIN is already verified. */
export async function startRefund(
  dependencies: Dependencies,
  claim: KeyClaim,
  saleId: string,
): Promise<void> {
  await submitRefund(dependencies, await openRefund(dependencies, claim, saleId));
}

export function refundSale(
  dependencies: Dependencies,
  merchant: SessionMerchant,
  { saleId, idempotencyKey, pin }: Confirmation & { saleId: string },
): Promise<Sale> {
  const { database } = dependencies;
  return runIdempotently(dependencies, {
    merchantId: merchant.id,
    idempotencyKey,
    requestIdentity: { type: 'saleRefund', saleId },
    loadResult: () => getSale(database, merchant.id, saleId),
    createResult: async claim => {
      requireActiveMerchant(merchant);
      requireFound(await findSale(database, merchant.id, saleId), `sale ${saleId}`);
      await verifyPin(dependencies, merchant, pin);
      await startRefund(dependencies, claim, saleId);
      return getSale(database, merchant.id, saleId);
    },
  });
}
