import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** The query client's focus follows `AppState`. */
export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
}
