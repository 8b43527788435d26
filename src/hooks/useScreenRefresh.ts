import { useNavigation } from '@react-navigation/native';
import type { RefetchOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

interface RefetchableQuery {
  dataUpdatedAt: number;
  isError: boolean;
  isLoadingError: boolean;
  refetch(options: RefetchOptions): Promise<unknown>;
}

export interface ScreenRefresh {
  refetchQueries(): Promise<unknown>;
  /** When the oldest of the queries last succeeded, or 0 if one never has. */
  updatedAt: number;
  /** A request failed, but the screen has other or earlier data to show. */
  hasPartialFailure: boolean;
}

/** Refetches `queries` whenever the screen gains focus, since a tab stays mounted while hidden. */
export function useScreenRefresh(queries: RefetchableQuery[]): ScreenRefresh {
  const navigation = useNavigation();

  function refetchQueries(): Promise<unknown> {
    return Promise.all(queries.map(query => query.refetch({ cancelRefetch: false })));
  }

  useEffect(() => navigation.addListener('focus', refetchQueries));
  return {
    refetchQueries,
    updatedAt: Math.min(...queries.map(query => query.dataUpdatedAt)),
    hasPartialFailure:
      queries.some(query => query.isError) && !queries.every(query => query.isLoadingError),
  };
}
