import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useIsOffline } from '../useIsOffline';
import { usePaymentAttemptStore } from './usePaymentAttemptStore';

/**
 * Opens the status screen of each unresolved attempt when the calling screen is focused and online.
 * It opens an attempt once per connection, so a lookup that keeps failing cannot block the app.
 */
export function useResumePaymentAttempts(): void {
  const navigation = useNavigation();
  const attemptStore = usePaymentAttemptStore();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const resumedKeysRef = useRef(new Set<string>());

  useEffect(() => {
    const resumedKeys = resumedKeysRef.current;

    async function resumeNextAttempt(): Promise<void> {
      const storedAttempts = await attemptStore.listAttempts();
      const next = storedAttempts.find(({ attempt }) => !resumedKeys.has(attempt.idempotencyKey));
      if (next) {
        resumedKeys.add(next.attempt.idempotencyKey);
        navigation.dispatch(StackActions.push(next.statusRouteName, { attempt: next.attempt }));
      }
    }

    if (isOffline) {
      resumedKeys.clear();
    } else if (isFocused) {
      resumeNextAttempt();
    }
  }, [isFocused, isOffline, attemptStore, navigation]);
}
