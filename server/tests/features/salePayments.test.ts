import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import {
  cancelCharge,
  createOpenCharge,
  listProcessorRefunds,
  payCharge,
  postRefund,
  reloadSale,
  sendEvent,
} from '../support/charges';
import { setMerchantStatus } from '../support/merchants';
import { getAccount, getResource, listMovements } from '../support/requests';
import {
  advanceMinutes,
  createMerchant,
  database,
  dependencies,
  queueFault,
  runInParallel,
  runJobs,
  setTime,
} from '../support/server';

const COMPLETED_REFUND = { amountCents: 10_000, status: 'completed' };

function buildPaidEvent(reference, paidAt = '2027-01-08T17:00:00Z') {
  return {
    type: 'charge.paid',
    data: { reference, paymentId: randomUUID(), amountCents: 10_000, paidAt },
  };
}

function listNotifications({ accountId }) {
  return database
    .selectFrom('notifications')
    .select(['type', 'subjectId'])
    .where('accountId', '=', accountId)
    .execute();
}

it.each(['link', 'slip'])(
  'marks a %s as paid, to settle on the next business day',
  async method => {
    const merchant = await createMerchant();
    const sale = await createOpenCharge(merchant, method);

    await payCharge(sale);

    expect(await reloadSale(merchant, sale)).toMatchObject({
      status: 'paid',
      settlementDate: '2027-01-11',
      settlementId: null,
    });
  },
);

it('settles a Pix sale at once, with no pix_in', async () => {
  const merchant = await createMerchant();

  await payCharge(await createOpenCharge(merchant, 'pix'));

  expect(await listMovements(merchant)).toMatchObject([
    { type: 'sale_settlement', amountCents: 10_000 },
  ]);
});

it('credits and notifies once for 20 parallel deliveries of one event', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'pix');
  const event = buildPaidEvent(sale.id);

  const statuses = await runInParallel(20, () => sendEvent(event));

  expect(new Set(statuses)).toEqual(new Set([204]));
  expect((await getAccount(merchant)).balanceCents).toBe(10_000);
  expect(await listNotifications(merchant)).toEqual([{ type: 'sale_paid', subjectId: sale.id }]);
  expect(listProcessorRefunds(event.data.paymentId)).toEqual([]);
});

it('keeps one of five parallel payments and returns the others', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'pix');

  const events = await runInParallel(5, () => payCharge(sale));

  expect((await getAccount(merchant)).balanceCents).toBe(10_000);
  expect(events.flatMap(({ data }) => listProcessorRefunds(data.paymentId))).toHaveLength(4);
});

it('records a payment whose event arrives ahead of the registration response', async () => {
  const { sendRequest } = dependencies.processor;
  vi.spyOn(dependencies.processor, 'sendRequest').mockImplementationOnce(
    async (path, body, schema) => {
      const response = await sendRequest(path, body, schema);
      await sendEvent(buildPaidEvent(body.reference));
      return response;
    },
  );

  const sale = await createOpenCharge(await createMerchant(), 'pix');

  expect(sale.status).toBe('paid');
});

it('credits a late payment of an expired slip', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'slip');
  setTime('2027-01-18T17:00:00Z');
  await runJobs();
  expect((await reloadSale(merchant, sale)).status).toBe('expired');

  await payCharge(sale);
  setTime('2027-01-19T09:00:00Z');
  await runJobs();

  expect((await getAccount(merchant)).balanceCents).toBe(9_801);
});

it('marks a canceled charge as paid when its payment arrives', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'link');
  await cancelCharge(merchant, sale);

  await payCharge(sale);

  expect((await reloadSale(merchant, sale)).status).toBe('paid');
});

it('dates a sale by its payment, not by the arrival of the event', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'slip');
  setTime('2027-01-12T04:00:00Z');

  await sendEvent(buildPaidEvent(sale.id, '2027-01-11T20:00:00-03:00'));

  expect(await reloadSale(merchant, sale)).toMatchObject({
    paidAt: '2027-01-11T23:00:00.000Z',
    settlementDate: '2027-01-12',
  });
});

it("dates a sale no later than its event when the processor's clock is ahead", async () => {
  setTime('2027-01-31T23:59:59-03:00');
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'pix');

  await sendEvent(buildPaidEvent(sale.id, '2027-02-01T00:00:01-03:00'));

  expect((await getResource(merchant, '/reports/2027-01')).receivables).toMatchObject({
    buyerTotalCents: 10_000,
    settledNetCents: 10_000,
  });
});

it.each([9_999, 10_001])(
  'returns a payment of %i cents and keeps the slip open',
  async amountCents => {
    const merchant = await createMerchant();
    const sale = await createOpenCharge(merchant, 'slip');

    const { data } = await payCharge(sale, { amountCents });

    expect(listProcessorRefunds(data.paymentId)).toEqual([{ amountCents, status: 'completed' }]);
    expect((await reloadSale(merchant, sale)).status).toBe('pending');
  },
);

it('returns a second payment once, however often its event is repeated', async () => {
  const sale = await createOpenCharge(await createMerchant(), 'slip');
  await payCharge(sale);
  const event = buildPaidEvent(sale.id);

  await runInParallel(10, () => sendEvent(event));

  expect(listProcessorRefunds(event.data.paymentId)).toEqual([COMPLETED_REFUND]);
});

it('does not reopen a refunded sale when its paid event is repeated', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'link');
  const event = await payCharge(sale);
  await postRefund(merchant, sale);

  await sendEvent(event);

  expect((await reloadSale(merchant, sale)).status).toBe('refunded');
  expect(listProcessorRefunds(event.data.paymentId)).toEqual([COMPLETED_REFUND]);
});

it('returns a new payment of a refunded sale', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'link');
  await payCharge(sale);
  await postRefund(merchant, sale);

  const { data } = await payCharge(sale);

  expect(listProcessorRefunds(data.paymentId)).toEqual([COMPLETED_REFUND]);
});

it('returns a payment to a deleted account', async () => {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'slip');
  await cancelCharge(merchant, sale);
  await setMerchantStatus(merchant, 'deleted');

  const { data } = await payCharge(sale);

  expect(listProcessorRefunds(data.paymentId)).toEqual([COMPLETED_REFUND]);
});

it('returns a payment of an unknown charge', async () => {
  const event = buildPaidEvent(randomUUID());

  await sendEvent(event);

  expect(listProcessorRefunds(event.data.paymentId)).toEqual([COMPLETED_REFUND]);
});

it('sends a return again when the processor was unavailable', async () => {
  const event = buildPaidEvent(randomUUID());
  queueFault('error_before');
  await sendEvent(event);

  await runJobs();

  expect(listProcessorRefunds(event.data.paymentId)).toEqual([COMPLETED_REFUND]);
});

it.each([
  [59, ['failed']],
  [60, ['failed', 'completed']],
])(
  '%i minutes after a refused return has made the attempts %j',
  async (minutes, expectedStatuses) => {
    const event = buildPaidEvent(randomUUID());
    queueFault('decline');
    await sendEvent(event);
    advanceMinutes(minutes);

    await runJobs();

    expect(listProcessorRefunds(event.data.paymentId).map(({ status }) => status)).toEqual(
      expectedStatuses,
    );
  },
);
