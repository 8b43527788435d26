import type {
  ClipboardService,
  DeviceServices,
  StorageService,
} from '../../../src/services/device/types';
import { createFakeCamera, createFakeGallery } from '../camera';
import { createFakeDeviceServices, type FakeDeviceServices } from '../createFakeDeviceServices';
import { createFakeBiometricLock, createFakeKeychain } from '../keychain';
import type { FakeDeviceSettings } from '../settings';
import { showBanner } from './banner';
import { createBrowserPhoto } from './browserPhoto';
import { createBrowserSharing } from './browserSharing';
import { browserViewCapture } from './browserViewCapture';
import { attachCardPicker } from './cardPicker';
import { applySystemSettings } from './systemSettings';

type PreviewDeviceServices = DeviceServices & Omit<FakeDeviceServices, 'appSettings'>;

declare global {
  interface Window {
    /** Set before the page loads to launch on a different phone. */
    fakeDeviceSettings?: Partial<FakeDeviceSettings>;
    fakeDevice: PreviewDeviceServices;
  }
}

const browserStorage: StorageService = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
};

const browserClipboard: ClipboardService = {
  getText: () => navigator.clipboard.readText(),
  setText: text => navigator.clipboard.writeText(text),
};

/** The fake phone backed by the browser, and published as `window.fakeDevice`. */
export function createPreviewDeviceServices(): PreviewDeviceServices {
  const device = createFakeDeviceServices({
    locale: navigator.language,
    isOnline: navigator.onLine,
    ...window.fakeDeviceSettings,
  });
  const { files, network, nfc, notifications, settings, sharing } = device;

  window.addEventListener('online', () => network.setOnline(true));
  window.addEventListener('offline', () => network.setOnline(false));
  notifications.subscribeToDisplays(notification =>
    showBanner(notification.title, notification.body, () => notifications.press(notification)),
  );
  attachCardPicker(nfc);

  window.fakeDevice = {
    ...device,
    appSettings: {
      open: () =>
        applySystemSettings(settings, {
          cameraPermission: 'granted',
          notificationPermission: 'granted',
        }),
    },
    biometricLock: createFakeBiometricLock(browserStorage, settings),
    camera: createFakeCamera(settings, createBrowserPhoto),
    clipboard: browserClipboard,
    gallery: createFakeGallery(createBrowserPhoto),
    keychain: createFakeKeychain(browserStorage),
    nfc: { ...nfc, openSettings: () => applySystemSettings(settings, { isNfcEnabled: true }) },
    sharing: createBrowserSharing(sharing, files),
    storage: browserStorage,
    viewCapture: browserViewCapture,
  };
  return window.fakeDevice;
}
