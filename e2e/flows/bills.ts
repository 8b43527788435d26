import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { SimulatorClient } from '../support/SimulatorClient';

export function createBill(
  simulator: SimulatorClient,
  kind: 'due' | 'late' | 'open' | 'utility' | 'paid',
): Promise<{ barcode: string; digitableLine: string }> {
  return simulator.runControl('/bills', { kind });
}

export function getBillLineField(page: Page, t: TFunction): Locator {
  return page.getByRole('textbox', { name: t('bills.line') });
}

export async function openPayBill(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('button', { name: t('bills.title'), exact: true }).click();
}

export async function openBillScanner(page: Page, t: TFunction): Promise<void> {
  await openPayBill(page, t);
  await page.getByRole('button', { name: t('bills.scan.title') }).click();
}

export function incrementDigit(digits: string, index: number): string {
  return digits.slice(0, index) + ((Number(digits[index]) + 1) % 10) + digits.slice(index + 1);
}
