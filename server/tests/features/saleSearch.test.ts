import { beforeAll, describe, expect, it } from 'vitest';
import { createMerchantWithHistory } from '../../benchmarks/salesHistory';
import { createOpenCharge, payCharge } from '../support/charges';
import { APPROVED_CARD, createCharge, getResource, listSales } from '../support/requests';
import { createMerchant, dependencies, setTime } from '../support/server';

let merchant;

beforeAll(async () => {
  merchant = await createMerchant();
  await createCharge(merchant, { grossCents: 28_990, description: 'Vestido de linho' });
  await createCharge(merchant, { grossCents: 123_456, description: 'Vestido de CROCHÊ 10%' });
  await createCharge(merchant, {
    grossCents: 90_000,
    installments: 12,
    feePassThrough: true,
    expectedBuyerTotalCents: 100_000,
    card: { ...APPROVED_CARD, number: '4111111111111111' },
  });
  await createOpenCharge(merchant, 'slip', { grossCents: 64_000, payerName: "João D'Ávila" });
  await createCharge(await createMerchant(), { grossCents: 28_990, description: 'Vestido' });
});

it.each([
  ['vestido', [123_456, 28_990]],
  ['  Vestido\n linho ', [28_990]],
  ['croche', [123_456]],
  ['LÍNHO', [28_990]],
  ['li', [28_990]],
  ['joao d’avila', [64_000]],
  ['289,90', [28_990]],
  ['R$ 1.234,56', [123_456]],
  ['1,234.56', [123_456]],
  ['900', [90_000]],
  ['1.000', [90_000]],
  ['1111', [90_000]],
  ['10%', [123_456]],
  ['vest%do', []],
  ['%', []],
  ['l_nho', []],
  ['linho\\', []],
  ['99999999999999', []],
])('searches for %j', async (search, expectedAmounts) => {
  const sales = await listSales(merchant, { search });

  expect(sales.map(sale => sale.grossCents)).toEqual(expectedAmounts);
});

it('continues a search on its next page', async () => {
  const { nextCursor } = await getResource(merchant, '/sales', { search: 'vestido', limit: 1 });

  const page = await getResource(merchant, '/sales', { search: 'vestido', cursor: nextCursor });

  expect(page).toMatchObject({ items: [{ grossCents: 28_990 }], nextCursor: null });
});

it('totals the matches of a search', async () => {
  const totals = await getResource(merchant, '/sales/totals', { search: 'vestido' });

  expect(totals).toMatchObject({ saleCount: 2, grossCents: 152_446, netCents: 147_125 });
});

it('finds a description that is used again on a later day', async () => {
  const seller = await createMerchant();
  await createCharge(seller, { grossCents: 1_000, description: 'Bule' });
  setTime('2027-01-12T17:00:00Z');
  await createCharge(seller, { grossCents: 2_000, description: 'Bule' });

  const sales = await listSales(seller, { search: 'bule' });

  expect(sales.map(sale => sale.grossCents)).toEqual([2_000, 1_000]);
});

it('finds a charge that is paid on a later day', async () => {
  const seller = await createMerchant();
  const slip = await createOpenCharge(seller, 'slip', { description: 'Bule' });
  setTime('2027-01-12T17:00:00Z');
  await payCharge(slip);

  const sales = await listSales(seller, { search: 'bule', startDate: '2027-01-12' });

  expect(sales).toMatchObject([{ id: slip.id, status: 'paid' }]);
});

describe('among more than 10,000 sales', () => {
  let largeMerchant;

  beforeAll(async () => {
    largeMerchant = await createMerchantWithHistory(dependencies, 12_000);
    await createCharge(largeMerchant, { grossCents: 28_990, description: 'Vestido de linho' });
  });

  it('gives no amounts for more than 100 matches', async () => {
    const totals = await getResource(largeMerchant, '/sales/totals', { search: 'caneca' });

    expect(totals).toMatchObject({ saleCount: 100, grossCents: null, netCents: null });
  });

  it('totals fewer matches', async () => {
    const totals = await getResource(largeMerchant, '/sales/totals', { search: 'vestido' });

    expect(totals).toMatchObject({ saleCount: 1, grossCents: 28_990 });
  });

  it('totals more than 100 matches in a period with fewer sales', async () => {
    const filter = { search: 'caneca', startDate: '2026-07-01' };

    const totals = await getResource(largeMerchant, '/sales/totals', filter);

    expect(totals.saleCount).toBeGreaterThan(101);
    expect(totals.grossCents).toBeGreaterThan(0);
  });
});
