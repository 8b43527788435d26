import { listMovements } from '../../services/api/movements';
import type { MovementPage } from '../../services/api/schema.generated';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import {
  createEmptyFilter,
  isFilterActive,
  toStatementQuery,
  type StatementFilter,
} from './statementFilter';

export const STATEMENT_QUERY_KEY = ['movements', 'list'];

/** Only the unfiltered lists are stored: on a later day, a stored "Today" would be wrong. */
export function useStatement(filter: StatementFilter): PagedQuery<MovementPage> {
  const query = toStatementQuery(filter);
  return usePagedQuery(
    [...STATEMENT_QUERY_KEY, query],
    cursor => listMovements({ ...query, cursor }),
    { isPersisted: !isFilterActive(filter) },
  );
}

/** Keeps the Account tab's lists stored and current, so they show offline before a first visit. */
export function usePrefetchStatement(): void {
  useStatement(createEmptyFilter('statement'));
  useStatement(createEmptyFilter('transfers'));
}
