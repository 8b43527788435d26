import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getSalesTotals, listSales, type SaleFilter } from '../../services/api/sales';
import type { SalePage, SalesTotals } from '../../services/api/schema.generated';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';

export const SALE_LIST_QUERY_KEY = ['sales', 'list'];

/** Stored searches would evict the lists that the tabs open with from the offline cache. */
function getPersistence({ search }: SaleFilter): { isPersisted: boolean } {
  return { isPersisted: search === undefined };
}

export function useSales(filter: SaleFilter = {}): PagedQuery<SalePage> {
  return usePagedQuery(
    [...SALE_LIST_QUERY_KEY, filter],
    cursor => listSales({ ...filter, cursor }),
    getPersistence(filter),
  );
}

export function useSalesTotals(filter: SaleFilter): UseQueryResult<SalesTotals> {
  return useQuery({
    queryKey: ['sales', 'totals', filter],
    queryFn: () => getSalesTotals(filter),
    meta: getPersistence(filter),
  });
}
