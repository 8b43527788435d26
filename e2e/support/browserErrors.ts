import type { BrowserContext } from '@playwright/test';

/** Messages that our code does not cause. */
const IGNORED_MESSAGES = [
  // Chromium logs every 4xx response and every request made offline.
  /^Failed to load resource/,
  // react-native-root-toast asks for the native animation driver, which a browser lacks.
  /^Animated: `useNativeDriver` is not supported/,
  // The screenshots reduce motion on purpose.
  /^\[Reanimated\] Reduced motion setting is enabled/,
];

/** Returns a list that grows with each uncaught exception, console error and console warning. */
export function recordBrowserErrors(context: BrowserContext): string[] {
  const errors: string[] = [];
  context.on('weberror', webError =>
    errors.push(webError.error().stack || String(webError.error())),
  );
  context.on('console', message => {
    const isIgnored = IGNORED_MESSAGES.some(pattern => pattern.test(message.text()));
    if (['error', 'warning'].includes(message.type()) && !isIgnored) {
      errors.push(`console.${message.type()}: ${message.text()}`);
    }
  });
  return errors;
}
