import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { TedSchedule } from '../../services/api/schema.generated';
import { getTedSchedule } from '../../services/api/ted';

const REFRESH_INTERVAL_MS = 10_000;

/** Polls, because the TED window can close while the review is open. */
export function useTedSchedule(isEnabled: boolean): UseQueryResult<TedSchedule> {
  return useQuery({
    queryKey: ['tedSchedule'],
    queryFn: getTedSchedule,
    enabled: isEnabled,
    refetchInterval: REFRESH_INTERVAL_MS,
    gcTime: 0,
  });
}
