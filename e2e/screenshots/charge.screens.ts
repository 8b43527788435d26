import { SETTING_BY_METHOD } from '../../domain/paymentSettings';
import type { FeeRate, PaymentSettings } from '../../src/services/api/schema.generated';
import {
  APPROVED_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
  enterChargeAmount,
  fillCard,
  getChargeButton,
  getInstallmentOption,
  openCardForm,
  openInstallmentSheet,
  selectInstallments,
  submitCard,
} from '../flows/charge';
import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';

const CARD_NUMBER_BY_BRAND = {
  elo: '6362970000457013',
  amex: '378282246310005',
  hipercard: '6062826786276634',
};

test('charge method and amount', async ({ signedInPage: page, t, keypad, captureScreen }) => {
  await page.getByRole('button', { name: t('home.actions.charge'), exact: true }).click();
  await captureScreen('charge-method');
  await page.getByRole('button', { name: t('sales.method.typed') }).click();
  await captureScreen('charge-amount-empty');

  await keypad.enterAmount(90_000);
  await selectInstallments(page, t, 12);
  await page.getByRole('switch').click();
  await captureScreen('charge-amount');
  await openInstallmentSheet(page, t);
  await captureScreen('charge-installments');

  await getInstallmentOption(page, 24).click();
  await page.getByRole('switch').click();
  await page.getByRole('button', { name: t('charge.amount.description') }).click();
  await page.getByRole('textbox').fill('Vestido de linho azul, tamanho M, com ajuste de barra');
  await captureScreen('charge-description');
  await page.getByRole('textbox').press('Enter');
  await page.getByRole('button', { name: t('common.deleteDigit') }).click();
  await captureScreen('charge-amount-blocked');
  await openInstallmentSheet(page, t);
  await getInstallmentOption(page, 19).scrollIntoViewIfNeeded();
  await captureScreen('charge-installments-blocked');
});

test('typed card and its results', async ({ signedInPage: page, t, captureScreen }) => {
  await enterChargeAmount(page, t, 'typed', 90_000);
  await selectInstallments(page, t, 12);
  await page.getByRole('switch').click();
  await getChargeButton(page, t).click();
  await captureScreen('typed-card-empty');

  await page.getByRole('textbox', { name: t('charge.card.expiry') }).fill('01/21');
  await page.getByRole('textbox', { name: t('charge.card.number') }).fill('4111111111111112');
  await captureScreen('typed-card-invalid');
  for (const [brand, cardNumber] of Object.entries(CARD_NUMBER_BY_BRAND)) {
    await fillCard(page, t, cardNumber);
    await captureScreen(`typed-card-${brand}`);
  }
  await fillCard(page, t, APPROVED_CARD_NUMBER);
  await captureScreen('typed-card');
  await page.getByRole('textbox', { name: t('charge.card.cvv') }).focus();
  await captureScreen('typed-card-cvv');
  await page.getByRole('button', { name: t('common.back') }).click();
  await captureScreen('typed-card-discard');
  await page.getByRole('dialog').getByText(t('charge.card.discard.cancel')).click();

  await submitCard(page, t, DECLINED_CARD_NUMBER);
  await page.getByRole('heading', { name: t('sales.detail.event.declined') }).waitFor();
  await captureScreen('sale-receipt-declined');
  await page.getByRole('button', { name: t('charge.receipt.tryAnotherCard') }).click();
  await page.route(`${API_URL}/charges`, route => route.abort(), { times: 1 });
  await submitCard(page, t, APPROVED_CARD_NUMBER);
  await page.getByRole('button', { name: t('paymentStatus.resend') }).waitFor();
  await captureScreen('typed-card-status');
  await page.getByRole('button', { name: t('paymentStatus.resend') }).click();
  await submitCard(page, t, APPROVED_CARD_NUMBER);
  await page.getByRole('heading', { name: t('sales.detail.event.approved') }).waitFor();
  await captureScreen('sale-receipt');
});

test('processing error', async ({ signedInPage: page, t, captureScreen }) => {
  // The server takes two minutes to void a lost authorization, so a decline is relabeled instead.
  await page.route(/\/(charges|sales\/[\da-f-]{36})$/, async route => {
    const response = await route.fetch();
    const sale = { ...(await response.json()), declineReason: 'processing_error', last4: null };
    await route.fulfill({ response, json: sale });
  });
  await openCardForm(page, t, 28_990);
  await submitCard(page, t, DECLINED_CARD_NUMBER);
  await page.getByRole('heading', { name: t('charge.receipt.errorTitle') }).waitFor();
  await captureScreen('sale-receipt-error');
});

test('fee changed after the preview', async ({ signedInPage: page, t, api, captureScreen }) => {
  const { items } = await api.get<{ items: FeeRate[] }>('/fees');
  const staleRates = items.map(rate => ({ ...rate, rateBasisPoints: 100 }));
  await page.route(`${API_URL}/fees`, route => route.fulfill({ json: { items: staleRates } }));
  await enterChargeAmount(page, t, 'typed', 90_000);
  await page.getByRole('switch').click();
  await getChargeButton(page, t).click();
  await fillCard(page, t, DECLINED_CARD_NUMBER);
  await page.unrouteAll();
  await page.getByRole('button', { name: t('charge.card.submit') }).click();
  await page
    .getByRole('status')
    .getByText(/932[.,]55/)
    .waitFor();
  await captureScreen('typed-card-fee-changed');
});

test('no charge method is on', async ({ signedInPage: page, t, api, captureScreen }) => {
  const settings = await api.get<PaymentSettings>('/settings');
  const switches = Object.values(SETTING_BY_METHOD).map(name => [name, false]);
  await api.put('/settings', { ...settings, ...Object.fromEntries(switches) });
  await page.getByRole('button', { name: t('home.actions.charge'), exact: true }).click();
  await page.getByText(t('charge.method.emptyTitle')).waitFor();
  await captureScreen('charge-method-empty');
});

test('fees that load slowly, then fail', async ({ page, device, merchant, t, captureScreen }) => {
  await page.route(`${API_URL}/fees`, () => undefined);
  await device.launchSignedIn(merchant);
  const chargeAction = page.getByRole('button', { name: t('home.actions.charge'), exact: true });
  await chargeAction.click();
  await captureScreen('charge-method-loading', { isLoading: true });

  await page.route(`${API_URL}/fees`, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error' } }),
  );
  await device.restartApp();
  await chargeAction.click();
  await page.getByRole('heading', { name: t('common.loadFailed') }).waitFor();
  await captureScreen('charge-method-error');
});
