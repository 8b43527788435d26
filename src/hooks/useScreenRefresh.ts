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
  /** When the oldest data on the screen was fetched, or 0 if it has none. */
  updatedAt: number;
  /** A request failed, but the screen has other or earlier data to show. */
  hasPartialFailure: boolean;
}

/** Refetches `queries` whenever the screen gains focus, since a tab stays mounted while hidden. */
export function useScreenRefresh(queries: RefetchableQuery[]): ScreenRefresh {
  const navigation = useNavigation();
  const updateTimes = queries.map(query => query.dataUpdatedAt).filter(time => time > 0);

  function refetchQueries(): Promise<unknown> {
    return Promise.all(queries.map(query => query.refetch({ cancelRefetch: false })));
  }

  useEffect(() => navigation.addListener('focus', refetchQueries));
  return {
    refetchQueries,
    updatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : 0,
    hasPartialFailure:
      queries.some(query => query.isError) && !queries.every(query => query.isLoadingError),
  };
}
