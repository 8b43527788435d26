import { confirmPayment, getStatementRow, openStatement, submitAmount } from './flows/outgoing';
import { createExternalPixCode, openPixAction } from './flows/pix';
import { listOutgoingMovements, openPixPinSheet } from './flows/pixSend';
import { expect, test } from './support/fixtures';

test.use({ merchantOptions: { balanceCents: 50_000 } });

test('a scanned code with a fixed amount reaches the statement', async ({
  signedInPage: page,
  t,
  device,
  merchant,
  simulator,
}) => {
  await openPixAction(page, 'Scan QR code');

  await device.scanCode(await createExternalPixCode(simulator, 'fixed'));
  await confirmPayment(page, t, merchant.pin);
  await openStatement(page, t);

  await expect(getStatementRow(page, 'Tecidos Aurora')).toContainText('R$45.90');
});

test('the scanner reads another code after an expired one', async ({
  signedInPage: page,
  device,
  simulator,
}) => {
  await openPixAction(page, 'Scan QR code');
  await device.scanCode(await createExternalPixCode(simulator, 'expired'));
  await expect(page.getByRole('alert')).toContainText('This Pix code has expired.');

  await device.scanCode(await createExternalPixCode(simulator, 'dynamic'));

  await expect(page.getByRole('heading', { name: 'Confirm Pix' })).toBeVisible();
});

test('a pasted code with an open amount asks for one', async ({
  signedInPage: page,
  t,
  api,
  device,
  merchant,
  simulator,
}) => {
  await page.getByRole('button', { name: 'Pix', exact: true }).click();
  await device.setClipboardText(await createExternalPixCode(simulator, 'open'));

  await page.getByRole('button', { name: 'Paste' }).click();
  await submitAmount(page, t, 3_300);
  await confirmPayment(page, t, merchant.pin);

  await expect.poll(() => listOutgoingMovements(api)).toMatchObject([{ amountCents: -3_300 }]);
});

test('a recent recipient is paid without typing the key', async ({
  signedInPage: page,
  t,
  api,
  keypad,
  merchant,
}) => {
  await openPixPinSheet(page, t, 1_000);
  await keypad.enterPin(merchant.pin);
  await page.getByRole('button', { name: 'Back to Home' }).click();

  await page.getByRole('button', { name: 'Pix', exact: true }).click();
  await page.getByRole('button', { name: 'Carla Tavares' }).click();
  await submitAmount(page, t, 2_000);
  await confirmPayment(page, t, merchant.pin);

  await expect
    .poll(() => listOutgoingMovements(api))
    .toMatchObject([
      { amountCents: -2_000, counterpartyName: 'Carla Tavares' },
      { amountCents: -1_000 },
    ]);
});
