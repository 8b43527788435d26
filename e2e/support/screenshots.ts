import path from 'node:path';
import { expect, test, type Page, type Project } from '@playwright/test';
import { LOCALE_BY_LANGUAGE, type Language } from '../../src/shared/i18n/language';
import { findChromiumPath, SCREENSHOT_DIRECTORY } from './environment';

interface Variant {
  colorScheme: 'light' | 'dark';
  language: Language;
  width: number;
  height: number;
  textPercent?: number;
}

const DEFAULT_VARIANTS: Variant[] = [
  { colorScheme: 'light', language: 'pt', width: 390, height: 844 },
  { colorScheme: 'dark', language: 'en', width: 390, height: 844 },
  { colorScheme: 'light', language: 'en', width: 360, height: 640 },
  { colorScheme: 'dark', language: 'pt', width: 360, height: 640 },
];
const LARGE_TEXT_VARIANT: Variant = {
  colorScheme: 'light',
  language: 'pt',
  width: 360,
  height: 640,
  textPercent: 130,
};
const LARGE_PHONE_VARIANT: Variant = {
  colorScheme: 'dark',
  language: 'pt',
  width: 430,
  height: 932,
};

const hasLargeTextVariant = process.env.SCREENSHOT_LARGE_TEXT === '1';
const hasLargePhoneVariant = process.env.SCREENSHOT_LARGE_PHONE === '1';
const deviceScaleFactor = Number(process.env.SCREENSHOT_SCALE ?? 1);

const DEFAULT_FONT_SIZE = 16;
const LOADING_INDICATOR = ':not([aria-valuenow]):visible';
const HIDE_FAKE_DEVICE_STYLE =
  '[data-testid=card-picker], [data-testid=system-banner], [aria-label="Simulated code"] { display: none !important }';
const MAX_CAPTURE_COUNT = 5;

function createProject({
  colorScheme,
  language,
  width,
  height,
  textPercent = 100,
}: Variant): Project {
  const textSuffix = textPercent === 100 ? '' : `-text${textPercent}`;
  const variantName = `${colorScheme}-${language}-${width}x${height}${textSuffix}`;
  // The preview takes its font scale from the browser's font size (dev/fontScale.ts).
  const fontSize = Math.round((DEFAULT_FONT_SIZE * textPercent) / 100);
  return {
    name: `screenshots-${variantName}`,
    testMatch: 'screenshots/*.screens.ts',
    timeout: 240_000,
    metadata: { variantName },
    use: {
      colorScheme,
      locale: LOCALE_BY_LANGUAGE[language],
      viewport: { width, height },
      deviceScaleFactor,
      contextOptions: { reducedMotion: 'reduce' },
      launchOptions: {
        executablePath: findChromiumPath(),
        args: [`--blink-settings=defaultFontSize=${fontSize}`],
      },
    },
  };
}

export const SCREENSHOT_PROJECTS: Project[] = [
  ...DEFAULT_VARIANTS,
  ...(hasLargeTextVariant ? [LARGE_TEXT_VARIANT] : []),
  ...(hasLargePhoneVariant ? [LARGE_PHONE_VARIANT] : []),
].map(createProject);

export interface CaptureOptions {
  /** Captures a skeleton or spinner instead of waiting for it to disappear. */
  isLoading?: boolean;
  /** Captures a page of the server to its end. Its security policy refuses an injected style. */
  isWebPage?: boolean;
}

/** Writes `output/screenshots/VARIANT/NAME.png`. */
export async function captureScreen(
  page: Page,
  name: string,
  { isLoading = false, isWebPage = false }: CaptureOptions = {},
): Promise<void> {
  if (!isLoading) {
    await expect(page.getByRole('progressbar').and(page.locator(LOADING_INDICATOR))).toHaveCount(0);
  }
  const { variantName } = test.info().project.metadata;
  const imagePath = path.join(SCREENSHOT_DIRECTORY, variantName, `${name}.png`);

  // Two equal images mean that transitions have ended. A countdown never ends, hence the limit.
  let previousImage: Buffer | undefined;
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const image = await page.screenshot({
      path: imagePath,
      fullPage: isWebPage,
      animations: 'disabled',
      style: isWebPage ? undefined : HIDE_FAKE_DEVICE_STYLE,
    });
    if (previousImage?.equals(image)) {
      return;
    }
    previousImage = image;
  }
}
