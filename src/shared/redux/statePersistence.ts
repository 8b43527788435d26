import type { StorageService, Unsubscribe } from '../../services/device/types';
import { notificationPositionUpdated } from './notificationPositionSlice';
import { pinLockUpdated } from './pinLockSlice';
import { preferencesUpdated } from './preferencesSlice';
import type { AppStore, RootState } from './store';

const STORAGE_KEY = 'appState';

type PersistedState = Pick<RootState, 'preferences' | 'pinLock' | 'notificationPosition'>;

function serializeState({ preferences, pinLock, notificationPosition }: PersistedState): string {
  return JSON.stringify({ preferences, pinLock, notificationPosition });
}

export async function restoreState(store: AppStore, storage: StorageService): Promise<void> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) {
    return;
  }
  const { preferences, pinLock, notificationPosition }: PersistedState = JSON.parse(json);
  store.dispatch(preferencesUpdated(preferences));
  store.dispatch(pinLockUpdated(pinLock.lockedUntil));
  store.dispatch(notificationPositionUpdated(notificationPosition.lastSequenceNumber));
}

export function persistState(store: AppStore, storage: StorageService): Unsubscribe {
  let previousJson = serializeState(store.getState());
  return store.subscribe(() => {
    const json = serializeState(store.getState());
    if (json !== previousJson) {
      previousJson = json;
      storage.setItem(STORAGE_KEY, json);
    }
  });
}
