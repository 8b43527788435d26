import { postPix } from './flows/account';
import { pressButton } from './flows/controls';
import { confirmPayment, getStatementRow, openStatement, submitAmount } from './flows/outgoing';
import { createExternalPixCode, openPixAction } from './flows/pix';
import { listOutgoingMovements, submitPixKey } from './flows/pixSend';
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
  page,
  t,
  api,
  device,
  merchant,
}) => {
  await postPix(api, merchant, 1_000);
  await device.launchSignedIn(merchant);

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

test('eleven digits that are both a CPF and a phone pay the chosen owner', async ({
  signedInPage: page,
  t,
  api,
  merchant,
}) => {
  await pressButton(page, 'Pix');
  await submitPixKey(page, t, '11987654374');
  await expect(page.getByRole('button', { name: 'Helena Duarte' })).toBeVisible();

  await page.getByRole('button', { name: 'Otávio Lins' }).click();
  await submitAmount(page, t, 2_000);
  await confirmPayment(page, t, merchant.pin);

  await expect
    .poll(() => listOutgoingMovements(api))
    .toMatchObject([{ counterpartyName: 'Otávio Lins' }]);
});
