import { createId } from '../../database/ids';
import { enqueueJobs } from '../../database/jobQueue';
import type { Dependencies } from '../../dependencies';
import { callWithRecovery } from '../../processor/recovery';
import { createRefund, type RefundResult } from '../../processor/refunds';
import { lockSale, updateSale } from '../sales/queries';
import {
  findPendingRefund,
  insertRefund,
  listDueRefundIds,
  saveRefundResult,
  type RefundRow,
} from './queries';

type FinalStatus = 'completed' | 'failed';

const RETURN_RETRY_DELAY_MS = 60 * 60_000;

async function finishSaleRefund(
  { database, clock }: Dependencies,
  { refundId, saleId }: { refundId: string; saleId: string },
  refundStatus: FinalStatus,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const sale = await lockSale(transaction, saleId);
    if (!(await saveRefundResult(transaction, refundId, refundStatus))) {
      return;
    }
    await updateSale(
      transaction,
      sale,
      refundStatus === 'completed'
        ? { refundStatus, status: 'refunded', refundedAt: clock.now() }
        : { refundStatus },
    );
  });
}

/** The money of a failed return belongs to no account, so it is sent again under a new reference. */
async function finishReturn(
  { database, clock, logger }: Dependencies,
  refund: RefundRow,
  status: FinalStatus,
): Promise<void> {
  await database.transaction().execute(async transaction => {
    const isSaved = await saveRefundResult(transaction, refund.id, status);
    if (isSaved && status === 'failed') {
      const scheduledFor = new Date(clock.now().getTime() + RETURN_RETRY_DELAY_MS);
      await insertRefund(transaction, { ...refund, id: createId(), scheduledFor });
      logger.error({ refundId: refund.id }, 'the processor refused to return a payment');
    }
  });
}

export async function applyRefundResult(
  dependencies: Dependencies,
  { reference: refundId, status }: RefundResult,
): Promise<void> {
  const refund = await findPendingRefund(dependencies.database, refundId);
  if (!refund || status === 'pending') {
    return;
  }
  if (refund.saleId) {
    await finishSaleRefund(dependencies, { refundId, saleId: refund.saleId }, status);
  } else {
    await finishReturn(dependencies, refund, status);
  }
}

/** A repeated request returns the state of the first, so it also serves as the status call. */
export async function resolveRefund(dependencies: Dependencies, refundId: string): Promise<void> {
  const refund = await findPendingRefund(dependencies.database, refundId);
  if (!refund) {
    return;
  }
  const { merchantId, paymentId, amountCents } = refund;
  const request = { reference: refundId, merchantId, paymentId, amountCents };
  await applyRefundResult(dependencies, await createRefund(dependencies.processor, request));
}

/** Sends a committed, pending refund to the processor and records the result. */
export function submitRefund(dependencies: Dependencies, refundId: string): Promise<void> {
  return callWithRecovery(dependencies, { name: 'resolveRefund', subjectId: refundId }, () =>
    resolveRefund(dependencies, refundId),
  );
}

export async function enqueuePendingRefunds({ database, clock }: Dependencies): Promise<void> {
  await enqueueJobs(database, 'resolveRefund', await listDueRefundIds(database, clock.now()));
}
