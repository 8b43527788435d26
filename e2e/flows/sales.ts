import { randomUUID } from 'node:crypto';
import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Sale } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import { API_URL } from '../support/environment';
import { APPROVED_CARD_NUMBER } from './charge';

const MILLISECONDS_PER_DAY = 86_400_000;

interface SaleTerms {
  grossCents: number;
  method?: 'typed' | 'link' | 'pix';
  description?: string;
  cardNumber?: string;
}

function buildChargeRequest({
  method = 'typed',
  cardNumber = APPROVED_CARD_NUMBER,
  ...terms
}: SaleTerms): object {
  const expiry = `12/${new Date().getFullYear() + 2}`;
  const card = { number: cardNumber, expiry, cvv: '123', holderName: 'ANA P SOUZA' };
  return {
    ...terms,
    method,
    card: method === 'typed' ? card : undefined,
    idempotencyKey: randomUUID(),
    installments: 1,
    feePassThrough: false,
    expectedBuyerTotalCents: terms.grossCents,
  };
}

export function createSale(api: ApiClient, terms: SaleTerms): Promise<Sale> {
  return api.post('/charges', buildChargeRequest(terms));
}

/** Creates a card sale with the server's clock set back by `daysAgo`. */
export async function createPastSale(
  page: Page,
  { token }: { token: string },
  { daysAgo, grossCents }: { daysAgo: number; grossCents: number },
): Promise<void> {
  await page.request.post(`${API_URL}/charges`, {
    data: buildChargeRequest({ grossCents }),
    headers: {
      Authorization: `Bearer ${token}`,
      'Clock-Offset-Ms': String(-daysAgo * MILLISECONDS_PER_DAY),
    },
    failOnStatusCode: true,
  });
}

export async function selectFilter(
  page: Page,
  chipLabel: string,
  optionLabel: string,
): Promise<void> {
  await page.getByRole('button', { name: chipLabel, exact: true }).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).click();
  await page.getByRole('radio', { name: optionLabel, exact: true }).waitFor({ state: 'hidden' });
}

export async function searchSales(page: Page, t: TFunction, text: string): Promise<void> {
  await page.getByRole('button', { name: t('sales.search.open') }).click();
  await page.getByRole('textbox', { name: t('sales.search.open') }).fill(text);
}

/** The rows that show a time and an amount, on the screen in front. */
export function getSaleRows(page: Page): Locator {
  return page.getByRole('button', { name: /\d:\d\d.* · .*R\$/ });
}

export async function openMonthlyReport(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.performance') }).click();
  await page.getByRole('button', { name: t('report.title') }).click();
}
