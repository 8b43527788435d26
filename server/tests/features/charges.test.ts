import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { APPROVED_CARD, createCharge, getResource, listSales } from '../support/requests';
import { createMerchant, processorRecords, requestAs, runInParallel } from '../support/server';

async function updateSettings(merchant, changes) {
  const settings = await getResource(merchant, '/settings');
  await requestAs(merchant)
    .put('/settings')
    .send({ ...settings, ...changes })
    .expect(200);
}

it('approves R$900 in 12 installments with the fee passed on', async () => {
  const terms = {
    grossCents: 90_000,
    installments: 12,
    feePassThrough: true,
    expectedBuyerTotalCents: 100_000,
  };

  const response = await createCharge(await createMerchant(), terms);

  expect(response.body).toMatchObject({
    status: 'approved',
    rateBasisPoints: 1000,
    buyerTotalCents: 100_000,
    feeCents: 10_000,
    netCents: 90_000,
    installmentCents: 8_333,
    lastInstallmentCents: 8_337,
    cardBrand: 'mastercard',
    last4: '4444',
    settlementDate: '2027-01-11',
  });
});

it('records a decline with its reason', async () => {
  const card = { ...APPROVED_CARD, number: '4000 0000 0000 9995' };

  const response = await createCharge(await createMerchant(), { card });

  expect(response.body).toMatchObject({ status: 'declined', declineReason: 'insufficient_funds' });
});

it.each([
  ['amount_out_of_range', { grossCents: 99 }],
  ['amount_out_of_range', { grossCents: 5_000_001 }],
  ['installments_not_allowed', { installments: 25 }],
  ['installment_below_minimum', { grossCents: 10_000, installments: 24 }],
  ['buyer_total_changed', { expectedBuyerTotalCents: 9_999 }],
  ['invalid_card_number', { card: { ...APPROVED_CARD, number: '5555555555554445' } }],
  ['invalid_card_expiry', { card: { ...APPROVED_CARD, expiry: '12/26' } }],
  ['invalid_card_cvv', { card: { ...APPROVED_CARD, cvv: '12' } }],
  ['validation_failed', { grossCents: 100.5 }],
])('responds %s to %j and creates no sale', async (expectedCode, overrides) => {
  const merchant = await createMerchant();

  const response = await createCharge(merchant, overrides);

  expect(response.body.code).toBe(expectedCode);
  expect(await listSales(merchant)).toEqual([]);
});

it('refuses a method that is switched off', async () => {
  const merchant = await createMerchant();
  await updateSettings(merchant, { typed: false });

  expect((await createCharge(merchant)).body.code).toBe('method_disabled');
});

it("refuses more installments than the merchant's maximum", async () => {
  const merchant = await createMerchant();
  await updateSettings(merchant, { maxInstallments: 3 });

  expect((await createCharge(merchant, { installments: 4 })).body.code).toBe(
    'installments_not_allowed',
  );
});

it.each(['draft', 'pending_review', 'rejected', 'blocked'])(
  'refuses a %s merchant',
  async status => {
    const response = await createCharge(await createMerchant({ status }));

    expect(response.body.code).toBe('merchant_not_active');
  },
);

it('authorizes the card once for 50 parallel requests with one key', async () => {
  const merchant = await createMerchant();
  const idempotencyKey = randomUUID();
  processorRecords.authorizations.clear();

  const responses = await runInParallel(50, () => createCharge(merchant, { idempotencyKey }));

  const saleIds = (await listSales(merchant)).map(sale => sale.id);
  expect([...new Set(responses.map(response => response.body.id))]).toEqual(saleIds);
  expect(processorRecords.authorizations.size).toBe(1);
});

function buildTapTerms(emvData) {
  return { method: 'tap', cardFunding: 'debit', card: { emvData } };
}

it.each([
  ['9F2701805A085555555555554444', { status: 'approved', last4: '4444', feeCents: 129 }],
  ['77810E570C4000000000009995D3012201', { declineReason: 'insufficient_funds' }],
  ['9F270180', { declineReason: 'invalid_card' }],
])('answers the contactless data %s with %j', async (emvData, expectedSale) => {
  const response = await createCharge(await createMerchant(), buildTapTerms(emvData));

  expect(response.body).toMatchObject(expectedSale);
});

it.each(['', '5A0', 'not hexadecimal'])('refuses the contactless data %j', async emvData => {
  const response = await createCharge(await createMerchant(), buildTapTerms(emvData));

  expect(response.body.code).toBe('validation_failed');
});

it('returns the first sale when a key is resent with a new cryptogram', async () => {
  const merchant = await createMerchant();
  const idempotencyKey = randomUUID();
  const tapCard = cryptogram =>
    createCharge(merchant, {
      ...buildTapTerms(`5A0855555555555544449F2608${cryptogram}`),
      idempotencyKey,
    });
  const firstResponse = await tapCard('0102030405060708').expect(201);

  const response = await tapCard('1112131415161718');

  expect(response.body.id).toBe(firstResponse.body.id);
});
