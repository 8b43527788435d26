import type { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { defineWebhookHandler, type WebhookHandler } from '../../http/webhook';
import {
  chargeDeclinedEventSchema,
  chargeEventSchema,
  chargePaidEventSchema,
} from '../../processor/charges';
import { machineSaleEventSchema } from '../../processor/machines';
import { refundResultSchema } from '../../processor/refunds';
import { receiveMachineSale } from '../cardMachines/saleService';
import { returnPayment } from '../refunds/returnService';
import { applyRefundResult } from '../refunds/submissionService';
import { receiveSalePayment } from '../sales/paymentService';
import { findSaleById } from '../sales/queries';
import { closeUnpaidSale, declineSale } from '../sales/service';

async function handleChargePaid(
  dependencies: Dependencies,
  { reference, ...payment }: z.output<typeof chargePaidEventSchema>,
): Promise<void> {
  const sale = await findSaleById(dependencies.database, reference);
  if (sale) {
    await receiveSalePayment(dependencies, sale, payment);
  } else {
    await returnPayment(dependencies, {
      ...payment,
      merchantId: null,
      reason: 'unknown_recipient',
    });
  }
}

async function handleChargeDeclined(
  { database }: Dependencies,
  { reference, ...decline }: z.output<typeof chargeDeclinedEventSchema>,
): Promise<void> {
  const sale = await findSaleById(database, reference);
  if (sale) {
    await declineSale(database, sale, decline);
  }
}

async function handleChargeCanceled(
  { database }: Dependencies,
  { reference }: z.output<typeof chargeEventSchema>,
): Promise<void> {
  if (await findSaleById(database, reference)) {
    await closeUnpaidSale(database, reference, { status: 'canceled' });
  }
}

export const chargeWebhookHandlers: WebhookHandler[] = [
  defineWebhookHandler('charge.paid', chargePaidEventSchema, handleChargePaid),
  defineWebhookHandler('charge.declined', chargeDeclinedEventSchema, handleChargeDeclined),
  defineWebhookHandler('charge.canceled', chargeEventSchema, handleChargeCanceled),
  defineWebhookHandler('machine.sale_approved', machineSaleEventSchema, receiveMachineSale),
  defineWebhookHandler('refund.updated', refundResultSchema, applyRefundResult),
];
