import { postPix } from './flows/account';
import { enterPixAmount, listOutgoingMovements, openPixPinSheet } from './flows/pixSend';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { dropRequest, dropResponses, STATUS_LOOKUP_URL } from './support/network';

const WRONG_PIN = '000000';

test.use({ merchantOptions: { balanceCents: 5_000 } });

test('acceptance check 8: insufficient balance', async ({
  signedInPage: page,
  t,
  api,
  merchant,
}) => {
  await enterPixAmount(page, t, 8_000);

  await expect(page.getByText('Insufficient balance')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await expect(postPix(api, merchant, 8_000)).rejects.toThrow('insufficient_balance');
  expect(await listOutgoingMovements(api)).toEqual([]);
});

test('acceptance check 9: PIN lock', async ({
  signedInPage: page,
  t,
  api,
  device,
  keypad,
  merchant,
}) => {
  await openPixPinSheet(page, t, 1_000);

  await keypad.enterPin(WRONG_PIN);
  await expect(page.getByText('Wrong PIN. 2 attempts left.')).toBeVisible();
  await keypad.enterPin(WRONG_PIN);
  await expect(page.getByText('Wrong PIN. 1 attempt left.')).toBeVisible();
  await keypad.enterPin(WRONG_PIN);
  await expect(page.getByText('outgoing money is locked for 30 minutes')).toBeVisible();

  await device.restartApp();
  await openPixPinSheet(page, t, 1_000);

  await expect(page.getByRole('dialog', { name: 'PIN locked' }).getByRole('timer')).toHaveText(
    /^(28|29|30):\d\d$/,
  );
  await expect(postPix(api, merchant, 1_000)).rejects.toThrow('pin_locked');
  expect(await listOutgoingMovements(api)).toEqual([]);
});

test('a Pix with a message ends in its receipt and lowers the balance', async ({
  signedInPage: page,
  t,
  keypad,
  merchant,
}) => {
  await enterPixAmount(page, t, 1_250);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Message (optional)').fill('Linen, order 42');
  await page.getByRole('button', { name: 'Confirm' }).click();
  await keypad.enterPin(merchant.pin);

  await expect(page.getByRole('heading', { name: 'Pix sent' })).toBeVisible();
  await expect(page.getByText('Linen, order 42')).toBeVisible();
  await page.getByRole('button', { name: 'Back to Home' }).click();
  await expect(page.getByText('R$37.50', { exact: true })).toBeVisible();
});

test('a dropped response and a restart end in one receipt and one movement', async ({
  signedInPage: page,
  t,
  api,
  device,
  keypad,
  merchant,
}) => {
  await openPixPinSheet(page, t, 1_000);
  await dropResponses(page, `${API_URL}/pix`);
  await page.route(STATUS_LOOKUP_URL, route => route.abort());
  await keypad.enterPin(merchant.pin);
  await expect(page.getByText('Checking status…')).toBeVisible();

  await device.restartApp();
  await expect(page.getByText('Checking status…')).toBeVisible();
  await page.unrouteAll();

  await expect(page.getByRole('heading', { name: 'Pix sent' })).toBeVisible();
  expect(await listOutgoingMovements(api)).toMatchObject([{ amountCents: -1_000 }]);
});

test('a delayed request cannot pay after the user canceled it', async ({
  signedInPage: page,
  t,
  api,
  keypad,
  merchant,
}) => {
  await openPixPinSheet(page, t, 1_000);
  await dropRequest(page, `${API_URL}/pix`);
  const delayedRequest = page.waitForRequest(`${API_URL}/pix`);
  await keypad.enterPin(merchant.pin);

  await page.getByRole('button', { name: 'Cancel this attempt' }).click();

  await expect(page.getByRole('heading', { name: 'Payment canceled' })).toBeVisible();
  const body = (await delayedRequest).postDataJSON();
  await expect(api.post('/pix', body)).rejects.toThrow('idempotency_key_canceled');
});

test('a resend and the delayed request make one movement', async ({
  signedInPage: page,
  t,
  api,
  keypad,
  merchant,
}) => {
  await openPixPinSheet(page, t, 1_000);
  await dropRequest(page, `${API_URL}/pix`);
  const delayedRequest = page.waitForRequest(`${API_URL}/pix`);
  await keypad.enterPin(merchant.pin);

  await page.getByRole('button', { name: 'Send again' }).click();
  await keypad.enterPin(merchant.pin);
  await expect(page.getByRole('heading', { name: 'Pix sent' })).toBeVisible();
  await api.post('/pix', (await delayedRequest).postDataJSON());

  expect(await listOutgoingMovements(api)).toMatchObject([{ amountCents: -1_000 }]);
});
