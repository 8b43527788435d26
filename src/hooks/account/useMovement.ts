import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { InfiniteData, QueryClient, QueryKey, UseQueryResult } from '@tanstack/react-query';
import { STATUS_POLL_INTERVAL_MS } from '../../config/timing';
import { getMovement } from '../../services/api/movements';
import type { Movement, MovementPage } from '../../services/api/schema.generated';
import { getMovementState } from './getMovementState';
import { STATEMENT_QUERY_KEY } from './useStatement';

export function getMovementQueryKey(movementId: string): QueryKey {
  return ['movements', 'detail', movementId];
}

export function isMovementProcessing(movement: Movement): boolean {
  return getMovementState(movement) === 'pending';
}

/** Prefers the most recently fetched list, since an older one may hold an earlier status. */
function findListedMovement(
  queryClient: QueryClient,
  movementId: string,
): { movement: Movement; updatedAt: number } | undefined {
  return queryClient
    .getQueriesData<InfiniteData<MovementPage>>({ queryKey: STATEMENT_QUERY_KEY })
    .flatMap(([queryKey, list]) => {
      const movement = list?.pages.flatMap(page => page.items).find(({ id }) => id === movementId);
      const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;
      return movement ? [{ movement, updatedAt }] : [];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}

/**
 * Starts from the movement's row in a cached list, so it opens offline too. Polls while the
 * movement is processing, and refreshes the balance and lists when its status changes.
 */
export function useMovement(movementId: string): UseQueryResult<Movement> {
  const queryClient = useQueryClient();

  return useQuery({
    queryKey: getMovementQueryKey(movementId),
    initialData: () => findListedMovement(queryClient, movementId)?.movement,
    initialDataUpdatedAt: () => findListedMovement(queryClient, movementId)?.updatedAt,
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
