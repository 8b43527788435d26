import { pressButton } from './flows/controls';
import { createPaidSale, openPaidSale } from './flows/openCharge';
import { confirmPayment, getStatementRow, openStatement } from './flows/outgoing';
import { deleteAllPixKeys, openPixAction } from './flows/pix';
import { getSaleRows } from './flows/sales';
import { expect, test } from './support/fixtures';

const PAYER_NAME = 'Renata Lopes';

test('a copied code with a fixed amount shows the money arriving', async ({
  signedInPage: page,
  t,
  api,
  device,
  keypad,
  simulator,
}) => {
  await api.post('/pix/keys', { type: 'random' });
  await openPixAction(page, 'Receive');
  await keypad.enterAmount(8_990);
  await page.getByRole('button', { name: 'Create QR code' }).click();
  await page.getByRole('button', { name: 'Copy Pix code' }).click();

  const pixKeyOrCode = await device.getClipboardText();
  await simulator.runControl('/incoming-pix', { pixKeyOrCode, payerName: PAYER_NAME });

  await expect(page.getByRole('heading', { name: 'Pix received' })).toBeVisible();
  await openStatement(page, t);
  await expect(getStatementRow(page, PAYER_NAME)).toContainText('R$89.90');
});

test('a merchant without a key creates one and shares an open code', async ({
  signedInPage: page,
  api,
  device,
  simulator,
}) => {
  await deleteAllPixKeys(api);
  await openPixAction(page, 'Receive');
  await page.getByRole('button', { name: 'Create a random key' }).click();
  await page.getByRole('button', { name: 'Continue without an amount' }).click();
  await expect(page.getByRole('img', { name: 'QR code' })).toBeVisible();
  await page.getByRole('button', { name: 'Share code' }).click();

  const [pixKeyOrCode] = await device.getSharedTexts();
  await simulator.runControl('/incoming-pix', { pixKeyOrCode, amountCents: 1_234 });

  await expect(page.getByRole('heading', { name: 'Pix received' })).toBeVisible();
  expect(await api.get('/account')).toMatchObject({ balanceCents: 1_234 });
});

test('a received Pix is returned from its receipt', async ({
  page,
  t,
  api,
  device,
  merchant,
  simulator,
}) => {
  const { value: pixKeyOrCode } = await api.post<{ value: string }>('/pix/keys', {
    type: 'random',
  });
  await simulator.runControl('/incoming-pix', {
    pixKeyOrCode,
    amountCents: 6_000,
    payerName: PAYER_NAME,
  });
  await device.launchSignedIn(merchant);
  await page.getByRole('tab', { name: 'Account' }).click();
  await getStatementRow(page, PAYER_NAME).click();

  await page.getByRole('button', { name: 'Return Pix' }).click();
  await confirmPayment(page, t, merchant.pin);
  await openStatement(page, t);

  await expect(getStatementRow(page, 'Pix return')).toContainText('R$60.00');
  expect(await api.get('/account')).toMatchObject({ balanceCents: 0 });
});

test('a Pix sale is returned, and its detail leads to the return', async ({
  page,
  t,
  api,
  device,
  merchant,
  simulator,
}) => {
  await createPaidSale(api, simulator, 'pix');
  await device.launchSignedIn(merchant);
  await openPaidSale(page, t);

  await pressButton(page, 'Return Pix');
  await confirmPayment(page, t, merchant.pin);
  await pressButton(page, 'Back to Home');
  await getSaleRows(page).click();
  await pressButton(page, t('refund.viewPixReturn'));

  await expect(page.getByRole('heading', { name: 'Pix returned' })).toBeVisible();
  expect(await api.get('/account')).toMatchObject({ balanceCents: 0 });
});
