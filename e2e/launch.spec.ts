import { expect, test } from './support/fixtures';

test.use({ merchantOptions: { balanceCents: 12_345 } });

test('a fresh install opens on Welcome', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByText('Sell your way.')).toBeVisible();
});

test("a stored session opens on Home with the server's balance", async ({ signedInPage: page }) => {
  await expect(page.getByText('R$123.45')).toBeVisible();
});
