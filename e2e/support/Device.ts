import type { Page } from '@playwright/test';
import { TOKEN_KEY } from '../../dev/fakes/keychain';
import type { FakeDeviceSettings } from '../../dev/fakes/settings';
import type { LocalNotification } from '../../src/services/device/types';
import { PREVIEW_URL } from './environment';

/** Controls the fake phone that the preview publishes as `window.fakeDevice`. */
export class Device {
  constructor(private readonly page: Page) {}

  /** Opens a fresh install whose keychain holds `token`. */
  async launchSignedIn({ token }: { token: string }): Promise<void> {
    // A running app would write its cache into the new storage.
    await this.page.goto('about:blank');
    await this.page.context().setStorageState({
      cookies: [],
      origins: [{ origin: PREVIEW_URL, localStorage: [{ name: TOKEN_KEY, value: token }] }],
    });
    await this.page.goto('/');
  }

  /** Also waits until the app has a position, after which no notification counts as history. */
  async launchUntilPolling(session: { token: string }): Promise<void> {
    await Promise.all([
      this.page.waitForRequest(/\/notifications\/updates\?after=/, { timeout: 60_000 }),
      this.launchSignedIn(session),
    ]);
  }

  /** Keeps the keychain and the storage, as a phone does. */
  async restartApp(): Promise<void> {
    await this.page.reload();
  }

  async setOffline(isOffline: boolean): Promise<void> {
    // A phone starts an installed app offline, so the preview's own files stay reachable.
    await this.page.route(`${PREVIEW_URL}/**`, async route =>
      route.fulfill({ response: await route.fetch() }),
    );
    await this.page.context().setOffline(isOffline);
  }

  /** Lasts until the app restarts. The `deviceSettings` option sets the state at launch. */
  async updateSettings(settings: Partial<FakeDeviceSettings>): Promise<void> {
    await this.page.evaluate(values => Object.assign(window.fakeDevice.settings, values), settings);
  }

  async scanCode(code: string): Promise<void> {
    const scannerInput = this.page.getByRole('textbox', { name: 'Simulated code' });
    await scannerInput.fill(code);
    await scannerInput.press('Enter');
  }

  getClipboardText(): Promise<string> {
    return this.page.evaluate(() => window.fakeDevice.clipboard.getText());
  }

  async setClipboardText(text: string): Promise<void> {
    await this.page.evaluate(value => window.fakeDevice.clipboard.setText(value), text);
  }

  /** Returns the whole keychain and storage. */
  getStoredText(): Promise<string> {
    return this.page.evaluate(() => JSON.stringify(localStorage));
  }

  getSharedTexts(): Promise<string[]> {
    return this.page.evaluate(() => window.fakeDevice.sharing.sharedTexts);
  }

  getNotifications(): Promise<LocalNotification[]> {
    return this.page.evaluate(() => window.fakeDevice.notifications.displayed);
  }

  /**
   * Moves the clocks of the phone and of its requests. Jobs keep the real time, so use a future one.
   * The first call replaces the page's timers, so it precedes a launch or a restart.
   */
  async setTime(time: Date): Promise<void> {
    await this.page.setExtraHTTPHeaders({ 'Clock-Offset-Ms': String(time.getTime() - Date.now()) });
    await this.page.clock.setSystemTime(time);
  }
}
