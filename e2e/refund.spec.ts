import { listSales } from './flows/charge';
import { createPaidSale, getSaleRow, openPaidSale, openRefundPinSheet } from './flows/openCharge';
import { expect, test } from './support/fixtures';
import { dropRequest, dropResponses } from './support/network';

const REFUND_URL = /\/sales\/[^/]+\/refund$/;

test.beforeEach(async ({ api, simulator, device, merchant }) => {
  await createPaidSale(api, simulator);
  await device.launchSignedIn(merchant);
});

test('a sale is refunded from its detail with the PIN', async ({ page, t, keypad, merchant }) => {
  await openRefundPinSheet(page, t);

  await keypad.enterPin(merchant.pin);

  await expect(page.getByRole('heading', { name: 'Sale refunded' })).toBeVisible();
  await page.getByRole('button', { name: 'Back to Home' }).click();
  await expect(getSaleRow(page, t, 'refunded')).toBeVisible();
});

test('a refund whose response was dropped ends in its receipt', async ({
  page,
  t,
  keypad,
  merchant,
}) => {
  await dropResponses(page, REFUND_URL);
  await openRefundPinSheet(page, t);

  await keypad.enterPin(merchant.pin);

  await expect(page.getByRole('heading', { name: 'Sale refunded' })).toBeVisible();
});

test('a dropped refund request is sent again with the PIN', async ({
  page,
  t,
  keypad,
  merchant,
}) => {
  await dropRequest(page, REFUND_URL);
  await openRefundPinSheet(page, t);
  await keypad.enterPin(merchant.pin);

  await page.getByRole('button', { name: 'Send again' }).click();
  await keypad.enterPin(merchant.pin);

  await expect(page.getByRole('heading', { name: 'Sale refunded' })).toBeVisible();
});

test('a refund that the processor refuses leaves the sale paid', async ({
  page,
  t,
  api,
  keypad,
  simulator,
  merchant,
}) => {
  await simulator.queueFault(merchant.id, 'decline');
  await openRefundPinSheet(page, t);

  await keypad.enterPin(merchant.pin);

  await expect(page.getByRole('heading', { name: "The refund didn't go through" })).toBeVisible();
  expect(await listSales(api)).toMatchObject([{ status: 'paid' }]);
});

test('a sale that settles during the confirmation is refused', async ({
  page,
  t,
  keypad,
  simulator,
  merchant,
}) => {
  await openRefundPinSheet(page, t);
  await simulator.settleSales(merchant.id);

  await keypad.enterPin(merchant.pin);

  await expect(page.getByText('can no longer be refunded')).toBeVisible();
});

test('a settled sale offers no refund', async ({ page, t, simulator, merchant }) => {
  await simulator.settleSales(merchant.id);

  await openPaidSale(page, t);

  await expect(page.getByRole('button', { name: 'View receipt' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Refund sale' })).toBeHidden();
});
