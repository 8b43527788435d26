import { useNavigation } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

interface RefetchableQuery {
  refetch(options: RefetchOptions): Promise<unknown>;
}

/**
 * Refetches `queries` whenever the screen gains focus, since a tab stays mounted while hidden.
 * Returns the same refetch for pull to refresh.
 */
export function useScreenRefresh(queries: RefetchableQuery[]): () => Promise<unknown> {
  const navigation = useNavigation();

  function refetchQueries(): Promise<unknown> {
    return Promise.all(queries.map(query => query.refetch({ cancelRefetch: false })));
  }

  useEffect(() => navigation.addListener('focus', refetchQueries));
  return refetchQueries;
}
