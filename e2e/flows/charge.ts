import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Sale, SaleMethod, SalePage } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import { Keypad } from '../support/Keypad';

export const APPROVED_CARD_NUMBER = '5555555555554444';
export const DECLINED_CARD_NUMBER = '4000000000009995';
export const CARD_EXPIRY = `12/${new Date().getFullYear() + 2}`;

/** Goes from Home to the amount screen of `method`, and types `amountCents`. */
export async function enterChargeAmount(
  page: Page,
  t: TFunction,
  method: SaleMethod,
  amountCents: number,
): Promise<void> {
  await page.getByRole('button', { name: t('home.actions.charge'), exact: true }).click();
  await page.getByRole('heading', { name: t('charge.method.question') }).waitFor();
  await page.getByRole('button', { name: t(`sales.method.${method}`) }).click();
  await new Keypad(page).enterAmount(amountCents);
}

export async function openInstallmentSheet(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('charge.installments.label') }).click();
}

export function getInstallmentOption(page: Page, installments: number): Locator {
  return page.getByRole('radio', { name: new RegExp(`^${installments}\\D`) });
}

export async function selectInstallments(
  page: Page,
  t: TFunction,
  installments: number,
): Promise<void> {
  await openInstallmentSheet(page, t);
  await getInstallmentOption(page, installments).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

/** The amount screen's main button. */
export function getChargeButton(page: Page, t: TFunction): Locator {
  return page.getByRole('button', { name: t('charge.amount.submit', { amount: 'R$' }) });
}

/** Goes from Home to the card form of a sale in one installment. */
export async function openCardForm(page: Page, t: TFunction, amountCents: number): Promise<void> {
  await enterChargeAmount(page, t, 'typed', amountCents);
  await getChargeButton(page, t).click();
}

export async function fillCard(page: Page, t: TFunction, cardNumber: string): Promise<void> {
  await page.getByRole('textbox', { name: t('charge.card.number') }).fill(cardNumber);
  await page.getByRole('textbox', { name: t('charge.card.expiry') }).fill(CARD_EXPIRY);
  await page.getByRole('textbox', { name: t('charge.card.cvv') }).fill('123');
  await page.getByRole('textbox', { name: t('charge.card.holderName') }).fill('ANA P SOUZA');
}

export async function submitCard(page: Page, t: TFunction, cardNumber: string): Promise<void> {
  await fillCard(page, t, cardNumber);
  await page.getByRole('button', { name: t('charge.card.submit') }).click();
}

/** Newest first. */
export async function listSales(api: ApiClient): Promise<Sale[]> {
  return (await api.get<SalePage>('/sales')).items;
}
