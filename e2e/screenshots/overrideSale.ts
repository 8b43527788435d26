import type { Page } from '@playwright/test';
import type { Sale } from '../../src/services/api/schema.generated';

/** Changes what the app reads of a sale, for a state that would take minutes to reach. */
export async function overrideSale(page: Page, getChanges: (sale: Sale) => object): Promise<void> {
  await page.route(/\/sales\/[0-9a-f-]{36}$/, async route => {
    const response = await route.fetch();
    const sale = await response.json();
    await route.fulfill({ response, json: { ...sale, ...getChanges(sale) } });
  });
}
