import {
  StackActions,
  useIsFocused,
  useNavigation,
  useNavigationState,
  type NavigationState,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import type { PaymentAttempt } from '../../shared/storage/paymentAttempts';
import { useIsForeground } from '../useIsForeground';
import { useIsOffline } from '../useIsOffline';
import { usePaymentAttemptStore } from './usePaymentAttemptStore';

/** Returns the idempotency key of the top screen, if that is a status screen. */
function getOpenAttemptKey({ routes, index }: NavigationState): string | undefined {
  const params: { attempt?: PaymentAttempt<unknown> } | undefined = routes[index]?.params;
  return params?.attempt?.idempotencyKey;
}

/**
 * Opens the status screen of each unresolved attempt when the calling screen is focused and online.
 * An attempt that was shown reopens only after a reconnect or a return to the foreground, so a
 * lookup that keeps failing cannot block the app.
 */
export function useResumePaymentAttempts(): void {
  const navigation = useNavigation();
  const attemptStore = usePaymentAttemptStore();
  const openKey = useNavigationState(getOpenAttemptKey);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useIsOffline();
  const shownKeysRef = useRef(new Set<string>());

  useEffect(() => {
    const shownKeys = shownKeysRef.current;

    async function resumeNextAttempt(): Promise<void> {
      const storedAttempts = await attemptStore.listAttempts();
      const next = storedAttempts.find(({ attempt }) => !shownKeys.has(attempt.idempotencyKey));
      if (next) {
        shownKeys.add(next.attempt.idempotencyKey);
        navigation.dispatch(StackActions.push(next.statusRouteName, { attempt: next.attempt }));
      }
    }

    if (isOffline || !isForeground) {
      shownKeys.clear();
    } else if (openKey) {
      shownKeys.add(openKey);
    } else if (isFocused) {
      resumeNextAttempt();
    }
  }, [openKey, isFocused, isForeground, isOffline, attemptStore, navigation]);
}
