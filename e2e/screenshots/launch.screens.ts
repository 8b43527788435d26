import { API_URL } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { suspendResponses } from '../support/network';

test('fresh install', async ({ page, t, captureScreen }) => {
  await page.goto('/');
  await expect(page.getByRole('button', { name: t('welcome.signIn') })).toBeVisible();
  await captureScreen('welcome');
});

test('a session that is loading', async ({ page, device, merchant, captureScreen }) => {
  await suspendResponses(page);
  await device.launchSignedIn(merchant);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen('launch-loading', { isLoading: true });
});

test.describe('with a malformed response', () => {
  test.use({ expectedErrorPattern: /RangeError/ });

  test('the crash screen', async ({ page, device, merchant, t, captureScreen }) => {
    await page.route(`${API_URL}/account`, route =>
      route.fulfill({ json: { availableCents: 0.5 } }),
    );
    await device.launchSignedIn(merchant);
    await expect(page.getByText(t('common.crash.message'))).toBeVisible();
    await captureScreen('crash');
  });
});
