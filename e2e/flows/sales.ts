import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Sale } from '../../src/services/api/schema.generated';
import { ApiClient } from '../support/ApiClient';
import { APPROVED_CARD_NUMBER, CARD_EXPIRY } from './charge';

const MILLISECONDS_PER_DAY = 86_400_000;

export interface SaleTerms {
  grossCents: number;
  method?: 'typed' | 'link' | 'slip' | 'pix';
  cardNumber?: string;
  /** Any other field of `POST /charges`. */
  [field: string]: unknown;
}

/** By default a typed card in one installment, without pass-through. */
export function createSale(
  api: ApiClient,
  { method = 'typed', cardNumber = APPROVED_CARD_NUMBER, ...terms }: SaleTerms,
): Promise<Sale> {
  const card = { number: cardNumber, expiry: CARD_EXPIRY, cvv: '123', holderName: 'ANA P SOUZA' };
  return api.post('/charges', {
    idempotencyKey: randomUUID(),
    method,
    card: method === 'typed' ? card : undefined,
    installments: 1,
    feePassThrough: false,
    expectedBuyerTotalCents: terms.grossCents,
    ...terms,
  });
}

/** Creates a card sale with the server's clock set back by `daysAgo`. */
export async function createPastSale(
  page: Page,
  { token }: { token: string },
  { daysAgo, grossCents }: { daysAgo: number; grossCents: number },
): Promise<void> {
  const saleTime = new Date(Date.now() - daysAgo * MILLISECONDS_PER_DAY);
  await createSale(new ApiClient(page.request, token).cloneWithTime(saleTime), { grossCents });
}

export async function searchSales(page: Page, t: TFunction, text: string): Promise<void> {
  await page.getByRole('button', { name: t('sales.search.open') }).click();
  await page.getByRole('textbox', { name: t('sales.search.open') }).fill(text);
}

/** The rows that show a time or date and an amount, on the screen in front. */
export function getSaleRows(page: Page): Locator {
  return page.getByRole('button', { name: /\d[:/]\d\d.* · .*R\$/ });
}

export async function openMonthlyReport(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.performance') }).click();
  await page.getByRole('button', { name: t('report.title') }).click();
  await page.getByRole('tab').first().waitFor({ state: 'hidden' });
}
