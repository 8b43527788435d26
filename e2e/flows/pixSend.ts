import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { Movement, MovementPage } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import { Keypad } from '../support/Keypad';

/** Carla Tavares's key in the simulator's directory. */
export const EXTERNAL_PIX_KEY = 'carla.tavares@example.com';

export async function submitPixKey(page: Page, t: TFunction, pixKey: string): Promise<void> {
  await page.getByRole('textbox', { name: t('pix.key') }).fill(pixKey);
  await page.getByRole('button', { name: t('common.continue') }).click();
}

/** Goes from Home to the amount screen of a Pix to Carla Tavares, and types `amountCents`. */
export async function enterPixAmount(page: Page, t: TFunction, amountCents: number): Promise<void> {
  await page.getByRole('button', { name: 'Pix', exact: true }).click();
  await submitPixKey(page, t, EXTERNAL_PIX_KEY);
  await expect(page.getByText(t('outgoing.amount'))).toBeVisible();
  await new Keypad(page).enterAmount(amountCents);
}

/** Goes from Home to the PIN sheet of a Pix to Carla Tavares. */
export async function openPixPinSheet(
  page: Page,
  t: TFunction,
  amountCents: number,
): Promise<void> {
  await enterPixAmount(page, t, amountCents);
  await page.getByRole('button', { name: t('common.continue') }).click();
  await page.getByRole('button', { name: t('outgoing.confirm') }).click();
}

export async function listOutgoingMovements(api: ApiClient): Promise<Movement[]> {
  const { items } = await api.get<MovementPage>('/movements');
  return items.filter(movement => movement.amountCents < 0);
}
