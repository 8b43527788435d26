import {
  approveApplication,
  BACK_OFFICE_URL,
  blockMerchant,
  openRow,
  signInReviewer,
  unblockMerchant,
} from './flows/backOffice';
import { createRecoveryRequest } from './flows/recovery';
import { listAccessibilityViolations } from './support/accessibility';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';
import { recordRequestOrigins } from './support/webPages';

test.use({
  viewport: { width: 1280, height: 800 },
  isMobile: false,
  merchantOptions: { status: 'pending_review' },
});

test('an application opens from the queue with three photos from our origin', async ({
  page,
  merchant,
}) => {
  const origins = recordRequestOrigins(page);
  await signInReviewer(page);

  await openRow(page, merchant.email);

  const loadedFlags = await page
    .locator('figure img')
    .evaluateAll((images: HTMLImageElement[]) => images.map(image => image.naturalWidth > 0));
  expect(loadedFlags).toEqual([true, true, true]);
  expect([...origins]).toEqual([API_URL]);
});

test("a merchant's history lists each decision, newest first", async ({ page, merchant }) => {
  await approveApplication(page, merchant.email);
  await blockMerchant(page, merchant.email);
  await unblockMerchant(page, merchant.email);

  await page.goto(`${BACK_OFFICE_URL}/merchants/${merchant.id}`);

  await expect(page.getByRole('listitem')).toContainText([
    'Account unblocked',
    'Account blocked',
    'Application approved',
  ]);
});

test('signing out closes the back office', async ({ page }) => {
  await signInReviewer(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.waitForURL(/sign-in/);
  await page.goto(BACK_OFFICE_URL);

  await expect(page.getByRole('heading')).toHaveText('Reviewer sign-in');
});

test.describe('axe finds no violation on', () => {
  test.beforeEach(({ page }) => signInReviewer(page));

  for (const path of [
    '/sign-in',
    '?saved=application_approved',
    '/merchants',
    '/unclaimed-balances',
    '/audit-log',
  ]) {
    test(`/back-office${path}`, async ({ page }) => {
      await page.goto(`${BACK_OFFICE_URL}${path}`);

      expect(await listAccessibilityViolations(page)).toEqual([]);
    });
  }

  test('an application with a missing reason', async ({ page, merchant }) => {
    await page.goto(`${BACK_OFFICE_URL}/merchants/${merchant.id}`);
    await page.getByRole('button', { name: 'Reject application' }).click();
    await expect(page.getByText('Fill this in')).toBeVisible();

    expect(await listAccessibilityViolations(page)).toEqual([]);
  });

  test('the pages of a recovery', async ({ page, merchant }) => {
    await createRecoveryRequest(page, merchant);

    await page.goto(`${BACK_OFFICE_URL}/recoveries`);
    expect(await listAccessibilityViolations(page)).toEqual([]);

    await openRow(page, merchant.email);
    expect(await listAccessibilityViolations(page)).toEqual([]);
  });
});
