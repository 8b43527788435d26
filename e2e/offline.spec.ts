import { openAccountTab, waitUntilTabsCached } from './flows/account';
import { getScreenText } from './flows/controls';
import { getStatementRow } from './flows/outgoing';
import { listOutgoingMovements, openPixPinSheet } from './flows/pixSend';
import { createSale } from './flows/sales';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { suspendResponses } from './support/network';

const THREE_DAYS_MS = 3 * 24 * 60 * 60_000;
/** A request's timeout, which the detection of a silent server does not wait for. */
const DETECTION_TIMEOUT_MS = 20_000;
const SALE_DESCRIPTION = 'Linen dress';
const UPDATE_TIME = /^Updated .*\d:\d\d/;
const UPDATE_DATE = /^Updated \d+\/\d+/;

test.use({ merchantOptions: { balanceCents: 100_000 } });

async function expectOfflineScreen(page, disabledActions, updateText) {
  await expect(getScreenText(page, 'Offline')).toBeVisible({ timeout: DETECTION_TIMEOUT_MS });
  await expect(getScreenText(page, updateText)).toBeVisible();
  for (const name of disabledActions) {
    await expect(page.getByRole('button', { name, exact: true })).toBeDisabled();
  }
}

async function expectCachedTabs(page, updateText) {
  await page.getByRole('tab', { name: 'Home' }).click();
  await expectOfflineScreen(page, ['Charge', 'Pix', 'Pay bill', 'Transfer'], updateText);
  await expect(getScreenText(page, 'R$1,080.00')).toBeVisible();

  await page.getByRole('tab', { name: 'Sales' }).click();
  await expectOfflineScreen(page, [], updateText);
  await expect(page.getByRole('button', { name: SALE_DESCRIPTION })).toContainText('R$80.00');

  await page.getByRole('tab', { name: 'Account' }).click();
  await expectOfflineScreen(page, ['Pix', 'Pay bill', 'Transfer', 'Export CSV'], updateText);
  await expect(getStatementRow(page, 'Paulo Nogueira')).toContainText('R$1,000.00');
}

test('acceptance check 10: offline', async ({ signedInPage: page, t, device }) => {
  await waitUntilTabsCached(page);
  await device.setOffline(true);

  await openAccountTab(page, t);

  await expect(getStatementRow(page, 'Paulo Nogueira')).toContainText('R$1,000.00');
  await expectOfflineScreen(page, ['Pix'], UPDATE_TIME);
});

test('a Pix confirmed while offline is not sent on reconnect', async ({
  signedInPage: page,
  t,
  api,
  device,
  keypad,
  merchant,
}) => {
  await openPixPinSheet(page, t, 8_000);
  await device.setOffline(true);
  await keypad.enterPin(merchant.pin);

  await device.setOffline(false);

  await expect(page.getByRole('button', { name: 'Confirm' })).toBeEnabled();
  await device.restartApp();
  await expect(getScreenText(page, 'R$1,000.00')).toBeVisible();
  expect(await listOutgoingMovements(api)).toEqual([]);
});

test.describe('after a sale and a visit to Home', () => {
  test.beforeEach(async ({ page, api, device, merchant, simulator }) => {
    const sale = await createSale(api, {
      method: 'pix',
      grossCents: 8_000,
      description: SALE_DESCRIPTION,
    });
    await simulator.runControl('/charges/pay', { reference: sale.id });
    await device.launchSignedIn(merchant);
    await waitUntilTabsCached(page);
  });

  test('the tabs have their data on a cold start days later with no network', async ({
    page,
    device,
  }) => {
    await device.setOffline(true);
    await device.setTime(new Date(Date.now() + THREE_DAYS_MS));

    await device.restartApp();

    await expectCachedTabs(page, UPDATE_DATE);
  });

  test('the tabs have their data on a cold start days later with no answer from the server', async ({
    page,
    device,
  }) => {
    await suspendResponses(page);
    await device.setTime(new Date(Date.now() + THREE_DAYS_MS));

    await device.restartApp();

    await expectCachedTabs(page, UPDATE_DATE);
  });

  test('money actions return when the server answers again', async ({ page, t }) => {
    await page.route(`${API_URL}/**`, route => route.abort('connectionrefused'));
    await openAccountTab(page, t);
    await expectCachedTabs(page, UPDATE_TIME);

    await page.unrouteAll();

    await expect(page.getByRole('button', { name: 'Pix', exact: true })).toBeEnabled();
  });
});
