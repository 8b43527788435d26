import { expect, test } from '../support/fixtures';

test('fresh install', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('welcome.signIn') })).toBeVisible();
  await captureScreen('welcome');
});

test('stored session', async ({ page, device, seededMerchant, t, captureScreen }) => {
  await device.launchSignedIn(seededMerchant);
  await expect(page.getByText(t('home.latestSales'))).toBeVisible();
  await captureScreen('home');
});
