import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { SampleMerchant } from '../../server/dev/seed/sampleMerchant';
import type { SessionToken } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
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

export function receivePix(
  simulator: SimulatorClient,
  merchant: { email: string },
  amountCents: number,
): Promise<void> {
  return simulator.runControl('/incoming-pix', { pixKeyOrCode: merchant.email, amountCents });
}
