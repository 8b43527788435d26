import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns each element that violates an axe rule, in the light and the dark theme. */
export async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const descriptions = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The default mode opens a second tab to merge frames, and these pages have none.
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    descriptions.push(
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${colorScheme} ${id}: ${node.html}`),
      ),
    );
  }
  return descriptions;
}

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
