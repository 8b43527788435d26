import { postPix } from '../flows/account';
import { BACK_OFFICE_URL, openRow, signInReviewer } from '../flows/backOffice';
import { createRecoveryRequest } from '../flows/recovery';
import { expect, test } from '../support/fixtures';

const WEB_PAGE = { isWebPage: true };
const LAYOUTS = {
  phone: {},
  desktop: { viewport: { width: 1280, height: 800 }, isMobile: false, deviceScaleFactor: 1 },
};

for (const [layoutName, layout] of Object.entries(LAYOUTS)) {
  const prefix = `back-office-${layoutName}`;

  test.describe(layoutName, () => {
    test.use({ ...layout, merchantOptions: { status: 'pending_review' } });

    test('sign-in', async ({ page, merchant, captureScreen }) => {
      await page.goto(BACK_OFFICE_URL);
      await captureScreen(`${prefix}-sign-in`, WEB_PAGE);

      await page.locator('[name=email]').fill(merchant.email);
      await page.locator('[name=password]').fill(merchant.password);
      await page.getByRole('button').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await captureScreen(`${prefix}-sign-in-refused`, WEB_PAGE);
    });

    test('a review', async ({ page, merchant, captureScreen }) => {
      await signInReviewer(page);
      await captureScreen(`${prefix}-queue`, WEB_PAGE);

      await openRow(page, merchant.email);
      const merchantUrl = page.url();
      await captureScreen(`${prefix}-application`, WEB_PAGE);

      await page.locator('form:has([value=application_approved]) button').click();
      await expect(page.getByRole('status')).toBeVisible();
      await captureScreen(`${prefix}-approved`, WEB_PAGE);

      await page.goto(merchantUrl);
      await page.getByRole('main').getByRole('button').click();
      await expect(page.locator('[aria-invalid=true]')).toBeVisible();
      await captureScreen(`${prefix}-missing-reason`, WEB_PAGE);

      await page.getByRole('textbox').fill('Muitas recusas de cartão em sequência.');
      await page.getByRole('main').getByRole('button').click();
      await expect(page.getByRole('status')).toBeVisible();
      await captureScreen(`${prefix}-blocked`, WEB_PAGE);

      await page.goto(`${BACK_OFFICE_URL}/audit-log`);
      await captureScreen(`${prefix}-audit-log`, WEB_PAGE);
    });

    test('search', async ({ page, captureScreen }) => {
      await signInReviewer(page);
      await page.goto(`${BACK_OFFICE_URL}/merchants?search=.example`);
      await captureScreen(`${prefix}-search`, WEB_PAGE);

      await page.goto(`${BACK_OFFICE_URL}/merchants?search=Zuleica`);
      await captureScreen(`${prefix}-no-match`, WEB_PAGE);
    });

    test('a recovery', async ({ page, merchant, api, captureScreen }) => {
      await createRecoveryRequest(page, merchant);
      await signInReviewer(page);
      await page.goto(`${BACK_OFFICE_URL}/recoveries`);
      await captureScreen(`${prefix}-recoveries`, WEB_PAGE);

      await openRow(page, merchant.email);
      await captureScreen(`${prefix}-recovery`, WEB_PAGE);

      const recoveryId = page.url().split('/').pop();
      await api.sendRequest('DELETE', `/recovery-requests/${recoveryId}`);
      await page.locator('[value=recovery_approved]').click();
      await expect(page.getByRole('alert')).toBeVisible();
      await captureScreen(`${prefix}-recovery-canceled`, WEB_PAGE);

      await page.goto(`${BACK_OFFICE_URL}/recoveries`);
      await captureScreen(`${prefix}-recoveries-empty`, WEB_PAGE);
    });

    test.describe('with a deleted account', () => {
      test.use({ merchantOptions: { balanceCents: 48_000 } });

      test('an unclaimed balance', async ({ page, merchant, api, simulator, captureScreen }) => {
        const { id } = await postPix(api, merchant, 48_000);
        await api.sendRequest('DELETE', '/me', { pin: merchant.pin });
        await simulator.runControl('/payouts', { reference: id, status: 'reversed' });
        await signInReviewer(page);
        await captureScreen(`${prefix}-unclaimed-banner`, WEB_PAGE);

        await page.getByRole('note').getByRole('link').click();
        await page.waitForURL(/unclaimed-balances/);
        await captureScreen(`${prefix}-unclaimed-list`, WEB_PAGE);

        await openRow(page, merchant.email);
        await captureScreen(`${prefix}-unclaimed-merchant`, WEB_PAGE);

        await page.locator('[name=reason]').fill('Pix marina@example.com');
        await page.getByRole('main').getByRole('button').click();
        await page.waitForURL(/saved=balance_returned/);
        await captureScreen(`${prefix}-unclaimed-returned`, WEB_PAGE);
      });
    });
  });
}
