import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { SampleMerchant } from '../../server/dev/seed/sampleMerchant';
import type { Movement, PixLookup } from '../../src/services/api/schema.generated';
import type { ApiClient } from '../support/ApiClient';
import { EXTERNAL_PIX_KEY } from './pixSend';

const TAB_QUERY_KEYS = [
  ['account'],
  ['sales', 'list', {}],
  ['sales', 'list', { period: 'last7Days' }],
  ['movements', 'list', {}],
];

export async function openAccountTab(page: Page, t: TFunction): Promise<void> {
  await page.getByRole('tab', { name: t('tabs.account') }).click();
}

/** Waits until the phone's storage holds `text`, since the query cache is written with a delay. */
export async function waitUntilCached(page: Page, text: string): Promise<void> {
  await expect
    .poll(() => page.evaluate(() => window.fakeDevice.storage.getItem('queryCache')))
    .toContain(text);
}

/** Waits until the phone's storage holds every query that Home, Sales and Account open with. */
export async function waitUntilTabsCached(page: Page): Promise<void> {
  for (const queryKey of TAB_QUERY_KEYS) {
    await waitUntilCached(page, JSON.stringify(queryKey));
  }
}

export function postPayment(
  api: ApiClient,
  { pin }: SampleMerchant,
  path: string,
  body: object,
): Promise<Movement> {
  return api.post(path, { ...body, pin, idempotencyKey: randomUUID() });
}

export async function postPix(
  api: ApiClient,
  merchant: SampleMerchant,
  amountCents: number,
  pixKeyOrCode = EXTERNAL_PIX_KEY,
): Promise<Movement> {
  const { items } = await api.post<{ items: PixLookup[] }>('/pix/lookup', { pixKeyOrCode });
  return postPayment(api, merchant, '/pix', { amountCents, lookupId: items[0].lookupId });
}
