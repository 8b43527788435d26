import {
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { STATUS_POLL_INTERVAL_MS } from '../../config/timing';
import { getMovement } from '../../services/api/movements';
import type { Movement } from '../../services/api/schema.generated';
import { getListedItemOptions } from '../getListedItemOptions';
import { getMovementState } from './getMovementState';
import { STATEMENT_QUERY_KEY } from './useStatement';

export function getMovementQueryKey(movementId: string): QueryKey {
  return ['movements', 'detail', movementId];
}

export function isMovementProcessing(movement: Movement): boolean {
  return getMovementState(movement) === 'pending';
}

/** Polls while the movement is processing, and refreshes all queries when its status changes. */
export function useMovement(movementId: string): UseQueryResult<Movement> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: getMovementQueryKey(movementId),
    ...getListedItemOptions<Movement>(queryClient, STATEMENT_QUERY_KEY, movementId),
    async queryFn({ client, queryKey }) {
      const previousMovement = client.getQueryData<Movement>(queryKey);
      const movement = await getMovement(movementId);
      if (previousMovement && previousMovement.status !== movement.status) {
        client.invalidateQueries(undefined, { cancelRefetch: false });
      }
      return movement;
    },
    refetchInterval: ({ state }) =>
      state.data && isMovementProcessing(state.data) ? STATUS_POLL_INTERVAL_MS : false,
  });
}
