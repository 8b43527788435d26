import { expect, it } from 'vitest';
import { settleDueSales } from '../../src/features/settlements/service';
import { createCharge, getAccount, listMovements, listSales } from '../support/requests';
import {
  createMerchant,
  dependencies,
  queueFault,
  runInParallel,
  runJobs,
  setTime,
} from '../support/server';

const MONDAY_AT_SIX = '2027-01-11T06:00:00-03:00';

it("posts the buyers' totals and the fees of a day's sales as two movements", async () => {
  const merchant = await createMerchant();
  await createCharge(merchant, { grossCents: 10_000 });
  await createCharge(merchant, { grossCents: 5_000 });
  setTime(MONDAY_AT_SIX);

  await runJobs();

  expect(await listMovements(merchant)).toMatchObject([
    { type: 'fee', amountCents: -524, saleCount: 2 },
    { type: 'sale_settlement', amountCents: 15_000, saleCount: 2 },
  ]);
});

it.each([
  ['2027-01-09T06:00:00-03:00', 0],
  ['2027-01-11T05:59:59-03:00', 0],
  [MONDAY_AT_SIX, 9_651],
  ['2027-01-13T03:00:00-03:00', 9_651],
])("at %s, has settled a Friday's sale into a balance of %i", async (timestamp, expectedCents) => {
  const merchant = await createMerchant();
  await createCharge(merchant);
  setTime(timestamp);

  await runJobs();

  expect((await getAccount(merchant)).balanceCents).toBe(expectedCents);
});

it('points each sale to its settlement', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant);
  setTime(MONDAY_AT_SIX);

  await runJobs();

  const [{ settlementId }] = await listMovements(merchant);
  expect(settlementId).not.toBeNull();
  expect(await listSales(merchant)).toMatchObject([{ settlementId }]);
});

it('does not settle a declined sale', async () => {
  const merchant = await createMerchant();
  queueFault('decline');
  await createCharge(merchant);
  setTime(MONDAY_AT_SIX);

  await runJobs();

  expect(await listMovements(merchant)).toEqual([]);
});

it('settles a sale once when the job runs concurrently', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant);
  setTime(MONDAY_AT_SIX);

  await runInParallel(8, () => settleDueSales(dependencies, merchant.id));

  expect((await getAccount(merchant)).balanceCents).toBe(9_651);
});
