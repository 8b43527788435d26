import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getSalesTotals, listSales, type SaleFilter } from '../../services/api/sales';
import type { SalePage, SalesTotals } from '../../services/api/schema.generated';
import { usePagedQuery, type PagedQuery } from '../usePagedQuery';
import { DEFAULT_SALES_PERIOD } from './useSaleFilter';

export const SALE_LIST_QUERY_KEY = ['sales', 'list'];

/** Only what Home and Sales open with is stored: other filters would evict it from the cache. */
function getPersistence(filter: SaleFilter): { isPersisted: boolean } {
  const { period, startDate, method, status, search } = filter;
  const isInitialPeriod = period ? period === DEFAULT_SALES_PERIOD.period : !startDate;
  return { isPersisted: isInitialPeriod && !method && !status && !search };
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
