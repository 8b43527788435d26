import type {
  AppSettingsService,
  ClipboardService,
  DeviceServices,
  HapticFeedback,
  HapticsService,
} from '../../src/services/device/types';
import { createFakeCamera, createFakeGallery, createFilePhoto, type FakeCamera } from './camera';
import { FakeDatePickerDialog } from './FakeDatePickerDialog';
import { createFakeBiometricLock, createFakeKeychain } from './keychain';
import { createFakeNetwork, type FakeNetwork } from './network';
import { createFakeNfc, type FakeNfc } from './nfc';
import { createFakeNotifications, type FakeNotifications } from './notifications';
import { DEFAULT_SETTINGS, type FakeDeviceSettings } from './settings';
import { createFakeFiles, createFakeSharing, type FakeFiles, type FakeSharing } from './sharing';
import { createMemoryStorage, type MemoryStorage } from './storage';

export interface FakeDeviceServices extends DeviceServices {
  /** Read on every call, so an assignment takes effect at once. `info` is fixed at launch. */
  settings: FakeDeviceSettings;
  appSettings: AppSettingsService & { openCount: number };
  camera: FakeCamera;
  files: FakeFiles;
  haptics: HapticsService & { vibrations: HapticFeedback[] };
  network: FakeNetwork;
  nfc: FakeNfc;
  notifications: FakeNotifications;
  sharing: FakeSharing;
}

function createFakeAppSettings(): FakeDeviceServices['appSettings'] {
  const appSettings = {
    openCount: 0,
    async open(): Promise<void> {
      appSettings.openCount += 1;
    },
  };
  return appSettings;
}

function createFakeClipboard(): ClipboardService {
  let content = '';
  return {
    getText: async () => content,
    setText(text) {
      content = text;
    },
  };
}

function createFakeHaptics(): FakeDeviceServices['haptics'] {
  const vibrations: HapticFeedback[] = [];
  return { vibrations, vibrate: feedback => vibrations.push(feedback) };
}

/** An in-memory phone. Rendering the app again with the same instance is an app restart. */
export function createFakeDeviceServices(
  overrides: Partial<FakeDeviceSettings> = {},
): FakeDeviceServices & { storage: MemoryStorage } {
  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const keychainStorage = createMemoryStorage();
  return {
    settings,
    appearance: { setTheme: () => undefined },
    appSettings: createFakeAppSettings(),
    biometricLock: createFakeBiometricLock(keychainStorage, settings),
    camera: createFakeCamera(settings, createFilePhoto),
    clipboard: createFakeClipboard(),
    datePicker: { Dialog: FakeDatePickerDialog },
    files: createFakeFiles(),
    gallery: createFakeGallery(createFilePhoto),
    haptics: createFakeHaptics(),
    info: { locale: settings.locale, deviceName: settings.deviceName },
    keychain: createFakeKeychain(keychainStorage),
    network: createFakeNetwork(settings),
    nfc: createFakeNfc(settings),
    notifications: createFakeNotifications(settings),
    random: { createUuid: () => crypto.randomUUID() },
    sharing: createFakeSharing(),
    storage: createMemoryStorage(),
    viewCapture: { captureView: async () => 'file:///cache/capture.png' },
  };
}
