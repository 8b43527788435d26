import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { parseBillCode } from '../../src/formats/billCode';
import { parsePixCode } from '../../src/formats/pixCode';
import {
  cancelCharge,
  createOpenCharge,
  payCharge,
  postOpenCharge,
  reloadSale,
} from '../support/charges';
import { createCharge, listSales } from '../support/requests';
import {
  advanceMinutes,
  createMerchant,
  dependencies,
  processorRecords,
  queueFault,
  runInParallel,
  runJobs,
  setTime,
} from '../support/server';

it.each([
  ['link', /\/pay\/[0-9a-f]{32}$/],
  ['slip', /\/slip\/[0-9a-f]{32}$/],
])('gives a %s a URL with 128 random bits', async (method, expectedPattern) => {
  const sale = await createOpenCharge(await createMerchant(), method);

  expect(sale.charge.url).toMatch(expectedPattern);
});

it.each([
  ['link', {}, '2027-01-15T17:00:00.000Z'],
  ['link', { expiresInDays: 30 }, '2027-02-07T17:00:00.000Z'],
  ['pix', {}, '2027-01-08T17:30:00.000Z'],
  ['slip', { dueDate: '2027-03-09' }, '2027-03-10T03:00:00.000Z'],
])('lets a %s with %j expire at %s', async (method, terms, expectedExpiry) => {
  const sale = await createOpenCharge(await createMerchant(), method, terms);

  expect(sale.charge.expiresAt).toBe(expectedExpiry);
});

it.each([
  ['2027-02-11T02:59:00Z', 'pending'],
  ['2027-02-11T03:00:00Z', 'expired'],
])('at %s shows a slip due on Carnival Saturday as %s', async (time, expectedStatus) => {
  setTime('2027-02-05T17:00:00Z');
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'slip', { dueDate: '2027-02-06' });
  setTime(time);

  await runJobs();

  expect((await reloadSale(merchant, sale)).status).toBe(expectedStatus);
});

it("encodes the buyer's total and the due date in a slip's line", async () => {
  const terms = { feePassThrough: true, expectedBuyerTotalCents: 10_199 };

  const sale = await createOpenCharge(await createMerchant(), 'slip', terms);

  expect(parseBillCode(sale.charge.digitableLine, '2027-01-08')).toMatchObject({
    amountCents: 10_199,
    dueDate: '2027-01-15',
  });
});

it('normalizes a pasted CNPJ with letters', async () => {
  const terms = { payerTaxId: ' 12.abc.345/01de-35\n' };

  const sale = await createOpenCharge(await createMerchant(), 'slip', terms);

  expect(sale.charge.payerTaxId).toBe('12ABC34501DE35');
});

it("gives a Pix sale a valid code with the sale's own txid", async () => {
  const sale = await createOpenCharge(await createMerchant(), 'pix');

  expect(parsePixCode(sale.charge.pixCode).valid).toBe(true);
  expect(sale.charge.pixCode).toContain(sale.id.replaceAll('-', ''));
});

it.each([
  ['link', { expiresInDays: 0 }, 'validation_failed'],
  ['link', { expiresInDays: 31 }, 'validation_failed'],
  ['slip', { dueDate: '2027-01-08' }, 'due_date_out_of_range'],
  ['slip', { dueDate: '2027-03-10' }, 'due_date_out_of_range'],
  ['slip', { dueDate: '2027-02-30' }, 'validation_failed'],
  ['slip', { payerTaxId: '111.777.888-62' }, 'invalid_tax_id'],
  ['slip', { payerName: ' ' }, 'validation_failed'],
  ['slip', { grossCents: 199 }, 'net_not_positive'],
  ['slip', { installments: 2 }, 'installments_not_allowed'],
  ['pix', { installments: 2 }, 'installments_not_allowed'],
])('refuses a %s with %j as %s', async (method, terms, expectedCode) => {
  const merchant = await createMerchant();

  const response = await postOpenCharge(merchant, method, terms);

  expect(response.body.code).toBe(expectedCode);
  expect(await listSales(merchant)).toEqual([]);
});

it('creates one link for parallel requests with one key', async () => {
  const merchant = await createMerchant();
  const idempotencyKey = randomUUID();

  await runInParallel(10, () => createOpenCharge(merchant, 'link', { idempotencyKey }));

  expect(await listSales(merchant)).toHaveLength(1);
});

it.each(['error_before', 'error_after'])(
  'registers a slip after %s, even when its queued job is lost',
  async fault => {
    const merchant = await createMerchant();
    queueFault(fault);
    const sale = await createOpenCharge(merchant, 'slip');
    await dependencies.pool.query('select graphile_worker.remove_job($1)', [
      `resolveCharge${sale.id}`,
    ]);

    await runJobs();

    expect(sale.charge.digitableLine).toBeNull();
    expect((await reloadSale(merchant, sale)).charge.digitableLine).toHaveLength(47);
  },
);

it('declines a sale whose charge the processor refuses', async () => {
  queueFault('decline');

  const sale = await createOpenCharge(await createMerchant(), 'pix');

  expect(sale).toMatchObject({ status: 'declined', declineReason: 'processing_error' });
});

it.each([
  ['pix', 29, 'pending'],
  ['pix', 30, 'expired'],
  ['link', 7 * 24 * 60, 'expired'],
])('shows a %s sale after %i minutes as %s', async (method, minutes, expectedStatus) => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, method);
  advanceMinutes(minutes);

  await runJobs();

  expect((await reloadSale(merchant, sale)).status).toBe(expectedStatus);
});

it.each(['link', 'slip', 'pix'])('cancels a %s sale here and at the processor', async method => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, method);

  const response = await cancelCharge(merchant, sale);

  expect(response.body.status).toBe('canceled');
  expect(processorRecords.charges.get(sale.id)?.isVoided).toBe(true);
});

it('voids a canceled charge once the processor is back', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'slip');
  queueFault('error_before', '/charges/void');
  await cancelCharge(merchant, sale).expect(200);

  await runJobs();

  expect(processorRecords.charges.get(sale.id)?.isVoided).toBe(true);
});

it('leaves a paid sale paid when it is canceled', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'link');
  await payCharge(sale);

  expect((await cancelCharge(merchant, sale)).body.status).toBe('paid');
});

it('refuses to cancel a card sale whose outcome is unknown', async () => {
  const merchant = await createMerchant();
  queueFault('error_after');
  const { body: sale } = await createCharge(merchant);

  expect((await cancelCharge(merchant, sale)).body.code).toBe('sale_not_cancelable');
});

it("does not cancel another merchant's charge", async () => {
  const sale = await createOpenCharge(await createMerchant(), 'link');

  expect((await cancelCharge(await createMerchant(), sale)).status).toBe(404);
});
