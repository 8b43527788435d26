import type { Locator, Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { SaleStatus } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import type { SimulatorClient } from '../support/SimulatorClient';
import { enterChargeAmount, getChargeButton, listSales } from './charge';
import { createSale, getSaleRows } from './sales';

export function getQrCode(page: Page, t: TFunction): Locator {
  return page.getByRole('img', { name: t('pix.qrCode') });
}

export async function fillSlipPayer(
  page: Page,
  t: TFunction,
  payerName = 'Carla Tavares',
): Promise<void> {
  await page.getByRole('textbox', { name: t('charge.slip.payerName') }).fill(payerName);
  await page.getByRole('textbox', { name: t('charge.slip.payerTaxId') }).fill('11177788861');
}

/** Goes from Home to the QR code of a new charge. */
export async function createOpenCharge(
  page: Page,
  t: TFunction,
  method: 'link' | 'slip' | 'pix',
  amountCents: number,
): Promise<void> {
  await enterChargeAmount(page, t, method, amountCents);
  await getChargeButton(page, t).click();
  if (method === 'slip') {
    await fillSlipPayer(page, t);
    await page.getByRole('button', { name: t('charge.slip.submit') }).click();
  }
  await getQrCode(page, t).waitFor();
}

export async function payLatestCharge(api: ApiClient, simulator: SimulatorClient): Promise<void> {
  const [sale] = await listSales(api);
  await simulator.runControl('/charges/pay', { reference: sale?.id });
}

/** Creates a paid sale of R$289.90 without the app. */
export async function createPaidSale(
  api: ApiClient,
  simulator: SimulatorClient,
  method: 'link' | 'pix' = 'link',
): Promise<void> {
  await createSale(api, { method, grossCents: 28_990, description: 'Vestido de linho' });
  await payLatestCharge(api, simulator);
}

export async function openSalesTab(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.sales') }).click();
}

export function getSaleRow(page: Page, t: TFunction, status: SaleStatus): Locator {
  return getSaleRows(page).filter({ hasText: t(`sales.status.${status}`) });
}

/** Goes from Home to the detail of the merchant's only paid sale. */
export async function openPaidSale(page: Page, t: TFunction): Promise<void> {
  await getSaleRow(page, t, 'paid').click();
}

/** Goes from Home to the PIN sheet of the refund of the merchant's only paid sale. */
export async function openRefundPinSheet(page: Page, t: TFunction): Promise<void> {
  await openPaidSale(page, t);
  await page.getByRole('button', { name: t('refund.title') }).click();
  await page.getByRole('button', { name: t('refund.submit', { amount: 'R$' }) }).click();
}
