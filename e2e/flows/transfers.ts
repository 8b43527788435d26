import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { isBusinessDay } from '../../domain/businessDays';
import { addDays, getBusinessDate, getStartOfWeek, type IsoDate } from '../../domain/isoDate';
import { submitAmount } from './outgoing';

export const TED_HOLDER_NAME = 'Joana Ribeiro';

/** Returns a Monday that is a business day, over a week ahead so that no job reaches it. */
export function getFutureBusinessMonday(): IsoDate {
  let monday = addDays(getStartOfWeek(getBusinessDate(new Date())), 14);
  while (!isBusinessDay(monday)) {
    monday = addDays(monday, 7);
  }
  return monday;
}

export function getBusinessNoon(date: IsoDate): Date {
  return new Date(`${date}T12:00:00-03:00`);
}

/** Goes from Home to the recipient screen of `method`. */
export async function openTransfer(page: Page, t: TFunction, method: 'p2p' | 'ted'): Promise<void> {
  await page.getByRole('button', { name: t('outgoing.transfer.title'), exact: true }).click();
  await page.getByRole('button', { name: t(`outgoing.transfer.descriptions.${method}`) }).click();
}

export async function searchP2pRecipient(page: Page, t: TFunction, text: string): Promise<void> {
  await page.getByRole('textbox', { name: t('p2p.phoneOrTaxId') }).fill(text);
  await page.getByRole('button', { name: t('p2p.search') }).click();
}

export async function fillTedForm(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('textbox', { name: t('ted.searchBank') }).fill('itau');
  await page.getByRole('textbox', { name: t('ted.branch') }).fill('123');
  await page.getByRole('textbox', { name: t('ted.accountNumber') }).fill('45.678-x');
  await page.getByRole('combobox', { name: t('ted.accountType') }).selectOption('savings');
  await page.getByRole('textbox', { name: t('ted.holderName') }).fill(TED_HOLDER_NAME);
  await page.getByRole('textbox', { name: t('ted.holderTaxId') }).fill('52998224725');
}

/** Goes from Home to the review of a TED. */
export async function openTedReview(page: Page, t: TFunction, amountCents: number): Promise<void> {
  await openTransfer(page, t, 'ted');
  await fillTedForm(page, t);
  await page.getByRole('button', { name: t('common.continue') }).click();
  await submitAmount(page, t, amountCents);
}
