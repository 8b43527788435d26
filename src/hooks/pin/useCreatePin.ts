import { useQueryClient } from '@tanstack/react-query';
import { createPin } from '../../services/api/pin';
import { merchantQuery } from '../../shared/query/merchantQuery';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

export function useCreatePin(): AsyncAction<[pin: string]> {
  const queryClient = useQueryClient();
  const { queryKey } = merchantQuery;

  return useAsyncAction(async pin => {
    try {
      await createPin({ pin });
      queryClient.setQueryData(queryKey, merchant => merchant && { ...merchant, hasPin: true });
    } finally {
      // After a lost response, or if another phone was first, the PIN exists despite the error.
      queryClient.invalidateQueries({ queryKey });
    }
  });
}
