import { beforeEach, expect, it } from 'vitest';
import { openMerchantPage, signInNewReviewer } from '../support/backOffice';
import { sendPix } from '../support/requests';
import {
  countOutcomes,
  createMerchant,
  requestAs,
  runControl,
  runInParallel,
} from '../support/server';

const LIST_PATH = '/back-office/unclaimed-balances';
const DESTINATION = { reason: 'Pix key ana@example.com' };

let reviewer;

beforeEach(async () => {
  reviewer = await signInNewReviewer();
});

function deleteAccount(merchant) {
  return requestAs(merchant).delete('/me').send({ pin: merchant.pin }).expect(204);
}

/** Returns a merchant whose last Pix was reversed after the deletion of the account. */
async function createUnclaimedBalance(amountCents) {
  const merchant = await createMerchant({ balanceCents: amountCents });
  const { body: movement } = await sendPix(merchant, { amountCents });
  await deleteAccount(merchant);
  await runControl('/payouts', { reference: movement.id, status: 'reversed' });
  return merchant;
}

it('lists a deleted account with the amount that was reversed to it', async () => {
  const merchant = await createUnclaimedBalance(8_015);

  const { text } = await reviewer.getPage(LIST_PATH);

  expect(text.split('<tr>').find(row => row.includes(merchant.email))).toContain('R$80.15');
});

it('omits a deleted account that received no reversal', async () => {
  const merchant = await createMerchant();
  await deleteAccount(merchant);

  const { text } = await reviewer.getPage(LIST_PATH).expect(200);

  expect(text).not.toContain(merchant.email);
});

it('omits an open account that received a reversal', async () => {
  const merchant = await createMerchant({ balanceCents: 8_000 });
  const { body: movement } = await sendPix(merchant, { amountCents: 8_000 });
  await runControl('/payouts', { reference: movement.id, status: 'reversed' });

  const { text } = await reviewer.getPage(LIST_PATH).expect(200);

  expect(text).not.toContain(merchant.email);
});

it.each(['/back-office', '/back-office/merchants'])('links to the list from %s', async path => {
  await createUnclaimedBalance(8_000);

  const { text } = await reviewer.getPage(path);

  expect(text).toContain(`href="${LIST_PATH}"`);
});

it("shows the amount on the merchant's page", async () => {
  const merchant = await createUnclaimedBalance(8_015);

  const { text } = await reviewer.getPage(`/back-office/merchants/${merchant.id}`);

  expect(text).toContain('R$80.15 to return to this merchant');
});

it('omits a balance whose return was recorded', async () => {
  const merchant = await createUnclaimedBalance(8_015);
  const submitDecision = await openMerchantPage(reviewer, merchant);

  await submitDecision('balance_returned', DESTINATION).expect(303);

  expect((await reviewer.getPage(LIST_PATH)).text).not.toContain(merchant.email);
});

it('enters the returned amount in the audit log', async () => {
  const submitDecision = await openMerchantPage(reviewer, await createUnclaimedBalance(7_325));

  await submitDecision('balance_returned', DESTINATION).expect(303);

  const { text } = await reviewer.getPage('/back-office/audit-log');
  expect(text).toContain('Return recorded: R$73.25');
});

it('records one of 10 parallel returns', async () => {
  const submitDecision = await openMerchantPage(reviewer, await createUnclaimedBalance(8_015));

  const responses = await runInParallel(10, () => submitDecision('balance_returned', DESTINATION));

  expect(countOutcomes(responses)).toEqual({ 303: 1, 409: 9 });
});

it('refuses a return when another reversal arrived after the page was opened', async () => {
  const merchant = await createMerchant({ balanceCents: 8_000 });
  const { body: firstPix } = await sendPix(merchant, { amountCents: 5_000 });
  const { body: secondPix } = await sendPix(merchant, { amountCents: 3_000 });
  await deleteAccount(merchant);
  await runControl('/payouts', { reference: firstPix.id, status: 'reversed' });
  const submitDecision = await openMerchantPage(reviewer, merchant);
  await runControl('/payouts', { reference: secondPix.id, status: 'reversed' });

  const response = await submitDecision('balance_returned', DESTINATION);

  expect(response.status).toBe(409);
});
