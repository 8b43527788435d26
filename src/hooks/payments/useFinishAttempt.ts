import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useReplaceFlow } from '../useReplaceFlow';
import type { PaymentOperation, PaymentResult } from './PaymentOperation';
import { usePaymentAttemptStore } from './usePaymentAttemptStore';

/** Returns a function that shows an attempt's final result and removes the stored attempt. */
export function useFinishAttempt<Request, Secret, Result extends PaymentResult>(
  operation: PaymentOperation<Request, Secret, Result>,
): (idempotencyKey: string, result: Result) => Promise<void> {
  const queryClient = useQueryClient();
  const attemptStore = usePaymentAttemptStore();
  const replaceFlow = useReplaceFlow();

  return useCallback(
    async (idempotencyKey, result) => {
      queryClient.invalidateQueries();
      queryClient.setQueryData(operation.getResultQueryKey(result.id), result);
      replaceFlow(operation.getResultRoute(result));
      await attemptStore.removeAttempt(idempotencyKey);
    },
    [operation, queryClient, attemptStore, replaceFlow],
  );
}
