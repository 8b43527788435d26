import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData, QueryClient, QueryState } from '@tanstack/react-query';
import {
  persistQueryClient,
  type PersistedClient,
  type Persister,
} from '@tanstack/react-query-persist-client';
import { version as appVersion } from '../../../package.json';
import type { StorageService, Unsubscribe } from '../../services/device/types';

const MAX_PERSISTED_QUERIES_PER_RESOURCE = 20;
const MAX_PERSISTED_PAGES = 2;

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGES),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGES),
  };
}

/** A query whose last refetch failed is stored as its last successful result. */
function toPersistedState(state: QueryState): QueryState {
  return {
    ...state,
    data: limitPages(state.data),
    status: 'success',
    error: null,
    fetchFailureReason: null,
  };
}

/** The limit is per first element of the key, so that many sales filters cannot evict the balance. */
function selectRecentQueries(queries: DehydratedState['queries']): DehydratedState['queries'] {
  const countByResource = new Map<unknown, number>();
  return [...queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter(({ queryKey: [resource] }) => {
      const queryCount = (countByResource.get(resource) ?? 0) + 1;
      countByResource.set(resource, queryCount);
      return queryCount <= MAX_PERSISTED_QUERIES_PER_RESOURCE;
    });
}

function serializeClient(client: PersistedClient): string {
  const queries = selectRecentQueries(client.clientState.queries).map(query => ({
    ...query,
    state: toPersistedState(query.state),
  }));
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createQueryPersister(storage: StorageService): Persister {
  return createAsyncStoragePersister({ storage, key: 'queryCache', serialize: serializeClient });
}

/** Restores the stored queries, then stores every change. The promise ends with the restore. */
export function persistQueries(
  queryClient: QueryClient,
  persister: Persister,
): [Unsubscribe, Promise<void>] {
  return persistQueryClient({
    queryClient,
    persister,
    // Another version of the app may have cached responses of another shape.
    buster: appVersion,
    maxAge: Infinity,
    dehydrateOptions: {
      shouldDehydrateQuery: query =>
        query.meta?.isPersisted === true && query.state.data !== undefined,
    },
  });
}
