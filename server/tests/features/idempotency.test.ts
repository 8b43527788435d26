import { expect, it } from 'vitest';
import {
  createCharge,
  getAccount,
  listMovements,
  postPix,
  preparePix,
  sendPix,
} from '../support/requests';
import {
  advanceMinutes,
  countOutcomes,
  createMerchant,
  requestAs,
  runInParallel,
} from '../support/server';

async function prepareAttempt() {
  const merchant = await createMerchant({ balanceCents: 100_000 });
  const pixRequest = await preparePix(merchant, { amountCents: 8_000 });
  return { merchant, pixRequest, idempotencyKey: pixRequest.idempotencyKey };
}

function cancelKey(merchant, idempotencyKey) {
  return requestAs(merchant).post(`/idempotency-keys/${idempotencyKey}/cancel`);
}

it('creates one movement for 50 parallel requests with one key', async () => {
  const { merchant, pixRequest } = await prepareAttempt();

  const responses = await runInParallel(50, () => postPix(merchant, pixRequest));

  expect(countOutcomes(responses)).toEqual({ 201: 50 });
  expect(new Set(responses.map(response => response.body.id)).size).toBe(1);
  expect((await getAccount(merchant)).balanceCents).toBe(92_000);
});

it('returns the first result after its lookup has expired', async () => {
  const { merchant, pixRequest } = await prepareAttempt();
  const firstResponse = await postPix(merchant, pixRequest).expect(201);
  advanceMinutes(120);

  expect((await postPix(merchant, pixRequest)).body).toEqual(firstResponse.body);
});

it('returns the first result while the PIN is locked', async () => {
  const { merchant, pixRequest } = await prepareAttempt();
  const firstResponse = await postPix(merchant, pixRequest).expect(201);
  await runInParallel(3, () => requestAs(merchant).post('/pin/verify').send({ pin: '000000' }));

  expect((await postPix(merchant, pixRequest)).body).toEqual(firstResponse.body);
});

it('refuses a different amount under a used key', async () => {
  const { merchant, pixRequest } = await prepareAttempt();
  await postPix(merchant, pixRequest);

  const response = await postPix(merchant, { ...pixRequest, amountCents: 8_001 });

  expect(response.body).toMatchObject({ status: 409, code: 'idempotency_key_reused' });
});

it("refuses a charge under a payment's key", async () => {
  const { merchant, pixRequest, idempotencyKey } = await prepareAttempt();
  await postPix(merchant, pixRequest);

  expect((await createCharge(merchant, { idempotencyKey })).body.code).toBe(
    'idempotency_key_reused',
  );
});

it('leaves the key usable after a wrong PIN', async () => {
  const { merchant, pixRequest } = await prepareAttempt();
  await postPix(merchant, { ...pixRequest, pin: '000000' });

  expect((await postPix(merchant, pixRequest)).body.status).toBe('completed');
});

it('scopes a key to its merchant', async () => {
  const { merchant, pixRequest, idempotencyKey } = await prepareAttempt();
  await postPix(merchant, pixRequest);
  const otherMerchant = await createMerchant({ balanceCents: 500 });

  const response = await sendPix(otherMerchant, { idempotencyKey, amountCents: 500 });

  expect(response.body.amountCents).toBe(-500);
});

it('finds a movement by its key', async () => {
  const { merchant, pixRequest, idempotencyKey } = await prepareAttempt();
  const { body: movement } = await postPix(merchant, pixRequest);

  expect(await listMovements(merchant, { idempotencyKey })).toEqual([movement]);
});

it('refuses a request that arrives after its key was canceled', async () => {
  const { merchant, pixRequest, idempotencyKey } = await prepareAttempt();
  await cancelKey(merchant, idempotencyKey);

  expect((await postPix(merchant, pixRequest)).body.code).toBe('idempotency_key_canceled');
});

it('returns the movement when a cancellation arrives after its request', async () => {
  const { merchant, pixRequest, idempotencyKey } = await prepareAttempt();
  const { body: movement } = await postPix(merchant, pixRequest);

  const response = await cancelKey(merchant, idempotencyKey);

  expect(response.body).toEqual({ canceled: false, saleId: null, movementId: movement.id });
});
