import { expect, it } from 'vitest';
import { createSession } from '../../src/features/auth/service';
import { createOpenCharge, reloadSale, payCharge } from '../support/charges';
import { getAccount, listMovements, sendPix } from '../support/requests';
import {
  countOutcomes,
  createMerchant,
  dependencies,
  processorRecords,
  queueFault,
  runInParallel,
  setTime,
} from '../support/server';
import { getMovement, postPayment, sendIncomingPix } from '../support/transfers';

function returnPix(merchant, { id }, type = 'movement') {
  return postPayment(merchant, '/pix/returns', { source: { type, id } });
}

/** Receives R$50.00 from another bank, on top of R$1,000.00. */
async function receiveExternalPix() {
  const merchant = await createMerchant({ balanceCents: 100_000 });
  await sendIncomingPix(merchant.email);
  const [pix] = await listMovements(merchant);
  return { merchant, pix };
}

async function returnInternalPix() {
  const payer = await createMerchant({ balanceCents: 10_000 });
  const merchant = await createMerchant();
  await sendPix(payer, { pixKeyOrCode: merchant.email });
  const [pix] = await listMovements(merchant);
  const { body: pixReturn } = await returnPix(merchant, pix);
  const [credit] = await listMovements(payer);
  return { payer, pixReturn, credit };
}

it('returns the whole amount through the processor', async () => {
  const { merchant, pix } = await receiveExternalPix();

  const { body: pixReturn } = await returnPix(merchant, pix);

  expect(pixReturn).toMatchObject({ type: 'refund', status: 'completed', amountCents: -5_000 });
  expect(processorRecords.payouts.get(pixReturn.id).request.destination).toEqual({
    kind: 'pixReturn',
    originalEndToEndId: pix.endToEndId,
  });
});

it('links a returned Pix to its return', async () => {
  const { merchant, pix } = await receiveExternalPix();

  const { body: pixReturn } = await returnPix(merchant, pix);

  expect((await getMovement(merchant, pix)).returnMovementId).toBe(pixReturn.id);
});

it('returns a Pix once for parallel requests with different keys', async () => {
  const { merchant, pix } = await receiveExternalPix();

  const responses = await runInParallel(5, () => returnPix(merchant, pix));

  expect(countOutcomes(responses)).toEqual({ 201: 1, pix_already_returned: 4 });
});

it('allows another return after one failed', async () => {
  const { merchant, pix } = await receiveExternalPix();
  queueFault('decline');
  await returnPix(merchant, pix);

  expect((await returnPix(merchant, pix)).body.status).toBe('completed');
});

it.each([
  ['2027-04-08T23:59:59-03:00', { status: 'completed' }],
  ['2027-04-09T00:00:00-03:00', { code: 'pix_return_expired' }],
])('answers the return of a Pix of 8 January at %s with %j', async (timestamp, expectedBody) => {
  const { merchant, pix } = await receiveExternalPix();
  setTime(timestamp);
  const session = await createSession(dependencies, merchant.userId, 'Moto G84');

  expect((await returnPix({ ...merchant, ...session }, pix)).body).toMatchObject(expectedBody);
});

it("refuses another merchant's Pix", async () => {
  const { pix } = await receiveExternalPix();

  expect((await returnPix(await createMerchant({ balanceCents: 10_000 }), pix)).status).toBe(404);
});

it('returns to a Tilim payer without the processor', async () => {
  const { pixReturn, credit } = await returnInternalPix();

  expect(credit).toMatchObject({ type: 'refund', amountCents: 8_000 });
  expect(processorRecords.payouts.has(pixReturn.id)).toBe(false);
});

it('refuses to return a return', async () => {
  const { payer, credit } = await returnInternalPix();

  expect((await returnPix(payer, credit)).body.code).toBe('pix_not_returnable');
});

it('keeps a returned Pix sale paid', async () => {
  const seller = await createMerchant();
  const sale = await createOpenCharge(seller, 'pix', { grossCents: 8_000 });
  await payCharge(sale);

  const { body: pixReturn } = await returnPix(seller, sale, 'sale').expect(201);

  expect(await reloadSale(seller, sale)).toMatchObject({
    status: 'paid',
    returnMovementId: pixReturn.id,
  });
});

it('returns a Pix sale to the Tilim account that paid it', async () => {
  const seller = await createMerchant();
  const payer = await createMerchant({ balanceCents: 10_000 });
  const sale = await createOpenCharge(seller, 'pix', { grossCents: 8_000 });
  await sendPix(payer, { pixKeyOrCode: sale.charge.pixCode });

  await returnPix(seller, sale, 'sale').expect(201);

  expect((await getAccount(payer)).balanceCents).toBe(10_000);
});

it('refuses an unpaid Pix sale', async () => {
  const seller = await createMerchant({ balanceCents: 10_000 });

  const response = await returnPix(
    seller,
    await createOpenCharge(seller, 'pix', { grossCents: 8_000 }),
    'sale',
  );

  expect(response.body.code).toBe('pix_not_returnable');
});
