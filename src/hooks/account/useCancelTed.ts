import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { cancelTed } from '../../services/api/movements';
import type { Movement } from '../../services/api/schema.generated';
import { getMovementQueryKey } from './useMovement';

export function useCancelTed(movementId: string): UseMutationResult<Movement, Error, void> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: () => cancelTed(movementId),
    onSuccess: movement => queryClient.setQueryData(getMovementQueryKey(movementId), movement),
    // After a failure too: the TED may have been sent, or canceled with the response lost.
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
}
