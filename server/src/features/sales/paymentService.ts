import { getBusinessDate } from '../../../../domain/isoDate';
import { getSettlementDate, type SaleMethod } from '../../../../domain/saleMethods';
import type { DatabaseTransaction } from '../../database/connection';
import { executeStatement } from '../../database/statements';
import type { Dependencies } from '../../dependencies';
import type { IncomingPayment } from '../../processor/charges';
import { getAccount } from '../accounts/queries';
import { lockMerchant } from '../merchants/queries';
import { buildNotificationInsert } from '../notifications/queries';
import { schedulePaymentReturn, type ReturnReason } from '../refunds/returnService';
import { submitRefund } from '../refunds/submissionService';
import { settleSales } from '../settlements/service';
import { isPaymentKnown, lockSale, updateSale, type SaleRow } from './queries';

interface Payment {
  processorRef: string;
  paidAt: Date;
  authorizationCode?: string;
  cardBrand?: string;
  last4?: string;
}

interface PaymentTarget {
  merchantId: string;
  /** Locks or inserts the sale. Returns undefined when no sale can have the payment's terms. */
  acquireSale(transaction: DatabaseTransaction): Promise<SaleRow | undefined>;
}

/** Methods that the buyer pays later, away from the shop's devices. */
const DEFERRED_METHODS: SaleMethod[] = ['link', 'slip', 'pix'];
/** Methods whose payment is not the response to a request of the app. */
const NOTIFIED_METHODS: SaleMethod[] = [...DEFERRED_METHODS, 'machine'];

/** Writes the payment of a locked, unpaid sale. `now` is after `paidAt` when an event is late. */
export async function recordPayment(
  transaction: DatabaseTransaction,
  sale: SaleRow,
  payment: Payment,
  now: Date = payment.paidAt,
): Promise<void> {
  const paymentDate = getBusinessDate(payment.paidAt);
  await updateSale(transaction, sale, {
    ...payment,
    status: DEFERRED_METHODS.includes(sale.method) ? 'paid' : 'approved',
    declineReason: null,
    settlementDate: getSettlementDate(sale.method, paymentDate),
  });
  if (sale.method === 'pix') {
    const selection = { merchantId: sale.merchantId, dueDate: paymentDate, saleId: sale.id };
    await settleSales(transaction, selection, now);
  }
  if (NOTIFIED_METHODS.includes(sale.method)) {
    const account = await getAccount(transaction, sale.merchantId);
    const notification = buildNotificationInsert({
      accountId: account.id,
      type: 'sale_paid',
      subjectId: sale.id,
      amountCents: sale.buyerTotalCents,
      label: sale.description,
      createdAt: now,
    });
    await executeStatement(transaction, notification);
  }
}

async function applyPayment(
  transaction: DatabaseTransaction,
  target: PaymentTarget,
  { paymentId, amountCents, ...details }: IncomingPayment,
  now: Date,
): Promise<'handled' | ReturnReason> {
  const merchant = await lockMerchant(transaction, target.merchantId);
  if (await isPaymentKnown(transaction, paymentId)) {
    return 'handled';
  }
  if (merchant.status === 'deleted') {
    return 'account_closed';
  }
  const sale = await target.acquireSale(transaction);
  if (!sale) {
    return 'invalid_terms';
  }
  if (sale.paidAt) {
    return 'duplicate_payment';
  }
  if (amountCents !== sale.buyerTotalCents) {
    return 'wrong_amount';
  }
  // The processor's clock can be ahead, and a sale must not be settled or refunded before it is paid.
  const paidAt = details.paidAt < now ? details.paidAt : now;
  await recordPayment(transaction, sale, { ...details, paidAt, processorRef: paymentId }, now);
  return 'handled';
}

/** The one path of every payment of a sale: it is recorded or returned, once for each `paymentId`. */
export async function receivePayment(
  dependencies: Dependencies,
  target: PaymentTarget,
  payment: IncomingPayment,
): Promise<void> {
  const { merchantId } = target;
  const now = dependencies.clock.now();
  const refundId = await dependencies.database.transaction().execute(async transaction => {
    const outcome = await applyPayment(transaction, target, payment, now);
    return outcome === 'handled'
      ? undefined
      : schedulePaymentReturn(transaction, { ...payment, merchantId, reason: outcome }, now);
  });
  if (refundId) {
    await submitRefund(dependencies, refundId);
  }
}

export function receiveSalePayment(
  dependencies: Dependencies,
  { id: saleId, merchantId }: Pick<SaleRow, 'id' | 'merchantId'>,
  payment: IncomingPayment,
): Promise<void> {
  return receivePayment(
    dependencies,
    { merchantId, acquireSale: transaction => lockSale(transaction, saleId) },
    payment,
  );
}
