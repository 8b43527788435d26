import { API_URL } from '../support/environment';
import { test } from '../support/fixtures';
import { submitSignIn } from '../flows/signIn';

test.use({ merchantOptions: { pin: null } });

test('sign in, PIN creation and Profile', async ({ page, t, merchant, keypad, captureScreen }) => {
  await page.goto('/');
  await page.getByRole('button', { name: t('welcome.signIn') }).click();
  await captureScreen('sign-in');
  await submitSignIn(page, t, { email: 'marina@', password: '' });
  await captureScreen('sign-in-invalid');
  await submitSignIn(page, t, { email: 'marina@example.com', password: 'wrong-password' });
  await page.getByText(t('errors.invalid_credentials')).waitFor();
  await captureScreen('sign-in-refused');

  await submitSignIn(page, t, merchant);
  await keypad.enterPin('135');
  await captureScreen('pin-create');
  await keypad.pressDigits('790');
  await captureScreen('pin-confirm');
  await keypad.enterPin('135799');
  await captureScreen('pin-mismatch');
  await keypad.enterPin('135790');
  await keypad.enterPin('135790');

  await page.getByRole('button', { name: t('profile.title') }).click();
  await page.getByRole('button', { name: t('profile.signOut') }).click();
  await captureScreen('profile-sign-out');
});

test('a session that cannot load', async ({ page, t, simulator, device, captureScreen }) => {
  await page.route(`${API_URL}/**`, route => route.abort());
  await device.launchSignedIn(await simulator.createMerchant({ status: 'pending_review' }));
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('launch-offline');
});

test('a revoked session', async ({ page, t, device, captureScreen }) => {
  await device.launchSignedIn({ token: 'revoked-token' });
  await page.getByText(t('errors.unauthorized')).waitFor();
  await captureScreen('sign-in-session-ended');
});
