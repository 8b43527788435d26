import { describe, expect, it } from 'vitest';
import { createOpenCharge, payCharge, postRefund } from '../support/charges';
import { createFundedMerchant } from '../support/merchants';
import { getAccount, postPix, postResource, preparePix } from '../support/requests';
import { createMerchant, queueFault } from '../support/server';
import { postPayment } from '../support/transfers';

/** Pays a seller's slip of R$100.00 from another account's balance of R$1,000.00. */
async function paySlipFromAccount() {
  const seller = await createMerchant();
  const payer = await createFundedMerchant();
  const sale = await createOpenCharge(seller, 'slip');
  const { lookupId } = await postResource(payer, '/bills/lookup', {
    billCode: sale.charge.digitableLine,
  });
  await postPayment(payer, '/bills/pay', { lookupId, amountCents: 10_000 }).expect(201);
  return { seller, payer, sale };
}

describe("a Tilim account that paid another's charge", () => {
  it('is credited when the seller refunds the sale', async () => {
    const { seller, payer, sale } = await paySlipFromAccount();

    await postRefund(seller, sale).expect(200);

    expect((await getAccount(payer)).balanceCents).toBe(100_000);
  });

  it('is not credited when the refund fails', async () => {
    const { seller, payer, sale } = await paySlipFromAccount();
    queueFault('decline');

    await postRefund(seller, sale).expect(200);

    expect((await getAccount(payer)).balanceCents).toBe(90_000);
  });

  it('is credited when another buyer had already paid', async () => {
    const payer = await createFundedMerchant();
    const sale = await createOpenCharge(await createMerchant(), 'pix');
    const pixRequest = await preparePix(payer, {
      pixKeyOrCode: sale.charge.pixCode,
      amountCents: 10_000,
    });
    await payCharge(sale);

    await postPix(payer, pixRequest).expect(201);

    expect((await getAccount(payer)).balanceCents).toBe(100_000);
  });
});
