import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { SessionList } from '../../services/api/schema.generated';
import { listSessions, revokeSession } from '../../services/api/security';
import { useAsyncAction, type AsyncAction } from '../useAsyncAction';

const SESSIONS_QUERY_KEY = ['sessions'];

export function useSessions(): UseQueryResult<SessionList> {
  return useQuery({ queryKey: SESSIONS_QUERY_KEY, queryFn: listSessions });
}

export function useRevokeSession(onRevoked: () => void): AsyncAction<[sessionId: string]> {
  const queryClient = useQueryClient();
  return useAsyncAction(async sessionId => {
    await revokeSession(sessionId);
    await queryClient.invalidateQueries({ queryKey: SESSIONS_QUERY_KEY });
    onRevoked();
  });
}
