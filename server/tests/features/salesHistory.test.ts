import { expect, it } from 'vitest';
import { createCharge, getResource } from '../support/requests';
import { createMerchant, queueFault, setTime } from '../support/server';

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
