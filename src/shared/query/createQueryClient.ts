import { onlineManager, QueryClient } from '@tanstack/react-query';
import { hasErrorCode, isRefusal } from '../../services/api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Stores the query on the phone, for offline use and cold starts. */
      isPersisted?: boolean;
    };
  }
}

// A query that is garbage collected also leaves the offline cache.
const QUERY_GC_TIME_MS = 24 * 60 * 60 * 1000;

/** Retries once, unless the retry would only delay the error state. */
function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const isTransient = !isRefusal(error) && !hasErrorCode(error, 'timeout');
  return failureCount === 0 && isTransient && onlineManager.isOnline();
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetryQuery,
        gcTime: QUERY_GC_TIME_MS,
      },
      // The default mode queues a mutation while offline and sends it on reconnect.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
