import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { openPixPinSheet, submitPixKey } from '../flows/pixSend';

const AMBIGUOUS_PIX_KEY = '11987654374';
const LONG_NAME_PIX_KEY = '7d9f0335-8dcc-4054-9bf9-0dbd61d36906';

test.use({ merchantOptions: { balanceCents: 248_035 } });

test('Pix from key to PIN lock', async ({ signedInPage: page, t, keypad, captureScreen }) => {
  await page.getByRole('button', { name: 'Pix', exact: true }).click();
  await captureScreen('pix-key');
  await submitPixKey(page, t, 'nobody@example.com');
  await page.getByRole('alert').waitFor();
  await captureScreen('pix-key-not-found');
  await submitPixKey(page, t, AMBIGUOUS_PIX_KEY);
  await page.getByRole('dialog').waitFor();
  await captureScreen('pix-choose-recipient');
  await page.getByRole('button', { name: 'Helena Duarte' }).click();
  await keypad.enterAmount(48_000);
  await captureScreen('outgoing-amount');

  await page.getByRole('button', { name: t('common.back') }).click();
  await submitPixKey(page, t, LONG_NAME_PIX_KEY);
  await page.getByText('Maria Aparecida').waitFor();
  await keypad.enterAmount(480_000);
  await captureScreen('outgoing-amount-insufficient');
  await page.getByRole('button', { name: t('common.deleteDigit') }).click();
  await page.getByRole('button', { name: t('common.continue') }).click();
  await captureScreen('outgoing-review');

  await page.getByRole('button', { name: t('outgoing.confirm') }).click();
  await keypad.enterPin('000000');
  await captureScreen('pin-wrong');
  await keypad.enterPin('000000');
  await keypad.enterPin('000000');
  await captureScreen('pin-locked');
});

test('Pix status and receipt', async ({
  signedInPage: page,
  t,
  keypad,
  merchant,
  captureScreen,
}) => {
  await page.route(`${API_URL}/pix`, route => route.abort(), { times: 2 });
  await openPixPinSheet(page, t, 48_000);
  await keypad.enterPin(merchant.pin);
  await page.getByRole('button', { name: t('paymentStatus.cancel') }).click();
  await page.getByText(t('paymentStatus.canceledTitle')).waitFor();
  await captureScreen('payment-status-canceled');
  await page.getByRole('button', { name: t('common.backToHome') }).click();

  await openPixPinSheet(page, t, 48_000);
  await keypad.enterPin(merchant.pin);
  const resendButton = page.getByRole('button', { name: t('paymentStatus.resend') });
  await resendButton.waitFor();
  await captureScreen('payment-status-not-found');
  await resendButton.click();
  await keypad.enterPin(merchant.pin);
  const shareButton = page.getByRole('button', { name: t('receipt.share') });
  await shareButton.waitFor();
  await captureScreen('movement-receipt');
  await shareButton.click();
  await captureScreen('movement-receipt-share');
});

test('Pix that fails or stays pending', async ({
  signedInPage: page,
  t,
  keypad,
  merchant,
  simulator,
  device,
  captureScreen,
}) => {
  const homeButton = page.getByRole('button', { name: t('common.backToHome') });
  await simulator.queueFault(merchant.id, 'decline');
  await openPixPinSheet(page, t, 48_000);
  await keypad.enterPin(merchant.pin);
  await homeButton.waitFor();
  await captureScreen('movement-receipt-failed');
  await homeButton.click();

  await simulator.queueFault(merchant.id, 'pending');
  await openPixPinSheet(page, t, 48_000);
  await keypad.enterPin(merchant.pin);
  await homeButton.waitFor();
  await captureScreen('payment-status-processing');
  await device.setOffline(true);
  await captureScreen('payment-status-offline');
  await device.setOffline(false);
  await homeButton.click();

  await page.getByRole('tab', { name: t('tabs.account') }).click();
  await page.getByRole('button', { name: t('movements.status.pending') }).click();
  await captureScreen('movement-receipt-pending');
});
