import {
  APPROVED_CARD_NUMBER,
  DECLINED_CARD_NUMBER,
  enterChargeAmount,
  fillCard,
  getInstallmentOption,
  listSales,
  openCardForm,
  openInstallmentSheet,
  selectInstallments,
  submitCard,
} from './flows/charge';
import { pressButton, shareFile } from './flows/controls';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { dropRequest, dropResponses, STATUS_LOOKUP_URL } from './support/network';

test('acceptance check 4: fee pass-through preview', async ({ signedInPage: page, t }) => {
  await enterChargeAmount(page, t, 'typed', 90_000);
  await selectInstallments(page, t, 12);
  await page.getByRole('switch', { name: 'Pass the fee on' }).click();

  await expect(page.getByText(/^Customer pays\s*R\$1,000\.00$/)).toBeVisible();
  await expect(page.getByText(/^You receive on [\d/]+\s*R\$900\.00$/)).toBeVisible();
  await expect(page.getByText('12 × R$83.33')).toBeVisible();
  await expect(page.getByText('last one R$83.37')).toBeVisible();
});

test('acceptance check 5: installment limit', async ({ signedInPage: page, t }) => {
  await enterChargeAmount(page, t, 'typed', 10_000);
  await openInstallmentSheet(page, t);

  const option = getInstallmentOption(page, 24);
  await expect(option).toBeDisabled();
  await expect(option).toContainText('Below the R$5.00 minimum installment');
});

test('acceptance check 7: typed card number check', async ({ signedInPage: page, t }) => {
  await openCardForm(page, t, 10_000);
  await fillCard(page, t, '5555555555554445');

  await expect(page.getByText('Check the card number.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('a declined sale is charged again on another card', async ({ signedInPage: page, t, api }) => {
  await openCardForm(page, t, 10_000);
  await submitCard(page, t, DECLINED_CARD_NUMBER);
  await expect(page.getByText('Insufficient card funds')).toBeVisible();

  await page.getByRole('button', { name: 'Try another card' }).click();
  await submitCard(page, t, APPROVED_CARD_NUMBER);

  await expect(page.getByRole('heading', { name: 'Sale approved' })).toBeVisible();
  expect(await listSales(api)).toMatchObject([
    { status: 'approved', grossCents: 10_000 },
    { status: 'declined', grossCents: 10_000 },
  ]);
});

test.describe('a processor timeout', () => {
  test.beforeEach(({ signedInPage, t }) => openCardForm(signedInPage, t, 10_000));

  test('without a result shows "Checking status…"', async ({
    page,
    t,
    api,
    merchant,
    simulator,
  }) => {
    await simulator.queueFault(merchant.id, 'timeout_before');

    await submitCard(page, t, APPROVED_CARD_NUMBER);

    await expect(page.getByRole('heading', { name: 'Checking status…' })).toBeVisible();
    expect(await listSales(api)).toMatchObject([{ status: 'pending' }]);
  });

  // "Checking status…" is skipped when the sweep of each minute finds the approval during the timeout.
  test('after an approval ends in its receipt', async ({ page, t, api, merchant, simulator }) => {
    await simulator.queueFault(merchant.id, 'timeout_after');

    await submitCard(page, t, APPROVED_CARD_NUMBER);

    await expect(page.getByRole('heading', { name: 'Sale approved' })).toBeVisible();
    expect(await listSales(api)).toMatchObject([{ status: 'approved' }]);
  });
});

test('a dropped response and a restart end in one receipt and one sale', async ({
  signedInPage: page,
  t,
  api,
  device,
}) => {
  await openCardForm(page, t, 10_000);
  await dropResponses(page, `${API_URL}/charges`);
  await page.route(STATUS_LOOKUP_URL, route => route.abort());
  await submitCard(page, t, APPROVED_CARD_NUMBER);
  await expect(page.getByRole('heading', { name: 'Checking status…' })).toBeVisible();

  await device.restartApp();
  await expect(page.getByRole('heading', { name: 'Checking status…' })).toBeVisible();
  await page.unrouteAll();

  await expect(page.getByRole('heading', { name: 'Sale approved' })).toBeVisible();
  expect(await listSales(api)).toMatchObject([{ status: 'approved' }]);
});

test('a dropped request is sent again with the card typed anew', async ({
  signedInPage: page,
  t,
  api,
}) => {
  await openCardForm(page, t, 10_000);
  await dropRequest(page, `${API_URL}/charges`);
  await submitCard(page, t, APPROVED_CARD_NUMBER);

  await page.getByRole('button', { name: 'Send again' }).click();
  await submitCard(page, t, APPROVED_CARD_NUMBER);

  await expect(page.getByRole('heading', { name: 'Sale approved' })).toBeVisible();
  expect(await listSales(api)).toMatchObject([{ status: 'approved' }]);
});

test.describe('the receipt', () => {
  test.beforeEach(async ({ signedInPage: page, t }) => {
    await openCardForm(page, t, 10_000);
    await submitCard(page, t, APPROVED_CARD_NUMBER);
    await pressButton(page, 'Share receipt');
  });

  test('is shared as an image', async ({ page }) => {
    expect(await shareFile(page, 'As an image')).toMatchObject({ fileName: 'tilim-receipt.png' });
  });

  test('is shared as text, without the net', async ({ page, device }) => {
    await pressButton(page, 'As text');

    const [text] = await device.getSharedTexts();
    expect(text).toContain('R$100.00');
    expect(text).not.toContain('96.51');
  });
});
