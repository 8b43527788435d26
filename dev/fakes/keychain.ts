import type {
  BiometricLockService,
  KeychainService,
  StorageService,
} from '../../src/services/device/types';
import type { FakeDeviceSettings } from './settings';

export const TOKEN_KEY = 'keychain.token';
const RECOVERY_SECRET_KEY = 'keychain.recoverySecret';
const BIOMETRIC_LOCK_KEY = 'keychain.biometricLock';

export function createFakeKeychain(storage: StorageService): KeychainService {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    clearToken: () => storage.removeItem(TOKEN_KEY),
    getRecoverySecret: () => storage.getItem(RECOVERY_SECRET_KEY),
    setRecoverySecret: secret => storage.setItem(RECOVERY_SECRET_KEY, secret),
    clearRecoverySecret: () => storage.removeItem(RECOVERY_SECRET_KEY),
  };
}

export function createFakeBiometricLock(
  storage: StorageService,
  settings: FakeDeviceSettings,
): BiometricLockService {
  return {
    isAvailable: async () => settings.isBiometryAvailable,
    isEnabled: async () => (await storage.getItem(BIOMETRIC_LOCK_KEY)) !== null,
    async enable() {
      if (settings.isBiometryAccepted) {
        await storage.setItem(BIOMETRIC_LOCK_KEY, 'enabled');
      }
      return settings.isBiometryAccepted;
    },
    disable: () => storage.removeItem(BIOMETRIC_LOCK_KEY),
    unlock: async () => settings.isBiometryAccepted,
  };
}
