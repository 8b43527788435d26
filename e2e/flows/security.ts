import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { SampleMerchant } from '../../server/dev/seed/sampleMerchant';
import type { Sale, SessionToken } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import { Device } from '../support/Device';
import type { SimulatorClient } from '../support/SimulatorClient';

/** Goes from Home through Profile to the screen of the row `name`. */
export async function openProfileItem(page: Page, t: TFunction, name: string): Promise<void> {
  await page.getByRole('button', { name: t('profile.title') }).click();
  await page.getByRole('button', { name }).click();
}

export async function submitPasswordChange(
  page: Page,
  t: TFunction,
  currentPassword: string,
  newPassword: string,
): Promise<void> {
  await page.getByLabel(t('security.password.current')).fill(currentPassword);
  await page.getByLabel(t('security.password.new')).fill(newPassword);
  await page.getByRole('button', { name: t('security.password.submit') }).click();
}

export function signInOtherDevice(
  api: ApiClient,
  { email, password }: SampleMerchant,
  deviceName: string,
): Promise<SessionToken> {
  return api.post('/auth/login', { email, password, deviceName });
}

/** Opens the app and waits until it has a position, after which no notification is history. */
export async function launchUntilPolling(page: Page, merchant: SampleMerchant): Promise<void> {
  await Promise.all([
    page.waitForRequest(/\/notifications\/updates\?after=/, { timeout: 60_000 }),
    new Device(page).launchSignedIn(merchant),
  ]);
}

export function receivePix(
  simulator: SimulatorClient,
  merchant: SampleMerchant,
  amountCents: number,
): Promise<void> {
  return simulator.runControl('/incoming-pix', { pixKeyOrCode: merchant.email, amountCents });
}

export function createLink(
  api: ApiClient,
  grossCents: number,
  description?: string,
): Promise<Sale> {
  return api.post('/charges', {
    idempotencyKey: randomUUID(),
    method: 'link',
    grossCents,
    installments: 1,
    feePassThrough: false,
    expectedBuyerTotalCents: grossCents,
    description,
  });
}
