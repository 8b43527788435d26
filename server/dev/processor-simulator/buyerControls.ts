import { z } from 'zod';
import type { Database } from '../../src/database/connection';
import type { Dependencies } from '../../src/dependencies';
import type { SaleRow } from '../../src/features/sales/queries';
import { getSaleRow } from '../../src/features/sales/service';
import { chargeEventSchema } from '../../src/processor/charges';
import { formatAmount, type ControlForm } from './controlPage';
import { createPayment, reportPayment, type SimulatedPayments } from './payments';
import type { Simulator } from './Simulator';

const LISTED_CHARGE_COUNT = 12;

const paymentControlSchema = chargeEventSchema.extend({ amountCents: z.int().optional() });

function listLatestChargedSales(database: Database): Promise<SaleRow[]> {
  return database
    .selectFrom('charges')
    .innerJoin('sales', 'sales.id', 'charges.saleId')
    .selectAll('sales')
    .orderBy('charges.id', 'desc')
    .limit(LISTED_CHARGE_COUNT)
    .execute();
}

function listForms({ id, method, status, paidAt }: SaleRow): ControlForm[] {
  const values = { reference: id };
  if (status !== 'pending') {
    return [{ label: paidAt ? 'Pay again' : 'Pay late', path: '/charges/pay', values }];
  }
  if (method !== 'machine') {
    return [{ label: 'Pay', path: '/charges/pay', values }];
  }
  return [
    { label: 'Approve', path: '/charges/pay', values },
    { label: 'Decline', path: '/charges/decline', values },
    { label: 'Cancel on the machine', path: '/charges/cancel', values },
  ];
}

/** Plays the buyer. Charges are read from Tilim's database, so they stay payable after a restart. */
export function addBuyerControls(
  simulator: Simulator,
  { database, clock }: Dependencies,
  payments: SimulatedPayments,
): void {
  simulator.addControl('/charges/pay', paymentControlSchema, async ({ reference, amountCents }) => {
    const { method, buyerTotalCents } = await getSaleRow(database, reference);
    const payment = createPayment(method, amountCents ?? buyerTotalCents, clock.now());
    return reportPayment(simulator, payments, {
      type: 'charge.paid',
      data: { ...payment, reference },
    });
  });
  simulator.addControl('/charges/decline', chargeEventSchema, ({ reference }) =>
    simulator.sendWebhook('charge.declined', {
      reference,
      declineReason: 'insufficient_funds',
      cardBrand: 'visa',
      last4: '9995',
    }),
  );
  simulator.addControl('/charges/cancel', chargeEventSchema, event =>
    simulator.sendWebhook('charge.canceled', event),
  );
  simulator.addSection(async () => ({
    title: 'Charges',
    description: 'The latest links, slips, Pix sales and sales sent to a card machine.',
    rows: (await listLatestChargedSales(database)).map(sale => ({
      label: `${formatAmount(sale.buyerTotalCents)} by ${sale.method}`,
      detail: [sale.status, sale.description].filter(Boolean).join(', '),
      forms: listForms(sale),
    })),
  }));
}
