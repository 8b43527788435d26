import { expect, type Locator, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { Keypad } from '../support/Keypad';

/** Goes from the amount screen of a transfer to its review. */
export async function submitAmount(page: Page, t: TFunction, amountCents: number): Promise<void> {
  await expect(page.getByRole('button', { name: t('outgoing.enterAmount') })).toBeVisible();
  await new Keypad(page).enterAmount(amountCents);
  await page.getByRole('button', { name: t('common.continue') }).click();
}

/** Confirms the review on screen with `pin`. */
export async function confirmPayment(page: Page, t: TFunction, pin: string): Promise<void> {
  await page.getByRole('button', { name: t('outgoing.confirm'), exact: true }).click();
  await new Keypad(page).enterPin(pin);
}

/** Goes from the receipt of a new payment to the statement. */
export async function openStatement(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('common.backToHome') }).click();
  await page.getByRole('tab', { name: t('tabs.account') }).click();
}

export function getStatementRow(page: Page, text: string): Locator {
  return page.getByRole('button', { name: text });
}
