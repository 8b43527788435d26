import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import {
  completeRecovery,
  getRecoveryProgress,
  requestRecovery,
  withdrawRecovery,
} from '../../services/api/recovery';
import type { RecoveryProgress } from '../../services/api/schema.generated';
import type { Photo } from '../../services/device/types';
import { useAppDispatch } from '../../shared/redux/hooks';
import { endSession, startSession } from '../../shared/redux/sessionThunks';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';
import { useDeviceServices } from '../useDeviceServices';

const QUERY_KEY = ['recovery', 'own'];
const POLL_INTERVAL_MS = 5_000;

export interface RecoveryIdentity {
  email: string;
  taxId: string;
}

/** The request that this phone made, or null. Its secret stays in the keychain. */
export function useOwnRecovery(): UseQueryResult<RecoveryProgress | null> {
  const { keychain } = useDeviceServices();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async () => {
      const secret = await keychain.getRecoverySecret();
      return secret === null ? null : getRecoveryProgress({ secret });
    },
    refetchInterval: query => query.state.data?.status === 'pending' && POLL_INTERVAL_MS,
  });
}

export function useRequestRecovery(): AsyncAction<[RecoveryIdentity, Photo]> & { percent: number } {
  const queryClient = useQueryClient();
  const { keychain, info } = useDeviceServices();
  const [percent, setPercent] = useState(0);
  const action = useAsyncAction(async (identity: RecoveryIdentity, photo: Photo) => {
    setPercent(0);
    const fields = { ...identity, deviceName: info.deviceName };
    const { secret } = await requestRecovery(fields, { photo, onProgress: setPercent });
    await keychain.setRecoverySecret(secret);
    await queryClient.resetQueries({ queryKey: QUERY_KEY });
  });
  return { ...action, percent };
}

export function useWithdrawRecovery(): AsyncAction<[]> {
  const queryClient = useQueryClient();
  const { keychain } = useDeviceServices();
  return useAsyncAction(async () => {
    await withdrawRecovery({ secret: (await keychain.getRecoverySecret()) ?? '' });
    await keychain.clearRecoverySecret();
    await queryClient.resetQueries({ queryKey: ['recovery'] });
  });
}

export function useCompleteRecovery(password: string): AsyncAction<[pin: string]> {
  const dispatch = useAppDispatch();
  const queryClient = useQueryClient();
  const { keychain } = useDeviceServices();
  return useAsyncAction(async pin => {
    const secret = (await keychain.getRecoverySecret()) ?? '';
    const { token } = await completeRecovery({ secret, password, pin }).catch(error => {
      queryClient.invalidateQueries({ queryKey: QUERY_KEY });
      throw error;
    });
    await keychain.clearRecoverySecret();
    // After "Forgot PIN" this phone has a session, which the server has just revoked.
    await dispatch(endSession('signedOut'));
    await dispatch(startSession(token));
  });
}
