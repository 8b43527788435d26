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
    // The app receives the change at the next frame, which must not fall inside the scan.
    await page.evaluate(() => new Promise(requestAnimationFrame));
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
