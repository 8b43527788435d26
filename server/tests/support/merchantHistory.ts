import fc from 'fast-check';
import { expect } from 'vitest';
import { addDays } from '../../../domain/isoDate';
import { priceSale } from '../../src/features/charges/pricingService';
import { listFeeRates } from '../../src/features/settings/queries';
import { settleDueSales } from '../../src/features/settlements/service';
import { cancelCharge, createOpenCharge, payCharge, postRefund } from './charges';
import { createCharge, listMovements, listSales, sendPix } from './requests';
import { database, dependencies, queueFault, runControl, setTime } from './server';
import { postPayment } from './transfers';

/** Around Christmas, the New Year, month ends that fall on a weekend, and Carnival. */
const DATES = [
  ...['2026-12-24', '2026-12-30', '2026-12-31', '2027-01-01', '2027-01-04'],
  ...['2027-01-29', '2027-01-31', '2027-02-01', '2027-02-05', '2027-02-09', '2027-02-10'],
  ...['2027-02-28', '2027-03-01'],
];
const TIMES = ['00:00:00', '05:59:59', '06:00:00', '14:00:00', '21:30:00', '23:59:59.999'];

async function selectSale(merchant, { index }, filter) {
  const sales = await listSales(merchant, filter);
  return sales[index % sales.length];
}

async function sellByCard(merchant, { grossCents, installments, feePassThrough }) {
  const terms = { method: 'typed', grossCents, installments, feePassThrough } as const;
  const { buyerTotalCents } = priceSale(await listFeeRates(database), {
    ...terms,
    merchantId: merchant.id,
    createdAt: new Date(),
  });
  await createCharge(merchant, { ...terms, expectedBuyerTotalCents: buyerTotalCents }).expect(201);
}

async function declineCard(merchant, step) {
  queueFault('decline');
  await sellByCard(merchant, step);
}

async function sellByPix(merchant, { grossCents }) {
  await payCharge(await createOpenCharge(merchant, 'pix', { grossCents }));
}

async function issueSlip(merchant, { grossCents, date }) {
  await createOpenCharge(merchant, 'slip', { grossCents, dueDate: addDays(date, 1) });
}

async function paySlipLate(merchant, step) {
  const sale = await selectSale(merchant, step, { method: 'slip', status: 'pending' });
  if (sale) {
    await cancelCharge(merchant, sale).expect(200);
    await payCharge(sale);
  }
}

async function refundUnsettledSale(merchant, { index }) {
  const sales = (await listSales(merchant)).filter(
    sale => sale.paidAt && !sale.settlementId && !sale.refundStatus,
  );
  if (sales.length > 0) {
    await postRefund(merchant, sales[index % sales.length]).expect(200);
  }
}

async function returnPixSale(merchant, step) {
  const sale = await selectSale(merchant, step, { method: 'pix', status: 'paid' });
  if (sale && !sale.returnMovementId) {
    const { body } = await postPayment(merchant, '/pix/returns', {
      source: { type: 'sale', id: sale.id },
    });
    expect(body.code).toBeOneOf([undefined, 'insufficient_balance']);
  }
}

async function payByPix(merchant, { grossCents }) {
  const { body } = await sendPix(merchant, { amountCents: Math.ceil(grossCents / 10) });
  expect(body.code).toBeOneOf([undefined, 'insufficient_balance']);
}

async function reversePix(merchant) {
  const pix = (await listMovements(merchant)).find(
    ({ type, status }) => type === 'pix_out' && status === 'completed',
  );
  if (pix) {
    await runControl('/payouts', { reference: pix.id, status: 'reversed' });
  }
}

function runSettlementJob(merchant) {
  return settleDueSales(dependencies, merchant.id);
}

const OPERATIONS = {
  sellByCard,
  declineCard,
  sellByPix,
  issueSlip,
  paySlipLate,
  refundUnsettledSale,
  returnPixSale,
  payByPix,
  reversePix,
  runSettlementJob,
};

export const historyArbitrary = fc.array(
  fc.record({
    operation: fc.constantFrom('sellByCard', 'sellByCard', ...Object.keys(OPERATIONS)),
    date: fc.constantFrom(...DATES),
    time: fc.constantFrom(...TIMES),
    grossCents: fc.integer({ min: 12_000, max: 500_000 }),
    installments: fc.integer({ min: 1, max: 24 }),
    feePassThrough: fc.boolean(),
    index: fc.nat(100),
  }),
  { maxLength: 80, size: 'max' },
);

/** Runs `steps` in time order through the API and the processor simulator. */
export async function replayHistory(merchant, steps) {
  const timedSteps = steps.map(step => ({ ...step, timestamp: `${step.date}T${step.time}-03:00` }));
  timedSteps.sort((first, second) => Date.parse(first.timestamp) - Date.parse(second.timestamp));
  for (const step of timedSteps) {
    setTime(step.timestamp);
    await OPERATIONS[step.operation](merchant, step);
  }
}
