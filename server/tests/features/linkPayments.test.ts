import { expect, it } from 'vitest';
import { findChargeByToken, payLink } from '../../src/features/charges/publicService';
import { cancelCharge, createOpenCharge, payCharge, reloadSale } from '../support/charges';
import { setMerchantStatus } from '../support/merchants';
import { APPROVED_CARD } from '../support/requests';
import {
  advanceMinutes,
  createMerchant,
  dependencies,
  processorRecords,
  queueFault,
  runInParallel,
  runJobs,
} from '../support/server';

const DECLINED_CARD = { ...APPROVED_CARD, number: '4000000000009995' };

async function createLink() {
  const merchant = await createMerchant();
  const sale = await createOpenCharge(merchant, 'link');
  processorRecords.authorizations.clear();
  processorRecords.refunds.clear();
  return { merchant, sale, token: sale.charge.url.split('/').at(-1) };
}

async function getState(token) {
  return (await findChargeByToken(dependencies, token))?.state;
}

async function exhaustAttempts(token) {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex += 1) {
    await payLink(dependencies, token, DECLINED_CARD);
  }
}

it('authorizes one card when 20 buyers pay at once', async () => {
  const { merchant, sale, token } = await createLink();

  await runInParallel(20, () => payLink(dependencies, token, APPROVED_CARD));

  expect(processorRecords.authorizations.size).toBe(1);
  expect(await reloadSale(merchant, sale)).toMatchObject({ status: 'paid', last4: '4444' });
});

it('stays open after a decline', async () => {
  const { token } = await createLink();

  await payLink(dependencies, token, DECLINED_CARD);

  expect(await findChargeByToken(dependencies, token)).toMatchObject({
    state: 'open',
    latestAuthorization: { declineReason: 'insufficient_funds' },
  });
});

it('refuses a sixth attempt within an hour', async () => {
  const { token } = await createLink();
  await exhaustAttempts(token);

  await expect(payLink(dependencies, token, APPROVED_CARD)).rejects.toMatchObject({
    code: 'rate_limited',
    details: { retryAfterSeconds: 3_600 },
  });
});

it('accepts a card again an hour after the attempts ran out', async () => {
  const { token } = await createLink();
  await exhaustAttempts(token);
  advanceMinutes(60);

  await payLink(dependencies, token, APPROVED_CARD);

  expect(await getState(token)).toBe('paid');
});

it.each([
  ['unavailable', ({ merchant }) => setMerchantStatus(merchant, 'blocked')],
  ['canceled', ({ merchant, sale }) => cancelCharge(merchant, sale)],
  ['expired', () => advanceMinutes(7 * 24 * 60)],
])('charges no card for a link that is %s', async (expectedState, closeLink) => {
  const link = await createLink();
  await closeLink(link);

  await payLink(dependencies, link.token, APPROVED_CARD);

  expect(await getState(link.token)).toBe(expectedState);
  expect(processorRecords.authorizations.size).toBe(0);
});

it('takes no second card while the first outcome is unknown', async () => {
  const { token } = await createLink();
  queueFault('error_after');
  await payLink(dependencies, token, APPROVED_CARD);

  await payLink(dependencies, token, APPROVED_CARD);

  expect(await getState(token)).toBe('processing');
  expect(processorRecords.authorizations.size).toBe(1);
});

it('returns a late approval when a paid event came first', async () => {
  const { sale, token } = await createLink();
  queueFault('error_after');
  await payLink(dependencies, token, APPROVED_CARD);
  await payCharge(sale);

  await runJobs();

  const [authorization] = processorRecords.authorizations.values();
  const [refund] = processorRecords.refunds.values();
  expect(authorization?.result).toMatchObject({ paymentId: refund?.request.paymentId });
});

it("does not take a card for a slip's token", async () => {
  const slip = await createOpenCharge(await createMerchant(), 'slip');

  const payment = payLink(dependencies, slip.charge.url.split('/').at(-1), APPROVED_CARD);

  await expect(payment).rejects.toMatchObject({ code: 'not_found' });
});

it.each(['', '\0', 'f'.repeat(32)])('finds no charge for the token %j', async token => {
  expect(await findChargeByToken(dependencies, token)).toBeUndefined();
});
