import { useQueryClient } from '@tanstack/react-query';
import type { Merchant } from '../../services/api/schema.generated';
import { merchantQuery } from '../../shared/query/merchantQuery';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

/** Tracks a request that changes the application, and caches the merchant that it returns. */
export function useApplicationAction<Args extends unknown[]>(
  sendRequest: (...args: Args) => Promise<Merchant>,
  onSuccess?: () => void,
): AsyncAction<Args> {
  const queryClient = useQueryClient();
  const { queryKey } = merchantQuery;

  return useAsyncAction(async (...args) => {
    try {
      queryClient.setQueryData(queryKey, await sendRequest(...args));
      onSuccess?.();
    } finally {
      // After a lost response the application has changed despite the error.
      queryClient.invalidateQueries({ queryKey });
    }
  });
}
