import { getBusinessDate } from '../../../../domain/isoDate';
import { getSettlementDate, type SaleMethod } from '../../../../domain/saleMethods';
import type { DatabaseTransaction } from '../../database/connection';
import { executeStatement } from '../../database/statements';
import { getAccount } from '../accounts/queries';
import { buildNotificationInsert } from '../notifications/queries';
import { settleSales } from '../settlements/service';
import { updateSale, type SaleRow } from './queries';

export interface Payment {
  processorRef: string;
  paidAt: Date;
  authorizationCode?: string;
  cardBrand?: string;
  last4?: string;
}

/** Methods that the buyer pays later, away from the merchant's screen. */
const DEFERRED_METHODS: SaleMethod[] = ['link', 'slip', 'pix'];

/** Records the payment of a locked, unpaid sale. Every method's payment goes through here. */
export async function recordPayment(
  transaction: DatabaseTransaction,
  sale: SaleRow,
  payment: Payment,
): Promise<void> {
  const isDeferred = DEFERRED_METHODS.includes(sale.method);
  const paymentDate = getBusinessDate(payment.paidAt);
  await updateSale(transaction, sale, {
    ...payment,
    status: isDeferred ? 'paid' : 'approved',
    settlementDate: getSettlementDate(sale.method, paymentDate),
  });
  if (sale.method === 'pix') {
    const selection = { merchantId: sale.merchantId, dueDate: paymentDate, saleId: sale.id };
    await settleSales(transaction, selection, payment.paidAt);
  }
  if (isDeferred) {
    const account = await getAccount(transaction, sale.merchantId);
    const notification = buildNotificationInsert({
      accountId: account.id,
      type: 'sale_paid',
      subjectId: sale.id,
      amountCents: sale.buyerTotalCents,
      label: sale.description,
      createdAt: payment.paidAt,
    });
    await executeStatement(transaction, notification);
  }
}
