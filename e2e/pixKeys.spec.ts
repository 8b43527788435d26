import { deleteAllPixKeys, getConfirmationCode, openPixAction } from './flows/pix';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ signedInPage: page, api }) => {
  await deleteAllPixKeys(api);
  await openPixAction(page, 'My keys');
});

test('a tax ID key is created and copied', async ({ page, device, merchant }) => {
  await page.getByRole('button', { name: /^(CPF|CNPJ)/ }).click();
  await page.getByRole('button', { name: 'Create key' }).click();

  await page.getByRole('button', { name: /^Copy/ }).click();

  expect(await device.getClipboardText()).toBe(merchant.taxId);
});

test('a random key is created and deleted', async ({ page }) => {
  await page.getByRole('button', { name: 'Random key' }).click();
  await page.getByRole('button', { name: 'Create key' }).click();

  await page.getByRole('button', { name: /^Delete/ }).click();
  await page.getByRole('button', { name: 'Delete key' }).click();

  await expect(page.getByText('No Pix keys yet')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an e-mail key is confirmed with its code', async ({ page, merchant, simulator }) => {
  await page.getByRole('button', { name: 'E-mail' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText(`We sent 6 digits to ${merchant.email}.`)).toBeVisible();

  await page
    .getByLabel('Confirmation code')
    .fill(await getConfirmationCode(simulator, merchant.email));

  await expect(page.getByRole('button', { name: `Copy ${merchant.email}` })).toBeVisible();
});

test('a phone key is confirmed with a second code', async ({ page, merchant, simulator }) => {
  await page.getByRole('button', { name: 'Phone' }).click();
  await page.getByRole('button', { name: 'Send code' }).click();

  await page.getByRole('button', { name: 'Send a new code' }).click();
  await expect(page.getByText('New code sent')).toBeVisible();
  await page
    .getByLabel('Confirmation code')
    .fill(await getConfirmationCode(simulator, merchant.phone));

  await expect(page.getByRole('button', { name: /^Copy \(\d{2}\) 9/ })).toBeVisible();
});
