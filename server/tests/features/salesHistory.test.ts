import { expect, it } from 'vitest';
import { createOpenCharge } from '../support/charges';
import { createCharge, getResource, listSales } from '../support/requests';
import { createMerchant, queueFault, requestAs, setTime } from '../support/server';

it('leaves a declined sale out of the totals', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant, { grossCents: 10_000 });
  queueFault('decline');
  await createCharge(merchant, { grossCents: 5_000 });

  const summary = await getResource(merchant, '/sales/summary', {
    startDate: '2027-01-08',
    endDate: '2027-01-08',
  });

  expect(summary).toMatchObject({ saleCount: 1, grossCents: 10_000, netCents: 9_651 });
});

it('counts a sale at 21:30 on 31 January in São Paulo in January', async () => {
  const merchant = await createMerchant();
  setTime('2027-02-01T00:30:00Z');
  await createCharge(merchant);

  const { series } = await getResource(merchant, '/sales/summary', {
    startDate: '2027-01-01',
    endDate: '2027-02-28',
    interval: 'month',
  });

  expect(series).toMatchObject([
    { startDate: '2027-01-01', saleCount: 1 },
    { startDate: '2027-02-01', saleCount: 0 },
  ]);
});

it('totals the whole day on a page that holds part of it', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant, { grossCents: 10_000 });
  await createCharge(merchant, { grossCents: 5_000 });

  const { dayTotals } = await getResource(merchant, '/sales', { limit: 1 });

  expect(dayTotals).toMatchObject([{ date: '2027-01-08', grossCents: 15_000 }]);
});

it.each([
  [{ period: 'today' }, [4_000, 3_000, 2_000]],
  [{ period: 'lastMonth' }, [1_000]],
  [{ startDate: '2026-12-31', endDate: '2027-01-07' }, [1_000]],
  [{ method: 'link' }, [4_000]],
  [{ status: 'declined' }, [3_000]],
  [{ period: 'thisMonth', method: 'typed', status: 'approved' }, [2_000]],
])('filters by %o', async (filter, expectedAmounts) => {
  const merchant = await createMerchant();
  await createCharge(merchant, { grossCents: 2_000 });
  queueFault('decline');
  await createCharge(merchant, { grossCents: 3_000 });
  await createOpenCharge(merchant, 'link', { grossCents: 4_000 });
  setTime('2026-12-31T23:59:59-03:00');
  await createCharge(merchant, { grossCents: 1_000 });
  setTime('2027-01-08T23:00:00-03:00');

  const sales = await listSales(merchant, filter);

  expect(sales.map(sale => sale.grossCents)).toEqual(expectedAmounts);
});

it.each([
  { period: 'today', startDate: '2027-01-01' },
  { startDate: '2027-01-08', endDate: '2027-01-07' },
  { startDate: '2027-02-30' },
  { search: 'a\u0000b' },
  { search: 'a'.repeat(141) },
])('refuses the filter %o', async filter => {
  const response = await requestAs(await createMerchant())
    .get('/sales')
    .query(filter);

  expect(response.body.code).toBe('validation_failed');
});

it('totals declined sales, with no net, when the filter names that status', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant);
  queueFault('decline');
  await createCharge(merchant, { grossCents: 5_000 });

  const totals = await getResource(merchant, '/sales/totals', { status: 'declined' });

  expect(totals).toMatchObject({ saleCount: 1, grossCents: 5_000, netCents: 0 });
});

it('gives the first sale date also when the filter matches nothing', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant);

  const totals = await getResource(merchant, '/sales/totals', { method: 'slip' });

  expect(totals).toEqual({ saleCount: 0, grossCents: 0, netCents: 0, firstSaleDate: '2027-01-08' });
});

it('splits the fees into the part paid and the part passed on', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant);
  await createCharge(merchant, {
    grossCents: 90_000,
    installments: 12,
    feePassThrough: true,
    expectedBuyerTotalCents: 100_000,
  });

  const summary = await getResource(merchant, '/sales/summary', {
    startDate: '2027-01-08',
    endDate: '2027-01-08',
  });

  expect(summary).toMatchObject({
    feeCents: 10_349,
    merchantFeeCents: 349,
    passedOnFeeCents: 10_000,
  });
});

it('compares a period with the same number of days before it', async () => {
  const merchant = await createMerchant();
  await createCharge(merchant, { grossCents: 8_000 });
  setTime('2027-01-15T12:00:00-03:00');
  await createCharge(merchant, { grossCents: 6_000 });

  const summary = await getResource(merchant, '/sales/summary', {
    startDate: '2027-01-09',
    endDate: '2027-01-15',
  });

  expect(summary).toMatchObject({
    previous: { startDate: '2027-01-02', endDate: '2027-01-08', grossCents: 8_000 },
    grossChangePercent: -25,
  });
});
