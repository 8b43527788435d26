import { randomUUID } from 'node:crypto';
import { APPROVED_CARD_NUMBER, DECLINED_CARD_NUMBER } from '../flows/charge';
import { createLink, createSlip, fillCheckout, submitCheckout } from '../flows/checkout';
import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { openWithoutRefresh } from '../support/webPages';

const WEB_PAGE = { isWebPage: true };
const THIRTY_DAYS_MS = 30 * 24 * 60 * 60_000;
const SURCHARGED_TERMS = {
  grossCents: 90_000,
  expectedBuyerTotalCents: 100_000,
  installments: 12,
  feePassThrough: true,
};

test('paying a link', async ({ page, api, merchant, captureScreen }) => {
  const { id, charge } = await createLink(api, SURCHARGED_TERMS);
  await page.goto(charge.url);
  await captureScreen('checkout-form', WEB_PAGE);

  await page.getByRole('button').click();
  await captureScreen('checkout-errors', WEB_PAGE);

  await submitCheckout(page, DECLINED_CARD_NUMBER);
  await page.waitForURL(/attempt=/);
  await fillCheckout(page, APPROVED_CARD_NUMBER);
  await captureScreen('checkout-declined', WEB_PAGE);

  await page.getByRole('button').click();
  await expect(page.getByText('•••• 4444')).toBeVisible();
  await captureScreen('checkout-paid', WEB_PAGE);

  await page.goto(`${charge.url}?attempt=skipped`);
  await captureScreen('checkout-already-paid', WEB_PAGE);

  await api.post(`/sales/${id}/refund`, { idempotencyKey: randomUUID(), pin: merchant.pin });
  await page.reload();
  await captureScreen('checkout-refunded', WEB_PAGE);
});

test('waiting for the processor', async ({ page, api, simulator, merchant, captureScreen }) => {
  const { charge } = await createLink(api);
  await page.goto(charge.url);
  await simulator.queueFault(merchant.id, 'error_before', '/authorizations');
  await submitCheckout(page, APPROVED_CARD_NUMBER);
  await page.waitForURL(/attempt=/);
  await openWithoutRefresh(page, charge.url);
  await captureScreen('checkout-processing', WEB_PAGE);

  // The second fault fails the immediate retry.
  await simulator.queueFault(merchant.id, 'error_before', '/charges');
  await simulator.queueFault(merchant.id, 'timeout_before', '/charges');
  await openWithoutRefresh(page, (await createSlip(api)).charge.url);
  await captureScreen('checkout-slip-registering', WEB_PAGE);
});

test('links that cannot be paid', async ({ page, api, captureScreen }) => {
  await page.goto(`${API_URL}/pay/unknown`);
  await captureScreen('checkout-not-found', WEB_PAGE);

  const { id, charge } = await createLink(api);
  await page.setExtraHTTPHeaders({ 'Clock-Offset-Ms': String(THIRTY_DAYS_MS) });
  await page.goto(charge.url);
  await captureScreen('checkout-expired', WEB_PAGE);

  await api.post(`/sales/${id}/cancel`);
  await page.reload();
  await captureScreen('checkout-canceled', WEB_PAGE);
});

test('a slip', async ({ page, api, simulator, captureScreen }) => {
  const { id, charge } = await createSlip(api);
  await page.goto(charge.url);
  await page.getByRole('button').click();
  await captureScreen('checkout-slip', WEB_PAGE);

  await simulator.runControl('/charges/pay', { reference: id });
  await page.reload();
  await captureScreen('checkout-slip-paid', WEB_PAGE);
});

test.describe('long texts', () => {
  test.use({
    merchantOptions: { tradeName: 'Cooperativa das Rendeiras e Bordadeiras da Lagoa Conceição' },
  });

  test('the largest link', async ({ page, api, captureScreen }) => {
    const { charge } = await createLink(api, {
      ...SURCHARGED_TERMS,
      grossCents: 5_000_000,
      expectedBuyerTotalCents: 5_555_556,
      description: 'Enxoval completo de renda de bilro, com toalhas, colchas e cortinas sob medida',
    });
    await page.goto(charge.url);
    await captureScreen('checkout-long-texts', WEB_PAGE);
  });
});

test.describe('desktop', () => {
  test.use({ viewport: { width: 1280, height: 800 }, isMobile: false, deviceScaleFactor: 1 });

  test('a link and a slip', async ({ page, api, captureScreen }) => {
    await page.goto((await createLink(api, SURCHARGED_TERMS)).charge.url);
    await captureScreen('checkout-desktop-form', WEB_PAGE);

    await page.goto((await createSlip(api)).charge.url);
    await captureScreen('checkout-desktop-slip', WEB_PAGE);
  });
});
