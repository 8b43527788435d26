import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { submitSignIn } from './flows/signIn';

test.describe('a merchant without a PIN', () => {
  test.use({ merchantOptions: { pin: null } });

  test('signs in, creates the PIN and reaches Home', async ({ page, t, api, keypad, merchant }) => {
    await page.goto('/');
    await page.getByRole('button', { name: t('welcome.signIn') }).click();
    await submitSignIn(page, t, { ...merchant, email: ` ${merchant.email.toUpperCase()} ` });

    await keypad.enterPin('135790');
    await keypad.enterPin('135790');

    await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
    await expect(api.post('/pin/verify', { pin: '135790' })).resolves.toBeNull();
  });

  test('starts again when the confirmation differs', async ({ signedInPage: page, keypad }) => {
    await keypad.enterPin('135790');
    await keypad.enterPin('135791');

    await expect(page.getByText("The PINs don't match. Start again.")).toBeVisible();
    await expect(page.getByRole('heading', { name: 'Create your PIN' })).toBeVisible();
  });
});

test('a wrong password is reported, and the e-mail is kept', async ({ page, t, merchant }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('welcome.signIn') }).click();

  await submitSignIn(page, t, { ...merchant, password: 'wrong-password' });

  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  await expect(page.getByLabel('E-mail')).toHaveValue(merchant.email);
});

test('a revoked session returns to Sign in', async ({ signedInPage: page, t, api, merchant }) => {
  await expect(page.getByText('No sales yet')).toBeVisible();

  await api.post('/auth/logout');

  await expect(page.getByText('Your session has ended. Sign in again.')).toBeVisible();
  await submitSignIn(page, t, merchant);
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('sign out revokes the token and clears the cache', async ({
  signedInPage: page,
  t,
  api,
  merchant,
  device,
}) => {
  await expect.poll(() => device.getStoredText()).toContain(merchant.accountId);

  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  const revocation = page.waitForResponse(`${API_URL}/auth/logout`);
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect(page.getByRole('button', { name: t('welcome.signIn') })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect(await device.getStoredText()).not.toContain(merchant.accountId);
  expect(await device.getStoredText()).not.toContain(merchant.token);
  await revocation;
  await expect(api.get('/me')).rejects.toThrow('unauthorized');
});

test('the language and the theme survive a restart', async ({ signedInPage: page, device }) => {
  await page.getByRole('button', { name: 'Profile' }).click();
  await page.getByRole('radio', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Português' }).click();

  await device.restartApp();

  await page.getByRole('button', { name: 'Perfil' }).click();
  await expect(page.getByRole('radio', { name: 'Escuro' })).toBeChecked();
});
