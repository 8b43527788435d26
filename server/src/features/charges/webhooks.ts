import type { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type {
  chargeDeclinedEventSchema,
  chargeEventSchema,
  chargePaidEventSchema,
} from '../../processor/charges';
import { returnUnmatchedPayment } from '../refunds/returnService';
import { receiveSalePayment } from '../sales/paymentService';
import { findSaleById } from '../sales/queries';
import { closeUnpaidSale, declineSale } from '../sales/service';

export async function handleChargePaid(
  dependencies: Dependencies,
  { reference, ...payment }: z.output<typeof chargePaidEventSchema>,
): Promise<void> {
  const sale = await findSaleById(dependencies.database, reference);
  if (sale) {
    await receiveSalePayment(dependencies, sale, payment);
  } else {
    await returnUnmatchedPayment(dependencies, payment);
  }
}

export async function handleChargeDeclined(
  { database }: Dependencies,
  { reference, ...decline }: z.output<typeof chargeDeclinedEventSchema>,
): Promise<void> {
  const sale = await findSaleById(database, reference);
  if (sale) {
    await declineSale(database, sale, decline);
  }
}

export async function handleChargeCanceled(
  { database }: Dependencies,
  { reference }: z.output<typeof chargeEventSchema>,
): Promise<void> {
  if (await findSaleById(database, reference)) {
    await closeUnpaidSale(database, reference, { status: 'canceled' });
  }
}
