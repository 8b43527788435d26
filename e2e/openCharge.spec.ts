import { enterChargeAmount, getChargeButton, listSales } from './flows/charge';
import { shareFile } from './flows/controls';
import {
  createOpenCharge,
  getQrCode,
  getSaleRow,
  openSalesTab,
  payLatestCharge,
} from './flows/openCharge';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { dropResponses } from './support/network';

test('acceptance check 6: payment link paid', async ({
  signedInPage: page,
  t,
  api,
  simulator,
  device,
}) => {
  await createOpenCharge(page, t, 'link', 28_990);
  await page.getByRole('button', { name: 'Close' }).click();
  await openSalesTab(page, t);
  await expect(getSaleRow(page, t, 'pending')).toBeVisible();

  await payLatestCharge(api, simulator);

  expect(await listSales(api)).toMatchObject([{ method: 'link', status: 'paid' }]);
  await expect
    .poll(() => device.getNotifications())
    .toMatchObject([{ title: 'Sale paid', body: 'R$289.90' }]);
  await expect(getSaleRow(page, t, 'paid')).toContainText('R$289.90');
});

for (const method of ['pix', 'link', 'slip'] as const) {
  test(`a ${method} sale turns to paid by itself and is listed in Sales`, async ({
    signedInPage: page,
    t,
    api,
    simulator,
  }) => {
    await createOpenCharge(page, t, method, 12_345);

    await payLatestCharge(api, simulator);

    await expect(page.getByRole('heading', { name: 'Sale paid' })).toBeVisible();
    await page.getByRole('button', { name: 'Back to Home' }).click();
    await openSalesTab(page, t);
    await expect(getSaleRow(page, t, 'paid')).toContainText('R$123.45');
  });
}

test('a Pix QR code takes 3 taps from Home besides the digits', async ({
  signedInPage: page,
  t,
  keypad,
}) => {
  await page.getByRole('button', { name: 'Charge', exact: true }).click();
  await page.getByRole('button', { name: 'Pix No fee' }).click();
  await keypad.enterAmount(5_000);
  await page.getByRole('button', { name: 'Charge R$50.00' }).click();

  await expect(getQrCode(page, t)).toBeVisible();
});

test('the next Pix QR code takes 2 taps from the receipt', async ({
  signedInPage: page,
  t,
  api,
  simulator,
  keypad,
}) => {
  await createOpenCharge(page, t, 'pix', 5_000);
  await payLatestCharge(api, simulator);

  await page.getByRole('button', { name: 'New sale' }).click();
  await keypad.enterAmount(700);
  await page.getByRole('button', { name: 'Charge R$7.00' }).click();

  await expect(getQrCode(page, t)).toBeVisible();
});

test('a link expires after the chosen number of days', async ({ signedInPage: page, t, api }) => {
  await enterChargeAmount(page, t, 'link', 5_000);
  await page.getByRole('button', { name: 'Valid for 7 days' }).click();
  await page.getByRole('radio', { name: /^2 days/ }).click();
  await getChargeButton(page, t).click();
  await getQrCode(page, t).waitFor();

  const lifetimeDays = (await listSales(api)).map(({ createdAt, charge }) =>
    Math.round((Date.parse(charge?.expiresAt ?? '') - Date.parse(createdAt)) / 86_400_000),
  );
  expect(lifetimeDays).toEqual([2]);
});

test('a link is reopened from its sale and copied', async ({
  signedInPage: page,
  t,
  api,
  device,
}) => {
  await createOpenCharge(page, t, 'link', 5_000);
  await page.getByRole('button', { name: 'Close' }).click();

  await getSaleRow(page, t, 'pending').click();
  await page.getByRole('button', { name: 'View link' }).click();
  await page.getByRole('button', { name: 'Copy link' }).click();

  expect(await listSales(api)).toMatchObject([
    { charge: { url: await device.getClipboardText() } },
  ]);
});

test('a link is canceled after a confirmation', async ({ signedInPage: page, t, api }) => {
  await createOpenCharge(page, t, 'link', 5_000);

  await page.getByRole('button', { name: 'Cancel link' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel link' }).click();

  await expect(page.getByRole('heading', { name: 'This link no longer works' })).toBeVisible();
  expect(await listSales(api)).toMatchObject([{ status: 'canceled' }]);
});

test('a slip is shared as a PDF', async ({ signedInPage: page, t }) => {
  await createOpenCharge(page, t, 'slip', 5_000);
  await page.getByRole('button', { name: 'Share bank slip' }).click();

  const { text } = await shareFile(page, 'As a PDF');

  expect(text).toMatch(/^%PDF-/);
});

test('a dropped response ends in the QR code of one sale', async ({
  signedInPage: page,
  t,
  api,
}) => {
  await dropResponses(page, `${API_URL}/charges`);

  await createOpenCharge(page, t, 'pix', 5_000);

  expect(await listSales(api)).toMatchObject([{ method: 'pix', status: 'pending' }]);
});
