import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Returns each element that violates an axe rule, in the dark and the light theme. */
export async function listAccessibilityViolations(
  page: Page,
  disabledRules: string[] = [],
): Promise<string[]> {
  const descriptions = [];
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // The default mode opens a second tab to merge frames, and our pages have none.
    const scanner = new AxeBuilder({ page }).setLegacyMode().disableRules(disabledRules);
    const { violations } = await scanner.analyze();
    descriptions.push(
      ...violations.flatMap(({ id, nodes }) =>
        nodes.map(node => `${colorScheme} ${id}: ${node.html}`),
      ),
    );
  }
  return descriptions;
}
