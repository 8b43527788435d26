import type { Page } from '@playwright/test';
import { API_URL } from './environment';

/** The request with which "Checking status…" finds a payment. */
export const STATUS_LOOKUP_URL = /idempotencyKey=/;

/** The next request to `url` never reaches the server. */
export async function dropRequest(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, route => route.abort(), { times: 1 });
}

/** The server acts on each request to `url`, and the app gets no response. */
export async function dropResponses(page: Page, url: string | RegExp): Promise<void> {
  await page.route(url, async route => {
    await route.fetch();
    await route.abort();
  });
}

/** Every API request stays unanswered. */
export async function suspendResponses(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, () => undefined);
}
