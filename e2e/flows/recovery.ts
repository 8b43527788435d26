import { createReadStream } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import { API_URL } from '../support/environment';
import { fillFields, pressButton } from './controls';
import { type Applicant } from './registration';

const SELFIE_PATH = path.resolve(__dirname, '../../server/dev/seed/photos/selfie_with_id.jpg');

/** Goes from a fresh install to the filled-in form of "Forgot password". */
export async function fillRecoveryForm(
  page: Page,
  t: TFunction,
  { email, taxId }: Applicant,
): Promise<void> {
  await page.goto('/');
  await pressButton(page, t('welcome.signIn'));
  await pressButton(page, t('signIn.forgotPassword'));
  await fillFields(page, {
    [t('recovery.request.email')]: email,
    [t('recovery.request.taxId')]: taxId,
  });
}

/** Sends a request through the API, as another phone would. */
export async function createRecoveryRequest(
  page: Page,
  { email, taxId }: Applicant,
): Promise<void> {
  await page.request.post(`${API_URL}/recovery`, {
    multipart: { email, taxId, deviceName: 'Galaxy A35', file: createReadStream(SELFIE_PATH) },
    failOnStatusCode: true,
  });
}
