import type { ComponentType, Ref, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

export type Unsubscribe = () => void;

/** `undetermined`: the system prompt can be shown. `denied`: only the app settings can grant it. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if it can be shown, and resolves to whether access is granted. */
  requestPermission(): Promise<boolean>;
}

export interface KeychainService {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
  /** The secret of a pending account recovery. Sign out does not clear it. */
  getRecoverySecret(): Promise<string | null>;
  setRecoverySecret(secret: string): Promise<void>;
  clearRecoverySecret(): Promise<void>;
}

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface BiometricLockService {
  /** Whether the phone has an enrolled fingerprint or face. */
  isAvailable(): Promise<boolean>;
  isEnabled(): Promise<boolean>;
  /** Resolves to false, with the lock left off, when the user does not pass the prompt. */
  enable(prompt: BiometricPrompt): Promise<boolean>;
  disable(): Promise<void>;
  /**
   * Resolves to whether the user passed the prompt. Removing the phone's screen lock can make it
   * false for good, so the caller must also offer to sign out.
   */
  unlock(prompt: BiometricPrompt): Promise<boolean>;
}

/** Unencrypted key-value storage. It has the shape that the react-query persister takes. */
export interface StorageService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface NetworkService {
  /** Calls `listener` with the current state, and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface DeviceInfo {
  /** A BCP 47 tag, such as `pt-BR`. */
  locale: string;
  deviceName: string;
}

export interface RandomService {
  /** Returns a version 4 UUID from a cryptographic random source. */
  createUuid(): string;
}

export interface HapticsService {
  vibrate(feedback: HapticFeedback): void;
}

export type HapticFeedback = 'success' | 'error';

export interface ClipboardService {
  getText(): Promise<string>;
  setText(text: string): void;
}

export interface SharedFile {
  uri: string;
  fileName: string;
  mimeType: string;
}

/** Both methods also resolve when the user dismisses the share sheet. */
export interface SharingService {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
}

export interface FileService {
  /** Writes `content` to the cache directory, replacing any such file, and resolves to its URI. */
  writeCacheFile(fileName: string, content: ArrayBuffer): Promise<string>;
  /** Deletes the exports, view captures and photos that the cache directory holds. */
  clearCache(): Promise<void>;
}

export interface ViewCaptureService {
  /** Resolves to the URI of a PNG of the view, which needs `collapsable={false}`. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}

/** Dates are `YYYY-MM-DD`. */
export interface DatePickerDialogProps {
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  locale: string;
  title: string;
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(date: string): void;
  onCancel(): void;
}

interface DatePickerService {
  /** Open while mounted: unmount it in `onConfirm` and `onCancel`. */
  Dialog: ComponentType<DatePickerDialogProps>;
}

/** A JPEG image, or a PNG when one is picked from the gallery. */
export interface Photo {
  /** The source of an `Image`. */
  uri: string;
  /** The value to pass to `FormData.append`. */
  formDataPart: Blob | { uri: string; name: string; type: string };
}

export interface GalleryService {
  /** Resolves to null when the user cancels. The system picker needs no permission. */
  pickPhoto(): Promise<Photo | null>;
}

interface CameraViewProps {
  /** False stops the camera, for a screen that is mounted but not visible. */
  isActive: boolean;
  onError(error: Error): void;
  style?: StyleProp<ViewStyle>;
}

export type CameraFacing = 'front' | 'back';

export interface PhotoViewHandle {
  takePhoto(): Promise<Photo>;
}

export interface PhotoViewProps extends CameraViewProps {
  facing: CameraFacing;
  ref: Ref<PhotoViewHandle>;
}

export interface ScannerViewProps extends CameraViewProps {
  /** `itf` is Interleaved 2 of 5, the barcode of bills. */
  format: 'qr' | 'itf';
  /** Called repeatedly while a code is in view. */
  onScan(code: string): void;
}

export interface CameraService extends PermissionService {
  PhotoView: ComponentType<PhotoViewProps>;
  ScannerView: ComponentType<ScannerViewProps>;
}

export interface NfcService {
  /** Always false on iOS, which refuses payment cards to ordinary apps. */
  isSupported(): Promise<boolean>;
  isEnabled(): Promise<boolean>;
  openSettings(): Promise<void>;
  /** Waits, without a timeout, for an IsoDep card. `release` rejects it with `NfcError`. */
  connect(): Promise<void>;
  /** Resolves to the response APDU with its status word, or rejects with `NfcError`. */
  transceive(command: Uint8Array): Promise<Uint8Array>;
  /** Ends the session. Required before the next `connect`, and safe to call in any state. */
  release(): Promise<void>;
}

export type NotificationData = Record<string, string>;

export interface LocalNotification {
  /** Unique to this notification. */
  id: string;
  title: string;
  body: string;
  /** The translated name under which Android's settings list these notifications. */
  channelName: string;
  data: NotificationData;
}

export interface NotificationService extends PermissionService {
  /** Shows nothing unless the permission is granted. */
  display(notification: LocalNotification): Promise<void>;
  /** Removes the app's notifications from the system tray. */
  dismissAll(): Promise<void>;
  /** A press that happened with no listener, such as the one that launched the app, is replayed. */
  subscribeToPresses(listener: (data: NotificationData) => void): Unsubscribe;
}

export interface AppearanceService {
  /** Sets the theme of what the system draws for the app, such as dialogs and pickers. */
  setTheme(theme: 'system' | 'light' | 'dark'): void;
}

export interface AppSettingsService {
  /** Opens the app's page in the system settings. */
  open(): Promise<void>;
}

/** Everything that the app needs from the phone. The entry point passes an implementation to `App`. */
export interface DeviceServices {
  appearance: AppearanceService;
  appSettings: AppSettingsService;
  biometricLock: BiometricLockService;
  camera: CameraService;
  clipboard: ClipboardService;
  datePicker: DatePickerService;
  files: FileService;
  gallery: GalleryService;
  haptics: HapticsService;
  info: DeviceInfo;
  keychain: KeychainService;
  network: NetworkService;
  nfc: NfcService;
  notifications: NotificationService;
  random: RandomService;
  sharing: SharingService;
  storage: StorageService;
  viewCapture: ViewCaptureService;
}
