import type { DeviceInfo, PermissionStatus } from '../../src/services/device/types';

/** The state of the fake phone. Plain data, so that Playwright can pass it to the page. */
export interface FakeDeviceSettings extends DeviceInfo {
  /** The state at launch; `network.setOnline` changes it afterwards. */
  isOnline: boolean;
  cameraPermission: PermissionStatus;
  notificationPermission: PermissionStatus;
  /** The user's answer to the prompt of an `undetermined` permission. */
  permissionPromptResult: 'granted' | 'denied';
  isNfcSupported: boolean;
  isNfcEnabled: boolean;
  isBiometryAvailable: boolean;
  isBiometryAccepted: boolean;
}

export const DEFAULT_SETTINGS: FakeDeviceSettings = {
  locale: 'en-US',
  deviceName: 'Motorola moto g54',
  isOnline: true,
  cameraPermission: 'undetermined',
  notificationPermission: 'undetermined',
  permissionPromptResult: 'granted',
  isNfcSupported: true,
  isNfcEnabled: true,
  isBiometryAvailable: true,
  isBiometryAccepted: true,
};
