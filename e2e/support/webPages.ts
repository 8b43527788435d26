import type { Page } from '@playwright/test';

/** Returns a set that grows with the origin of each request. */
export function recordRequestOrigins(page: Page): Set<string> {
  const origins = new Set<string>();
  page.on('request', request => origins.add(new URL(request.url()).origin));
  return origins;
}

/** Opens a page that would otherwise reload itself during a scan or a screenshot. */
export async function openWithoutRefresh(page: Page, url: string): Promise<void> {
  await page.route(url, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, headers: { ...response.headers(), refresh: '' } });
  });
  await page.goto(url);
}
