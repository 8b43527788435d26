import { enqueueJobs } from '../../database/jobQueue';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../http/ApiError';
import { registerCharge, voidCharge } from '../../processor/charges';
import { callWithRecovery } from '../../processor/recovery';
import { getMerchant } from '../merchants/queries';
import type { SaleRow } from '../sales/queries';
import type { Sale } from '../sales/schemas';
import { closeUnpaidSale, getSale, getSaleRow } from '../sales/service';
import {
  getCharge,
  listUnresolvedSaleIds,
  markChargeClosed,
  markChargeOpen,
  type ChargeRow,
} from './queries';

async function openCharge(
  { database, processor }: Dependencies,
  sale: SaleRow,
  charge: ChargeRow,
): Promise<void> {
  const { tradeName, legalName, taxId, address } = await getMerchant(database, sale.merchantId);
  const result = await registerCharge(processor, {
    reference: sale.id,
    merchantId: sale.merchantId,
    method: sale.method,
    amountCents: sale.buyerTotalCents,
    installments: sale.installments,
    cardFunding: sale.cardFunding,
    expiresAt: charge.expiresAt.toISOString(),
    beneficiary: { name: tradeName ?? legalName, taxId, city: address.city },
    payerName: charge.payerName,
    payerTaxId: charge.payerTaxId,
    dueDate: charge.dueDate,
    machineReference: charge.cardMachineId,
  });
  if (result.status === 'registered') {
    await markChargeOpen(database, sale.id, result);
  } else {
    await closeUnpaidSale(database, sale.id, {
      status: 'declined',
      declineReason: 'processing_error',
    });
  }
}

/** Expires the charge when it is due, and makes the processor's side follow the sale's status. */
export async function resolveCharge(dependencies: Dependencies, saleId: string): Promise<void> {
  const { database, processor, clock } = dependencies;
  const charge = await getCharge(database, saleId);
  if (charge.processorStatus === 'closed') {
    return;
  }
  if (charge.expiresAt <= clock.now()) {
    await closeUnpaidSale(database, saleId, { status: 'expired' });
  }
  const sale = await getSaleRow(database, saleId);
  if (sale.status !== 'pending') {
    await voidCharge(processor, saleId);
    await markChargeClosed(database, saleId);
  } else if (charge.processorStatus === 'unregistered') {
    await openCharge(dependencies, sale, charge);
  }
}

/** Tells the processor of a charge that was committed as new or as canceled. */
export function submitCharge(dependencies: Dependencies, saleId: string): Promise<void> {
  return callWithRecovery(dependencies, { name: 'resolveCharge', subjectId: saleId }, () =>
    resolveCharge(dependencies, saleId),
  );
}

/** A payment that is already on its way still arrives, and makes the canceled sale paid. */
export async function cancelCharge(
  dependencies: Dependencies,
  merchantId: string,
  saleId: string,
): Promise<Sale> {
  const { database } = dependencies;
  const { id, charge, method } = await getSale(database, merchantId, saleId);
  if (!charge) {
    throw new ApiError('sale_not_cancelable', `a sale with method ${method} has no open charge`);
  }
  await closeUnpaidSale(database, id, { status: 'canceled' });
  await submitCharge(dependencies, id);
  return getSale(database, merchantId, id);
}

export async function enqueueUnresolvedCharges({ database, clock }: Dependencies): Promise<void> {
  await enqueueJobs(database, 'resolveCharge', await listUnresolvedSaleIds(database, clock.now()));
}
