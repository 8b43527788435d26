import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
  type GetOptions,
} from 'react-native-keychain';
import type {
  BiometricLockService,
  BiometricPrompt,
  KeychainService,
  StorageService,
} from '../types';

const USERNAME = 'tilim';
const TOKEN_ITEM = { service: 'br.com.tilim.token' };
const RECOVERY_ITEM = { service: 'br.com.tilim.recoverySecret' };
const LOCK_ITEM = { service: 'br.com.tilim.biometricLock' };
const INSTALLATION_KEY = 'device.isKeychainInitialized';
/** The library's codes for a prompt that was canceled, failed or could not be shown. */
const PROMPT_ERROR_CODE = /^E_(AUTH|BIOMETRIC|PASSCODE)_/;

interface KeychainItem {
  service: string;
}

async function clearItem(item: KeychainItem): Promise<void> {
  await resetGenericPassword(item);
}

export function createKeychain(storage: StorageService): KeychainService {
  // On iOS the keychain survives an uninstall, and `storage` does not.
  async function clearPreviousInstallation(): Promise<void> {
    if ((await storage.getItem(INSTALLATION_KEY)) === null) {
      await clearItem(TOKEN_ITEM);
      await clearItem(RECOVERY_ITEM);
      await clearItem(LOCK_ITEM);
      await storage.setItem(INSTALLATION_KEY, 'true');
    }
  }

  async function readItem(item: KeychainItem): Promise<string | null> {
    await clearPreviousInstallation();
    const credentials = await getGenericPassword(item);
    return credentials ? credentials.password : null;
  }

  async function writeItem(item: KeychainItem, value: string): Promise<void> {
    await clearPreviousInstallation();
    await setGenericPassword(USERNAME, value, {
      ...item,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  }

  return {
    getToken: () => readItem(TOKEN_ITEM),
    setToken: token => writeItem(TOKEN_ITEM, token),
    clearToken: () => clearItem(TOKEN_ITEM),
    getRecoverySecret: () => readItem(RECOVERY_ITEM),
    setRecoverySecret: secret => writeItem(RECOVERY_ITEM, secret),
    clearRecoverySecret: () => clearItem(RECOVERY_ITEM),
  };
}

function getLockOptions({ title, cancelLabel }: BiometricPrompt): GetOptions {
  return {
    ...LOCK_ITEM,
    accessControl: ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    authenticationPrompt: { title, cancel: cancelLabel },
  };
}

function handlePromptError(error: { code?: string }): false {
  if (PROMPT_ERROR_CODE.test(error.code ?? '')) {
    return false;
  }
  throw error;
}

/** The lock is a keychain item that the system releases only after the user authenticates. */
export const biometricLock: BiometricLockService = {
  isAvailable: async () => (await getSupportedBiometryType()) !== null,
  isEnabled: () => hasGenericPassword(LOCK_ITEM),
  async enable(prompt) {
    const isStored = await setGenericPassword(USERNAME, 'enabled', {
      ...getLockOptions(prompt),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    }).then(Boolean, handlePromptError);

    // Android prompts on the write and iOS only on a read.
    const isConfirmed = isStored && (await biometricLock.unlock(prompt));
    if (!isConfirmed) {
      await biometricLock.disable();
    }
    return isConfirmed;
  },
  disable: () => clearItem(LOCK_ITEM),
  unlock: prompt => getGenericPassword(getLockOptions(prompt)).then(Boolean, handlePromptError),
};
