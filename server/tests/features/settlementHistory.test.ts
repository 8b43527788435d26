import { expect, it } from 'vitest';
import { createOpenCharge, payCharge, postRefund, settleSales } from '../support/charges';
import { createCharge, getResource, listMovements } from '../support/requests';
import { createMerchant, requestAs, setTime } from '../support/server';

async function createSettlement(merchant) {
  await createCharge(merchant, { grossCents: 10_000 });
  await createCharge(merchant, { grossCents: 5_000 });
  await settleSales(merchant);
  return (await getResource(merchant, '/settlements')).items[0];
}

it('groups receivables by settlement date, past a weekend and Carnival', async () => {
  const merchant = await createMerchant();
  for (const date of ['2027-02-04', '2027-02-05', '2027-02-08']) {
    setTime(`${date}T12:00:00-03:00`);
    await createCharge(merchant);
  }

  expect(await getResource(merchant, '/receivables')).toEqual({
    saleCount: 3,
    netCents: 28_953,
    items: [
      { settlementDate: '2027-02-05', saleCount: 1, netCents: 9_651 },
      { settlementDate: '2027-02-10', saleCount: 2, netCents: 19_302 },
    ],
  });
});

it('lists the sales due on a date without the refunded ones', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant, { grossCents: 5_000 });
  await postRefund(merchant, (await createCharge(merchant)).body);

  const { items } = await getResource(merchant, '/receivables/2027-01-11/sales');

  expect(items).toMatchObject([{ grossCents: 5_000 }]);
});

it('lists the sales of a settlement and no later sale', async () => {
  const merchant = await createMerchant();
  const settlement = await createSettlement(merchant);
  await createCharge(merchant);

  const { items } = await getResource(merchant, `/settlements/${settlement.id}/sales`);

  expect(items).toMatchObject([{ netCents: 4_825 }, { netCents: 9_651 }]);
});

it("names a settlement's movements", async () => {
  const merchant = await createMerchant();
  const { id } = await createSettlement(merchant);
  const [fee, credit] = await listMovements(merchant);

  const settlement = await getResource(merchant, `/settlements/${id}`);

  expect(settlement).toMatchObject({
    netCents: 14_476,
    creditMovementId: credit.id,
    feeMovementId: fee.id,
  });
});

it("leaves a Pix sale's settlement out of the daily settlements", async () => {
  const merchant = await createMerchant();
  await payCharge(await createOpenCharge(merchant, 'pix'));

  expect((await getResource(merchant, '/settlements')).items).toEqual([]);
});

it.each(['', '/sales'])("answers 404 for another merchant's /settlements/{id}%s", async suffix => {
  const { id } = await createSettlement(await createMerchant());

  const response = await requestAs(await createMerchant()).get(`/settlements/${id}${suffix}`);

  expect(response.status).toBe(404);
});
