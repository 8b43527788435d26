import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';

/** Sheets render after screens, so the last match is the topmost button. */
export async function pressButton(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name, exact: true }).last().click();
}

export async function waitForHeading(page: Page, name: string): Promise<void> {
  await page.getByRole('heading', { name }).waitFor();
}

export async function fillFields(page: Page, textByLabel: Record<string, string>): Promise<void> {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

export async function selectFilter(
  page: Page,
  chipLabel: string,
  optionLabel: string,
): Promise<void> {
  const option = page.getByRole('dialog').getByRole('radio', { name: optionLabel, exact: true });
  await pressButton(page, chipLabel);
  await option.click();
  await option.waitFor({ state: 'hidden' });
}

/** Skips the tabs and screens that stay mounted behind the one in front. */
export function getScreenText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text, { exact: true }).and(page.locator(':not([aria-hidden=true] *)'));
}

/** Presses a button that shares a file, which the preview does as a download. */
export async function shareFile(
  page: Page,
  buttonName: string,
): Promise<{ fileName: string; text: string }> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: buttonName }).click(),
  ]);
  return {
    fileName: download.suggestedFilename(),
    text: await readFile(await download.path(), 'utf8'),
  };
}
