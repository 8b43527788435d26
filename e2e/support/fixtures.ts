import { test as baseTest, expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { FakeDeviceSettings } from '../../dev/fakes/settings';
import testLogins from '../../dev/testLogins.json';
import type { SampleMerchant, SampleMerchantOptions } from '../../server/dev/seed/sampleMerchant';
import { i18n } from '../../src/shared/i18n/i18n';
import { getLanguageOfLocale } from '../../src/shared/i18n/language';
import { ApiClient } from './ApiClient';
import { recordBrowserErrors } from './browserErrors';
import { Device } from './Device';
import { Keypad } from './Keypad';
import { captureScreen, type CaptureOptions } from './screenshots';
import { SimulatorClient } from './SimulatorClient';

/** Set with `test.use`. */
interface Options {
  merchantOptions: SampleMerchantOptions;
  deviceSettings: Partial<FakeDeviceSettings>;
  /** Matches the browser errors that the test causes on purpose. */
  expectedErrorPattern: RegExp | null;
}

interface Fixtures {
  /** Belongs to this test alone. By default active, with a PIN, no sales and a zero balance. */
  merchant: SampleMerchant;
  /** The seeded shop with months of history. Tests share it, so they must not change it. */
  seededMerchant: typeof testLogins.activeMerchant & { token: string };
  /** `page`, with the app open and `merchant` signed in. */
  signedInPage: Page;
  /** Authenticated as `merchant`. */
  api: ApiClient;
  simulator: SimulatorClient;
  device: Device;
  keypad: Keypad;
  /** The app's own texts, in the language of the `locale` option. */
  t: TFunction;
  captureScreen(name: string, options?: CaptureOptions): Promise<void>;
}

export const test = baseTest.extend<Options & Fixtures>({
  merchantOptions: [{}, { option: true }],
  deviceSettings: [{}, { option: true }],
  expectedErrorPattern: [null, { option: true }],

  context: async ({ context, deviceSettings, expectedErrorPattern }, provide) => {
    await context.addInitScript(settings => {
      window.fakeDeviceSettings = settings;
    }, deviceSettings);
    const browserErrors = recordBrowserErrors(context);
    await provide(context);
    const unexpectedErrors = browserErrors.filter(error => !expectedErrorPattern?.test(error));
    expect(unexpectedErrors, 'errors and warnings in the browser').toEqual([]);
  },

  merchant: async ({ simulator, merchantOptions }, provide) => {
    await provide(await simulator.createMerchant(merchantOptions));
  },

  seededMerchant: async ({ request }, provide) => {
    const { email, password } = testLogins.activeMerchant;
    const client = new ApiClient(request);
    const { token } = await client.post<{ token: string }>('/auth/login', { email, password });
    await provide({ ...testLogins.activeMerchant, token });
  },

  signedInPage: async ({ page, device, merchant }, provide) => {
    await device.launchUntilPolling(merchant);
    await provide(page);
  },

  api: ({ request, merchant }, provide) => provide(new ApiClient(request, merchant.token)),
  simulator: ({ request }, provide) => provide(new SimulatorClient(new ApiClient(request))),
  device: ({ page }, provide) => provide(new Device(page)),
  keypad: ({ page }, provide) => provide(new Keypad(page)),
  t: ({ locale }, provide) => provide(i18n.getFixedT(getLanguageOfLocale(locale ?? ''))),
  captureScreen: ({ page }, provide) =>
    provide((name, options) => captureScreen(page, name, options)),
});

export { expect };
