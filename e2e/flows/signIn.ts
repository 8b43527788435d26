import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

/** Fills in and submits the Sign in screen. */
export async function submitSignIn(
  page: Page,
  t: TFunction,
  { email, password }: { email: string; password: string },
): Promise<void> {
  await page.getByLabel(t('signIn.email')).fill(email);
  await page.getByLabel(t('signIn.password'), { exact: true }).fill(password);
  await page.getByRole('button', { name: t('signIn.submit') }).click();
}
