import { expect, it } from 'vitest';
import { settleDueSales } from '../../src/features/settlements/service';
import { postRefund } from '../support/charges';
import { createCharge, getResource, sendPix } from '../support/requests';
import { createMerchant, dependencies, requestAs, runControl, setTime } from '../support/server';

it('reconciles a month with a settled, a refunded and an unsettled sale', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant, { grossCents: 10_000 });
  await postRefund(merchant, (await createCharge(merchant, { grossCents: 5_000 })).body);
  setTime('2027-01-31T21:30:00-03:00');
  await settleDueSales(dependencies, merchant.id);
  await createCharge(merchant, { grossCents: 20_000 });
  await sendPix(merchant, { amountCents: 8_000 });

  expect(await getResource(merchant, '/reports/2027-01')).toMatchObject({
    isClosed: false,
    sales: { saleCount: 2, grossCents: 30_000, netCents: 28_953 },
    receivables: {
      openingCents: 0,
      buyerTotalCents: 35_000,
      feeCents: 1_222,
      waivedFeeCents: 175,
      refundedNetCents: 4_825,
      settledNetCents: 9_651,
      closingCents: 19_302,
    },
    balance: { openingCents: 0, moneyInCents: 10_000, moneyOutCents: 8_349, closingCents: 1_651 },
  });
});

it('books the refund of a January sale in February', async () => {
  const merchant = await createMerchant();
  setTime('2027-01-31T21:30:00-03:00');
  const { body: sale } = await createCharge(merchant);
  setTime('2027-02-01T00:00:00-03:00');
  await postRefund(merchant, sale);

  const january = await getResource(merchant, '/reports/2027-01');
  const february = await getResource(merchant, '/reports/2027-02');

  expect(january.receivables).toMatchObject({
    buyerTotalCents: 10_000,
    refundedNetCents: 0,
    closingCents: 9_651,
  });
  expect(february.receivables).toMatchObject({
    openingCents: 9_651,
    refundedNetCents: 9_651,
    closingCents: 0,
  });
});

it('books the reversal of a January Pix as money in of February', async () => {
  const merchant = await createMerchant({ balanceCents: 10_000 });
  const { body: pix } = await sendPix(merchant, { amountCents: 8_000 });
  setTime('2027-02-02T12:00:00-03:00');
  await runControl('/payouts', { reference: pix.id, status: 'reversed' });

  const january = await getResource(merchant, '/reports/2027-01');
  const february = await getResource(merchant, '/reports/2027-02');

  expect(january.balance).toMatchObject({ moneyOutCents: 8_000, closingCents: 2_000 });
  expect(february.balance).toMatchObject({ moneyInCents: 8_000, closingCents: 10_000 });
});

it.each([
  ['pt-BR', 'tilim-relatorio-2027-01.pdf'],
  ['en-US', 'tilim-report-2027-01.pdf'],
])('sends the PDF for %s as %s', async (locale, expectedFileName) => {
  const response = await requestAs(await createMerchant())
    .get('/reports/2027-01/pdf')
    .set('Accept-Language', locale);

  expect(response.headers['content-disposition']).toContain(expectedFileName);
  expect(response.body.subarray(0, 5).toString()).toBe('%PDF-');
});

it.each(['2027-13', '2027-1', '0000-01'])('answers 404 for the month %s', async month => {
  const response = await requestAs(await createMerchant()).get(`/reports/${month}`);

  expect(response.status).toBe(404);
});
