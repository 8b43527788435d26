import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { Screen } from '../../design-system';
import { QueryError } from './QueryError';

interface PlaceholderScreenProps {
  header: ReactNode;
  query: Pick<UseQueryResult, 'error' | 'refetch'>;
  /** A skeleton in the shape of the content. */
  children: ReactNode;
}

/** The loading and error states of a screen whose `query` has no data yet. */
export function PlaceholderScreen({
  header,
  query: { error, refetch },
  children,
}: PlaceholderScreenProps): ReactElement {
  return (
    <Screen width="form" header={header} isCentered={error !== null}>
      {error ? <QueryError error={error} onRetry={refetch} /> : children}
    </Screen>
  );
}
