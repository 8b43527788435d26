import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { addDays, getBusinessDate } from '../../domain/isoDate';
import type { ApiClient } from '../support/ApiClient';

export const APPROVED_CARD_NUMBER = '5555555555554444';
export const DECLINED_CARD_NUMBER = '4000000000009995';

interface PublicSale {
  id: string;
  charge: { url: string; digitableLine: string | null };
}

/** Creates a link of R$289.90 in 3 installments, unless `overrides` say otherwise. */
export function createLink(api: ApiClient, overrides: object = {}): Promise<PublicSale> {
  return api.post('/charges', {
    idempotencyKey: randomUUID(),
    method: 'link',
    grossCents: 28_990,
    expectedBuyerTotalCents: 28_990,
    installments: 3,
    feePassThrough: false,
    description: 'Vestido de linho',
    ...overrides,
  });
}

export function createSlip(api: ApiClient, overrides: object = {}): Promise<PublicSale> {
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
  await page.locator('[autocomplete=cc-exp]').fill(`12/${new Date().getFullYear() + 3}`);
  await page.locator('[autocomplete=cc-csc]').fill('737');
  await page.locator('[autocomplete=cc-name]').fill('Paulo Nogueira');
}

export async function submitCheckout(page: Page, cardNumber: string): Promise<void> {
  await fillCheckout(page, cardNumber);
  await page.getByRole('button').click();
}
