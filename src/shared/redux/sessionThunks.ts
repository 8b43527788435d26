import { revokeToken } from '../../services/api/auth';
import { setApiSession } from '../../services/api/client';
import type { StorageService } from '../../services/device/types';
import { merchantQuery } from '../query/merchantQuery';
import { createPaymentAttemptStore } from '../storage/paymentAttempts';
import { sessionEnded, sessionStarted, type SessionEndReason } from './sessionSlice';
import type { AppDispatch, AppThunk } from './store';

function authorizeRequests(token: string, dispatch: AppDispatch): void {
  setApiSession({
    token,
    onUnauthorized: error => dispatch(endSession(error.isAccountDeleted ? 'deleted' : 'expired')),
  });
}

/** Continues the session of an earlier launch from the cache, without waiting for a request. */
export function resumeSession(token: string, lockState: { isLocked: boolean }): AppThunk<void> {
  return (dispatch, _getState, { queryClient }) => {
    authorizeRequests(token, dispatch);
    queryClient.prefetchQuery(merchantQuery);
    dispatch(sessionStarted(lockState));
  };
}

/** Starts a session with a token that the server has just issued. */
export function startSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices, queryClient }) => {
    await deviceServices.keychain.setToken(token);
    // A response that arrived after the previous sign out may have been cached.
    queryClient.clear();
    dispatch(resumeSession(token, { isLocked: false }));
  };
}

async function removePaymentAttempts(storage: StorageService, merchantId: string): Promise<void> {
  const attemptStore = createPaymentAttemptStore(storage, merchantId);
  for (const { attempt } of await attemptStore.listAttempts()) {
    await attemptStore.removeAttempt(attempt.idempotencyKey);
  }
}

/** Removes the token and every cached figure from the phone. */
export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceServices, queryClient, queryPersister }) => {
    const merchant = queryClient.getQueryData(merchantQuery.queryKey);
    setApiSession(null);
    dispatch(sessionEnded(reason));
    queryClient.clear();
    await Promise.all([
      deviceServices.keychain.clearToken(),
      deviceServices.biometricLock.disable(),
      deviceServices.files.clearCache(),
      deviceServices.notifications.dismissAll(),
      queryPersister.removeClient(),
    ]);
    // Attempts outlive a session for the merchant's next sign-in, which a deletion rules out.
    if (reason === 'deleted' && merchant) {
      await removePaymentAttempts(deviceServices.storage, merchant.id);
    }
  };
}

/** Also signs out while offline. A token that could not be revoked expires on the server. */
export function signOut(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.allSettled([revokeToken(), dispatch(endSession('signedOut'))]);
  };
}
