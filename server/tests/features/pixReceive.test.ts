import { expect, it } from 'vitest';
import { removePixKeys } from '../../src/features/pixKeys/queries';
import { parsePixCode } from '../../src/formats/pixCode';
import { listProcessorRefunds, sendEvent } from '../support/charges';
import { closeAccount } from '../support/merchants';
import { getAccount, getResource, listMovements, sendPix } from '../support/requests';
import { createMerchant, database, requestAs, runInParallel } from '../support/server';
import { sendIncomingPix } from '../support/transfers';

async function createCode(merchant, body = {}) {
  return (await requestAs(merchant).post('/pix/codes').send(body)).body;
}

async function listCodePayments(merchant, { txid }) {
  return (await getResource(merchant, `/pix/codes/${txid}/payments`)).items;
}

function postPixEvent(data) {
  return sendEvent({ type: 'pix.received', data });
}

function listReturnedAmounts({ endToEndId }) {
  return listProcessorRefunds(endToEndId).map(refund => refund.amountCents);
}

it.each([
  [{ amountCents: 1_999 }, 1_999],
  [{ amountCents: 999_999_999, description: 'ç'.repeat(60) }, 999_999_999],
  [{}, null],
])('creates a code for %j', async (body, amountCents) => {
  const merchant = await createMerchant();

  const { pixCode, txid } = await createCode(merchant, body);

  expect(parsePixCode(pixCode)).toMatchObject({ key: merchant.email, amountCents, txid });
});

it('refuses a code for an account without a key', async () => {
  const merchant = await createMerchant();
  await removePixKeys(database, merchant.accountId);

  expect((await createCode(merchant)).code).toBe('pix_key_required');
});

it('lists only the payments of the requested code', async () => {
  const merchant = await createMerchant();
  const code = await createCode(merchant, { amountCents: 1_999 });

  await sendIncomingPix(code.pixCode);
  await sendIncomingPix(merchant.email);

  expect(await listCodePayments(merchant, code)).toMatchObject([{ amountCents: 1_999 }]);
});

it('lists the payment of a code by another Tilim account', async () => {
  const merchant = await createMerchant();
  const code = await createCode(merchant);

  await sendPix(await createMerchant({ balanceCents: 8_000 }), { pixKeyOrCode: code.pixCode });

  expect(await listCodePayments(merchant, code)).toMatchObject([{ amountCents: 8_000 }]);
});

it("credits a Pix with the payer's name cleaned and the CPF masked", async () => {
  const merchant = await createMerchant();

  await sendIncomingPix(merchant.email, { payerName: 'Paulo\u0000\nNogueira' });

  expect(await listMovements(merchant)).toMatchObject([
    {
      type: 'pix_in',
      amountCents: 5_000,
      counterpartyName: 'Paulo Nogueira',
      counterpartyDoc: '***.654.321-**',
    },
  ]);
});

it('credits parallel deliveries of one event once', async () => {
  const merchant = await createMerchant();
  const firstPix = await sendIncomingPix(merchant.email);

  await runInParallel(5, () => postPixEvent({ ...firstPix, endToEndId: 'E'.repeat(32) }));

  expect((await getAccount(merchant)).balanceCents).toBe(10_000);
});

it('returns a Pix to a deleted key once', async () => {
  const merchant = await createMerchant();
  await removePixKeys(database, merchant.accountId);

  const pix = await sendIncomingPix(merchant.email);
  await postPixEvent(pix);

  expect(listReturnedAmounts(pix)).toEqual([5_000]);
});

it('returns a Pix to a deleted account', async () => {
  const merchant = await createMerchant();
  await closeAccount(merchant);

  expect(listReturnedAmounts(await sendIncomingPix(merchant.email))).toEqual([5_000]);
});

it('does not return a credited Pix whose event repeats after the key is deleted', async () => {
  const merchant = await createMerchant();
  const pix = await sendIncomingPix(merchant.email);
  await removePixKeys(database, merchant.accountId);

  await postPixEvent(pix);

  expect(listReturnedAmounts(pix)).toEqual([]);
});
