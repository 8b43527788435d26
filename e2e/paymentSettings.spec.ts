import { openInstallmentSheet } from './flows/charge';
import { pressButton } from './flows/controls';
import { openPaymentSettings } from './flows/inPerson';
import { expect, test } from './support/fixtures';

test.beforeEach(({ signedInPage, t }) => openPaymentSettings(signedInPage, t));

test('methods that are switched off are hidden on Charge', async ({ page }) => {
  await page.getByRole('switch', { name: 'Tap On Phone' }).click();
  await page.getByRole('switch', { name: 'Card machine' }).click();
  await pressButton(page, 'Back');

  await expect(page.getByRole('button', { name: 'Typed card' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Tap On Phone|Card machine/ })).toHaveCount(0);
});

test('a new charge starts with the saved defaults', async ({ page, t, api, keypad }) => {
  await page.getByRole('switch', { name: 'Pass the fee on' }).click();
  await page.getByRole('button', { name: 'Maximum installments' }).click();
  await page.getByRole('radio', { name: '3x', exact: true }).click();
  await expect.poll(() => api.get('/settings')).toMatchObject({ maxInstallments: 3 });

  await pressButton(page, 'Back');
  await page.getByRole('button', { name: 'Tap On Phone' }).click();

  await expect(page.getByRole('switch', { name: 'Pass the fee on' }).last()).toBeChecked();
  await keypad.enterAmount(9_000);
  await openInstallmentSheet(page, t);
  await expect(page.getByRole('dialog').getByRole('radio')).toHaveCount(3);
});

test('the fee table shows the rate and the net of the chosen method', async ({ page }) => {
  await page.getByRole('button', { name: 'Fee table' }).click();
  await expect(page.getByText(/^Debit\s*1\.29%\s*R\$987\.10$/)).toBeVisible();

  await page.getByRole('radio', { name: 'Typed card' }).click();

  await expect(page.getByText(/^Credit 1x\s*3\.49%\s*R\$965\.10$/)).toBeVisible();
});
