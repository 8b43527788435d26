import type { Page } from '@playwright/test';
import { addDays, getBusinessDate } from '../../domain/isoDate';
import type { Sale } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import { CARD_EXPIRY } from './charge';
import { createSale, type SaleTerms } from './sales';

/** Creates a link of R$289.90 in 3 installments, unless `overrides` say otherwise. */
export function createLink(api: ApiClient, overrides: Partial<SaleTerms> = {}): Promise<Sale> {
  return createSale(api, {
    method: 'link',
    grossCents: 28_990,
    installments: 3,
    description: 'Vestido de linho',
    ...overrides,
  });
}

export function createSlip(api: ApiClient, overrides: Partial<SaleTerms> = {}): Promise<Sale> {
  return createLink(api, {
    method: 'slip',
    installments: 1,
    payerName: 'Paulo Nogueira',
    payerTaxId: '52998224725',
    dueDate: addDays(getBusinessDate(new Date()), 8),
    ...overrides,
  });
}

/** Finds the fields as a browser's autofill does, so it works in either language. */
export async function fillCheckout(page: Page, cardNumber: string): Promise<void> {
  await page.locator('[autocomplete=cc-number]').fill(cardNumber);
  await page.locator('[autocomplete=cc-exp]').fill(CARD_EXPIRY);
  await page.locator('[autocomplete=cc-csc]').fill('737');
  await page.locator('[autocomplete=cc-name]').fill('Paulo Nogueira');
}

export async function submitCheckout(page: Page, cardNumber: string): Promise<void> {
  await fillCheckout(page, cardNumber);
  await page.getByRole('button').click();
}
