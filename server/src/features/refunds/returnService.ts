import type { Database } from '../../database/connection';
import { createId } from '../../database/ids';
import type { RefundReason } from '../../database/schema.generated';
import type { Dependencies } from '../../dependencies';
import { insertRefund } from './queries';
import { submitRefund } from './submissionService';

export type ReturnReason = Exclude<RefundReason, 'merchant_request'>;

interface PaymentReturn {
  paymentId: string;
  merchantId: string | null;
  amountCents: number;
  reason: ReturnReason;
}

/**
 * Writes the return of a payment that cannot be credited, once for each `paymentId`. A job sends it
 * within a minute of the commit; `submitRefund` with the returned ID sends it at once.
 */
export async function schedulePaymentReturn(
  database: Database,
  { paymentId, merchantId, amountCents, reason }: PaymentReturn,
  scheduledFor: Date,
): Promise<string> {
  const id = createId();
  await insertRefund(database, {
    id,
    paymentId,
    merchantId,
    saleId: null,
    amountCents,
    reason,
    scheduledFor,
  });
  return id;
}

/** Sends back a payment of an unknown charge or machine. Call it outside any transaction. */
export async function returnUnmatchedPayment(
  dependencies: Dependencies,
  payment: Pick<PaymentReturn, 'paymentId' | 'amountCents'>,
): Promise<void> {
  const { database, clock } = dependencies;
  const paymentReturn = { ...payment, merchantId: null, reason: 'unknown_recipient' } as const;
  const refundId = await schedulePaymentReturn(database, paymentReturn, clock.now());
  await submitRefund(dependencies, refundId);
}
