import { enterChargeAmount, getChargeButton, selectInstallments } from '../flows/charge';
import {
  createOpenCharge,
  createPaidSale,
  fillSlipPayer,
  getQrCode,
  getSaleRow,
  openPaidSale,
  payLatestCharge,
} from '../flows/openCharge';
import { test } from '../support/fixtures';
import { overrideSale } from './overrideSale';

test('Pix sale', async ({
  signedInPage: page,
  t,
  api,
  simulator,
  merchant,
  keypad,
  captureScreen,
}) => {
  await createOpenCharge(page, t, 'pix', 7_450);
  await captureScreen('pix-sale');
  await payLatestCharge(api, simulator);
  await page.getByRole('heading', { name: t('sales.detail.event.paid') }).waitFor();
  await captureScreen('pix-sale-paid');

  await page.getByRole('button', { name: t('charge.receipt.newSale') }).click();
  await keypad.enterAmount(5_000_000);
  await captureScreen('pix-sale-amount');
  await simulator.queueFault(merchant.id, 'decline');
  await getChargeButton(page, t).click();
  await page.getByText(t('openCharge.refusedTitle')).waitFor();
  await captureScreen('pix-sale-refused');

  await page.getByRole('button', { name: t('openCharge.chargeAgain') }).click();
  await overrideSale(page, ({ charge }) => ({ charge: { ...charge, pixCode: null } }));
  await getChargeButton(page, t).click();
  await page.getByText(t('openCharge.issuing')).waitFor();
  await captureScreen('pix-sale-issuing', { isLoading: true });
  await overrideSale(page, () => ({ status: 'expired' }));
  await page.getByText(t('openCharge.pix.closedTitle')).waitFor();
  await captureScreen('pix-sale-expired');
});

test('payment link', async ({ signedInPage: page, t, device, captureScreen }) => {
  await enterChargeAmount(page, t, 'link', 28_990);
  await selectInstallments(page, t, 3);
  await page.getByRole('button', { name: t('charge.amount.description') }).click();
  await page.getByRole('textbox').fill('Vestido de linho');
  await page.getByRole('textbox').press('Enter');
  await captureScreen('link-amount');
  await page.getByRole('button', { name: t('charge.linkExpiry.chip', { count: 7 }) }).click();
  await captureScreen('link-expiry');
  await page.getByRole('radio').nth(2).click();
  await getChargeButton(page, t).click();
  await getQrCode(page, t).waitFor();
  await captureScreen('link');

  await page.getByRole('button', { name: t('common.close') }).click();
  await getSaleRow(page, t, 'pending').click();
  await captureScreen('link-sale-detail');
  await page.getByRole('button', { name: t('openCharge.link.view') }).click();
  await device.setOffline(true);
  await page.getByText(t('common.offlineReason')).last().waitFor();
  await captureScreen('link-offline');
  await device.setOffline(false);

  const cancelButton = page.getByRole('button', { name: t('openCharge.link.cancel') });
  await cancelButton.click();
  await captureScreen('link-cancel');
  await page.getByRole('dialog').locator(cancelButton).click();
  await page.getByText(t('openCharge.link.closedTitle')).waitFor();
  await captureScreen('link-canceled');
});

test('bank slip', async ({ signedInPage: page, t, captureScreen }) => {
  await enterChargeAmount(page, t, 'slip', 96_000);
  await getChargeButton(page, t).click();
  const submitButton = page.getByRole('button', { name: t('charge.slip.submit') });
  await submitButton.click();
  await captureScreen('slip-payer-invalid');
  await fillSlipPayer(page, t, 'Maria Aparecida de Albuquerque Cavalcanti Figueiredo Moreira');
  await page.getByRole('radio', { name: t('charge.dayCount', { count: 15 }) }).click();
  await captureScreen('slip-payer');
  await submitButton.click();
  await getQrCode(page, t).waitFor();
  await captureScreen('slip');
  await page.getByRole('button', { name: t('openCharge.slip.share') }).click();
  await captureScreen('slip-share');
});

test('refund', async ({ page, t, api, simulator, device, merchant, keypad, captureScreen }) => {
  await createPaidSale(api, simulator);
  await device.launchSignedIn(merchant);
  await openPaidSale(page, t);
  await captureScreen('refund-sale-detail');
  await page.getByRole('button', { name: t('refund.title') }).click();
  await captureScreen('refund');

  const submitButton = page.getByRole('button', { name: t('refund.submit', { amount: 'R$' }) });
  await submitButton.click();
  await captureScreen('refund-pin');
  await simulator.queueFault(merchant.id, 'decline');
  await keypad.enterPin(merchant.pin);
  await page.getByText(t('refund.failedTitle')).waitFor();
  await captureScreen('refund-failed');

  await page.getByRole('button', { name: t('common.retry') }).click();
  await page.route(/\/refund$/, route => route.abort(), { times: 1 });
  await submitButton.click();
  await keypad.enterPin(merchant.pin);
  const resendButton = page.getByRole('button', { name: t('paymentStatus.resend') });
  await resendButton.waitFor();
  await captureScreen('refund-status');
  await resendButton.click();
  await keypad.enterPin(merchant.pin);
  await page.getByRole('heading', { name: t('sales.detail.event.refunded') }).waitFor();
  await captureScreen('refund-completed');
});
