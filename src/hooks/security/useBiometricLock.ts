import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import type { BiometricPrompt } from '../../services/device/types';
import { useAppDispatch } from '../../shared/redux/hooks';
import { sessionUnlocked } from '../../shared/redux/sessionSlice';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDeviceServices } from '../useDeviceServices';

interface BiometricLockSetting {
  /** Undefined until the phone has answered. */
  state: { isAvailable: boolean; isEnabled: boolean } | undefined;
  setEnabled: AsyncAction<[isEnabled: boolean]>;
}

function useBiometricPrompt(): BiometricPrompt {
  const { t } = useTranslation();
  return { title: t('security.biometricLock.prompt'), cancelLabel: t('common.cancel') };
}

export function useBiometricLockSetting(): BiometricLockSetting {
  const { biometricLock } = useDeviceServices();
  const prompt = useBiometricPrompt();
  const { data: state, refetch } = useQuery({
    queryKey: ['biometricLock'],
    queryFn: async () => ({
      isAvailable: await biometricLock.isAvailable(),
      isEnabled: await biometricLock.isEnabled(),
    }),
  });
  const setEnabled = useAsyncAction(async (isEnabled: boolean) => {
    await (isEnabled ? biometricLock.enable(prompt) : biometricLock.disable());
    await refetch();
  });
  return { state, setEnabled };
}

export function useUnlockSession(): AsyncAction<[]> {
  const dispatch = useAppDispatch();
  const { biometricLock } = useDeviceServices();
  const prompt = useBiometricPrompt();
  return useAsyncAction(async () => {
    if (await biometricLock.unlock(prompt)) {
      dispatch(sessionUnlocked());
    }
  });
}
