import { randomInt, randomUUID } from 'node:crypto';
import type { SaleMethod } from '../../../domain/saleMethods';
import { createEndToEndId } from '../../src/formats/endToEndId';
import type { IncomingPayment } from '../../src/processor/charges';
import type { Simulator } from './Simulator';

/** The payments that were reported by webhook, by payment ID. */
export type SimulatedPayments = Map<string, IncomingPayment>;

const BUYER_INSTITUTION_CODE = '60701190';

export function createPayment(
  method: SaleMethod,
  amountCents: number,
  paidAt: Date,
): IncomingPayment {
  if (method === 'pix') {
    return { paymentId: createEndToEndId(BUYER_INSTITUTION_CODE, paidAt), amountCents, paidAt };
  }
  const payment = { paymentId: randomUUID(), amountCents, paidAt };
  if (method === 'slip') {
    return payment;
  }
  const authorizationCode = String(randomInt(100_000, 1_000_000));
  return { ...payment, authorizationCode, cardBrand: 'visa', last4: '4242' };
}

/** Records the payment in `event` and sends the event. Returns it, so that a test can repeat it. */
export async function reportPayment<Data extends IncomingPayment>(
  simulator: Simulator,
  payments: SimulatedPayments,
  event: { type: string; data: Data },
): Promise<typeof event> {
  payments.set(event.data.paymentId, event.data);
  await simulator.sendWebhook(event.type, event.data);
  return event;
}
