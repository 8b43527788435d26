import { expect, type Page } from '@playwright/test';
import testLogins from '../../dev/testLogins.json';
import { en as texts } from '../../server/src/features/backOffice/texts/en';
import { API_URL } from '../support/environment';

export const BACK_OFFICE_URL = `${API_URL}/back-office`;

type Decision = keyof typeof texts.decisions;

/** Leaves `page` on the queue of applications. Works in either language. */
export async function signInReviewer(page: Page): Promise<void> {
  await page.goto(`${BACK_OFFICE_URL}/sign-in`);
  await page.locator('[name=email]').fill(testLogins.reviewer.email);
  await page.locator('[name=password]').fill(testLogins.reviewer.password);
  await page.getByRole('button').click();
  await page.waitForURL(BACK_OFFICE_URL);
}

export async function openRow(page: Page, email: string): Promise<void> {
  await page.getByRole('row').filter({ hasText: email }).getByRole('link').click();
  await page.waitForURL(/\/[0-9a-f-]{36}$/);
}

/** Decides in a new tab, in English, and returns the focus to `appPage`. */
async function submitDecision(
  appPage: Page,
  email: string,
  decision: Decision,
  reason?: string,
): Promise<void> {
  const page = await appPage.context().newPage();
  await signInReviewer(page);
  const listName = decision.startsWith('recovery') ? 'recoveries' : 'merchants';
  await page.goto(`${BACK_OFFICE_URL}/${listName}?lang=en&search=${encodeURIComponent(email)}`);
  await openRow(page, email);
  if (reason) {
    await page.getByRole('textbox').fill(reason);
  }
  await page.getByRole('button', { name: texts.decisions[decision] }).click();
  await expect(page.getByRole('status')).toContainText(texts.actions[decision]);
  await page.close();
  await appPage.bringToFront();
}

export function approveApplication(appPage: Page, email: string): Promise<void> {
  return submitDecision(appPage, email, 'application_approved');
}

export function rejectApplication(appPage: Page, email: string, reason: string): Promise<void> {
  return submitDecision(appPage, email, 'application_rejected', reason);
}

export function blockMerchant(appPage: Page, email: string): Promise<void> {
  return submitDecision(appPage, email, 'account_blocked', 'Suspeita de fraude.');
}

export function unblockMerchant(appPage: Page, email: string): Promise<void> {
  return submitDecision(appPage, email, 'account_unblocked');
}

export function approveRecovery(appPage: Page, email: string): Promise<void> {
  return submitDecision(appPage, email, 'recovery_approved');
}
