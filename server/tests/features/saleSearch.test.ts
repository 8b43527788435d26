import { beforeAll, expect, it } from 'vitest';
import { createOpenCharge } from '../support/charges';
import { APPROVED_CARD, createCharge, getResource, listSales } from '../support/requests';
import { createMerchant } from '../support/server';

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
  ['%', [123_456]],
  ['l_nho', []],
  ['\\', []],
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
