import { expect, it } from 'vitest';
import { dispatchDueTeds } from '../../src/features/ted/service';
import { setMerchantStatus } from '../support/merchants';
import { getAccount, getResource } from '../support/requests';
import {
  createMerchant,
  dependencies,
  processorRecords,
  queueFault,
  requestAs,
  runControl,
  runInParallel,
  runJobs,
  setTime,
} from '../support/server';
import { getMovement, MONDAY_OPENING, SATURDAY, sendTed } from '../support/transfers';

function createSender() {
  return createMerchant({ balanceCents: 10_000 });
}

async function scheduleTed() {
  const merchant = await createSender();
  setTime(SATURDAY);
  return { merchant, ted: (await sendTed(merchant)).body };
}

function cancelTed(merchant, ted) {
  return requestAs(merchant).post(`/movements/${ted.id}/cancel`);
}

async function runJobsAt(timestamp) {
  setTime(timestamp);
  await runJobs();
}

it('lists a popular bank once, under the name that people know', async () => {
  const { items } = await getResource(await createMerchant(), '/banks');

  expect(items.filter(bank => bank.code === '260')).toEqual([
    { code: '260', name: 'Nubank (Nu Pagamentos)', isPopular: true },
  ]);
});

it.each([
  ['2027-01-08T16:59:59-03:00', null],
  ['2027-01-08T17:00:00-03:00', '2027-01-11T09:30:00.000Z'],
])('previews a TED at %s as scheduled for %s', async (timestamp, scheduledFor) => {
  setTime(timestamp);

  expect(await getResource(await createMerchant(), '/ted/schedule')).toEqual({ scheduledFor });
});

it('completes a TED inside the window', async () => {
  const { body: ted } = await sendTed(await createSender());

  expect(ted).toMatchObject({
    type: 'ted_out',
    status: 'completed',
    amountCents: -8_000,
    counterpartyDoc: '***.777.888-**',
    counterpartyBank: 'Banco do Brasil',
  });
});

it('sends pasted account details to the processor in their plain form', async () => {
  const pastedDetails = { branch: ' 174-2', accountNumber: '20.815\u2013x\n' };

  const { body: ted } = await sendTed(await createSender(), pastedDetails);

  expect(processorRecords.payouts.get(ted.id).request.destination).toMatchObject({
    branch: '0174',
    accountNumber: '20815-X',
    holderTaxId: '11177788861',
  });
});

it.each([
  ['bankCode', '999', 'invalid_bank'],
  ['branch', '31742', 'invalid_branch'],
  ['accountNumber', '20X15-1', 'invalid_account_number'],
  ['holderTaxId', '111.777.888-62', 'invalid_holder_tax_id'],
  ['holderName', ' ', 'invalid_value'],
])('refuses the %s "%s"', async (field, value, code) => {
  const response = await sendTed(await createSender(), { [field]: value });

  expect(response.body.fieldErrors).toEqual([{ field, code }]);
});

it("holds a Saturday's TED for Monday's window", async () => {
  const { merchant, ted } = await scheduleTed();

  expect(ted).toMatchObject({ status: 'pending', scheduledFor: '2027-01-11T09:30:00.000Z' });
  expect(await getAccount(merchant)).toMatchObject({ balanceCents: 10_000, blockedCents: 8_000 });
});

it('sends nothing before the window opens', async () => {
  const { ted } = await scheduleTed();

  await runJobsAt('2027-01-11T06:29:59-03:00');

  expect(processorRecords.payouts.has(ted.id)).toBe(false);
});

it('sends a scheduled TED when the window opens', async () => {
  const { merchant } = await scheduleTed();

  await runJobsAt(MONDAY_OPENING);

  expect(await getAccount(merchant)).toMatchObject({ balanceCents: 2_000, blockedCents: 0 });
});

it('waits for the next window when the job runs after closing time', async () => {
  const { merchant, ted } = await scheduleTed();

  await runJobsAt('2027-01-11T17:00:00-03:00');

  expect((await getMovement(merchant, ted)).scheduledFor).toBe('2027-01-12T09:30:00.000Z');
  expect(processorRecords.payouts.has(ted.id)).toBe(false);
});

it.each([
  [SATURDAY, 'pending'],
  [MONDAY_OPENING, 'completed'],
])('leaves a TED that the processor missed, retried at %s, %s', async (timestamp, status) => {
  const merchant = await createSender();
  queueFault('error_before');
  const { body: ted } = await sendTed(merchant);

  await runJobsAt(timestamp);

  expect((await getMovement(merchant, ted)).status).toBe(status);
});

it('fails the scheduled TED of a merchant who was blocked', async () => {
  const { merchant, ted } = await scheduleTed();
  await setMerchantStatus(merchant, 'blocked');

  await runJobsAt(MONDAY_OPENING);

  expect(await getMovement(merchant, ted)).toMatchObject({
    status: 'failed',
    failureReason: 'merchant_not_active',
  });
  expect(processorRecords.payouts.has(ted.id)).toBe(false);
});

it('does not resend a missed TED for a merchant who was blocked', async () => {
  const merchant = await createSender();
  queueFault('error_before');
  const { body: ted } = await sendTed(merchant);
  await setMerchantStatus(merchant, 'blocked');

  await runJobs();

  expect(processorRecords.payouts.has(ted.id)).toBe(false);
});

it('releases the amount once for repeated cancellations', async () => {
  const { merchant, ted } = await scheduleTed();

  const responses = await runInParallel(3, () => cancelTed(merchant, ted));

  expect(responses.map(({ body }) => body.status)).toEqual(['canceled', 'canceled', 'canceled']);
  expect(await getAccount(merchant)).toMatchObject({ balanceCents: 10_000, blockedCents: 0 });
});

it('refuses to cancel a TED that was sent', async () => {
  const { merchant, ted } = await scheduleTed();
  await runJobsAt(MONDAY_OPENING);

  expect((await cancelTed(merchant, ted)).body.code).toBe('ted_not_cancelable');
});

it("refuses to cancel another merchant's TED", async () => {
  const { ted } = await scheduleTed();

  expect((await cancelTed(await createMerchant(), ted)).status).toBe(404);
});

it('sends exactly the TEDs whose cancellation lost against the job', async () => {
  const merchant = await createSender();
  setTime(SATURDAY);
  const teds = await runInParallel(
    8,
    async () => (await sendTed(merchant, { amountCents: 1 })).body,
  );
  setTime(MONDAY_OPENING);

  const [responses] = await Promise.all([
    runInParallel(8, index => cancelTed(merchant, teds[index])),
    dispatchDueTeds(dependencies),
  ]);
  await runJobs();

  expect(teds.map(ted => processorRecords.payouts.has(ted.id))).toEqual(
    responses.map(response => response.status === 409),
  );
});

it('reverses a returned TED with its reason', async () => {
  const merchant = await createSender();
  const { body: ted } = await sendTed(merchant);

  await runControl('/payouts', { reference: ted.id, status: 'reversed' });

  expect(await getMovement(merchant, ted)).toMatchObject({
    status: 'reversed',
    failureReason: 'account_closed',
  });
});
