import { focusManager, matchQuery, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { hasErrorCode } from '../services/api/ApiError';
import { setApiUrl, subscribeToResponses } from '../services/api/client';
import type { DeviceServices, Unsubscribe } from '../services/device/types';
import { i18n } from './i18n/i18n';
import { getLanguageOfLocale } from './i18n/language';
import { createQueryClient } from './query/createQueryClient';
import { merchantQuery } from './query/merchantQuery';
import { monitorConnectivity } from './query/monitorConnectivity';
import { createQueryPersister, persistQueries } from './query/queryPersistence';
import { pinLockUpdated } from './redux/pinLockSlice';
import { endSession, resumeSession } from './redux/sessionThunks';
import { persistState, restoreState } from './redux/statePersistence';
import { createStore, type AppStore, type StoreDependencies } from './redux/store';

/** The objects that live as long as the app. */
export interface AppRuntime extends StoreDependencies {
  store: AppStore;
}

export function createAppRuntime(deviceServices: DeviceServices): AppRuntime {
  const dependencies = {
    deviceServices,
    queryClient: createQueryClient(),
    queryPersister: createQueryPersister(deviceServices.storage),
  };
  return { ...dependencies, store: createStore(dependencies) };
}

function monitorForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', state => listener(state === 'active'));
  return () => subscription.remove();
}

function syncLanguage({ store, deviceServices }: AppRuntime): Unsubscribe {
  return store.subscribe(() => {
    const language =
      store.getState().preferences.language ?? getLanguageOfLocale(deviceServices.info.locale);
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });
}

/** The server's answer also covers a lock that was set or lifted from another phone. */
function syncPinLockFromMerchant({ store, queryClient }: AppRuntime): Unsubscribe {
  return queryClient.getQueryCache().subscribe(event => {
    const isResponse = event.type === 'updated' && event.action.type === 'success';
    if (isResponse && matchQuery({ queryKey: merchantQuery.queryKey, exact: true }, event.query)) {
      const merchant = queryClient.getQueryData(merchantQuery.queryKey);
      store.dispatch(pinLockUpdated(merchant?.pinLockedUntil ?? null));
    }
  });
}

function syncPinLockFromErrors({ store }: AppRuntime): Unsubscribe {
  return subscribeToResponses(error => {
    if (error?.lockedUntil) {
      store.dispatch(pinLockUpdated(error.lockedUntil));
    }
  });
}

/** These refusals show that the cached merchant, which selects the screens, is out of date. */
function refetchMerchantOnRefusal({ queryClient }: AppRuntime): Unsubscribe {
  return subscribeToResponses(error => {
    if (hasErrorCode(error, 'merchant_not_active', 'pin_not_set')) {
      queryClient.invalidateQueries({ queryKey: merchantQuery.queryKey });
    }
  });
}

async function restoreSession(
  { store, deviceServices }: AppRuntime,
  queryRestoration: Promise<void>,
): Promise<void> {
  // An unreadable keychain or cache must not prevent the launch: the app starts without it.
  const [tokenResult, lockResult] = await Promise.allSettled([
    deviceServices.keychain.getToken(),
    deviceServices.biometricLock.isEnabled(),
    restoreState(store, deviceServices.storage),
    queryRestoration,
  ]);
  if (tokenResult.status === 'fulfilled' && tokenResult.value !== null) {
    // A lock whose state is unreadable counts as enabled.
    const isLocked = lockResult.status === 'rejected' || lockResult.value;
    store.dispatch(resumeSession(tokenResult.value, { isLocked }));
  } else {
    await store.dispatch(endSession('signedOut'));
  }
}

/** Connects `runtime` to the phone and the server, and restores the previous launch's state. */
export function startAppRuntime(runtime: AppRuntime, apiUrl: string): Unsubscribe {
  const { store, deviceServices, queryClient, queryPersister } = runtime;
  setApiUrl(apiUrl);
  focusManager.setEventListener(monitorForeground);
  onlineManager.setEventListener(listener =>
    monitorConnectivity(deviceServices.network, queryClient.getQueryCache(), listener),
  );

  const [stopQueryPersistence, queryRestoration] = persistQueries(queryClient, queryPersister);
  const subscriptions = [
    stopQueryPersistence,
    persistState(store, deviceServices.storage),
    syncLanguage(runtime),
    syncPinLockFromErrors(runtime),
    syncPinLockFromMerchant(runtime),
    refetchMerchantOnRefusal(runtime),
  ];
  restoreSession(runtime, queryRestoration);
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
