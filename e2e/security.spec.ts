import { openProfileItem, signInOtherDevice, submitPasswordChange } from './flows/security';
import { submitSignIn } from './flows/signIn';
import { ApiClient } from './support/ApiClient';
import { expect, test } from './support/fixtures';

test.describe('a merchant with a balance', () => {
  test.use({ merchantOptions: { balanceCents: 5_000 } });

  test('acceptance check 12: delete refused', async ({ signedInPage: page, t, api, merchant }) => {
    await openProfileItem(page, t, 'Delete account');

    await expect(page.getByText('Balance of R$50.00')).toBeVisible();
    await expect(page.getByText('The balance must be zero.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
    await expect(api.sendRequest('DELETE', '/me', { pin: merchant.pin })).rejects.toThrow(
      'deletion_refused',
    );
  });
});

test('a deleted account leaves nothing on the phone and cannot sign in', async ({
  signedInPage: page,
  t,
  keypad,
  merchant,
  device,
}) => {
  await expect.poll(() => device.getStoredText()).toContain(merchant.accountId);

  await openProfileItem(page, t, 'Delete account');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await keypad.enterPin('482913');

  await expect(page.getByRole('heading', { name: 'Account deleted' })).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: t('welcome.signIn') }).click();
  await submitSignIn(page, t, merchant);
  await expect(page.getByText('Wrong e-mail or password.')).toBeVisible();
  expect(await device.getStoredText()).not.toContain(merchant.accountId);
  expect(await device.getStoredText()).not.toContain(merchant.token);
});

test('the PIN is changed after the current one is confirmed', async ({
  signedInPage: page,
  t,
  api,
  keypad,
}) => {
  await openProfileItem(page, t, 'Change PIN');
  await page.getByRole('button', { name: 'Continue' }).click();
  await keypad.enterPin('000000');
  await expect(page.getByText('Wrong PIN. 2 attempts left.')).toBeVisible();

  await keypad.enterPin('482913');
  await expect(page.getByRole('dialog')).toBeHidden();
  await keypad.enterPin('905172');
  await keypad.enterPin('905172');

  await expect(page.getByText('PIN changed')).toBeVisible();
  await expect(api.post('/pin/verify', { pin: '905172' })).resolves.toBeNull();
});

test('a password change signs out the other devices', async ({
  signedInPage: page,
  t,
  api,
  request,
  merchant,
}) => {
  const { token } = await signInOtherDevice(api, merchant, 'iPhone 15');
  await openProfileItem(page, t, 'Change password');

  await submitPasswordChange(page, t, merchant.password, 'another password');

  await expect(page.getByText('Password changed')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Profile' })).toBeVisible();
  await expect(new ApiClient(request, token).get('/me')).rejects.toThrow('unauthorized');
});

test('a wrong current password is reported, and the new one is kept', async ({
  signedInPage: page,
  t,
}) => {
  await openProfileItem(page, t, 'Change password');

  await submitPasswordChange(page, t, 'not the password', 'another password');

  await expect(page.getByText('Wrong password.')).toBeVisible();
  await expect(page.getByLabel('New password')).toHaveValue('another password');
});

test('a revoked device loses access', async ({ signedInPage: page, t, api, request, merchant }) => {
  const { token } = await signInOtherDevice(api, merchant, 'iPhone 15');
  await openProfileItem(page, t, 'Signed-in devices');

  await page.getByRole('button', { name: 'iPhone 15' }).click();
  await page.getByRole('button', { name: 'Sign device out' }).click();

  await expect(page.getByText('No other device')).toBeVisible();
  await expect(new ApiClient(request, token).get('/me')).rejects.toThrow('unauthorized');
});

test.describe('a phone that fails the biometric prompt at launch', () => {
  test.use({
    merchantOptions: { balanceCents: 12_345 },
    deviceSettings: { isBiometryAccepted: false },
  });

  test.beforeEach(async ({ signedInPage: page, device }) => {
    await page.getByRole('button', { name: 'Profile' }).click();
    await device.updateSettings({ isBiometryAccepted: true });
    await page.getByRole('switch', { name: 'Biometric lock' }).click();
    await expect(page.getByRole('switch', { name: 'Biometric lock' })).toBeChecked();
    await device.restartApp();
    await expect(page.getByRole('heading', { name: 'Tilim is locked' })).toBeVisible();
  });

  test('draws no figure until it is unlocked', async ({ page, device }) => {
    await expect(page.locator('body')).not.toContainText('R$');

    await device.updateSettings({ isBiometryAccepted: true });
    await page.getByRole('button', { name: 'Unlock' }).click();

    await expect(page.getByText('R$123.45')).toBeVisible();
  });

  test('is recovered by signing out and in', async ({ page, t, merchant }) => {
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('button', { name: t('welcome.signIn') }).click();
    await submitSignIn(page, t, merchant);

    await expect(page.getByText('R$123.45')).toBeVisible();
  });
});
