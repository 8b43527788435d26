import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { EXTERNAL_PIX_KEY, getResource, lookUpPix } from '../support/requests';
import {
  countOutcomes,
  createMerchant,
  processorRecords,
  queueFault,
  requestAs,
  runControl,
  runInParallel,
  runJobs,
} from '../support/server';

function createKey(merchant, type, value?) {
  return requestAs(merchant).post('/pix/keys').send({ type, value });
}

function confirmKey(merchant, key, code) {
  return requestAs(merchant).post(`/pix/keys/${key.id}/confirm`).send({ code });
}

async function createUnconfirmedKey(email = `${randomUUID()}@example.com`) {
  const merchant = await createMerchant();
  const { body: key } = await createKey(merchant, 'email', email);
  const { code } = await runControl('/confirmation-code', { pixKey: email });
  return { merchant, key, code };
}

async function isPayable(key) {
  return (await lookUpPix(await createMerchant(), key.value)).ok;
}

it("confirms the merchant's own tax ID at once", async () => {
  const merchant = await createMerchant({ taxId: '12ABC34501DE35' });

  expect((await createKey(merchant, 'taxId')).body).toMatchObject({
    type: 'cnpj',
    value: '12ABC34501DE35',
    isConfirmed: true,
  });
});

it('makes a random key payable at once', async () => {
  const { body: key } = await createKey(await createMerchant(), 'random');

  expect(await isPayable(key)).toBe(true);
});

it('stores a masked phone in the form of the directory', async () => {
  const { body: key } = await createKey(await createMerchant(), 'phone', '(48) 99876-0001');

  expect(key).toMatchObject({ value: '+5548998760001', isConfirmed: false });
});

it('does not make a key payable before its confirmation', async () => {
  expect(await isPayable((await createUnconfirmedKey()).key)).toBe(false);
});

it("makes a key payable with the processor's code", async () => {
  const { merchant, key, code } = await createUnconfirmedKey();

  await confirmKey(merchant, key, code).expect(200);

  expect(await isPayable(key)).toBe(true);
});

it('allows ten wrong confirmation codes an hour', async () => {
  const { merchant, key } = await createUnconfirmedKey();

  const responses = await runInParallel(11, () => confirmKey(merchant, key, '000000'));

  expect(countOutcomes(responses)).toEqual({ wrong_confirmation_code: 10, rate_limited: 1 });
});

it('replaces an unconfirmed key when its code is requested again', async () => {
  const { merchant, key } = await createUnconfirmedKey();

  const { body: newKey } = await createKey(merchant, 'email', key.value);

  expect((await getResource(merchant, '/pix/keys')).items).toMatchObject([
    { value: merchant.email },
    newKey,
  ]);
});

it('gives a key to the first account that confirms it', async () => {
  const first = await createUnconfirmedKey('shared@example.com');
  const second = await createUnconfirmedKey('shared@example.com');
  await confirmKey(first.merchant, first.key, first.code).expect(200);

  const response = await confirmKey(second.merchant, second.key, second.code);

  expect(response.body.code).toBe('pix_key_taken');
});

it.each([
  ['email', EXTERNAL_PIX_KEY, 'pix_key_taken'],
  ['email', '(48) 99876-0001', 'invalid_pix_key'],
  ['phone', '(48) 3333-0001', 'invalid_pix_key'],
])('refuses the %s key "%s" with %s', async (type, value, code) => {
  const response = await createKey(await createMerchant(), type, value);

  expect(response.body.fieldErrors).toEqual([{ field: 'value', code }]);
});

it("keeps a person's account at five keys under parallel requests", async () => {
  const merchant = await createMerchant();

  const responses = await runInParallel(7, () => createKey(merchant, 'random'));

  expect(countOutcomes(responses)).toEqual({ 201: 4, pix_key_limit_reached: 3 });
});

it("registers a key on a retry after the processor's response was lost", async () => {
  const merchant = await createMerchant();
  queueFault('error_after');
  await createKey(merchant, 'taxId').expect(503);

  expect((await createKey(merchant, 'taxId')).body.isConfirmed).toBe(true);
});

it("removes a deleted key here and from the processor's directory", async () => {
  const merchant = await createMerchant();
  const { body: key } = await createKey(merchant, 'random');

  await requestAs(merchant).delete(`/pix/keys/${key.id}`).expect(204);
  await runJobs();

  expect(await isPayable(key)).toBe(false);
  expect(processorRecords.pixKeys.has(key.id)).toBe(false);
});

it("refuses to delete another merchant's key", async () => {
  const { key } = await createUnconfirmedKey();

  const response = await requestAs(await createMerchant()).delete(`/pix/keys/${key.id}`);

  expect(response.status).toBe(404);
});

it("refuses to confirm another merchant's key", async () => {
  const { key, code } = await createUnconfirmedKey();

  expect((await confirmKey(await createMerchant(), key, code)).status).toBe(404);
});
