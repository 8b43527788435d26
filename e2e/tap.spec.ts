import { enterChargeAmount, getChargeButton, listSales } from './flows/charge';
import { pressButton, waitForHeading } from './flows/controls';
import {
  openCardReader,
  openPaymentSettings,
  presentCard,
  startTapCounter,
} from './flows/inPerson';
import { expect, test } from './support/fixtures';

test('a tapped card goes from Charge to its row in Sales', async ({ signedInPage: page, t }) => {
  await openCardReader(page, t, 12_345);
  await presentCard(page, 'Visa credit');
  await expect(page.getByText('Visa •••• 1111')).toBeVisible();

  await pressButton(page, 'Back to Home');
  await page.getByRole('tab', { name: 'Sales' }).click();

  await expect(
    page.getByRole('button', { name: /Tap On Phone.*R\$123\.45.*Approved/ }),
  ).toBeVisible();
});

test('Home to "hold card" takes 3 taps once NFC is allowed', async ({
  signedInPage: page,
  t,
  device,
}) => {
  await openCardReader(page, t, 500);
  await device.restartApp();
  const getTapCount = await startTapCounter(page);

  await enterChargeAmount(page, t, 'tap', 500);
  await getChargeButton(page, t).click();

  await waitForHeading(page, 'Hold card to the phone');
  expect(await getTapCount()).toBe(3);
});

test('"New sale" reaches "hold card" in 2 taps', async ({ signedInPage: page, t, keypad }) => {
  await openCardReader(page, t, 500);
  await presentCard(page, 'Mastercard');
  const getTapCount = await startTapCounter(page);

  await pressButton(page, 'New sale');
  await keypad.enterAmount(700);
  await getChargeButton(page, t).click();

  await waitForHeading(page, 'Hold card to the phone');
  expect(await getTapCount()).toBe(2);
});

test('a debit sale refuses a credit-only card and accepts an Elo', async ({
  signedInPage: page,
  t,
  api,
}) => {
  await enterChargeAmount(page, t, 'tap', 500);
  await page.getByText('Debit', { exact: true }).click();
  await getChargeButton(page, t).click();
  await pressButton(page, 'Allow NFC');
  await presentCard(page, 'Visa credit');
  await waitForHeading(page, 'This card has credit only');

  await pressButton(page, 'Try again');
  await presentCard(page, 'Elo');

  await waitForHeading(page, 'Sale approved');
  expect(await listSales(api)).toMatchObject([{ cardFunding: 'debit', cardBrand: 'elo' }]);
});

test('a card removed too soon is read again with no tap', async ({
  signedInPage: page,
  t,
  api,
}) => {
  await openCardReader(page, t, 500);
  await presentCard(page, 'Removed too soon');
  await waitForHeading(page, 'Card removed too soon');

  await presentCard(page, 'Visa credit');

  await waitForHeading(page, 'Sale approved');
  expect(await listSales(api)).toHaveLength(1);
});

test('a declined card shows the reason, and another card pays', async ({
  signedInPage: page,
  t,
  api,
}) => {
  await openCardReader(page, t, 500);
  await presentCard(page, 'Declined card');
  await expect(page.getByText('Insufficient card funds')).toBeVisible();

  await pressButton(page, 'Try another card');
  await presentCard(page, 'Mastercard');

  await waitForHeading(page, 'Sale approved');
  expect(await listSales(api)).toMatchObject([{ status: 'approved' }, { status: 'declined' }]);
});

test('NFC that is off is switched on from the charge', async ({
  signedInPage: page,
  t,
  device,
}) => {
  await enterChargeAmount(page, t, 'tap', 500);
  await device.updateSettings({ isNfcEnabled: false });
  await getChargeButton(page, t).click();
  await pressButton(page, 'Allow NFC');
  await waitForHeading(page, 'NFC is switched off');

  await pressButton(page, 'Open settings');

  await expect(page.getByRole('heading', { name: 'Hold card to the phone' })).toBeVisible();
});

test.describe('a phone without NFC', () => {
  test.use({ deviceSettings: { isNfcSupported: false } });

  test('does not offer Tap On Phone', async ({ signedInPage: page }) => {
    await pressButton(page, 'Charge');

    await expect(page.getByRole('button', { name: 'Card machine' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Tap On Phone' })).toBeHidden();
  });

  test('says why in the settings', async ({ signedInPage: page, t }) => {
    await openPaymentSettings(page, t);

    await expect(page.getByText("This phone can't accept contactless cards")).toBeVisible();
  });
});
