import { findFeeRate } from '../../../../domain/fees';
import type { CardFunding } from '../../../../domain/saleMethods';
import type { DatabaseTransaction } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { MachineSaleEvent } from '../../processor/machines';
import { priceSale, type SaleTerms } from '../charges/pricingService';
import { returnUnmatchedPayment } from '../refunds/returnService';
import { receivePayment } from '../sales/paymentService';
import { insertSale, type SaleRow } from '../sales/queries';
import { listFeeRates } from '../settings/queries';
import { findCardMachineOwner } from './queries';

/** Returns undefined when no rate exists for `terms`, or when the fee leaves no net. */
async function insertPricedSale(
  transaction: DatabaseTransaction,
  terms: SaleTerms & { cardFunding: CardFunding },
): Promise<SaleRow | undefined> {
  const feeRates = await listFeeRates(transaction);
  if (!findFeeRate(feeRates, terms)) {
    return undefined;
  }
  const sale = priceSale(feeRates, terms);
  return sale.netCents > 0 ? insertSale(transaction, sale) : undefined;
}

/**
 * Records a sale that was started on the machine. The buyer has paid the amount that was keyed in,
 * so the fee is the merchant's and the payment settings do not apply.
 */
export async function receiveMachineSale(
  dependencies: Dependencies,
  { machineReference, cardFunding, installments, ...payment }: MachineSaleEvent,
): Promise<void> {
  const owner = await findCardMachineOwner(dependencies.database, machineReference);
  if (!owner) {
    await returnUnmatchedPayment(dependencies, payment);
    return;
  }
  const terms = {
    merchantId: owner.merchantId,
    method: 'machine',
    cardFunding,
    installments,
    grossCents: payment.amountCents,
    feePassThrough: false,
    createdAt: payment.paidAt,
  } as const;
  await receivePayment(
    dependencies,
    { ...owner, acquireSale: transaction => insertPricedSale(transaction, terms) },
    payment,
  );
}
