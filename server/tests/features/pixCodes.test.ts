import { expect, it } from 'vitest';
import { createOpenCharge, reloadSale } from '../support/charges';
import { createFundedMerchant } from '../support/merchants';
import { listMovements, lookUpPix, postPix, preparePix, sendPix } from '../support/requests';
import {
  countOutcomes,
  createMerchant,
  processorRecords,
  runControl,
  runInParallel,
} from '../support/server';

async function createSampleCode(kind) {
  return (await runControl('/pix-codes', { kind })).pixCode;
}

it.each([
  ['fixed', 4_590],
  ['open', null],
  ['dynamic', 4_590],
])("shows the directory's name and the amount of a %s code", async (kind, amountCents) => {
  const response = await lookUpPix(await createMerchant(), await createSampleCode(kind));

  expect(response.body.items).toMatchObject([
    { recipient: { name: 'Tecidos Aurora Ltda.' }, amountCents },
  ]);
});

it.each([
  ['pix_code_incomplete', 'fixed', pixCode => pixCode.slice(0, -10)],
  ['invalid_pix_code', 'fixed', pixCode => pixCode.replace('45.90', '15.90')],
  ['pix_code_expired', 'expired', pixCode => pixCode],
])('refuses a code with %s', async (code, kind, alterCode) => {
  const response = await lookUpPix(await createMerchant(), alterCode(await createSampleCode(kind)));

  expect(response.body.fieldErrors).toEqual([{ field: 'pixKeyOrCode', code }]);
});

it("refuses an amount other than the code's", async () => {
  const pixKeyOrCode = await createSampleCode('fixed');

  const response = await sendPix(await createFundedMerchant(), {
    pixKeyOrCode,
    amountCents: 4_589,
  });

  expect(response.body.code).toBe('amount_is_fixed');
});

it("sends the code's txid with the payout", async () => {
  const pixKeyOrCode = await createSampleCode('fixed');

  const { body: pix } = await sendPix(await createFundedMerchant(), {
    pixKeyOrCode,
    amountCents: 4_590,
  });

  expect(processorRecords.payouts.get(pix.id).request.destination.txid).toBe('PEDIDO1042');
});

it('pays a dynamic code once for parallel requests from separate lookups', async () => {
  const payer = await createFundedMerchant();
  const terms = { pixKeyOrCode: await createSampleCode('dynamic'), amountCents: 4_590 };
  const pixRequests = await runInParallel(4, () => preparePix(payer, terms));

  const responses = await runInParallel(4, index => postPix(payer, pixRequests[index]));

  expect(countOutcomes(responses)).toEqual({ 201: 1, already_paid: 3 });
});

it('refuses a dynamic code that someone else has paid', async () => {
  const pixKeyOrCode = await createSampleCode('dynamic');
  await sendPix(await createFundedMerchant(), { pixKeyOrCode, amountCents: 4_590 });

  expect((await lookUpPix(await createFundedMerchant(), pixKeyOrCode)).body.code).toBe(
    'already_paid',
  );
});

it('ends the code of a Tilim Pix sale as that sale paid, with no pix_in', async () => {
  const seller = await createMerchant();
  const sale = await createOpenCharge(seller, 'pix', { grossCents: 8_000 });

  const { body: pix } = await sendPix(await createFundedMerchant(), {
    pixKeyOrCode: sale.charge.pixCode,
  });

  expect(await reloadSale(seller, sale)).toMatchObject({
    status: 'paid',
    processorRef: pix.endToEndId,
  });
  expect(await listMovements(seller)).toMatchObject([
    { type: 'sale_settlement', amountCents: 8_000 },
  ]);
});

it("refuses the code of the merchant's own sale", async () => {
  const seller = await createMerchant();
  const sale = await createOpenCharge(seller, 'pix', { grossCents: 8_000 });

  expect((await lookUpPix(seller, sale.charge.pixCode)).body.code).toBe('transfer_to_self');
});
