import { createMemoryStorage } from '../../../../dev/fakes/storage';
import { biometricLock, createKeychain } from '../../../../src/services/device/native/keychain';

const PROMPT = { title: 'Unlock Tilim', cancelLabel: 'Cancel' };
const mockItems = new Map();
const mockShowPrompt = jest.fn();

// Behaves as iOS does: only the read of a protected item prompts.
jest.mock('react-native-keychain', () => ({
  ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' },
  ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
  STORAGE_TYPE: {},
  setGenericPassword: async (username, password, options) =>
    mockItems.set(options.service, { username, password, ...options }),
  async getGenericPassword({ service, authenticationPrompt }) {
    if (mockItems.get(service)?.accessControl) {
      await mockShowPrompt(authenticationPrompt);
    }
    return mockItems.get(service) ?? false;
  },
  hasGenericPassword: async ({ service }) => mockItems.has(service),
  resetGenericPassword: async ({ service }) => mockItems.delete(service),
}));

beforeEach(() => {
  mockItems.clear();
  mockShowPrompt.mockReset();
});

describe('keychain', () => {
  it('keeps the token across a restart', async () => {
    const storage = createMemoryStorage();
    await createKeychain(storage).setToken('token-1');

    expect(await createKeychain(storage).getToken()).toBe('token-1');
  });

  it('has no token after clearToken', async () => {
    const keychain = createKeychain(createMemoryStorage());
    await keychain.setToken('token-1');

    await keychain.clearToken();

    expect(await keychain.getToken()).toBeNull();
  });

  it('discards the token and the lock of a previous installation', async () => {
    await createKeychain(createMemoryStorage()).setToken('token-1');
    await biometricLock.enable(PROMPT);

    expect(await createKeychain(createMemoryStorage()).getToken()).toBeNull();
    expect(await biometricLock.isEnabled()).toBe(false);
  });

  it('keeps the recovery secret after clearToken', async () => {
    const keychain = createKeychain(createMemoryStorage());
    await keychain.setRecoverySecret('secret-1');

    await keychain.clearToken();

    expect(await keychain.getRecoverySecret()).toBe('secret-1');
  });

  it('discards the recovery secret of a previous installation', async () => {
    await createKeychain(createMemoryStorage()).setRecoverySecret('secret-1');

    expect(await createKeychain(createMemoryStorage()).getRecoverySecret()).toBeNull();
  });

  it('stores the token so that it cannot migrate to another phone', async () => {
    await createKeychain(createMemoryStorage()).setToken('token-1');

    expect([...mockItems.values()]).toMatchObject([
      { accessible: 'AccessibleWhenUnlockedThisDeviceOnly' },
    ]);
  });
});

describe('biometricLock', () => {
  it('is enabled once the user passes the prompt', async () => {
    expect(await biometricLock.enable(PROMPT)).toBe(true);
    expect(await biometricLock.isEnabled()).toBe(true);
  });

  it('stays disabled when the user cancels the prompt', async () => {
    mockShowPrompt.mockRejectedValue({ code: 'E_AUTH_CANCELED' });

    expect(await biometricLock.enable(PROMPT)).toBe(false);
    expect(await biometricLock.isEnabled()).toBe(false);
  });

  it.each(['E_AUTH_CANCELED', 'E_AUTH_INVALIDATED', 'E_BIOMETRIC_LOCKOUT', 'E_PASSCODE_NOT_SET'])(
    'stays locked after %s',
    async code => {
      await biometricLock.enable(PROMPT);
      mockShowPrompt.mockRejectedValue({ code });

      expect(await biometricLock.unlock(PROMPT)).toBe(false);
    },
  );

  it('rejects with an error that does not come from the prompt', async () => {
    await biometricLock.enable(PROMPT);
    mockShowPrompt.mockRejectedValue({ code: 'E_INTERNAL_ERROR' });

    await expect(biometricLock.unlock(PROMPT)).rejects.toEqual({ code: 'E_INTERNAL_ERROR' });
  });
});
