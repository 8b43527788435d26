import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import {
  createOpenCharge,
  listProcessorRefunds,
  payCharge,
  postRefund,
  reloadSale,
  settleSales,
} from '../support/charges';
import { setMerchantStatus } from '../support/merchants';
import { createCharge, getAccount, listMovements } from '../support/requests';
import {
  countOutcomes,
  createMerchant,
  processorRecords,
  queueFault,
  runControl,
  runInParallel,
  runJobs,
} from '../support/server';

async function createApprovedSale(terms = {}) {
  const merchant = await createMerchant();
  const { body: sale } = await createCharge(merchant, terms).expect(201);
  return { merchant, sale };
}

function finishLatestRefund(status) {
  return runControl('/refunds', { reference: [...processorRecords.refunds.keys()].at(-1), status });
}

it("returns the buyer's total, including a fee that was passed on", async () => {
  const { merchant, sale } = await createApprovedSale({
    feePassThrough: true,
    expectedBuyerTotalCents: 10_362,
  });

  const response = await postRefund(merchant, sale);

  expect(response.body).toMatchObject({ status: 'refunded', refundStatus: 'completed' });
  expect(listProcessorRefunds(sale.processorRef)).toEqual([
    { amountCents: 10_362, status: 'completed' },
  ]);
});

it('posts no movement and no fee for a refunded sale', async () => {
  const { merchant, sale } = await createApprovedSale();
  await postRefund(merchant, sale);

  await settleSales(merchant);

  expect(await listMovements(merchant)).toEqual([]);
});

it('refunds once for parallel requests with one key', async () => {
  const { merchant, sale } = await createApprovedSale();
  const idempotencyKey = randomUUID();

  const responses = await runInParallel(10, () => postRefund(merchant, sale, { idempotencyKey }));

  expect(countOutcomes(responses)).toEqual({ 200: 10 });
  expect(listProcessorRefunds(sale.processorRef)).toHaveLength(1);
});

it('refunds once for parallel requests with different keys', async () => {
  const { merchant, sale } = await createApprovedSale();

  const responses = await runInParallel(10, () => postRefund(merchant, sale));

  expect(countOutcomes(responses)).toEqual({ 200: 1, refund_already_requested: 9 });
  expect(listProcessorRefunds(sale.processorRef)).toHaveLength(1);
});

it('refuses a key that refunded another sale', async () => {
  const { merchant, sale } = await createApprovedSale();
  const { body: otherSale } = await createCharge(merchant);
  const idempotencyKey = randomUUID();
  await postRefund(merchant, sale, { idempotencyKey });

  const response = await postRefund(merchant, otherSale, { idempotencyKey });

  expect(response.body.code).toBe('idempotency_key_reused');
});

it('refuses a wrong PIN', async () => {
  const { merchant, sale } = await createApprovedSale();

  const response = await postRefund(merchant, sale, { pin: '000001' });

  expect(response.body.code).toBe('wrong_pin');
  expect(listProcessorRefunds(sale.processorRef)).toEqual([]);
});

it('refuses a blocked merchant', async () => {
  const { merchant, sale } = await createApprovedSale();
  await setMerchantStatus(merchant, 'blocked');

  expect((await postRefund(merchant, sale)).body.code).toBe('merchant_not_active');
});

it("does not refund another merchant's sale", async () => {
  const { sale } = await createApprovedSale();

  expect((await postRefund(await createMerchant(), sale)).status).toBe(404);
});

it('refuses an unpaid sale', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'link');

  expect((await postRefund(merchant, sale)).body.code).toBe('sale_not_paid');
});

it('refuses a settled sale', async () => {
  const { merchant, sale } = await createApprovedSale();
  await settleSales(merchant);

  expect((await postRefund(merchant, sale)).body.code).toBe('sale_already_settled');
});

it('refuses a Pix sale, which settles when it is paid', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'pix');
  await payCharge(sale);

  expect((await postRefund(merchant, sale)).body.code).toBe('sale_already_settled');
});

it('either refunds or settles each sale when refunds race a settlement', async () => {
  const merchant = await createMerchant();
  const charges = await runInParallel(12, () => createCharge(merchant));

  const refunds = charges.map(async ({ body: sale }) => await postRefund(merchant, sale));
  await Promise.race(refunds);
  await settleSales(merchant);

  const { 200: refundCount, sale_already_settled: settledCount = 0 } = countOutcomes(
    await Promise.all(refunds),
  );
  expect(refundCount + settledCount).toBe(12);
  expect((await getAccount(merchant)).balanceCents).toBe(settledCount * 9_651);
});

it('leaves a sale with a pending refund out of the settlement', async () => {
  const { merchant, sale } = await createApprovedSale();
  queueFault('pending');
  await postRefund(merchant, sale);

  await settleSales(merchant);

  expect(await reloadSale(merchant, sale)).toMatchObject({
    refundStatus: 'pending',
    settlementId: null,
  });
});

it('settles a sale whose pending refund has failed', async () => {
  const { merchant, sale } = await createApprovedSale();
  queueFault('pending');
  await postRefund(merchant, sale);
  await finishLatestRefund('failed');

  await settleSales(merchant);

  expect((await getAccount(merchant)).balanceCents).toBe(9_651);
});

it('completes a pending refund by webhook', async () => {
  const { merchant, sale } = await createApprovedSale();
  queueFault('pending');
  await postRefund(merchant, sale);

  await finishLatestRefund('completed');

  expect((await reloadSale(merchant, sale)).status).toBe('refunded');
});

it('accepts a new refund after a failed one', async () => {
  const { merchant, sale } = await createApprovedSale();
  queueFault('decline');
  const failedResponse = await postRefund(merchant, sale);

  const response = await postRefund(merchant, sale);

  expect(failedResponse.body).toMatchObject({ status: 'approved', refundStatus: 'failed' });
  expect(response.body.status).toBe('refunded');
});

it.each(['error_before', 'error_after'])('refunds once after %s', async fault => {
  const { merchant, sale } = await createApprovedSale();
  queueFault(fault);
  await postRefund(merchant, sale);

  await runJobs();

  expect((await reloadSale(merchant, sale)).status).toBe('refunded');
  expect(listProcessorRefunds(sale.processorRef)).toHaveLength(1);
});
